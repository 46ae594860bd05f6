"""Group words into noun phrases, adjective phrases and verb groups, linked to their neighbors."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from itertools import pairwise

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import inflect_verb, is_plural_noun
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    BOUNDARY,
    NOMINALS,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

# These adjectives stay after their noun when a preposition follows.
COMPLEMENT_ADJECTIVES = SEMANTIC_CLASSES["clause_complement_adjective"]
PREFERENCE_VERBS = frozenset({"want", "like", "prefer", "drink", "take"})


@dataclass(slots=True, eq=False)
class Chunk:
    """`units` is the English text, which the generation stages fill in. A sentence's ends link to themselves."""

    words: list[Word]
    head: Word
    units: list[OutputUnit] = field(default_factory=list)
    modifiers: list["Chunk"] = field(default_factory=list)
    possessor: "Chunk | None" = None
    is_subject: bool = False
    is_hidden: bool = False
    previous: "Chunk" = field(init=False, repr=False)
    next: "Chunk" = field(init=False, repr=False)

    def __post_init__(self) -> None:
        self.previous = self.next = self

    def is_a(self, *categories: Category) -> bool:
        return self.head.category in categories

    def has(self, *features: Feature) -> bool:
        """Return whether any word of the chunk has any of `features`."""
        return any(not word.features.isdisjoint(features) for word in (self.head, *self.words))

    def find_word(self, *categories: Category) -> Word | None:
        return next((word for word in self.words if word.category in categories), None)

    def set_english(self, english: str) -> None:
        self.head = replace(self.head, english=english)

    def iterate_backward(self) -> Iterator["Chunk"]:
        chunk = self.previous
        while chunk.previous is not chunk:
            yield chunk
            chunk = chunk.previous

    def iterate_forward(self) -> Iterator["Chunk"]:
        chunk = self.next
        while chunk.next is not chunk:
            yield chunk
            chunk = chunk.next

    @property
    def before(self) -> "Chunk":
        """The nearest earlier chunk that is not an adverb or a symbol."""
        chunk = self.previous
        while chunk.is_a(Category.ADVERB, Category.SYMBOL):
            chunk = chunk.previous
        return chunk

    @property
    def after(self) -> "Chunk":
        """The nearest later chunk that is not an adverb or a symbol."""
        chunk = self.next
        while chunk.is_a(Category.ADVERB, Category.SYMBOL):
            chunk = chunk.next
        return chunk

    @property
    def is_nominal(self) -> bool:
        return self.is_a(*NOMINALS)

    @property
    def is_bare(self) -> bool:
        return not self.possessor and not self.find_word(*SPECIFIERS, Category.QUESTION)

    @property
    def is_negated(self) -> bool:
        return self.find_word(Category.NEGATION) is not None

    @property
    def has_complement(self) -> bool:
        """Whether a "di" phrase or a relative clause follows."""
        return self.next.head.lemma in ("di", "ki")

    @property
    def is_unmodified(self) -> bool:
        """Whether the chunk is one word with no complement."""
        return len(self.words) == 1 and not self.has_complement

    @property
    def is_plural(self) -> bool:
        if self.is_a(Category.NOUN) and self.head.has(Feature.MASS) and not self.head.has(Feature.PLURAL):
            return any(word.is_a(Category.NUMBER) and word.has(Feature.PLURAL) for word in self.words)
        if self.is_a(Category.NAME):
            return self.head.has(Feature.PLURAL)
        is_plural_english = self.is_a(Category.NOUN) and is_plural_noun(self.head.english)
        specifiers = [word for word in self.words if not word.is_a(Category.POSSESSIVE, Category.ADJECTIVE)]
        has_plural = self.head.has(Feature.PLURAL) or any(word.has(Feature.PLURAL) for word in specifiers)
        return has_plural or self.has(Feature.PLURAL_HEAD) or is_plural_english


def link_chunks(chunks: Sequence[Chunk]) -> list[Chunk]:
    for first, second in pairwise([Chunk([], BOUNDARY), *chunks, Chunk([], BOUNDARY)]):
        first.next, second.previous = second, first
    return list(chunks)


