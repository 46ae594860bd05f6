"""Serve the browser tests with a temporary database and a worker, until stdin closes.

The first line on stdout is the server's URL. Each line on stdin is answered with the stored data's counts, as JSON.
"""

import json
import sys
from pathlib import Path

import psycopg
from psycopg import sql

from dev.deployment import create_environment, run_web_server, run_worker

TABLES = {
    "feedback": "feedback_voicefeedback",
    "wordCorrections": "feedback_wordcorrection",
    "messages": "feedback_message",
    "installs": "accounts_install",
}


def count_stored_data(environment):
    query = sql.SQL("SELECT count(*) FROM {}")
    with psycopg.connect(environment["DATABASE_URL"]) as connection:
        counts = {
            name: connection.execute(query.format(sql.Identifier(table))).fetchone()[0]
            for name, table in TABLES.items()
        }
    return {**counts, "clips": sum(path.is_file() for path in Path(environment["MEDIA_ROOT"]).rglob("*"))}


def serve_browser_tests():
    with create_environment() as production_environment:
        # The development settings allow the preview's cross-origin requests over plain HTTP.
        environment = {**production_environment, "DJANGO_SETTINGS_MODULE": "dev.settings"}
        # On a loaded machine the default expires, and /installs then answers 503.
        environment["THROTTLE_TIMEOUT_SECONDS"] = "10"
        with run_worker(environment), run_web_server(environment) as web_server:
            sys.stdout.write(f"{web_server.url}\n")
            for _ in sys.stdin:
                sys.stdout.write(f"{json.dumps(count_stored_data(environment))}\n")


if __name__ == "__main__":
    serve_browser_tests()
