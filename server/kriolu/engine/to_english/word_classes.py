"""Classes of English words: the tables in word_classes/, and the small sets that several stages share."""

import re
from collections.abc import Iterable
from functools import lru_cache

from kriolu.engine.to_english.words import GRAMMAR_DIRECTORY, Word
from kriolu.tsv import read_directory_rows


def _read_classes() -> dict[str, frozenset[str]]:
    classes: dict[str, frozenset[str]] = {}
    for row in read_directory_rows(GRAMMAR_DIRECTORY / "word_classes", ("name", "words")):
        name = row.get_unique("name", classes)
        classes[name] = frozenset(row.get_list("words"))
    return classes


SEMANTIC_CLASSES = _read_classes()
CLASS_CACHE_SIZE = 4096
DAY_PART = re.compile("morning|afternoon|evening|night|dawn")
MONTHS = frozenset(
    {"January", "February", "March", "April", "May", "June", "July", "August", "September", "October"}
    | {"November", "December"}
)
WEEKDAYS = frozenset({"Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"})
HOLIDAYS = frozenset({"Christmas", "Easter", "Carnival", "New Year", "New Year's Eve", "Christmas Eve"})
PERIOD_NOUNS = WEEKDAYS | {"week", "month", "year", "weekend", "night", "summer", "winter", "time"}
RECURRING_NOUNS = PERIOD_NOUNS | {"day", "morning", "afternoon"}
DURATION_NOUNS = frozenset({"minute", "hour", "day", "week", "month", "year", "time", "night", "century", "decade"})
BODY_NOUNS = SEMANTIC_CLASSES["body"] | {"pocket"}
MOTION_VERBS = frozenset({"go", "come", "come back", "go back", "return", "travel", "emigrate"})
IMPERSONAL_VERBS = frozenset({"rain", "snow", "thunder", "drizzle", "seem", "depend", "get dark", "happen"})
PREPOSITIONS = frozenset({"of", "in", "at", "on", "for", "about", "with", "from", "without", "by", "to", "into"})
# Verbs that another verb often follows directly.
CHAINING_VERBS = frozenset(
    {"go", "come", "want", "can", "should", "have to", "try", "start", "begin", "know", "manage", "like"}
    | {"decide", "continue", "prefer", "learn", "help", "let", "leave", "get", "need"}
)


def is_in_class(word: Word, *class_names: str) -> bool:
    return any(word.english in SEMANTIC_CLASSES[name] for name in class_names)


@lru_cache(CLASS_CACHE_SIZE)
def list_classes(english: str) -> tuple[str, ...]:
    return tuple(name for name, members in SEMANTIC_CLASSES.items() if english in members)


def expand_classes(items: Iterable[str]) -> frozenset[str]:
    """Replace each item that starts with "@" by the words of that class."""
    return frozenset().union(*(SEMANTIC_CLASSES[item[1:]] if item.startswith("@") else {item} for item in items))
