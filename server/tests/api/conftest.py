"""In-process API tests, on PostgreSQL and Redis. Tasks run eagerly when the request's transaction commits."""

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client

from common.throttles import AddressThrottle
from dev.environment import delete_redis_keys
from tests.support.factories import build_credentials, build_feedback, build_message


class ApiClient(Client):
    def __init__(self, **options):
        super().__init__(raise_request_exception=False, **options)

    def post_json(self, path, body, **options):
        return self.post(path, body, content_type="application/json", **options)


class InstallClient(ApiClient):
    def __init__(self):
        self.credentials = build_credentials()
        self.install_id = self.credentials["installId"]
        self.access_token = ApiClient().post_json("/installs", self.credentials).json()["accessToken"]
        super().__init__(headers={"Authorization": f"Bearer {self.access_token}"})

    def send_feedback(self, audio=None, **overrides):
        files = {} if audio is None else {"audio": SimpleUploadedFile("recording.wav", audio, "audio/wav")}
        return self.post("/feedback", {**build_feedback(**overrides), **files})

    def send_message(self, **overrides):
        return self.post_json("/messages", build_message(**overrides))

    def request_deletion(self):
        return self.delete(f"/clips/{self.install_id}")


@pytest.fixture(autouse=True)
def isolate_state(settings, tmp_path, monkeypatch):
    settings.MEDIA_ROOT = tmp_path
    settings.CELERY_TASK_ALWAYS_EAGER = True
    settings.CELERY_TASK_EAGER_PROPAGATES = True
    # All of a test's requests fall in one throttle window.
    monkeypatch.setattr(AddressThrottle, "timer", staticmethod(lambda: 15))
    yield
    delete_redis_keys(settings.REDIS_KEY_PREFIX)


@pytest.fixture
def api():
    return ApiClient()


@pytest.fixture
def create_install(transactional_db):
    return InstallClient


@pytest.fixture
def install(create_install):
    return create_install()


@pytest.fixture
def no_worker(isolate_state, settings):
    """Tasks go to the Redis queue, which nothing consumes."""
    settings.CELERY_TASK_ALWAYS_EAGER = False
