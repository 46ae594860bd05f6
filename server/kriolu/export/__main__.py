"""Write the app's data files: `python -m kriolu.export OUTPUT_DIRECTORY`."""

import argparse
import json
from collections.abc import Mapping, Sequence
from pathlib import Path

from kriolu.export.dictionary import serialize_entry, sort_entries
from kriolu.export.guides import serialize_lessons, serialize_phrase
from kriolu.export.search_index import build_search_index
from kriolu.guides import read_guide_phrases
from kriolu.lexicon import load_lexicon
from kriolu.pronunciation.exceptions import EXCEPTIONS_PATH, read_exceptions
from kriolu.pronunciation.transcriber import Transcriber
from kriolu.tsv import DATA_DIRECTORY, DataError


def build_files() -> dict[str, str]:
    """Return each file's name and content."""
    lexicon = load_lexicon()
    transcriber = Transcriber(lexicon, read_exceptions(EXCEPTIONS_PATH))
    entries = sort_entries(lexicon.entries)
    phrases = read_guide_phrases(DATA_DIRECTORY / "guides")
    return {
        "dictionary.json": _format_records([serialize_entry(entry, lexicon, transcriber) for entry in entries]),
        "search-index.json": _format_json(build_search_index(entries, lexicon)) + "\n",
        "guides.json": _format_records([serialize_phrase(phrase) for phrase in phrases]),
        "lessons.json": _format_records(serialize_lessons(phrases)),
    }


def _format_json(value: Mapping[str, object]) -> str:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


def _format_records(records: Sequence[Mapping[str, object]]) -> str:
    """Format a JSON array with one record on each line, so that an edit is a one-line diff."""
    return "[\n" + ",\n".join(map(_format_json, records)) + "\n]\n"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m kriolu.export", description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory: Path = parser.parse_args().output_directory
    try:
        files = build_files()
    except DataError as error:
        raise SystemExit(str(error)) from error
    output_directory.mkdir(parents=True, exist_ok=True)
    for file_name, content in files.items():
        (output_directory / file_name).write_text(content, encoding="utf-8", newline="\n")


if __name__ == "__main__":
    main()
