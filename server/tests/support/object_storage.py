"""A loopback stand-in for the four S3 operations that clip storage uses. It checks no signature."""

from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler
from urllib.parse import parse_qs, unquote, urlsplit

from tests.support.http_server import run_http_server

BUCKET = "test-clips"


class ObjectStorageHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    @property
    def key(self):
        return unquote(urlsplit(self.path).path).removeprefix(f"/{BUCKET}").lstrip("/")

    def do_PUT(self):
        content = self.rfile.read(int(self.headers["Content-Length"]))
        if self.server.is_read_only:
            self.send_reply(403, b"<Error><Code>AccessDenied</Code></Error>")
        else:
            self.server.objects[self.key] = content
            self.send_reply(200)

    def do_GET(self):
        if not self.key:
            self.send_listing()
        elif self.key in self.server.objects:
            self.send_reply(200, self.server.objects[self.key])
        else:
            self.send_reply(404)

    do_HEAD = do_GET  # noqa: N815

    def do_DELETE(self):
        self.server.objects.pop(self.key, None)
        self.send_reply(204)

    def send_listing(self):
        (prefix,) = parse_qs(urlsplit(self.path).query)["prefix"]
        items = "".join(
            f"<Contents><Key>{key}</Key></Contents>" for key in self.server.objects if key.startswith(prefix)
        )
        self.send_reply(200, f"<ListBucketResult>{items}</ListBucketResult>".encode())

    def send_reply(self, status, body=b""):
        self.send_response_only(status)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        if self.command != "HEAD":
            self.wfile.write(body)


@contextmanager
def run_object_storage():
    with run_http_server(ObjectStorageHandler) as server:
        server.objects = {}
        server.is_read_only = False
        yield server
