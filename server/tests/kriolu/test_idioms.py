import pytest

from kriolu.idioms import IDIOM_COLUMNS, Direction, read_idioms
from kriolu.tsv import DataError


def read_idiom_row(directory, *cells):
    (directory / "idioms.tsv").write_text("\t".join(IDIOM_COLUMNS) + "\n" + "\t".join(cells), encoding="utf-8")
    return read_idioms(directory)


def test_idiom_holds_in_both_directions_by_default(tmp_path):
    [idiom] = read_idiom_row(tmp_path, "be hungry", "stative", "tene fómi")

    assert idiom.direction is Direction.BOTH


@pytest.mark.parametrize(
    ("santiago", "expected_message"),
    [("ten sodadi", "different slots"), ("ten sodadi di {who}", "column 'santiago' has slots")],
)
def test_invalid_slots_are_reported_with_the_line(tmp_path, santiago, expected_message):
    with pytest.raises(DataError, match=f"idioms.tsv:2: .*{expected_message}"):
        read_idiom_row(tmp_path, "miss {person}", "stative", santiago)
