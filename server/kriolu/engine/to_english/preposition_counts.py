"""How the sentence pairs translate a Kriolu preposition after each English word."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from kriolu.lexicon import Example
from kriolu.ngrams import split_words

TRANSLATIONS = {
    "ku": frozenset({"with", "to", "about", "at", "by"}),
    "di": frozenset({"of", "from", "about"}),
    "pa": frozenset({"for", "to"}),
}
# "To" before one of these is a preposition and not an infinitive marker.
NOUN_PHRASE_STARTS = frozenset(
    {"the", "a", "an", "my", "your", "his", "her", "our", "their", "this", "that", "me", "you", "him", "us", "them"}
)
PREPOSITIONS = frozenset.union(*TRANSLATIONS.values())
MIN_COUNT = 2
MIN_SHARE = 0.75


class PrepositionCounts:
    def __init__(self, pairs: Iterable[Example]) -> None:
        counts: dict[tuple[str, str], Counter[str]] = defaultdict(Counter)
        for pair in pairs:
            if alignment := _align_preposition(pair):
                kriolu, governor, english = alignment
                counts[kriolu, governor][english] += 1
        self._choices: dict[tuple[str, str], str] = {}
        for key, english_counts in counts.items():
            english, count = english_counts.most_common(1)[0]
            if count >= max(MIN_COUNT, MIN_SHARE * english_counts.total()):
                self._choices[key] = english

    def choose_preposition(self, kriolu: str, governor_forms: Iterable[str]) -> str | None:
        return next(filter(None, (self._choices.get((kriolu, form)) for form in governor_forms)), None)


def _align_preposition(pair: Example) -> tuple[str, str, str] | None:
    """Return the Kriolu preposition, English governor and English preposition of a pair with one on each side."""
    sources = [word for word in pair.kriolu.split() if word in TRANSLATIONS]
    if len(sources) != 1:
        return None
    words = split_words(pair.english)
    targets = [
        (governor, word)
        for governor, word, following in zip(words, words[1:], words[2:], strict=False)
        if word in PREPOSITIONS and (word != "to" or following in NOUN_PHRASE_STARTS)
    ]
    return (sources[0], *targets[0]) if len(targets) == 1 and targets[0][1] in TRANSLATIONS[sources[0]] else None
