"""The tense, aspect and modal of an English verb group."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Tense:
    is_past: bool = False
    modal: str | None = None
    is_perfect: bool = False
    is_progressive: bool = False
