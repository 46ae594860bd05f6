"""The driver of rules that replace a run of words."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from kriolu.engine.to_english.words import Category, Word, get_word


@dataclass(frozen=True, slots=True)
class Cursor:
    """A position in a sentence. `cursor[0]` is the word there, `cursor[-1]` the one before."""

    words: Sequence[Word]
    index: int

    def __getitem__(self, offset: int) -> Word:
        return get_word(self.words, self.index + offset)

    def skip(self, offset: int, *categories: Category) -> int:
        """Return the first offset, from `offset` on, of a word outside `categories`."""
        while self[offset].is_a(*categories):
            offset += 1
        return offset

    def list_words(self, start: int, end: int) -> list[Word]:
        return [self[offset] for offset in range(start, end)]

    @property
    def words_before(self) -> Sequence[Word]:
        return self.words[: self.index]

    @property
    def words_after(self) -> Sequence[Word]:
        return self.words[self.index + 1 :]


# The number of words to replace, starting at the cursor, and their replacement.
Rewrite = tuple[int, list[Word]] | None
Rule = Callable[[Cursor], Rewrite]


def apply_rewrite_rules(words: Sequence[Word], rules: Sequence[Rule]) -> list[Word]:
    """Apply each rule in one pass from left to right. A rule does not see its own replacement again."""
    result = list(words)
    for rule in rules:
        index = 0
        while index < len(result):
            rewrite = rule(Cursor(result, index))
            if rewrite:
                result[index : index + rewrite[0]] = rewrite[1]
            index += len(rewrite[1]) if rewrite else 1
    return result


def merge_words(word: Word, english: str, *others: Word) -> Word:
    """Return `word` with `english`, glossed with the source text of `others` too."""
    return replace(word, english=english, source=" ".join(filter(None, (each.source for each in (word, *others)))))