def build_chunks(words: Sequence[Word]) -> list[Chunk]:
    chunks: list[Chunk] = []
    index = 0
    while index < len(words):
        cursor = Cursor(words, index)
        chunk = _read_verb_group(cursor) or _read_noun_phrase(cursor) or _read_degree_phrase(cursor)
        chunks.append(chunk or Chunk([cursor[0]], cursor[0]))
        index += len(chunks[-1].words)
    return link_chunks(chunks)


def _read_verb_group(cursor: Cursor) -> Chunk | None:
    """Read markers, negation and preverbal adverbs, the verb, and a participle after a copula."""
    end = 0
    while cursor[end].is_a(Category.MARKER, Category.NEGATION) or _is_inner_adverb(cursor, end):
        end += 1
    if not cursor[end].is_a(*VERBS):
        return None
    participle_offset = cursor.skip(end + 1, Category.ADVERB)
    if cursor[end].is_a(Category.COPULA) and cursor[participle_offset].is_a(Category.PARTICIPLE):
        end = participle_offset
    head = cursor[end]
    trailing_adverb = cursor[end + 1]
    is_clause_final = cursor[end + 2].is_a(Category.BOUNDARY) or trailing_adverb.lemma in ("nunka", "senpri")
    is_clause_final &= not cursor[end + 2].is_a(Category.NEGATION)
    if trailing_adverb.has(Feature.HABITUAL) and trailing_adverb.has(Feature.PREVERBAL) and is_clause_final:
        end += 1
    return Chunk(cursor.list_words(0, end + 1), head)


def _is_inner_adverb(cursor: Cursor, offset: int) -> bool:
    return cursor[offset].is_a(Category.ADVERB) and (offset > 0 or cursor[offset].has(Feature.PREVERBAL))


def _read_noun_phrase(cursor: Cursor) -> Chunk | None:
    specifier_end = cursor.skip(1 if _is_question_determiner(cursor) else 0, *SPECIFIERS)
    head_offset = cursor.skip(specifier_end, Category.DEGREE, Category.ADJECTIVE)
    if specifier_end == 0 and head_offset > 0 and cursor[-1].is_a(Category.COPULA) and cursor[0].has(Feature.PLURAL):
        return None
    if not cursor[head_offset].is_a(Category.NOUN, Category.NAME) or (
        cursor[head_offset].has(Feature.TIME) and head_offset
    ):
        return _read_headless_phrase(cursor, specifier_end, head_offset)
    end = head_offset + 1
    while _continues_name(cursor[end - 1], cursor[end]):
        end += 1
    head = cursor[head_offset]
    words = cursor.list_words(0, end)
    is_place_name = head.is_a(Category.NAME) and head.entry and not cursor[end].has(Feature.CAPITALIZED) and end == 1
    while not is_place_name and (
        adjectives := _read_postnominal_adjectives(cursor, len(words), has_adjective=len(words) > end)
    ):
        words += adjectives
    return Chunk(words, head)


def _is_question_determiner(cursor: Cursor) -> bool:
    return cursor[0].is_a(Category.QUESTION) and cursor[0].has(Feature.QUANTIFIER) and cursor[1].is_a(Category.NOUN)


def _continues_name(previous: Word, word: Word) -> bool:
    return word.is_a(Category.NAME) and previous.is_a(Category.NAME) and not word.has(Feature.TIME)


def _read_headless_phrase(cursor: Cursor, specifier_end: int, end: int) -> Chunk | None:
    """Read a number, or a determiner with an adjective: "kel grandi" is "the big one"."""
    if specifier_end == 0:
        return None
    if end > specifier_end and cursor[end - 1].is_a(Category.ADJECTIVE):
        return Chunk(cursor.list_words(0, end), Word(Category.NOUN, "one"))
    head = cursor[specifier_end - 1]
    return Chunk(cursor.list_words(0, specifier_end), head)


