"""Correction of misspelled English words."""

import re
from collections import defaultdict
from collections.abc import Callable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from kriolu.word_frequencies import get_zipf_frequency, load_word_frequencies

CANDIDATE_COUNT = 20_000
MIN_WORD_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 8
# A correction must be this much more frequent than the typed word, on the logarithmic Zipf scale.
MIN_ZIPF_GAIN = 1.4
MAX_TYPO_ZIPF = 3.3
MAX_ZIPF_FOR_TWO_EDITS = 1.5
REPEATED_LETTER = re.compile(r"(.)\1+")


class TypoCorrector:
    def __init__(self, is_known_word: Callable[[str], bool]) -> None:
        self._is_known_word = is_known_word
        self._candidates_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in load_word_frequencies().common_words[:CANDIDATE_COUNT]:
            if word.isalpha():
                self._candidates_by_initial[word[0]].append(word)

    def correct_word(self, text: str, *, is_capitalized: bool = False) -> str:
        """Return the most likely known word for lower-case `text`, or `text` if it is no typo.

        A short capitalized word may be a name, so only the order and doubling of its letters are corrected.
        """
        if len(text) < MIN_WORD_LENGTH or not (text.isascii() and text.isalpha()) or self._is_known_word(text):
            return text
        if re.search(r"(.)\1\1", text):
            shortened = (REPEATED_LETTER.sub(r"\1\1", text), REPEATED_LETTER.sub(r"\1", text))
            return max(shortened, key=get_zipf_frequency)
        frequency = get_zipf_frequency(text)
        if frequency > MAX_TYPO_ZIPF:
            return text
        candidates = (
            candidate
            for candidate in self._find_neighbors(text, frequency)
            if get_zipf_frequency(candidate) >= frequency + MIN_ZIPF_GAIN and self._is_known_word(candidate)
        )
        correction = next(candidates, text)
        is_ambiguous = len(text) == MIN_WORD_LENGTH or (is_capitalized and len(text) < MIN_LENGTH_FOR_TWO_EDITS)
        return text if is_ambiguous and set(correction) != set(text) else correction

    def _find_neighbors(self, text: str, frequency: float) -> list[str]:
        """Order by edit distance, then transpositions and doubling errors first, then frequency."""
        max_distance = 2 if len(text) >= MIN_LENGTH_FOR_TWO_EDITS and frequency < MAX_ZIPF_FOR_TWO_EDITS else 1
        candidates = self._candidates_by_initial.get(text[0], [])
        matches = process.extract(text, candidates, scorer=OSA.distance, score_cutoff=max_distance, limit=None)
        matches.sort(key=lambda match: (match[1], set(match[0]) != set(text), match[2]))
        return [candidate for candidate, _, _ in matches]
