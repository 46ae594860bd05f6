import os
import secrets
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile

SECRETS_DIRECTORY = Path(__file__).parent / ".secrets"


def get_or_create_secret(name: str, *, byte_count: int) -> str:
    """Return a random value that is stable within this checkout. The dev server is reachable from the local network."""
    path = SECRETS_DIRECTORY / name
    if not path.exists():
        SECRETS_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        # link() is atomic, so processes that start together read the same value.
        with NamedTemporaryFile("w", dir=SECRETS_DIRECTORY) as file, suppress(FileExistsError):
            file.write(secrets.token_urlsafe(byte_count))
            file.flush()
            os.link(file.name, path)
    return path.read_text()
