"""The project's own English and Santiago sentence pairs, from which the engine's statistics are learned."""

from functools import cache

from kriolu.lexicon import Example, load_lexicon
from kriolu.tsv import DATA_DIRECTORY, read_directory_rows


@cache
def load_sentence_pairs() -> tuple[Example, ...]:
    """Return the lexicon's examples followed by the rows of data/sentence_pairs."""
    rows = read_directory_rows(DATA_DIRECTORY / "sentence_pairs", ("english", "kriolu"))
    examples = [entry.example for entry in load_lexicon().entries if entry.example]
    return (*examples, *(Example(row.get_required("english"), row.get_required("kriolu")) for row in rows))
