"""Matching of one pattern at one index of the sentence."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from kriolu.engine.to_kriolu.noun_spans import find_extended_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.patterns import Pattern
from kriolu.engine.to_kriolu.verb_repair import find_clause_end
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    get_word,
    skip_adverbs,
    starts_clause,
)
from kriolu.idioms import IdiomKind, Slot


@dataclass(slots=True)
class Match:
    """`adverbs` are the words, such as "not" and "very", that interrupt a pattern after its verb "be"."""

    pattern: Pattern
    start: int
    end: int
    literal_words: list[Word] = field(default_factory=list)
    slots: dict[Slot, list[Word]] = field(default_factory=dict)
    adverbs: list[Word] = field(default_factory=list)


def match_pattern(pattern: Pattern, words: Sequence[Word], start: int) -> Match | None:
    match = Match(pattern, start, start)
    position = 0
    while position < len(pattern.elements):
        element = pattern.elements[position]
        if isinstance(element, Slot):
            length = int(_match_slot(match, position, words))
        else:
            length = _match_literal(match, position, words)
        if not length:
            return None
        position += length
    return match if _fits_context(match, words) else None


def _match_literal(match: Match, position: int, words: Sequence[Word]) -> int:
    """Return the number of elements that the next word matches, which exceeds 1 for a merged function word."""
    pattern, word = match.pattern, get_word(words, match.end)
    element = pattern.elements[position]
    if position == 1 and pattern.is_verbal and pattern.elements[0] == "be":
        while word.text != element and word.category in (Category.ADVERB, Category.NEGATION):
            match.adverbs.append(word)
            match.end += 1
            word = get_word(words, match.end)
    parts = tuple(word.text.split())
    if pattern.is_verbal and position == 0:
        is_match = word.lemma == element and word.category in VERBAL_CATEGORIES and not word.is_replacement
    else:
        is_head_noun = pattern.kind is IdiomKind.NOUN and word.inflection is Inflection.PLURAL
        is_match = bool(parts) and pattern.elements[position : position + len(parts)] == parts
        is_match = (is_match or (is_head_noun and word.lemma == element)) and not word.is_replacement
    if not is_match:
        return 0
    match.literal_words.append(word)
    match.end += 1
    return len(parts)


def _match_slot(match: Match, position: int, words: Sequence[Word]) -> bool:
    slot, start = Slot(match.pattern.elements[position]), match.end
    word = get_word(words, start)
    is_last = position == len(match.pattern.elements) - 1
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
        end = _find_noun_slot_end(slot, words, start, is_last=is_last)
    match.slots[slot], match.end = list(words[start:end]), end
    return end > start


def _find_noun_slot_end(slot: Slot, words: Sequence[Word], start: int, *, is_last: bool) -> int:
    end = find_noun_phrase_end(words, start)
    head = get_word(words, end - 1)
    if end == start or head.is_in("question_word"):
        return start
    if slot is Slot.SUBJECT:
        return find_extended_phrase_end(words, start)
    is_next_subject = head.is_in("nominative_pronoun") or (is_last and get_word(words, end).is_finite)
    is_time = head.is_in("time_noun") and words[start].is_in("deictic_time")
    if is_next_subject or is_time or (slot is Slot.PERSON and not head.is_person):
        return start
    return find_extended_phrase_end(words, start) if get_word(words, end).text == "of" else end


def _fits_context(match: Match, words: Sequence[Word]) -> bool:
    kind = match.pattern.kind
    if kind is IdiomKind.CLAUSE:
        return starts_clause(words, match.start) and _ends_clause(match, words)
    if match.pattern.is_verbal:
        return _fits_as_verb(match, words)
    first, last, following = words[match.start], words[match.end - 1], get_word(words, match.end)
    if first.category is Category.NEGATION and get_word(words, match.start - 1).category in VERBAL_CATEGORIES:
        return False
    if first.text in ("left", "right") and get_word(words, match.start - 1).lemma == "turn":
        return False
    follows_determiner = get_word(words, match.start - 1).category in (Category.DETERMINER, Category.POSSESSIVE)
    if kind is not IdiomKind.NOUN and first.category is Category.NOUN and follows_determiner:
        return False
    if (
        kind is IdiomKind.NOUN
        and last.category is not Category.NOUN
        and find_noun_phrase_end(words, match.start) > match.end
    ):
        return False
    if kind is IdiomKind.NOUN:
        return not first.is_finite or first.is_capitalized and not starts_clause(words, match.start)
    if (
        any(word.is_finite and word.is_in("auxiliary") for word in match.literal_words[1:])
        and not match.slots
        and kind is not IdiomKind.CONJUNCTION
    ):
        return following.category in CLAUSE_SEPARATORS and starts_clause(words, match.start)
    if last.is_in("degree_adverb") and following.category is Category.ADJECTIVE and first.text == "the":
        return False
    if kind is IdiomKind.CONJUNCTION:
        return following.category is not Category.BOUNDARY
    continues_noun_phrase = following.category in (*NOMINAL_CATEGORIES, Category.GENITIVE) or following.text == "of"
    ends_inside_noun_phrase = last.category in (Category.NOUN, Category.ADJECTIVE, Category.DETERMINER)
    return not (kind is IdiomKind.ADVERB and ends_inside_noun_phrase and continues_noun_phrase)


def _ends_clause(match: Match, words: Sequence[Word]) -> bool:
    """A fixed clause may be followed by a vocative or a time adverb, and a greeting by a complement too."""
    following, after_following = get_word(words, match.end), get_word(words, match.end + 1)
    is_vocative = following.category in NOMINAL_CATEGORIES and following.is_person
    is_formula = not any(word.is_in("nominative_pronoun") or word.is_in("auxiliary") for word in match.literal_words)
    takes_object = words[match.end - 1].category in (Category.VERB, Category.PREPOSITION, Category.POSSESSIVE)
    if len(match.pattern.elements) == 1 and not match.literal_words[0].is_in("greeting"):
        is_predicate = (
            following.category is Category.CONJUNCTION
            or get_word(words, match.start - 1).category is Category.CONJUNCTION
        )
        return following.category in CLAUSE_SEPARATORS and not is_predicate and not _is_lone_content_word(match, words)
    if following.category in CLAUSE_SEPARATORS or following.category is Category.LITERAL:
        return following.text not in ("that", "if", "when") or is_formula and not takes_object
    if match.literal_words[0].is_in("greeting") and len(match.pattern.elements) == 1:
        return following.text != "to"
    if takes_object:
        return False
    is_last_word = after_following.category in CLAUSE_SEPARATORS
    starts_sentence = following.is_in("nominative_pronoun") or following.is_in("question_word")
    return (
        (is_vocative and (is_last_word or is_formula))
        or (following.is_in("deictic_time") and following.category is Category.ADVERB)
        or (is_formula and (following.text in ("for", "my", "everyone", "everybody") or starts_sentence))
    )


def _is_lone_content_word(match: Match, words: Sequence[Word]) -> bool:
    """A word typed alone, such as "right", is looked up as its first sense and not as an interjection."""
    return len(words) == 1 and words[0].category is not Category.INTERJECTION and bool(match.pattern.entries)


def _fits_as_verb(match: Match, words: Sequence[Word]) -> bool:
    last, following = words[match.end - 1], get_word(words, match.end)
    if get_word(words, match.start - 1).category is Category.EXISTENTIAL:
        return False
    if isinstance(match.pattern.elements[-1], Slot):
        return True
    object_end = find_noun_phrase_end(words, match.end)
    has_object = object_end > match.end
    if last.category in (Category.NOUN, Category.ADJECTIVE) and following.category in (
        Category.NOUN,
        Category.GENITIVE,
    ):
        return False
    if last.text == "by" and following.is_in("vehicle"):
        return False
    if last.text == "to":
        return last.category is Category.PREPOSITION or get_word(words, skip_adverbs(words, match.end)).is_finite
    if not has_object or last.text not in ("in", "on", "over", "through", "around", "at", "by", "for"):
        return True
    head = words[object_end - 1]
    is_time = (
        head.is_in("time_noun") or head.is_in("weekday") or head.is_in("month") or head.category is Category.NUMBER
    )
    is_locative = last.text in ("in", "on") and words[match.start].is_in("locative_verb")
    return not (is_time or is_locative or Slot.OBJECT in match.slots)
