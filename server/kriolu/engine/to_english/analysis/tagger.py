"""Choose the best path through all readings of a sentence with the Viterbi algorithm."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import pairwise

from kriolu.engine.to_english.analysis.context_scores import score_context
from kriolu.engine.to_english.senses.collocations import CONTENT_CATEGORIES
from kriolu.engine.to_english.words import BOUNDARY, CLAUSE_OPENERS, VERBS, Category, Feature, Word, read_grammar_rows

DEFAULT_TRANSITION_SCORE = -3.0
READING_WEIGHT = 0.6
VERBLESS_SENTENCE_PENALTY = 2.3
SECOND_VERB_PENALTY = 1.5
BEAM_WIDTH = 12
CLAUSE_STARTS = (*CLAUSE_OPENERS, Category.SUBJECT, Category.CONJUNCTION)


@dataclass(frozen=True, slots=True)
class Edge:
    """A reading of the source words from `start` to `end`, with the categories that its neighbors see."""

    start: int
    end: int
    words: tuple[Word, ...]
    score: float
    first_category: Category
    last_category: Category


@dataclass(slots=True)
class _Path:
    score: float
    edge: Edge
    previous: "_Path | None"
    last_word: Word
    last_category: Category
    clause_has_verb: bool
    sentence_has_verb: bool


class Tagger:
    def __init__(self) -> None:
        self._transition_scores: dict[tuple[Category, Category], float] = {}
        for row in read_grammar_rows("transitions.tsv", ("previous", "scores")):
            scores = dict(item.split(":") for item in row.get_list("scores"))
            for category in Category:
                score = scores.get(category, scores.get("*", DEFAULT_TRANSITION_SCORE))
                self._transition_scores[row.get_choice("previous", Category), category] = float(score)

    def create_edge(self, index: int, words: tuple[Word, ...]) -> Edge:
        """Return the edge of one source word's reading."""
        inner_score = sum(self._transition_scores[first.category, second.category] for first, second in pairwise(words))
        score = sum(word.score for word in words) + inner_score / READING_WEIGHT
        return Edge(index, index + 1, words, score, words[0].category, words[-1].category)

    def find_best_words(self, edges: Iterable[Edge], source_count: int, *, is_question: bool) -> list[Word]:
        edges_by_start: dict[int, list[Edge]] = defaultdict(list)
        for edge in edges:
            edges_by_start[edge.start].append(edge)
        final_edge = Edge(source_count, source_count + 1, (BOUNDARY,), 0, Category.BOUNDARY, Category.BOUNDARY)
        edges_by_start[source_count] = [final_edge]
        # A single word, with or without a final mark, has no context, so only its likeliest content reading competes.
        if 0 < source_count <= 2 and all(edge.first_category is Category.BOUNDARY for edge in edges_by_start[1]):
            edges_by_start[0] = _keep_best_content_edge(edges_by_start[0])
        paths: dict[int, dict[object, _Path]] = defaultdict(dict)
        paths[0][None] = _Path(0, replace(final_edge, words=()), None, BOUNDARY, Category.BOUNDARY, False, False)
        for start in range(source_count + 1):
            for path in sorted(paths[start].values(), key=lambda path: -path.score)[:BEAM_WIDTH]:
                for edge in edges_by_start[start]:
                    new_path = self._extend_path(path, edge, is_question=is_question)
                    state = (
                        new_path.last_category,
                        new_path.last_word.lemma,
                        new_path.clause_has_verb,
                        new_path.sentence_has_verb,
                    )
                    if state not in paths[edge.end] or paths[edge.end][state].score < new_path.score:
                        paths[edge.end][state] = new_path
        return _list_words(max(paths[source_count + 1].values(), key=lambda path: path.score))[:-1]

    def _extend_path(self, path: _Path, edge: Edge, *, is_question: bool) -> _Path:
        category = edge.first_category
        if category is Category.SYMBOL:
            return replace(path, edge=edge, previous=path)
        score = path.score + READING_WEIGHT * edge.score + self._transition_scores[path.last_category, category]
        score += score_context(path.last_word, edge.words[0], is_question=is_question)
        if (
            category is Category.VERB
            and path.clause_has_verb
            and path.last_category in (Category.NOUN, Category.ADJECTIVE, Category.ADVERB)
        ):
            score -= SECOND_VERB_PENALTY
        if (
            category is Category.SUBORDINATOR
            and path.last_category is Category.ADJECTIVE
            and not path.sentence_has_verb
        ):
            score -= VERBLESS_SENTENCE_PENALTY
        has_verb = any(word.category in VERBS for word in edge.words)
        if edge.words[0] is BOUNDARY and not path.sentence_has_verb:
            score -= VERBLESS_SENTENCE_PENALTY
        opens_clause = category in CLAUSE_STARTS or edge.words[0].has(Feature.SUBORDINATING)
        return _Path(
            score=score,
            edge=edge,
            previous=path,
            last_word=edge.words[-1],
            last_category=edge.last_category,
            clause_has_verb=has_verb or (path.clause_has_verb and not opens_clause),
            sentence_has_verb=has_verb
            or category is Category.PHRASE
            or (path.sentence_has_verb and category is not Category.COMPLEMENTIZER),
        )


def _keep_best_content_edge(edges: list[Edge]) -> list[Edge]:
    content_edges = [edge for edge in edges if edge.first_category in CONTENT_CATEGORIES]
    best_edge = max(content_edges, key=lambda edge: edge.score, default=None)
    return [edge for edge in edges if edge is best_edge or edge.first_category not in CONTENT_CATEGORIES]


def _list_words(last_path: _Path) -> list[Word]:
    edges = []
    path: _Path | None = last_path
    while path:
        edges.append(path.edge)
        path = path.previous
    return [word for edge in reversed(edges) for word in edge.words]
