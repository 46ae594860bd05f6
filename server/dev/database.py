import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 3
# A cluster that was initialized in the C locale would otherwise create an ASCII database.
CREATE_DATABASE = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
DROP_DATABASE = sql.SQL("DROP DATABASE {} WITH (FORCE)")


def create_database_if_missing(database_url: str) -> None:
    """Raise `psycopg.Error` if PostgreSQL is unreachable or refuses."""
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        _execute_maintenance(database_url, CREATE_DATABASE)


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `database_url`."""
    parts = urlsplit(database_url)
    temporary_url = f"{parts.scheme}://{parts.netloc}{parts.path}_temporary_{secrets.token_hex(4)}?{parts.query}"
    _execute_maintenance(temporary_url, CREATE_DATABASE)
    try:
        yield temporary_url
    finally:
        _execute_maintenance(temporary_url, DROP_DATABASE)


def _execute_maintenance(database_url: str, statement: sql.SQL) -> None:
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(statement.format(sql.Identifier(str(conninfo_to_dict(database_url)["dbname"]))))
