"""Classes of English words with a common meaning or usage, from the tables in word_classes/."""

from kriolu.engine.to_english.words import GRAMMAR_DIRECTORY, Word
from kriolu.tsv import read_directory_rows


def _read_classes() -> dict[str, frozenset[str]]:
    classes: dict[str, frozenset[str]] = {}
    for row in read_directory_rows(GRAMMAR_DIRECTORY / "word_classes", ("name", "words")):
        name = row.get_unique("name", classes)
        classes[name] = frozenset(row.get_list("words"))
    return classes


SEMANTIC_CLASSES = _read_classes()


def is_in_class(word: Word, *class_names: str) -> bool:
    return any(word.english in SEMANTIC_CLASSES[name] for name in class_names)
