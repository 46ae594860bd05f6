"""Learn from the sentence pairs whether "ta" with each verb is more often future or habitual."""

import re
from collections import Counter
from collections.abc import Iterable

from kriolu.lexicon import Example

MARKED_VERB = re.compile(r"\b(?:N|bu|el|nu|nhos|es) (?:ka )?ta (\w+)", re.IGNORECASE)
ENGLISH_FUTURE = re.compile(r"\b(?:will|shall|won't)\b|'ll\b")
# These decide the tense by themselves, so their sentences say nothing about the verb.
TIME_CUE = re.compile(r"\b(?:tomorrow|next|later|if|every|always|never|usually)\b", re.IGNORECASE)


def find_eventive_verbs(pairs: Iterable[Example]) -> frozenset[str]:
    """Return the Santiago verbs that English translates with "will" in most of their pairs."""
    future_margins: Counter[str] = Counter()
    for pair in pairs:
        verbs = MARKED_VERB.findall(pair.kriolu)
        if len(verbs) == 1 and not TIME_CUE.search(pair.english):
            future_margins[verbs[0]] += 1 if ENGLISH_FUTURE.search(pair.english) else -1
    return frozenset(verb for verb, margin in future_margins.items() if margin > 0)
