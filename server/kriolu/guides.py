"""The guides' lessons and phrases, read from data/guides."""

from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from kriolu.contracts import Dialect
from kriolu.tsv import Row, read_rows

LESSON_COLUMNS = ("id", "guide", "title", "introduction")
PHRASE_COLUMNS = ("id", "lesson", "english", "santiago", "fogo", "barlavento", "note")


class Guide(StrEnum):
    TEREZA = "tereza"
    MARIA = "maria"
    MANNY = "manny"
    ANTONIO = "antonio"


@dataclass(frozen=True, slots=True)
class Lesson:
    id: str
    guide: Guide
    title: str
    introduction: str


@dataclass(frozen=True, slots=True)
class GuidePhrase:
    id: str
    lesson: Lesson
    english: str
    kriolu: dict[Dialect, str]
    note: str | None


def read_guide_phrases(directory: Path) -> list[GuidePhrase]:
    """Return every guide's phrases in file order. An empty dialect cell means "same as Santiago"."""
    lessons: dict[str, Lesson] = {}
    for row in read_rows(directory / "lessons.tsv", LESSON_COLUMNS):
        lesson_id = row.get_unique("id", lessons)
        guide = row.get_choice("guide", Guide)
        lessons[lesson_id] = Lesson(lesson_id, guide, row.get_required("title"), row.get_required("introduction"))

    phrases: dict[str, GuidePhrase] = {}
    for guide in Guide:
        for row in read_rows(directory / f"{guide}.tsv", PHRASE_COLUMNS):
            lesson = lessons.get(row["lesson"])
            if lesson is None or lesson.guide is not guide:
                raise row.create_error(f"column 'lesson' is {row['lesson']!r}; expected a lesson id of guide {guide}")
            phrases[row["id"]] = _parse_phrase(row, row.get_unique("id", phrases), lesson)
    return list(phrases.values())


def _parse_phrase(row: Row, phrase_id: str, lesson: Lesson) -> GuidePhrase:
    santiago = row.get_required("santiago")
    kriolu = {dialect: row[dialect] or santiago for dialect in Dialect}
    return GuidePhrase(phrase_id, lesson, row.get_required("english"), kriolu, row["note"] or None)
