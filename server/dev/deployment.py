"""A temporary production deployment on the loopback interface, for system tests and benchmarks."""

import os
import secrets
import shlex
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

import httpx

from config.settings.api import THROTTLE_RATES
from config.settings.environment import BASE_DIR, env
from dev.database import create_temporary_database
from dev.environment import delete_redis_keys, set_default_variables

HOST = "127.0.0.1"
# Clients take the role of the TLS-terminating proxy.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
UNREACHABLE_RATE = "1000000/min"


@dataclass(frozen=True)
class WebServer:
    url: str
    pid: int
    startup_seconds: float


@contextmanager
def create_environment() -> Iterator[dict[str, str]]:
    """Yield production variables with a migrated database, a Redis key prefix and a clip directory of their own."""
    set_default_variables()
    with create_temporary_database(env.str("DATABASE_URL")) as database_url, TemporaryDirectory() as directory:
        static_root = Path(directory, "static")
        static_root.mkdir()
        environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "ALLOWED_HOSTS": HOST,
            "NUM_PROXIES": "1",
            "DATABASE_URL": database_url,
            "REDIS_KEY_PREFIX": f"mantenha-temporary-{secrets.token_hex(4)}",
            "MEDIA_ROOT": str(Path(directory, "media")),
            "STATIC_ROOT": str(static_root),
            "CLIP_BUCKET": "",
            "LANGUAGE_MODEL_URL": "",
            "EMAIL_URL": "dummymail://",
            "THROTTLE_RATES": ",".join(f"{scope}={UNREACHABLE_RATE}" for scope in THROTTLE_RATES),
        }
        subprocess.run([sys.executable, "manage.py", "migrate", "-v0"], cwd=BASE_DIR, env=environment, check=True)
        try:
            yield environment
        finally:
            delete_redis_keys(environment["REDIS_KEY_PREFIX"])


@contextmanager
def run_web_server(
    environment: Mapping[str, str], *, process_count: int = 1, log_file: IO[bytes] | None = None
) -> Iterator[WebServer]:
    port = find_free_port()
    url = f"http://{HOST}:{port}"
    command = f"uvicorn config.asgi:application --host {HOST} --port {port} --workers {process_count}"
    start_time = time.perf_counter()
    with (
        _run_module(f"{command} --no-proxy-headers --log-level warning", environment, log_file) as process,
        httpx.Client(base_url=url, trust_env=False) as client,
    ):
        wait_until(lambda: _is_serving(process, client), timeout_seconds=180)
        yield WebServer(url, process.pid, time.perf_counter() - start_time)


@contextmanager
def run_worker(environment: Mapping[str, str]) -> Iterator[None]:
    """Run a worker with the periodic tasks. Leaving the context kills it with SIGKILL."""
    with TemporaryDirectory() as directory:
        schedule_path = shlex.quote(str(Path(directory, "schedule")))
        command = f"celery --quiet --app config worker --beat --schedule {schedule_path} --concurrency 2"
        with _run_module(command, environment, log_file=None):
            yield


def wait_until(condition: Callable[[], object], *, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} s.")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


@contextmanager
def _run_module(
    command: str, environment: Mapping[str, str], log_file: IO[bytes] | None
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(
        [sys.executable, "-m", *shlex.split(command)],
        cwd=BASE_DIR,
        env=environment,
        stdout=log_file,
        stderr=log_file,
        start_new_session=True,
    ) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


def _is_serving(process: subprocess.Popen[bytes], client: httpx.Client) -> bool:
    if process.poll() is not None:
        raise RuntimeError(f"uvicorn exited with status {process.returncode}.")
    with suppress(httpx.TransportError):
        return client.get("/health").is_success
    return False
