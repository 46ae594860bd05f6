"""Guide content as the app's `GuidePhrase` and `Lesson` records."""

from collections.abc import Iterable
from dataclasses import asdict

from kriolu.guides import GuidePhrase


def serialize_phrase(phrase: GuidePhrase) -> dict[str, object]:
    return {
        "id": phrase.id,
        "guide": phrase.lesson.guide,
        "section": phrase.lesson.id,
        "english": phrase.english,
        "kriolu": phrase.kriolu,
        "note": phrase.note,
    }


def serialize_lessons(phrases: Iterable[GuidePhrase]) -> list[dict[str, object]]:
    """Return the lessons that have phrases, in the order of their first phrase."""
    return [asdict(lesson) for lesson in dict.fromkeys(phrase.lesson for phrase in phrases)]
