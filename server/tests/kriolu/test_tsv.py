import pytest

from kriolu.tsv import DataError, read_rows

COLUMNS = ("english", "kriolu")
EXPECTED_CELLS = [{"english": "coffee", "kriolu": "kafé"}, {"english": "water", "kriolu": "agu"}]


@pytest.fixture
def read_cells(tmp_path):
    def read(content):
        path = tmp_path / "words.tsv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return [row.cells for row in read_rows(path, COLUMNS)]

    return read


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("english\tkriolu\ncoffee\tkafé\nwater\tagu\n", id="clean"),
        pytest.param("\ufeffenglish\tkriolu\r\ncoffee\tkafé\r\nwater\tagu\r\n", id="BOM and CRLF"),
        pytest.param("\nenglish\tkriolu\n\t\ncoffee\tkafé\n\nwater\tagu", id="empty rows"),
        pytest.param("english\tkriolu\t\t\ncoffee\tkafé\t\t\nwater\tagu\t\t\n", id="empty columns"),
        pytest.param('"english"\t"kriolu"\n"coffee"\t"kafé"\n"water"\t"agu"\n', id="quoted cells"),
        pytest.param("English\tKriolu\n coffee\u00a0\tkafe\u0301\nwater\tagu \n", id="case, spaces and NFD"),
        pytest.param("kriolu\tenglish\nkafé\tcoffee\nagu\twater\n", id="reordered columns"),
    ],
)
def test_spreadsheet_variants_load_the_same(read_cells, content):
    assert read_cells(content) == EXPECTED_CELLS


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("english;kriolu\n", "words.tsv:1: header is"),
        ("english\tkriolu\n\ncoffee\tkafé\textra\n", "words.tsv:3: row has 3 cells"),
        ('english\tkriolu\n"coffee\tkafé\nwater\tagu\n', "words.tsv:2: invalid quoting"),
        ('english\tkriolu\n"coffee\tkafé\nwater"\tagu\n', "words.tsv:2: a quoted cell contains a tab"),
        ("english\tkriolu\ncoffee\tkafé\n".encode("cp1252"), "words.tsv:2: file is not UTF-8"),
    ],
)
def test_invalid_file_is_reported_with_its_name_and_line(read_cells, content, expected_message):
    with pytest.raises(DataError, match=expected_message):
        read_cells(content)
