from contextlib import contextmanager
from http.server import ThreadingHTTPServer
from threading import Thread

from dev.deployment import HOST


@contextmanager
def run_http_server(handler_class):
    with ThreadingHTTPServer((HOST, 0), handler_class) as server:
        server.url = f"http://{HOST}:{server.server_port}"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
