import pytest

from kriolu.contracts import Dialect
from kriolu.guides import LESSON_COLUMNS, PHRASE_COLUMNS, Guide, read_guide_phrases
from kriolu.tsv import DATA_DIRECTORY, DataError, read_rows

GUIDES_DIRECTORY = DATA_DIRECTORY / "guides"
LESSON_ROW = {"id": "tereza-greetings", "guide": "tereza", "title": "Greetings", "introduction": "Greet first."}
PHRASE_ROW = {"id": "tereza-hello", "lesson": "tereza-greetings", "english": "Good afternoon", "santiago": "Boa tardi"}


@pytest.fixture(scope="module")
def bundled_phrases():
    return read_guide_phrases(GUIDES_DIRECTORY)


def write_rows(path, columns, rows):
    records = [columns, *([row.get(column, "") for column in columns] for row in rows)]
    path.write_text("\n".join("\t".join(record) for record in records), encoding="utf-8")


def write_guides(directory, lesson_rows=(LESSON_ROW,), **phrase_rows_by_guide):
    write_rows(directory / "lessons.tsv", LESSON_COLUMNS, lesson_rows)
    for guide in Guide:
        write_rows(directory / f"{guide}.tsv", PHRASE_COLUMNS, phrase_rows_by_guide.get(guide, ()))


@pytest.mark.parametrize("guide", Guide)
def test_guide_has_at_least_10_lessons(bundled_phrases, guide):
    assert len({phrase.lesson.id for phrase in bundled_phrases if phrase.lesson.guide is guide}) >= 10


@pytest.mark.parametrize("guide", Guide)
def test_guide_has_at_least_120_distinct_phrases(bundled_phrases, guide):
    assert len({phrase.english for phrase in bundled_phrases if phrase.lesson.guide is guide}) >= 120


def test_every_bundled_lesson_has_phrases(bundled_phrases):
    lesson_ids = {row["id"] for row in read_rows(GUIDES_DIRECTORY / "lessons.tsv", LESSON_COLUMNS)}

    assert {phrase.lesson.id for phrase in bundled_phrases} == lesson_ids


@pytest.mark.parametrize(
    ("dialect", "other_markers"),
    [(Dialect.SANTIAGO, [" ti ta "]), (Dialect.FOGO, [" sa ta ", " ti ta "]), (Dialect.BARLAVENTO, [" sa ta "])],
)
def test_no_phrase_uses_the_progressive_marker_of_another_dialect(bundled_phrases, dialect, other_markers):
    texts = [f" {phrase.kriolu[dialect].lower()} " for phrase in bundled_phrases]

    assert [text for text in texts if any(marker in text for marker in other_markers)] == []


def test_empty_dialect_cell_gives_the_santiago_text(tmp_path):
    write_guides(tmp_path, tereza=[PHRASE_ROW | {"barlavento": "Boa tard"}])

    [phrase] = read_guide_phrases(tmp_path)

    assert phrase.kriolu == {Dialect.SANTIAGO: "Boa tardi", Dialect.FOGO: "Boa tardi", Dialect.BARLAVENTO: "Boa tard"}


@pytest.mark.parametrize(
    ("column", "value"),
    [("id", ""), ("id", PHRASE_ROW["id"]), ("lesson", "unknown"), ("english", ""), ("santiago", "")],
)
def test_invalid_phrase_row_is_reported_with_file_and_line(tmp_path, column, value):
    write_guides(tmp_path, tereza=[PHRASE_ROW, PHRASE_ROW | {"id": "tereza-second", column: value}])

    with pytest.raises(DataError, match=rf"tereza\.tsv:3: column '{column}'"):
        read_guide_phrases(tmp_path)


@pytest.mark.parametrize(
    ("column", "value"), [("id", LESSON_ROW["id"]), ("guide", "unknown"), ("title", ""), ("introduction", "")]
)
def test_invalid_lesson_row_is_reported_with_file_and_line(tmp_path, column, value):
    write_guides(tmp_path, [LESSON_ROW, LESSON_ROW | {"id": "tereza-second", column: value}])

    with pytest.raises(DataError, match=rf"lessons\.tsv:3: column '{column}'"):
        read_guide_phrases(tmp_path)


def test_phrase_in_a_lesson_of_another_guide_is_rejected(tmp_path):
    write_guides(tmp_path, maria=[PHRASE_ROW])

    with pytest.raises(DataError, match=r"maria\.tsv:2: .*expected a lesson id of guide maria"):
        read_guide_phrases(tmp_path)
