"""A loopback chat-completions server whose replies a test scripts."""

import json
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler

from tests.support.http_server import run_http_server


@dataclass
class Reply:
    body: bytes = b""
    status: int | None = 200  # None closes the connection without a response.
    seconds_per_byte: float = 0


def build_completion(content, *, finish_reason="stop", **options):
    completion = {"choices": [{"finish_reason": finish_reason, "message": {"role": "assistant", "content": content}}]}
    return Reply(json.dumps(completion).encode(), **options)


def build_revision(text, **options):
    return build_completion(json.dumps({"text": text}), **options)


class ChatHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        data = json.loads(body["messages"][-1]["content"])
        self.server.last_request = {"path": self.path, "headers": self.headers, "body": body, "data": data}
        reply = self.server.reply or build_revision(data["draft"])
        if reply.status is not None:
            with suppress(ConnectionError):
                self.send_reply(reply)

    def send_reply(self, reply):
        self.send_response_only(reply.status)
        self.end_headers()
        for chunk in [bytes([byte]) for byte in reply.body] if reply.seconds_per_byte else [reply.body]:
            time.sleep(reply.seconds_per_byte)
            self.wfile.write(chunk)


@contextmanager
def run_chat_server(settings):
    """Point `settings` at a server that returns the draft until the test sets its `reply`."""
    with run_http_server(ChatHandler) as server:
        server.reply = None
        settings.LANGUAGE_MODEL_URL = f"{server.url}/v1"
        yield server
