"""Spelling keys: one key for the ways in which people type the same Kriolu word."""

import re
import sys
from collections.abc import Sequence
from enum import StrEnum
from functools import cache, lru_cache

from kriolu.text import fold_text
from kriolu.tsv import DATA_DIRECTORY, read_rows

SubstitutionRule = tuple[re.Pattern[str], str]


KEY_CACHE_SIZE = 4096


class KeyLevel(StrEnum):
    SPELLING = "spelling"  # Merges accents, Portuguese spelling and chat spelling.
    SOUND = "sound"  # Also merges the sounds that vary between speakers: e and i, o and u, v and b, dj and j.


@cache
def load_spelling_rules(level: KeyLevel = KeyLevel.SPELLING) -> tuple[SubstitutionRule, ...]:
    """Return the ordered rules to apply to `fold_text(text)`. Patterns and replacements are valid in JavaScript too."""
    rows = read_rows(DATA_DIRECTORY / "spelling_rules.tsv", ("level", "pattern", "replacement", "example"))
    return tuple(
        (re.compile(row.get_required("pattern")), row["replacement"])
        for row in rows
        if row.get_choice("level", KeyLevel) in (KeyLevel.SPELLING, level)
    )


def apply_rules(text: str, rules: Sequence[SubstitutionRule]) -> str:
    for pattern, replacement in rules:
        text = pattern.sub(replacement, text)
    return text


@lru_cache(KEY_CACHE_SIZE)
def get_spelling_key(text: str, level: KeyLevel = KeyLevel.SPELLING) -> str:
    return apply_rules(fold_text(text), load_spelling_rules(level))


def get_spelling_keys(texts: Sequence[str], level: KeyLevel = KeyLevel.SPELLING) -> list[str]:
    """Return the key of each single-line text, several times faster than one `get_spelling_key` call for each."""
    joined_text = "\n".join(fold_text(text) for text in texts)
    keys = apply_rules(joined_text, load_spelling_rules(level)).split("\n") if texts else []
    # Interned, because several indexes hold the same keys.
    return [sys.intern(key) for key in keys]
