"""Text normalization shared by the data files, the engine and the export."""

import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
WORD = re.compile(r"[^\W\d_]+")
# The object pronouns that a hyphen joins to a verb, in any dialect, as alternatives of a regular expression.
OBJECT_CLITICS = "m|n|bu|u|b|l|nu|nos|nhos|s"
APOSTROPHES = str.maketrans("’‘ʼ`´", "'''''")


def strip_accents(text: str) -> str:
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text))


def lower_text(text: str) -> str:
    """Return `text` in lower case. Unlike `str.lower`, this does not copy the many table cells that already are."""
    return text if text.islower() else text.lower()


def fold_text(text: str) -> str:
    """Return `text` in lower case, trimmed, without accents and with ASCII apostrophes."""
    if text.isascii():
        return lower_text(text).replace("`", "'").strip()
    return strip_accents(text.translate(APOSTROPHES).lower()).strip()
