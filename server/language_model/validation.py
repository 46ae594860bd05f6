"""Checks a model's revision against the source text and the built-in draft."""

from collections import Counter
from collections.abc import Callable

import regex
from rapidfuzz import fuzz

from kriolu.engine.segmentation import find_protected_spans
from kriolu.ngrams import split_words
from kriolu.text import fold_text
from language_model.client import LanguageModelError

MAX_LENGTH_RATIO = 1.6
LENGTH_TOLERANCE = 10
MIN_KNOWN_WORD_SHARE = 0.7

# Preambles, notes, lists of alternatives and markup need one of these characters.
_COMMENTARY_CHARACTER = regex.compile(r"[:()\[\]{}<>*`/|\"“”\p{Cc}\p{Cs}]")


def validate_revision(
    revision: str, *, source: str, draft: str, is_known_word: Callable[[str], bool], min_similarity: float
) -> str:
    """Return `revision` with the source's outer whitespace, or raise `LanguageModelError`.

    `is_known_word` tests a folded word of the target language. `min_similarity` to the draft is from 0 to 100.
    """
    revision, stripped_source, draft = revision.strip(), source.strip(), draft.strip()
    shorter_length, longer_length = sorted((len(revision), len(draft)))
    max_length = shorter_length * MAX_LENGTH_RATIO + LENGTH_TOLERANCE
    known_word_share = _compute_known_word_share(revision, is_known_word, source, draft)
    failures = {
        "has an implausible length": not revision or longer_length > max_length,
        "changes a protected span": sorted(find_protected_spans(revision)) != sorted(find_protected_spans(source)),
        "changes the line breaks": len(revision.splitlines()) != len(stripped_source.splitlines()),
        "drops a question": revision.count("?") < source.count("?"),
        "adds commentary": not _count_commentary_characters(revision) <= _count_commentary_characters(source),
        "is in another language": known_word_share < MIN_KNOWN_WORD_SHARE,
        "is unrelated to the draft": fuzz.ratio(fold_text(revision), fold_text(draft)) < min_similarity,
    }
    for description, has_failed in failures.items():
        if has_failed:
            raise LanguageModelError(f"the revision {description}")
    leading_whitespace, _, trailing_whitespace = source.partition(stripped_source)
    return leading_whitespace + revision + trailing_whitespace


def _count_commentary_characters(text: str) -> Counter[str]:
    return Counter(_COMMENTARY_CHARACTER.findall(text))


def _compute_known_word_share(revision: str, is_known_word: Callable[[str], bool], source: str, draft: str) -> float:
    """Words that the draft copied from the source, such as names, count for neither language."""
    draft_words = set(split_words(draft))
    copied_words = draft_words.intersection(split_words(source))
    words = [word for word in split_words(revision) if word not in copied_words]
    return sum(word in draft_words or is_known_word(word) for word in words) / len(words) if words else 1
