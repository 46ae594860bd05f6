import json

import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from tests.system.clients import Phone

pytestmark = pytest.mark.usefixtures("worker")

EVENT_TIMEOUT_SECONDS = 60
# Longer than the channel layer's blocking read and redis-py's default socket timeout, both 5 s.
IDLE_SECONDS = 7


def open_websocket(phone, *, path="/events", subprotocols=None):
    url = phone.server_url.replace("http", "ws") + path
    return connect(url, subprotocols=subprotocols or ["bearer", phone.access_token], proxy=None)


def receive_event(websocket):
    return json.loads(websocket.recv(timeout=EVENT_TIMEOUT_SECONDS))


def test_an_install_receives_only_its_own_events(server, phone):
    other_phone = Phone(server.url).register()

    with open_websocket(phone) as websocket:
        other_phone.wait_for_deletion()
        phone.send_feedback(id="record-1")

        assert receive_event(websocket) == {"type": "feedback.processed", "id": "record-1"}


def test_an_idle_websocket_stays_open_until_the_deletion_completes(phone):
    with open_websocket(phone) as websocket:
        with pytest.raises(TimeoutError):
            websocket.recv(timeout=IDLE_SECONDS)
        phone.request_deletion()

        assert receive_event(websocket) == {"type": "deletion.completed"}


def test_client_frames_are_ignored(phone):
    with open_websocket(phone) as websocket:
        websocket.send("not JSON")
        phone.request_deletion()

        assert receive_event(websocket) == {"type": "deletion.completed"}


@pytest.mark.parametrize(
    "options", [{"subprotocols": ["bearer", "invalid"]}, {"subprotocols": ["bearer"]}, {"path": "/unknown"}]
)
def test_the_handshake_requires_a_token_and_the_events_path(phone, options):
    with pytest.raises(InvalidStatus, match="403"), open_websocket(phone, **options):
        pass
