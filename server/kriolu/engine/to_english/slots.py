"""The words that can fill an idiom's slots, and the idiom's English with its slots filled."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace

from kriolu.engine.to_english.readings import Reading
from kriolu.engine.to_english.vocabulary import Form
from kriolu.engine.to_english.words import SPECIFIERS, Category, Feature, Word

SLOT = re.compile(r"(\{\w+\})")
FINAL_SLOT = re.compile(r"[ -]\{(person|object|verb)\}$")
POSSESSIVE_SLOT = "{possessive}"
MAX_FILLER_LENGTH = 4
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


def strip_final_slot(form: Form) -> Form:
    """Remove a slot that ends both sides of an idiom, since the ordinary grammar translates what follows."""
    kriolu_slot, english_slot = FINAL_SLOT.search(form.text), FINAL_SLOT.search(form.word.english)
    if not kriolu_slot or not english_slot or kriolu_slot[1] != english_slot[1]:
        return form
    # The tagger checks only the word after a pattern's literal end, so a slot after another slot is matched here.
    if kriolu_slot[1] != "verb" and form.text[: kriolu_slot.start()].endswith("}"):
        return form
    features = {"verb": Feature.TAKES_VERB, "person": Feature.TAKES_PERSON, "object": Feature.TAKES_OBJECT}
    word = replace(form.word, english=form.word.english[: english_slot.start()]).add_features(features[kriolu_slot[1]])
    return replace(form, text=form.text[: kriolu_slot.start()], word=word)


def list_fillers(slot: str, readings: Sequence[Sequence[Reading]], start: int) -> Iterator[tuple[int, Reading]]:
    """Yield the end index and the words of each filler of `slot` that begins at `start`."""
    word = _find_word(readings[start], SINGLE_WORD_FILLERS.get(slot, ()))
    if word and not (
        slot == "{person}" and word.is_a(Category.PRONOUN) and not word.has(Feature.PERSON, Feature.PLURAL)
    ):
        yield start + 1, (word,)
    if slot == "{number}" and word:
        yield from _list_compound_numbers(readings, start, word)
    words: list[Word] = []
    for index in range(start, min(start + MAX_FILLER_LENGTH, len(readings))) if slot in NOUN_PHRASE_SLOTS else ():
        has_head = any(word.is_a(Category.NOUN, Category.NAME) for word in words)
        categories = (Category.ADJECTIVE, Category.NAME) if has_head else (*SPECIFIERS, Category.NOUN, Category.NAME)
        word = _find_word(readings[index], categories)
        if (
            word is None
            or _is_time_adverb(readings[index])
            or (slot == "{person}" and word.is_a(Category.NOUN) and not word.has(Feature.PERSON))
        ):
            return
        words.append(word)
        if not word.is_a(*SPECIFIERS):
            yield index + 1, tuple(words)


def build_words(word: Word, fillers: Mapping[str, Reading]) -> Reading:
    """Split `word` at the slots of its English text. The first part keeps its category and gloss."""
    if not SLOT.search(word.english):
        return (word,)
    words: list[Word] = []
    is_first_part = True
    for part in filter(None, (part.strip() for part in SLOT.split(word.english))):
        if part in fillers:
            words.extend(_convert_filler(filler_word, part) for filler_word in fillers[part])
        elif part == POSSESSIVE_SLOT:
            words.append(Word(Category.FIXED, "", features=frozenset({Feature.POSSESSOR})))
        elif is_first_part:
            words.append(replace(word, english=part))
            is_first_part = False
        else:
            words.append(Word(Category.FIXED, part))
    return tuple(words)


def _convert_filler(word: Word, slot: str) -> Word:
    if slot == "{subject}" and word.is_a(Category.TONIC):
        word = replace(word, category=Category.SUBJECT)
    features = {"{subject}": Feature.SLOT_SUBJECT, "{person}": Feature.PERSON}
    return word.add_features(features[slot]) if slot in features else word


def _list_compound_numbers(
    readings: Sequence[Sequence[Reading]], start: int, tens: Word
) -> Iterator[tuple[int, Reading]]:
    if start + 2 < len(readings) and (conjunction := _find_word(readings[start + 1], (Category.CONJUNCTION,))):
        units = [word for word, *_ in readings[start + 2] if word.is_a(Category.NUMBER)]
        yield from ((start + 3, (tens, conjunction, word)) for word in units)


def _is_time_adverb(readings: Sequence[Reading]) -> bool:
    return any(reading[0].is_a(Category.ADVERB) and reading[0].has(Feature.TIME) for reading in readings)


def _find_word(readings: Sequence[Reading], categories: Sequence[Category]) -> Word | None:
    words = [reading[0] for reading in readings if len(reading) == 1]
    min_score = max((word.score for word in words), default=0) - MAX_SCORE_GAP
    candidates = [word for word in words if word.is_a(*categories) and word.score >= min_score]
    return max(candidates, key=lambda word: word.score, default=None)
