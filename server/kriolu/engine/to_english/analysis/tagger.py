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
SECOND_VERB_TRANSITIONS = frozenset(
    (category, Category.VERB) for category in (Category.NOUN, Category.ADJECTIVE, Category.ADVERB)
)
VERBLESS_CLAUSE_TRANSITION = (Category.ADJECTIVE, Category.SUBORDINATOR)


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
class _Step:
    """The properties of `edge` that are the same for every path that it extends."""

    edge: Edge
    is_transparent: bool
    has_verb: bool
    has_predicate: bool
    opens_clause: bool
    requires_predicate: bool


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
        if len(words) == 1:
            return Edge(index, index + 1, words, words[0].score, words[0].category, words[0].category)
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
            beam = sorted(paths.pop(start, {}).values(), key=lambda path: -path.score)[:BEAM_WIDTH]
            steps = [_create_step(edge) for edge in edges_by_start[start]] if beam else []
            # Paths that end in the same word share their context scores, which are parallel to `steps`.
            scores_by_word_id: dict[int, list[float]] = {}
            for path in beam:
                word = path.last_word
                if id(word) not in scores_by_word_id:
                    scores_by_word_id[id(word)] = [
                        score_context(word, step.edge.words[0], is_question=is_question) for step in steps
                    ]
                for step, context_score in zip(steps, scores_by_word_id[id(word)], strict=True):
                    _keep_best_path(paths[step.edge.end], self._extend_path(path, step, context_score))
        return _list_words(max(paths[source_count + 1].values(), key=lambda path: path.score))[:-1]

    def _extend_path(self, path: _Path, step: _Step, context_score: float) -> _Path:
        edge = step.edge
        if step.is_transparent:
            return replace(path, edge=edge, previous=path)
        transition = (path.last_category, edge.first_category)
        score = path.score + READING_WEIGHT * edge.score + self._transition_scores[transition] + context_score
        if path.clause_has_verb and transition in SECOND_VERB_TRANSITIONS:
            score -= SECOND_VERB_PENALTY
        if not path.sentence_has_verb and (transition == VERBLESS_CLAUSE_TRANSITION or edge.words[0] is BOUNDARY):
            score -= VERBLESS_SENTENCE_PENALTY
        clause_has_verb = step.has_verb or (path.clause_has_verb and not step.opens_clause)
        sentence_has_verb = step.has_predicate or (path.sentence_has_verb and not step.requires_predicate)
        return _Path(score, edge, path, edge.words[-1], edge.last_category, clause_has_verb, sentence_has_verb)


def _create_step(edge: Edge) -> _Step:
    category = edge.first_category
    has_verb = any(word.category in VERBS for word in edge.words)
    return _Step(
        edge=edge,
        is_transparent=category is Category.SYMBOL,
        has_verb=has_verb,
        has_predicate=has_verb or category is Category.PHRASE,
        opens_clause=category in CLAUSE_STARTS or Feature.SUBORDINATING in edge.words[0].features,
        requires_predicate=category is Category.COMPLEMENTIZER,
    )


def _keep_best_path(paths_by_state: dict[object, _Path], path: _Path) -> None:
    state = (path.last_category, path.last_word.lemma, path.clause_has_verb, path.sentence_has_verb)
    best_path = paths_by_state.get(state)
    if best_path is None or best_path.score < path.score:
        paths_by_state[state] = path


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
