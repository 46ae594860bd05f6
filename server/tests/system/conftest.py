"""Tests of real uvicorn and Celery processes with the production settings, on a database of their own."""

from pathlib import Path

import pytest

from dev.deployment import create_environment, run_web_server, run_worker
from tests.system.clients import Database, Phone


@pytest.fixture(scope="package")
def environment():
    with create_environment() as variables:
        yield {**variables, "PENDING_WORK_INTERVAL_SECONDS": "1"}


@pytest.fixture(scope="package")
def fakes_environment(environment):
    return {**environment, "DJANGO_SETTINGS_MODULE": "tests.system.settings", "FAKE_DELAY_SECONDS": "0"}


@pytest.fixture(scope="package")
def server(environment):
    with run_web_server(environment) as web_server:
        yield web_server


@pytest.fixture(scope="module")
def worker(environment):
    with run_worker(environment):
        yield


@pytest.fixture
def database(environment):
    return Database(environment["DATABASE_URL"])


@pytest.fixture
def clip_directory(environment):
    return Path(environment["MEDIA_ROOT"], "clips")


@pytest.fixture
def phone(server):
    return Phone(server.url).register()
