"""The version by which phones invalidate their cached speech."""

import hashlib
from functools import cache
from pathlib import Path

from kriolu.pronunciation.exceptions import EXCEPTIONS_PATH

VERSION_LENGTH = 12


@cache
def get_lexicon_version() -> str:
    """Return a hash of the pronunciation lexicon and of the rules' source."""
    paths = [EXCEPTIONS_PATH, *sorted(Path(__file__).parent.glob("*.py"))]
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:VERSION_LENGTH]
