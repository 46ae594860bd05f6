"""The project's own English and Santiago sentence pairs, from which the engine's statistics are learned."""

from functools import cache
from pathlib import Path

from kriolu.lexicon import Example, load_lexicon
from kriolu.tsv import DATA_DIRECTORY, read_directory_rows


def read_sentence_pairs(directory: Path) -> list[Example]:
    rows = read_directory_rows(directory, ("english", "kriolu"))
    return [Example(row.get_required("english"), row.get_required("kriolu")) for row in rows]


@cache
def load_sentence_pairs() -> tuple[Example, ...]:
    """Return the lexicon's examples followed by the rows of data/sentence_pairs."""
    examples = [entry.example for entry in load_lexicon().entries if entry.example]
    return (*examples, *read_sentence_pairs(DATA_DIRECTORY / "sentence_pairs"))
