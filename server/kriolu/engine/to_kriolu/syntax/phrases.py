"""Chunking of words into noun, verb and adjective phrases. Every other word is a phrase by itself."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.words import (
    BOUNDARY_WORD,
    CLAUSE_SEPARATORS,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    ends_with_question_mark,
    get_word,
    is_verb_modifier,
    skip_adverbs,
)

PLACE_PREDICATES = frozenset({"outside", "inside", "upstairs", "downstairs", "here", "there", "home", "out"})
NON_FINITE_INFLECTIONS = (Inflection.PARTICIPLE, Inflection.GERUND)


@dataclass(slots=True, eq=False)
class Phrase:
    """A noun phrase has the category NOUN and a verb group the category VERB, whatever their words are."""

    category: Category
    words: Sequence[Word]
    sentence: Sequence["Phrase"] = field(default=(), repr=False)
    index: int = 0

    @property
    def head(self) -> Word:
        if self.category is Category.VERB:
            return next(word for word in reversed(self.words) if word.category in VERBAL_CATEGORIES)
        return self.words[-1]

    @property
    def first(self) -> Word:
        return self.words[0]

    @property
    def previous(self) -> "Phrase":
        return self.sentence[self.index - 1] if self.index > 0 else BOUNDARY_PHRASE

    @property
    def next(self) -> "Phrase":
        return self.sentence[self.index + 1] if self.index + 1 < len(self.sentence) else BOUNDARY_PHRASE

    @property
    def is_in_question(self) -> bool:
        is_inverted = any(word.is_inverted for phrase in self.sentence for word in phrase.words)
        return is_inverted or ends_with_question_mark(self.sentence[-1].words)

    @property
    def is_finite(self) -> bool:
        if self.category is not Category.VERB or self.previous.category is Category.INFINITIVE:
            return False
        return next(word for word in self.words if word.category in VERBAL_CATEGORIES).is_finite

    @property
    def is_subordinator_that(self) -> bool:
        return self.category is Category.SUBORDINATOR and self.head.text == "that"

    def list_preceding(self) -> Sequence["Phrase"]:
        """Return the earlier phrases of the sentence, the nearest first."""
        return self.sentence[: self.index][::-1]

    def list_preceding_in_clause(self) -> Iterator["Phrase"]:
        return _take_clause(self.list_preceding())

    def list_following_in_clause(self) -> Iterator["Phrase"]:
        return _take_clause(self.sentence[self.index + 1 :])


BOUNDARY_PHRASE = Phrase(Category.BOUNDARY, (BOUNDARY_WORD,))


def chunk_words(words: Sequence[Word]) -> list[Phrase]:
    phrases: list[Phrase] = []
    start = 0
    while start < len(words):
        category, end = _find_phrase(words, start)
        phrases.append(Phrase(category, words[start:end], phrases, len(phrases)))
        start = end
    return phrases


def _take_clause(phrases: Sequence[Phrase]) -> Iterator[Phrase]:
    for phrase in phrases:
        if phrase.category in CLAUSE_SEPARATORS:
            return
        yield phrase


def _find_phrase(words: Sequence[Word], start: int) -> tuple[Category, int]:
    verb_end = _find_verb_group_end(words, start)
    if verb_end > start:
        return Category.VERB, verb_end
    noun_end = find_noun_phrase_end(words, start)
    degree_end = _find_degree_phrase_end(words, start)
    if degree_end > noun_end:
        return words[degree_end - 1].category, degree_end
    return (Category.NOUN, noun_end) if noun_end > start else (words[start].category, start + 1)


def _find_degree_phrase_end(words: Sequence[Word], start: int) -> int:
    """Return the end of an adjective or adverb with its degree words, or `start`."""
    index = start
    while get_word(words, index).is_in("degree_adverb") and _is_gradable(words, index + 1):
        index += 1
    word = get_word(words, index)
    return (
        index + 1
        if word.category is Category.ADJECTIVE or (word.category is Category.ADVERB and index > start)
        else start
    )


def _is_gradable(words: Sequence[Word], index: int) -> bool:
    word = get_word(words, index)
    if word.is_in("degree_adverb") and _is_gradable(words, index + 1):
        return True
    is_manner_adverb = (
        word.category is Category.ADVERB
        and not (word.is_in("deictic_time") and word.text not in ("soon", "later"))
        and not word.is_replacement
    )
    return word.category is Category.ADJECTIVE or (is_manner_adverb and word.text not in ("here", "there"))


def _find_verb_group_end(words: Sequence[Word], start: int) -> int:
    index = start
    while _is_preverbal_word(words, index, start):
        index += 1
    if get_word(words, index).category not in VERBAL_CATEGORIES:
        return start
    while _governs_verb(words[index], get_word(words, skip_adverbs(words, index + 1))):
        is_place = words[index + 1].text in PLACE_PREDICATES or words[index + 1].text.startswith(("at the ", "in the "))
        if words[index].lemma == "be" and is_place:
            break
        index = skip_adverbs(words, index + 1)
    verb, end = words[index], index + 1
    if verb.is_in("auxiliary") or verb.category is Category.MODAL:
        while _is_postverbal_word(words, end, verb):
            end += 1
    return end


def _is_preverbal_word(words: Sequence[Word], index: int, start: int) -> bool:
    """An adverb that starts the sentence is no part of the verb group, but a negation is."""
    word = get_word(words, index)
    return is_verb_modifier(word) and (start > 0 or word.category is Category.NEGATION or word.text == "never")


def _is_postverbal_word(words: Sequence[Word], index: int, verb: Word) -> bool:
    """Recognize the "not" and "still" that follow "be" or "have" as a main verb."""
    word = get_word(words, index)
    follows_copula = verb.lemma == "be"
    is_sentence_adverb = (
        word.category is Category.ADVERB
        and word.is_in("fronted_adverb")
        and word.text not in ("now", "then", "almost", "even", "soon")
    )
    modifies_next_verb = get_word(words, skip_adverbs(words, index)).is_finite
    return word.category is Category.NEGATION or (follows_copula and is_sentence_adverb and not modifies_next_verb)


def _governs_verb(auxiliary: Word, verb: Word) -> bool:
    if verb.category is not Category.VERB:
        return False
    if auxiliary.lemma == "do" and verb.text in ("is", "was", "are"):
        return False
    if auxiliary.category is Category.MODAL or auxiliary.lemma == "do":
        return verb.inflection not in NON_FINITE_INFLECTIONS or auxiliary.category is Category.MODAL
    if auxiliary.lemma == "have":
        return verb.inflection in (Inflection.PARTICIPLE, Inflection.PAST)
    return auxiliary.lemma == "be" and verb.inflection in NON_FINITE_INFLECTIONS
