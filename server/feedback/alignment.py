"""Derives word corrections by aligning a recognizer's transcript with the text that the user fixed it to."""

import unicodedata
from collections.abc import Sequence
from difflib import SequenceMatcher
from itertools import product
from typing import NamedTuple

import regex
from rapidfuzz.distance import Levenshtein

from kriolu.text import APOSTROPHES

MAX_SPAN_WORD_COUNT = 3
MAX_SPAN_LENGTH = 60
# Alignment is quadratic and runs while the install is locked. The app's 500 characters hold about 110 words.
MAX_WORD_COUNT = 200
# Below this character similarity, the user rewrote the sentence instead of fixing words.
MIN_SENTENCE_SIMILARITY = 0.4

_WORD = regex.compile(r"[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+)*")
_SENTENCE_INITIAL_CAPITAL = regex.compile(r"(?<=(?:^|[.!?\n])\W*)\p{Lu}(?=\p{Ll})")
# (recognized word count, final word count): a substitution, an omission, an insertion, merges and splits.
_STEPS = ((1, 1), (1, 0), (0, 1), (2, 1), (1, 2), (MAX_SPAN_WORD_COUNT, 1), (1, MAX_SPAN_WORD_COUNT))


class _Span(NamedTuple):
    recognized: slice
    final: slice


def split_words(text: str) -> list[str]:
    return _WORD.findall(unicodedata.normalize("NFC", text.translate(APOSTROPHES)))


def derive_word_corrections(*, raw_transcript: str, ai_transcript: str, final_text: str) -> dict[str, str]:
    """Map lower-case recognized words to the words that the user typed in place of the displayed ones."""
    recognized_words = split_words(raw_transcript.lower())
    final_words = split_words(_SENTENCE_INITIAL_CAPITAL.sub(lambda match: match[0].lower(), final_text))
    if max(len(recognized_words), len(final_words)) > MAX_WORD_COUNT or _is_rewrite(recognized_words, final_words):
        return {}
    edited_indexes = _find_edited_indexes(split_words(ai_transcript or raw_transcript), final_words)
    corrections = {}
    for span in _align_words(recognized_words, [word.lower() for word in final_words]):
        recognized_text, replacement = " ".join(recognized_words[span.recognized]), " ".join(final_words[span.final])
        is_edited = not edited_indexes.isdisjoint(range(span.final.start, span.final.stop))
        if is_edited and _is_learnable(recognized_text) and _is_learnable(replacement):
            corrections[recognized_text] = replacement
    return corrections


def _is_learnable(text: str) -> bool:
    """A fixed number is specific to its sentence, and can be personal."""
    return 0 < len(text) <= MAX_SPAN_LENGTH and not any(character.isdigit() for character in text)


def _is_rewrite(recognized_words: Sequence[str], final_words: Sequence[str]) -> bool:
    if len(recognized_words) == len(final_words) == 1:
        return False
    similarity = Levenshtein.normalized_similarity(" ".join(recognized_words), " ".join(final_words).lower())
    return similarity < MIN_SENTENCE_SIMILARITY


def _find_edited_indexes(displayed_words: Sequence[str], final_words: Sequence[str]) -> set[int]:
    matcher = SequenceMatcher(
        a=[word.lower() for word in displayed_words], b=[word.lower() for word in final_words], autojunk=False
    )
    return {index for tag, _, _, start, stop in matcher.get_opcodes() if tag != "equal" for index in range(start, stop)}


def _align_words(recognized_words: Sequence[str], final_words: Sequence[str]) -> list[_Span]:
    """Return the sequence of spans with the lowest total cost, by dynamic programming."""
    costs = {(0, 0): 0.0}
    last_spans: dict[tuple[int, int], _Span] = {}
    for stops in product(range(len(recognized_words) + 1), range(len(final_words) + 1)):
        for recognized_count, final_count in _STEPS:
            starts = (stops[0] - recognized_count, stops[1] - final_count)
            if starts not in costs:
                continue
            span = _Span(slice(starts[0], stops[0]), slice(starts[1], stops[1]))
            cost = costs[starts] + _compute_cost(recognized_words[span.recognized], final_words[span.final])
            if cost < costs.get(stops, float("inf")):
                costs[stops], last_spans[stops] = cost, span

    spans = []
    position = (len(recognized_words), len(final_words))
    while position in last_spans:
        spans.append(last_spans[position])
        position = (spans[-1].recognized.start, spans[-1].final.start)
    return spans[::-1]


def _compute_cost(recognized_words: Sequence[str], final_words: Sequence[str]) -> float:
    """Character edits, plus a penalty so that a merge or split wins only when it saves an edit."""
    extra_word_count = max(len(recognized_words), len(final_words)) - 1
    return Levenshtein.distance("".join(recognized_words), "".join(final_words)) + 0.5 * extra_word_count
