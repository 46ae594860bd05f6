"""Find the words of a sentence that can fill an idiom's slot."""

from collections.abc import Iterator, Mapping, Sequence

from kriolu.engine.to_english.analysis.readings import Reading, get_best_word
from kriolu.engine.to_english.phrases.slots import ADVERB_SLOT, MARKERS_SLOT
from kriolu.engine.to_english.word_classes import WEEKDAYS, is_in_class
from kriolu.engine.to_english.words import SPECIFIERS, Category, Feature, Word

# The end index of a filler in the sentence, and its words.
Filler = tuple[int, Reading]

MAX_NOUN_PHRASE_LENGTH = 4
MAX_MARKER_COUNT = 3
# A reading this far below a word's best reading does not fill a slot.
MAX_SCORE_GAP = 3.0
SINGLE_WORD_FILLERS = {
    "{subject}": (Category.SUBJECT, Category.TONIC, Category.PRONOUN),
    "{person}": (Category.OBJECT, Category.TONIC, Category.PRONOUN),
    "{object}": (Category.OBJECT, Category.TONIC, Category.PRONOUN),
    "{possessive}": (Category.POSSESSIVE,),
    "{number}": (Category.NUMBER,),
}
NOUN_PHRASE_SLOTS = ("{subject}", "{person}", "{object}")
HEADS = (Category.NOUN, Category.NAME)
DEMONSTRATIVE_PARTICLES = ("li", "la")
INNER_ADVERBS = frozenset({"so", "kuazi", "senpri", "tanbe", "inda", "nen"})


class FillerFinder:
    """`phrases` maps a start index to the multi-word forms there, such as "tudu algen", which fill a slot as a word."""

    def __init__(self, readings: Sequence[Sequence[Reading]], phrases: Mapping[int, Sequence[Filler]]) -> None:
        self._readings = readings
        self._phrases = phrases

    def list_fillers(self, slot: str, start: int) -> Iterator[Filler]:
        if slot == MARKERS_SLOT:
            yield from self._list_markers(start, ())
            return
        if slot == ADVERB_SLOT:
            adverbs = self._list_words(start, (Category.ADVERB, Category.CONJUNCTION))
            yield from ((end, (word,)) for end, word in adverbs if word.lemma in INNER_ADVERBS)
            return
        for end, word in self._list_words(start, SINGLE_WORD_FILLERS.get(slot, ())):
            if word.is_a(Category.TONIC) and self._is_specifier(start):
                continue
            if slot != "{person}" or not word.is_a(Category.PRONOUN) or word.has(Feature.PERSON, Feature.PLURAL):
                yield end, (word,)
            if slot == "{number}":
                yield from self._list_compound_numbers(end, word)
        if slot in NOUN_PHRASE_SLOTS:
            for end, words in self._list_noun_phrases(start, (), is_person=slot == "{person}"):
                yield end, words
                yield from self._list_extensions(end, words, is_person=slot == "{person}")

    def _list_markers(self, start: int, words: Reading) -> Iterator[Filler]:
        yield start, words
        if len(words) < MAX_MARKER_COUNT:
            for end, word in self._list_words(start, (Category.MARKER, Category.NEGATION)):
                yield from self._list_markers(end, (*words, word))

    def _list_compound_numbers(self, start: int, tens: Word) -> Iterator[Filler]:
        for index, conjunction in self._list_words(start, (Category.CONJUNCTION,)):
            for units, *_ in self._readings[index] if index < len(self._readings) else ():
                if units.is_a(Category.NUMBER):
                    yield index + 1, (tens, conjunction, units)

    def _list_noun_phrases(self, start: int, words: Reading, *, is_person: bool) -> Iterator[Filler]:
        """Yield each noun phrase that continues `words` at `start`."""
        if len(words) == MAX_NOUN_PHRASE_LENGTH or start == len(self._readings) or self._starts_time_phrase(start):
            return
        has_head = any(word.is_a(*HEADS) for word in words)
        categories = (Category.ADJECTIVE, Category.NAME) if has_head else (*SPECIFIERS, *HEADS)
        for end, word in self._list_words(start, categories):
            if is_person and word.is_a(Category.NOUN) and not word.has(Feature.PERSON):
                continue
            if not word.is_a(*SPECIFIERS):
                yield end, (*words, word)
            yield from self._list_noun_phrases(end, (*words, word), is_person=is_person)

    def _list_extensions(self, start: int, words: Reading, *, is_person: bool) -> Iterator[Filler]:
        """Extend a noun phrase as in "kel karu li", "fidju más novu", "karu di Ana", "kilu di sal" and "pai ku mai"."""
        for index, degree in self._list_words(start, (Category.DEGREE,)):
            for end, adjective in self._list_words(index, (Category.ADJECTIVE,)):
                yield end, (*words, degree, adjective)
        for index, link in self._list_words(start, (Category.ADVERB, Category.PREPOSITION)):
            if link.lemma in DEMONSTRATIVE_PARTICLES and words[0].is_a(Category.DETERMINER):
                yield index, (*words, link)
            elif link.lemma == "di" or (link.lemma == "ku" and is_person):
                is_partitive = not is_person and is_in_class(words[-1], "container")
                for end, complement in self._list_noun_phrases(index, (), is_person=not is_partitive):
                    yield end, (*words, link, *complement)

    def _list_words(self, start: int, categories: Sequence[Category]) -> Iterator[tuple[int, Word]]:
        """Yield the best word of `categories` at `start` and the best such phrase, each with its end index."""
        if start == len(self._readings):
            return
        words = [reading[0] for reading in self._readings[start] if len(reading) == 1]
        min_score = max((word.score for word in words), default=0) - MAX_SCORE_GAP
        if candidates := [word for word in words if word.is_a(*categories) and word.score >= min_score]:
            yield start + 1, max(candidates, key=lambda word: word.score)
        if phrases := [(end, word) for end, (word,) in self._phrases.get(start, ()) if word.is_a(*categories)]:
            yield max(phrases, key=lambda phrase: phrase[1].score)

    def _is_specifier(self, index: int) -> bool:
        """Before a noun, "es" and "bo" are "this" and "your" rather than pronouns, except after a verb in -ba."""
        if index and any(word.has(Feature.PAST) for word, *_ in self._readings[index - 1]):
            return False
        if index and self._has_lemma(index - 1, "da") and self._has_lemma(index, "nhos"):
            return False  # "Nhos" has no clitic form, so "da nhos trabadju" has two objects.
        next_word = get_best_word(self._readings, index + 1)
        return next_word.is_a(Category.NOUN) and any(self._list_words(index, SPECIFIERS))

    def _has_lemma(self, index: int, lemma: str) -> bool:
        return any(word.lemma == lemma for word, *_ in self._readings[index])

    def _starts_time_phrase(self, index: int) -> bool:
        words = [word for word, *_ in self._readings[index]]
        if any(word.is_a(Category.NUMBER) for word in words) and index + 1 < len(self._readings):
            return self._has_lemma(index + 1, "ora")
        return any(
            (word.is_a(Category.ADVERB) and word.has(Feature.TIME)) or word.english in WEEKDAYS for word in words
        )
