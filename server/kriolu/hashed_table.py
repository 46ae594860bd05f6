"""A read-only table of numbers that takes a tenth of the memory of a dictionary, because it stores no keys."""

from array import array
from bisect import bisect_left
from collections.abc import Hashable, Iterable

import numpy as np


class HashedTable:
    """Keys are compared by their 64-bit hashes, so a table is valid only in the process that built it.

    Values are 32-bit floats, with seven significant digits.
    """

    def __init__(self, items: Iterable[tuple[Hashable, float]]) -> None:
        hashes, values = array("q"), array("f")
        for key, value in items:
            hashes.append(hash(key))
            values.append(value)
        order = np.argsort(hashes)
        self._hashes = array("q", np.asarray(hashes)[order].tobytes())
        self._values = array("f", np.asarray(values)[order].tobytes())

    def get_value(self, key: Hashable) -> float:
        """Return the value of `key`, or 0 when the table lacks it."""
        key_hash = hash(key)
        index = bisect_left(self._hashes, key_hash)
        return self._values[index] if index < len(self._hashes) and self._hashes[index] == key_hash else 0
