from pathlib import Path

import pytest

from kriolu.contracts import Dialect
from kriolu.tsv import read_directory_rows

ROWS = list(read_directory_rows(Path(__file__).parent, ("topic", "dialect", "kriolu", "english")))


@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row['topic']}: {row['kriolu']}")
def test_sentence_gets_one_of_its_correct_translations(translate, row):
    result = translate(row["kriolu"], Dialect(row["dialect"] or Dialect.SANTIAGO))

    assert result.target_text in row.get_list("english")
