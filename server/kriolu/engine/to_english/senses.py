"""Choose each word's English sense from its syntactic frame, its neighbours and the sentence pairs."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum, auto

from kriolu.engine.sense_statistics import SenseStatistics
from kriolu.engine.to_english.collocations import CONTENT_CATEGORIES, CollocationIndex
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.future_statistics import find_eventive_verbs
from kriolu.engine.to_english.vocabulary import list_grammar_words
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, FOOD_NOUNS, PREPOSITIONS, RECURRING_NOUNS
from kriolu.engine.to_english.words import (
    NOUN_PHRASE_STARTS,
    PERSONAL_PRONOUNS,
    VERBS,
    Category,
    Feature,
    Word,
    get_word,
    read_grammar_rows,
)
from kriolu.lexicon import Lexicon
from kriolu.sentence_pairs import load_sentence_pairs
from kriolu.text import fold_text

ASSOCIATION_WEIGHT = 0.55
DEFAULT_SENSE_BONUS = 1.5
MAX_SCORE_GAP = 2.2
NEIGHBOUR_DISTANCE = 3
COUNTERS = (Category.NUMBER, Category.DETERMINER, Category.QUESTION)
ADJECTIVE_HEADS = (Category.NOUN, Category.SUBJECT, Category.TONIC)
EMOTION_ADJECTIVES = frozenset(
    {"glad", "happy", "sad", "surprised", "calm", "quiet", "still", "pleased", "satisfied", "shocked", "grateful"}
)
TASK_NOUNS = frozenset(
    {"homework", "work", "job", "exercise", "shopping", "favor", "thing", "business", "research", "test", "housework"}
)
TIME_NOUNS = DURATION_NOUNS | RECURRING_NOUNS | {"Christmas", "vacation", "holiday", "life", "Easter"}
MONEY_WORDS = frozenset({"money", "escudo", "dollar", "euro", "salary", "how much", "month"})


class Frame(StrEnum):
    """The complement of a verb, the specifier of a noun, or the head of an adjective."""

    PERSON = auto()
    PRONOUN = auto()
    OBJECT = auto()
    ADJECTIVE = auto()
    VERB = auto()
    CAUSATIVE = auto()  # An object and then a verb.
    CLAUSE = auto()
    QUESTION = auto()
    END = auto()
    INTRANSITIVE = auto()
    AFTER_MOTION = auto()  # The verb follows "bai" or "ben".
    TASK = auto()  # An object that English "does" rather than "makes".
    MONEY = auto()
    APPEARANCE = auto()
    TIME = auto()
    QUANTITY = auto()
    EMOTION = auto()  # An adjective of feeling.
    INFINITIVE = auto()  # "di" or "pa" and then a verb.
    PASSIVE = auto()
    POSSESSED = auto()
    STATE = auto()  # The noun is the subject of "sta".
    COUNTED = auto()
    PLURAL = auto()
    FOOD = auto()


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
        self._eventive_verbs = find_eventive_verbs(load_sentence_pairs())
        self._default_senses: dict[tuple[str, Category], list[DefaultSense]] = defaultdict(list)
        for row in read_grammar_rows("default_senses.tsv", ("kriolu", "category", "context", "english", "features")):
            key = (row.get_required("kriolu"), row.get_choice("category", Category))
            frames, features = frozenset(row.get_choices("context", Frame)), row.get_choices("features", Feature)
            self._default_senses[key].append(DefaultSense(frames, row.get_required("english"), features))

    def choose_senses(self, words: Sequence[Word]) -> list[Word]:
        return [
            self._choose_sense(words, index) if word.is_a(*CONTENT_CATEGORIES) and word.entry else word
            for index, word in enumerate(words)
        ]

    def _choose_sense(self, words: Sequence[Word], index: int) -> Word:
        word = words[index]
        frames = _list_frames(words, index)
        candidates = [word, *word.alternatives]
        category = Category.VERB if word.is_a(Category.PARTICIPLE) else word.category
        if len(candidates) > 1 and (example_sense := self._collocations.choose_sense(candidates, words, index)):
            return self._add_default_features(example_sense)
        keys = [(fold_text(word.source), category), (word.lemma, category)] if not word.has(Feature.CAPITALIZED) else []
        for sense in next((self._default_senses[key] for key in keys if key in self._default_senses), []):
            default = self._find_sense(word, sense.english).add_features(*sense.features)
            if sense.frames & frames:
                return default
            if not sense.frames:
                others = (other for other in candidates if other.english != sense.english)
                candidates = [replace(default, score=word.score + DEFAULT_SENSE_BONUS), *others]
        scored = [(other.score + self._score_neighbours(other, words, index), other) for other in candidates]
        scored.sort(key=lambda pair: -pair[0])
        candidates = [other for score, other in scored if score >= scored[0][0] - MAX_SCORE_GAP]
        entries = [other.entry for other in candidates if other.entry]
        best = candidates[0]
        if best.entry and len(entries) > 1:
            entry = self._statistics.choose_sense(entries, (other.lemma for other in words if other is not word))
            best = next(other for other in candidates if other.entry is entry)
        best = best.add_features(Feature.EVENTIVE) if best.lemma in self._eventive_verbs else best
        return _fit_preposition(best, candidates, frames) if word.is_a(Category.VERB) else best

    def _add_default_features(self, word: Word) -> Word:
        senses = self._default_senses.get((word.lemma, word.category), ())
        features = [feature for sense in senses if sense.english == word.english for feature in sense.features]
        return word.add_features(*features)

    def _find_sense(self, word: Word, english: str) -> Word:
        known_sense = next((other for other in (word, *word.alternatives) if other.english == english), None)
        entries = (entry for entry in self._lexicon.find_senses(english) if fold_text(entry.santiago) == word.lemma)
        return known_sense or replace(word, english=english, entry=next(entries, word.entry))

    def _score_neighbours(self, candidate: Word, words: Sequence[Word], index: int) -> float:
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
            nouns = [other for other in words[index + 1 : index + NEIGHBOUR_DISTANCE] if other.is_a(Category.NOUN)]
            pairs += [(english, noun.english) for noun in nouns if not following.is_a(Category.PREPOSITION)]
        return ASSOCIATION_WEIGHT * max((self._english_model.score_association(*pair) for pair in pairs), default=0)


def _list_frames(words: Sequence[Word], index: int) -> set[Frame]:
    word, previous = words[index], get_word(words, index - 1)
    has_infinitive = get_word(words, index + 1).lemma in ("di", "pa") and get_word(words, index + 2).is_a(*VERBS)
    if word.is_a(Category.NOUN):
        conditions = {
            Frame.POSSESSED: previous.is_a(Category.POSSESSIVE),
            Frame.STATE: get_word(words, index + 1).has(Feature.TEMPORARY) or previous.has(Feature.TEMPORARY),
            Frame.COUNTED: previous.has(Feature.INDEFINITE) or previous.is_a(Category.NUMBER),
            Frame.PLURAL: word.has(Feature.PLURAL) or (previous.has(Feature.PLURAL) and previous.is_a(*COUNTERS)),
            Frame.INFINITIVE: has_infinitive and not previous.is_a(*COUNTERS),
        }
    elif word.is_a(Category.ADJECTIVE):
        head = next((other for other in reversed(words[:index]) if other.is_a(*ADJECTIVE_HEADS)), word)
        conditions = {
            Frame.PERSON: (head.has(Feature.PERSON) or head.is_a(*PERSONAL_PRONOUNS)) and head is not previous,
            Frame.FOOD: head.english in FOOD_NOUNS,
        }
    else:
        conditions = _test_verb_frames(words, index)
        conditions |= {
            Frame.INFINITIVE: has_infinitive,
            Frame.PASSIVE: word.has(Feature.PASSIVE),
            Frame.AFTER_MOTION: previous.lemma in ("bai", "ben"),
        }
    return {frame for frame, is_met in conditions.items() if is_met}


def _test_verb_frames(words: Sequence[Word], index: int) -> dict[Frame, bool]:
    following = [word for word in words[index + 1 : index + 6] if not word.is_a(Category.ADVERB, Category.SYMBOL)]
    first, second = get_word(following, 0), get_word(following, 1)
    head = second if first.is_a(Category.POSSESSIVE, Category.DETERMINER) else first
    after_head = get_word(following, 2 if head is second else 1)
    has_object = first.is_a(*NOUN_PHRASE_STARTS) and not first.is_a(Category.SUBJECT)
    has_antecedent = any(
        noun.is_a(Category.NOUN)
        and noun.lemma != "kuza"
        and relative.is_a(Category.RELATIVE)
        and subject.is_a(Category.SUBJECT)
        and not noun.has(Feature.TIME)
        for noun, relative, subject in zip(
            words[max(index - 4, 0) : index],
            words[max(index - 4, 0) + 1 :],
            words[max(index - 4, 0) + 2 :],
            strict=False,
        )
    )
    is_person = (
        head.is_a(Category.OBJECT, Category.TONIC)
        or head.has(Feature.PERSON)
        or (head.is_a(Category.NAME) and not head.entry)
    )
    return {
        Frame.PERSON: has_object and is_person,
        Frame.PRONOUN: first.is_a(Category.PRONOUN, *PERSONAL_PRONOUNS)
        and not after_head.is_a(*VERBS, *NOUN_PHRASE_STARTS),
        Frame.OBJECT: has_object,
        Frame.TIME: any(word.english in TIME_NOUNS for word in following[:3]),
        Frame.FOOD: head.english.rpartition(" ")[2] in FOOD_NOUNS,
        Frame.APPEARANCE: any(word.english in ("beautiful", "pretty", "ugly") for word in (first, second)),
        Frame.TASK: head.english in TASK_NOUNS,
        Frame.MONEY: any(word.english in MONEY_WORDS for word in words),
        Frame.QUANTITY: first.is_a(Category.NUMBER) or first.has(Feature.INDEFINITE, Feature.QUANTIFIER),
        Frame.INTRANSITIVE: not has_object
        and not has_antecedent
        and not words[index].has(Feature.PASSIVE)
        and not first.is_a(Category.ADJECTIVE, Category.COMPLEMENTIZER),
        Frame.EMOTION: any(word.english in EMOTION_ADJECTIVES for word in (first, second)),
        Frame.ADJECTIVE: first.is_a(Category.ADJECTIVE, Category.DEGREE, Category.PARTICIPLE),
        Frame.VERB: first.is_a(Category.VERB, Category.COPULA, Category.MARKER),
        Frame.CAUSATIVE: first.is_a(*NOUN_PHRASE_STARTS) and after_head.is_a(Category.VERB, Category.COPULA),
        Frame.CLAUSE: first.is_a(Category.COMPLEMENTIZER, Category.RELATIVE) or first.has(Feature.CONDITIONAL),
        Frame.QUESTION: any(word.is_a(Category.QUESTION) and word.english == "what" for word in words),
        Frame.END: first.is_a(Category.BOUNDARY, Category.SUBORDINATOR),
    }


def _fit_preposition(verb: Word, candidates: Sequence[Word], frames: set[Frame]) -> Word:
    """Prefer "listen to" before an object, and "listen" elsewhere."""
    stem, _, last_word = verb.english.rpartition(" ")
    if Frame.OBJECT in frames:
        longer_senses = (other for other in candidates if other.english in {f"{verb.english} to", f"{verb.english} at"})
        return next(longer_senses, verb)
    is_stranded = last_word in PREPOSITIONS and not frames & {Frame.VERB, Frame.QUESTION}
    return next((other for other in candidates if other.english == stem), verb) if is_stranded else verb
