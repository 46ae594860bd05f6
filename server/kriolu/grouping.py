"""Grouping for the look-up tables that are built at start-up."""

from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar

Value = TypeVar("Value")


def group_values(keys: Iterable[str], values: Iterable[Value]) -> dict[str, tuple[Value, ...]]:
    """Group `values` by their parallel `keys`, in tuples, which take less memory than lists."""
    groups: dict[str, list[Value]] = defaultdict(list)
    for key, value in zip(keys, values, strict=True):
        groups[key].append(value)
    return {key: tuple(group) for key, group in groups.items()}
