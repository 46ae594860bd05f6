"""Classes of English words that several stages refer to."""

import re

from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES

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
