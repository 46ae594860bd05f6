"""Reader for the TSV data files, which speakers edit in spreadsheets."""

import csv
import io
import sys
import unicodedata
from collections.abc import Container, Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import zip_longest
from pathlib import Path
from typing import TypeVar

DATA_DIRECTORY = Path(__file__).parent / "data"
LIST_SEPARATOR = ";"

Choice = TypeVar("Choice", bound=StrEnum)


class DataError(ValueError):
    """A data file is invalid. The message starts with the file and line."""

    def __init__(self, path: Path, line_number: int, reason: str) -> None:
        super().__init__(f"{path}:{line_number}: {reason}")


@dataclass(frozen=True, slots=True)
class Row:
    path: Path
    line_number: int
    cells: dict[str, str]

    def __getitem__(self, column: str) -> str:
        return self.cells[column]

    def create_error(self, reason: str) -> DataError:
        return DataError(self.path, self.line_number, reason)

    def get_required(self, column: str) -> str:
        if not self[column]:
            raise self.create_error(f"column {column!r} is empty")
        return self[column]

    def get_unique(self, column: str, used_values: Container[str]) -> str:
        if self.get_required(column) in used_values:
            raise self.create_error(f"column {column!r} is {self[column]!r}, which an earlier row already uses")
        return self[column]

    def get_list(self, column: str) -> tuple[str, ...]:
        return tuple(sys.intern(item.strip()) for item in self[column].split(LIST_SEPARATOR) if item.strip())

    def get_choice(self, column: str, choices: type[Choice]) -> Choice:
        return self._parse_choice(column, self[column], choices)

    def get_choices(self, column: str, choices: type[Choice]) -> tuple[Choice, ...]:
        return tuple(self._parse_choice(column, value, choices) for value in self.get_list(column))

    def _parse_choice(self, column: str, value: str, choices: type[Choice]) -> Choice:
        try:
            return choices(value.lower())
        except ValueError:
            raise self.create_error(f"column {column!r} is {value!r}; expected one of {', '.join(choices)}") from None


def read_rows(path: Path, columns: Sequence[str]) -> Iterator[Row]:
    """Yield the non-empty rows of `path`, whose first such row must name exactly `columns`, in any order."""
    records = _read_records(path)
    header_line_number, header_cells = next(records, (1, []))
    header = [name.lower() for name in header_cells]
    if sorted(header) != sorted(columns):
        raise DataError(path, header_line_number, f"header is {header}; expected tab-separated {list(columns)}")
    for line_number, cells in records:
        if len(cells) > len(header):
            raise DataError(path, line_number, f"row has {len(cells)} cells; expected at most {len(header)}")
        yield Row(path, line_number, dict(zip_longest(header, cells, fillvalue="")))


def read_directory_rows(directory: Path, columns: Sequence[str]) -> Iterator[Row]:
    for path in sorted(directory.glob("*.tsv")):
        yield from read_rows(path, columns)


def _read_records(path: Path) -> Iterator[tuple[int, list[str]]]:
    """Yield each non-empty record's first line number and its cells, without trailing empty cells."""
    reader = csv.reader(io.StringIO(_read_text(path), newline=""), dialect="excel-tab", strict=True)
    line_number = 1
    try:
        for record in reader:
            if "\t" in "".join(record):
                raise DataError(path, line_number, "a quoted cell contains a tab; check for an unclosed quotation mark")
            cells = [" ".join(cell.split()) for cell in record]
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise DataError(path, line_number, f"invalid quoting: {error}") from error


def _read_text(path: Path) -> str:
    try:
        return unicodedata.normalize("NFC", path.read_text(encoding="utf-8-sig"))
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise DataError(path, line_number, "file is not UTF-8; save it as UTF-8 tab-separated text") from error
