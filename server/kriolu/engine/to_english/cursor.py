"""Relative access to the words around a position in a sentence."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from kriolu.engine.to_english.words import BOUNDARY, CLAUSE_OPENERS, Category, Word


@dataclass(slots=True)
class Cursor:
    """`cursor[0]` is the word at `index`, `cursor[-1]` the one before. Outside the sentence is a boundary."""

    words: Sequence[Word]
    index: int

    def __getitem__(self, offset: int) -> Word:
        index = self.index + offset
        return self.words[index] if 0 <= index < len(self.words) else BOUNDARY

    def skip(self, offset: int, *categories: Category) -> int:
        """Return the first offset, from `offset` on, of a word outside `categories`."""
        while self[offset].is_a(*categories):
            offset += 1
        return offset

    def list_words(self, start: int, end: int) -> list[Word]:
        return [self[offset] for offset in range(start, end)]

    def list_words_until(self, start: int, *categories: Category) -> list[Word]:
        """Return the words from offset `start` up to the first one in `categories`."""
        return list(takewhile(lambda word: not word.is_a(*categories), self.words[self.index + start :]))

    def find_previous(self, *categories: Category) -> Word | None:
        return next((word for word in reversed(self.words_before) if word.is_a(*categories)), None)

    def list_clause_before(self) -> list[Word]:
        """Return the words between the last clause opener or conjunction and `index`."""
        starts = (*CLAUSE_OPENERS, Category.CONJUNCTION)
        return list(takewhile(lambda word: not word.is_a(*starts), reversed(self.words_before)))[::-1]

    def list_clause_after(self) -> list[Word]:
        """Return the words between `index` and the next punctuation mark or relative pronoun."""
        return self.list_words_until(1, Category.BOUNDARY, Category.RELATIVE)

    @property
    def has_final_mark(self) -> bool:
        """Whether a period or an exclamation mark ends the sentence, which chat messages omit."""
        return any(word.is_a(Category.BOUNDARY) and word.english[0] in ".!" for word in self.words[-2:])

    @property
    def words_before(self) -> Sequence[Word]:
        return self.words[: self.index]

    @property
    def words_after(self) -> Sequence[Word]:
        return self.words[self.index + 1 :]

    @property
    def has_question_mark(self) -> bool:
        return any(word.is_a(Category.BOUNDARY) and "?" in word.english for word in self.words_after)
