"""Choose each word's English sense from its syntactic frame, its neighbors and the sentence pairs."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from difflib import SequenceMatcher

from kriolu.engine.sense_statistics import SenseStatistics
from kriolu.engine.to_english.analysis.normalization import fold_typed_form
from kriolu.engine.to_english.analysis.vocabulary import list_grammar_words
from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.senses.collocations import CONTENT_CATEGORIES, CollocationIndex
from kriolu.engine.to_english.senses.context import WordContext, get_typed_stem
from kriolu.engine.to_english.senses.frames import Frame
from kriolu.engine.to_english.senses.sense_rules import SenseRules
from kriolu.engine.to_english.words import VERBS, Category, Feature, Word, get_word, read_grammar_rows
from kriolu.lexicon import Lexicon
from kriolu.sentence_pairs import load_sentence_pairs
from kriolu.text import fold_text

ASSOCIATION_WEIGHT = 0.55
MAX_SCORE_GAP = 1.5
MIN_SPELLING_SIMILARITY = 0.6
NEIGHBOR_DISTANCE = 3
GRAMMATICAL_VERBS = frozenset({"ten", "tenba", "pode", "podeba"})
INTRANSITIVE_PHRASE = re.compile(r"(?:get|be) (?!to$|off$|on$|into$|worth$|called$|left$|missing$)\w+")


@dataclass(frozen=True, slots=True)
class DefaultSense:
    """The sense of a frequent word in any of `frames`, or its usual sense when there are none."""

    frames: frozenset[Frame]
    english: str
    features: tuple[Feature, ...]


class SenseChooser:
    def __init__(self, lexicon: Lexicon, statistics: SenseStatistics, english_model: EnglishModel) -> None:
        self._lexicon = lexicon
        self._statistics = statistics
        self._english_model = english_model
        self._collocations = CollocationIndex(load_sentence_pairs(), list_grammar_words())
        self._rules = SenseRules()
        self._default_senses: dict[tuple[str, Category], list[DefaultSense]] = defaultdict(list)
        for row in read_grammar_rows("default_senses.tsv", ("kriolu", "category", "context", "english", "features")):
            key = (row.get_required("kriolu"), row.get_choice("category", Category))
            frames, features = frozenset(row.get_choices("context", Frame)), row.get_choices("features", Feature)
            self._default_senses[key].append(DefaultSense(frames, row.get_required("english"), features))

    def choose_senses(self, words: Sequence[Word]) -> list[Word]:
        contexts = [WordContext(Cursor(words, index)) for index in range(len(words))]
        chosen_words = [
            self._choose_sense(context) if word.is_a(*CONTENT_CATEGORIES) and word.entry else word
            for word, context in zip(words, contexts, strict=True)
        ]
        return self._rules.override_senses(contexts, chosen_words)

    def _choose_sense(self, context: WordContext) -> Word:
        """A listed default precedes the scores. Examples of a collocation can overrule the weaker choices."""
        words, index = context.cursor.words, context.cursor.index
        word = _drop_unfit_senses(words[index], context)
        defaults = self._list_default_senses(word)
        framed = next((sense for sense in defaults if sense.frames and sense.frames & context.frames), None)
        default = framed or next((sense for sense in defaults if not sense.frames), None)
        best = self._find_sense(word, default.english) if default else self._choose_by_scores(word, words, index)
        has_specific_frame = framed is not None and framed.frames & context.frames != {Frame.OBJECT}
        is_final = has_specific_frame or (default and not word.is_a(*VERBS))
        if word.alternatives and not is_final:
            unfit = {sense.english for sense in defaults if sense.frames}
            unfit -= {sense.english for sense in defaults if not sense.frames}
            candidates = [sense for sense in (word, *word.alternatives) if sense.english not in unfit]
            best = self._collocations.choose_sense(best, candidates, context.cursor)
        features = [feature for sense in defaults if sense.english == best.english for feature in sense.features]
        return best.add_features(*features)

    def _list_default_senses(self, word: Word) -> Sequence[DefaultSense]:
        """A synonym shares only those defaults of its lemma that it can mean: "ranhon" is a scratch, not a risk."""
        if word.has(Feature.CAPITALIZED):
            return []
        category = Category.VERB if word.is_a(Category.PARTICIPLE) else word.category
        typed_stem = get_typed_stem(word)
        for form in (fold_typed_form(word.source), typed_stem):
            if (form, category) in self._default_senses:
                return self._default_senses[form, category]
        defaults = self._default_senses.get((word.lemma, category), [])
        senses = {sense.english for sense in (word, *word.alternatives)}
        known_defaults = [default for default in defaults if default.english in senses]
        return known_defaults if known_defaults != defaults and _is_synonym(typed_stem, word.lemma) else defaults

    def _choose_by_scores(self, word: Word, words: Sequence[Word], index: int) -> Word:
        if not word.alternatives:
            return word
        candidates = [word, *word.alternatives]
        scored = [(other.score + self._score_neighbors(other, words, index), other) for other in candidates]
        scored.sort(key=lambda pair: -pair[0])
        candidates = [other for score, other in scored if score >= scored[0][0] - MAX_SCORE_GAP]
        best = candidates[0]
        entries = [other.entry for other in candidates if other.entry]
        if best.entry and len(entries) > 1:
            entry = self._statistics.choose_sense(
                entries, (other.lemma for other in words if other is not words[index])
            )
            best = next(other for other in candidates if other.entry is entry)
        return best

    def _find_sense(self, word: Word, english: str) -> Word:
        known_sense = next((other for other in (word, *word.alternatives) if other.english == english), None)
        entries = (entry for entry in self._lexicon.find_senses(english) if fold_text(entry.santiago) == word.lemma)
        return known_sense or replace(word, english=english, entry=next(entries, word.entry))

    def _score_neighbors(self, candidate: Word, words: Sequence[Word], index: int) -> float:
        """Score the English bigrams that `candidate` would form with the content words that it modifies or heads."""
        english, pairs = candidate.english, []
        previous, following = get_word(words, index - 1), get_word(words, index + 1)
        if candidate.is_a(Category.NOUN):
            modifier = get_word(words, index + 2) if following.lemma == "di" else following
            pairs += [(modifier.english, english)] if modifier.is_a(Category.NOUN, Category.ADJECTIVE) else []
            head = get_word(words, index - 2)
            pairs += [(english, head.english)] if previous.lemma == "di" and head.is_a(Category.NOUN) else []
            pairs += [(previous.english, english)] if previous.is_a(Category.VERB, Category.ADJECTIVE) else []
        elif candidate.is_a(Category.ADJECTIVE):
            pairs += [(english, other.english) for other in (previous, following) if other.is_a(Category.NOUN)]
        else:
            nouns = [other for other in words[index + 1 : index + NEIGHBOR_DISTANCE] if other.is_a(Category.NOUN)]
            pairs += [(english, noun.english) for noun in nouns if not following.is_a(Category.PREPOSITION)]
        return ASSOCIATION_WEIGHT * max((self._english_model.score_association(*pair) for pair in pairs), default=0)


def _is_synonym(form: str, lemma: str) -> bool:
    """Return whether `form` is another word than `lemma`, rather than another spelling of it."""
    return SequenceMatcher(None, form, lemma).ratio() < MIN_SPELLING_SIMILARITY


def _drop_unfit_senses(word: Word, context: WordContext) -> Word:
    """A verb with an object is not "get lost", a person keeps its gender, and "ten" and "pode" keep their sense."""
    if not word.alternatives:
        return word
    if word.lemma in GRAMMATICAL_VERBS:
        return replace(word, alternatives=())
    if word.has(Feature.PERSON):
        senses = [other for other in word.alternatives if other.has(Feature.FEMALE) == word.has(Feature.FEMALE)]
        return replace(word, alternatives=tuple(senses))
    senses = [sense for sense in (word, *word.alternatives) if not INTRANSITIVE_PHRASE.fullmatch(sense.english)]
    has_intransitive_sense = len(senses) <= len(word.alternatives)
    if senses and has_intransitive_sense and Frame.OBJECT in context.frames:
        return replace(senses[0], alternatives=tuple(senses[1:]))
    return word