def _read_postnominal_adjectives(cursor: Cursor, start: int, *, has_adjective: bool) -> list[Word]:
    offset = start + 1 if has_adjective and cursor[start].is_a(Category.CONJUNCTION) else start
    offset = cursor.skip(offset, Category.DEGREE)
    word, following = cursor[offset], cursor[offset + 1]
    english = inflect_verb(word.english, "VBN") if word.is_a(Category.PARTICIPLE) else word.english
    is_attributive = english in SEMANTIC_CLASSES["attributive_participle"]
    if word.is_a(Category.PARTICIPLE) and (is_attributive or following.is_a(*PREDICATE_STARTS, Category.RELATIVE)):
        word = replace(word, category=Category.ADJECTIVE, english=english)
    takes_complement = word.english in COMPLEMENT_ADJECTIVES or (word.english.endswith("ed") and not is_attributive)
    takes_complement &= word.english != "red"
    if not word.is_a(Category.ADJECTIVE) or following.english == "than":
        return []
    if takes_complement and following.is_a(Category.PREPOSITION) and following.lemma != "ku":
        return []
    is_predicate = cursor[-1].is_a(Category.COPULA) and cursor[-2].english == "why"
    is_predicate |= (
        cursor[-1 - cursor[-1].is_a(Category.OBJECT)].english in ("keep", "leave") and word.lemma.endswith("du")
    ) or (cursor[-1].english in ("keep", "leave") and following.is_a(Category.BOUNDARY))
    is_predicate &= cursor[-1].lemma not in ("guarda", "garda") and word.english not in ("little", "small", "young")
    is_predicate |= (
        cursor[-1].lemma == "ku" and start == 1 and is_in_class(word, "state") and not is_in_class(word, "clause_color")
    )
    is_predicate |= word.english in ("on", "off", "called", "named") or word.english.startswith(
        ("for ", "in ", "on ", "out of ")
    )
    is_difference = cursor[0].is_a(Category.NUMBER) and cursor[-1].is_a(Category.COPULA)
    is_predicate |= cursor[offset - 1].english == "more" and (is_difference or cursor[start].english == "a little")
    is_predicate |= _is_depictive(cursor, cursor[start - 1], word)
    is_predicate |= offset > start and cursor[offset - 1].english in ("too", "so") and _is_object_predicate(cursor)
    is_predicate |= (
        cursor[0].is_a(Category.POSSESSIVE)
        and is_in_class(cursor[1], "drink")
        and cursor[-1].english in PREFERENCE_VERBS
        and word.english != "favorite"
    )
    if is_predicate or (offset > start and following.is_a(Category.NOUN)):
        return []
    return [*cursor.list_words(start, offset), word]


def _is_object_predicate(cursor: Cursor) -> bool:
    """faze kalsa kurtu dimás -> make the pants too short"""
    return is_in_class(cursor[-1], "clause_resultative_verb") and not cursor[0].has(Feature.INDEFINITE)


def _is_depictive(cursor: Cursor, noun: Word, adjective: Word) -> bool:
    """txiga igreja atrazadu -> arrive at the church late; the adjective describes the subject, not `noun`"""
    if not is_in_class(adjective, "clause_depictive_adjective") or noun.has(Feature.PERSON):
        return False
    verb = cursor[-1 - cursor[-1].is_a(Category.PREPOSITION)]
    is_motion = verb.lemma.partition(" ")[0] in ("txiga", "volta", "ben", "bai", "sai", "entra", "korda", "labanta")
    return (is_motion and cursor[-1].lemma != "ku") or (
        verb.lemma in ("pasa", "fika") and noun.english in DURATION_NOUNS
    )


def _read_degree_phrase(cursor: Cursor) -> Chunk | None:
    end = cursor.skip(0, Category.DEGREE)
    if end > 0 and cursor[end].is_a(Category.ADJECTIVE, Category.ADVERB):
        return Chunk(cursor.list_words(0, end + 1), cursor[end])
    return None
