"""Matching of one pattern at one index of the sentence."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import takewhile

from kriolu.engine.to_kriolu.analysis.noun_spans import find_extended_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.rewriting.patterns import Pattern
from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    find_clause_end,
    get_word,
    is_verb_modifier,
    skip_adverbs,
)
from kriolu.idioms import IdiomKind, Slot


@dataclass(slots=True)
class Match:
    """`adverbs` are the words, such as "not" and "very", that interrupt a pattern after its verb."""

    pattern: Pattern
    start: int
    end: int
    literal_words: list[Word] = field(default_factory=list)
    slots: dict[Slot, list[Word]] = field(default_factory=dict)
    adverbs: list[Word] = field(default_factory=list)


def match_pattern(pattern: Pattern, words: Sequence[Word], start: int) -> Match | None:
    match = Match(pattern, start, start)
    element_index = 0
    while element_index < len(pattern.elements):
        element = pattern.elements[element_index]
        if element_index == 1 and pattern.is_verbal and pattern.elements[0] == "be":
            _collect_adverbs(match, words)
        elif element_index == 1 and pattern.is_verbal and len(pattern.elements) == 2:
            _collect_intensifier(match, words)
        if isinstance(element, Slot):
            length = int(_match_slot(match, element_index, words))
        else:
            length = _match_literal(match, element_index, words)
        if not length:
            return None
        element_index += length
    return match


def _collect_adverbs(match: Match, words: Sequence[Word]) -> None:
    """Consume the adverbs after "be", up to one that is the pattern's next element."""
    element, adverbs = match.pattern.elements[1], words[match.end : skip_adverbs(words, match.end)]
    match.adverbs += takewhile(lambda adverb: adverb.text != element and _is_movable_adverb(adverb), adverbs)
    match.end += len(match.adverbs)


def _collect_intensifier(match: Match, words: Sequence[Word]) -> None:
    """Consume the "very" of "go very hungry"."""
    word, following = get_word(words, match.end), get_word(words, match.end + 1)
    is_graded = following.category is Category.ADJECTIVE and following.text == match.pattern.elements[1]
    if is_graded and word.is_in("intensifier") and word.text != "too":
        match.adverbs.append(word)
        match.end += 1


def _match_literal(match: Match, element_index: int, words: Sequence[Word]) -> int:
    """Return the number of elements that the next word matches, which exceeds 1 for a merged function word."""
    pattern = match.pattern
    element = pattern.elements[element_index]
    word = get_word(words, match.end)
    parts = tuple(word.text.split())
    if pattern.is_verbal and element_index == 0:
        is_match = word.lemma == element and word.category in VERBAL_CATEGORIES
    else:
        is_plural_form = pattern.kind is IdiomKind.NOUN and (
            word.text == f"{element}s" or (word.is_plural and word.lemma == element)
        )
        is_match = is_plural_form or pattern.elements[element_index : element_index + len(parts)] == parts
    if not is_match or word.is_replacement or not parts:
        return 0
    match.literal_words.append(word)
    match.end += 1
    return len(parts)


def _is_movable_adverb(word: Word) -> bool:
    return is_verb_modifier(word) or word.is_in("intensifier")


def _match_slot(match: Match, element_index: int, words: Sequence[Word]) -> bool:
    slot, start = Slot(match.pattern.elements[element_index]), match.end
    word = get_word(words, start)
    if slot is Slot.VERB:
        is_verb = word.category is Category.VERB and word.inflection in (Inflection.BASE, Inflection.GERUND)
        is_passive_use = get_word(words, start - 2).text == "used" and word.inflection is Inflection.BASE
        is_verb = is_verb and not is_passive_use
        end = find_clause_end(words, start) if is_verb else start
    elif slot is Slot.POSSESSIVE:
        end = start + (word.category is Category.POSSESSIVE)
    elif slot is Slot.NUMBER:
        end = start + (word.category is Category.NUMBER)
    else:
        end = _find_noun_slot_end(slot, words, start, match.pattern.elements[element_index + 1 :])
    match.slots[slot], match.end = list(words[start:end]), end
    return end > start


def _find_noun_slot_end(slot: Slot, words: Sequence[Word], start: int, next_elements: Sequence[str]) -> int:
    """In "wish my mother luck", the slot ends before the pattern's next word, which looks like part of a compound."""
    end = find_noun_phrase_end(words, start)
    inner_ends = (index for index in range(start + 1, end) if words[index - 1].category in NOMINAL_CATEGORIES)
    end = next((index for index in inner_ends if words[index].text in next_elements[:1]), end)
    head = get_word(words, end - 1)
    if end == start or head.is_in("question_word"):
        return start
    if slot is Slot.SUBJECT:
        return find_extended_phrase_end(words, start)
    is_next_subject = head.is_in("nominative_pronoun") or (not next_elements and get_word(words, end).is_finite)
    is_time = head.is_in("time_noun") and (words[start].is_in("deictic_time") or "for" in next_elements[:1])
    if is_next_subject or is_time or (slot is Slot.PERSON and not head.is_person):
        return start
    extended_end = find_extended_phrase_end(words, start)
    precedes_next_element = (
        get_word(words, extended_end).text in next_elements[:1] and get_word(words, end).text not in next_elements[:1]
    )
    return extended_end if get_word(words, end).text == "of" or precedes_next_element else end
