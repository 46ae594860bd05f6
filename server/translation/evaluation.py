"""chrF++ of a translation model on a file of sentence pairs."""

import csv
import gzip
from collections.abc import Sequence
from pathlib import Path

from sacrebleu.metrics.chrf import CHRF

from kriolu.contracts import Dialect, Language, TranslationModel, TranslationRequest
from kriolu.text import fold_text

COLUMN_BY_LANGUAGE = {Language.ENGLISH: "english", Language.KRIOLU: "kriolu"}


def read_parallel_corpus(path: Path) -> dict[Language, list[str]]:
    """Read an unquoted TSV file, gzipped if named *.gz. Raise `ValueError` for a missing column or cell."""
    open_file = gzip.open if path.suffix == ".gz" else open
    corpus: dict[Language, list[str]] = {language: [] for language in Language}
    with open_file(path, "rt", encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
        for row in reader:
            for language, column in COLUMN_BY_LANGUAGE.items():
                if column not in row:
                    raise ValueError(f"the header has no '{column}' column")
                if not row[column].strip():
                    raise ValueError(f"line {reader.line_num} has an empty '{column}' cell")
                corpus[language].append(row[column])
    if not corpus[Language.ENGLISH]:
        raise ValueError("the file has no sentence pairs")
    return corpus


def translate_sentences(
    model: TranslationModel, sentences: Sequence[str], *, source_lang: Language, dialect: Dialect
) -> list[str]:
    return [model.translate(TranslationRequest(sentence, source_lang, dialect)).target_text for sentence in sentences]


def compute_chrf(hypotheses: Sequence[str], references: Sequence[str], *, should_fold: bool) -> float:
    if should_fold:
        hypotheses = [fold_text(sentence) for sentence in hypotheses]
        references = [fold_text(sentence) for sentence in references]
    return float(CHRF(word_order=2).corpus_score(hypotheses, [references]).score)
