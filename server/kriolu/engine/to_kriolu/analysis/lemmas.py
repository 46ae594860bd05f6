"""Cached lookup in lemminflect's dictionary, which deep-copies its result on each call."""

from collections.abc import Mapping
from functools import lru_cache

from lemminflect import getAllLemmas

LEMMA_CACHE_SIZE = 1024


@lru_cache(maxsize=LEMMA_CACHE_SIZE)
def find_lemmas(text: str) -> Mapping[str, tuple[str, ...]]:
    """Return the lemmas of `text` by universal part-of-speech tag."""
    return dict(getAllLemmas(text))
