"""Classes of English words with a common meaning or usage, from semantic_classes.tsv."""

from kriolu.engine.to_english.words import Word, read_grammar_rows

SEMANTIC_CLASSES = {
    row.get_required("name"): frozenset(row.get_list("words"))
    for row in read_grammar_rows("semantic_classes.tsv", ("name", "words"))
}


def is_in_class(word: Word, *class_names: str) -> bool:
    return any(word.english in SEMANTIC_CLASSES[name] for name in class_names)
