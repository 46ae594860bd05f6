import pytest

from tests.support.chat_server import run_chat_server


@pytest.fixture(autouse=True)
def chat_server(settings):
    with run_chat_server(settings) as server:
        yield server
