"""Clips in an S3-compatible bucket, configured by the variables that docs/deployment.md names."""

import runpy

import pytest

from dev.deployment import HOST, find_free_port
from feedback.models import VoiceFeedback
from tests.support.assertions import get_error
from tests.support.factories import M4A_TONE
from tests.support.object_storage import BUCKET, run_object_storage


@pytest.fixture(autouse=True)
def bucket(settings, monkeypatch):
    with run_object_storage() as server:
        variables = {
            "CLIP_BUCKET": BUCKET,
            "AWS_ENDPOINT_URL": server.url,
            "AWS_ACCESS_KEY_ID": "test",
            "AWS_SECRET_ACCESS_KEY": "test",
            "AWS_EC2_METADATA_DISABLED": "true",
            "no_proxy": HOST,
        }
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        settings.STORAGES = runpy.run_path(settings.BASE_DIR / "config/settings/connections.py")["STORAGES"]
        yield server


def test_a_clip_is_stored_under_its_install_and_record_id(install, bucket):
    install.send_feedback(M4A_TONE, id="record")

    assert bucket.objects == {f"clips/{install.install_id}/record.m4a": M4A_TONE}


def test_a_reviewer_receives_the_clip_through_the_admin(install, admin_client):
    install.send_feedback(M4A_TONE)

    assert admin_client.get(f"/admin/feedback/voicefeedback/{VoiceFeedback.objects.get().pk}/clip").content == M4A_TONE


def test_deletion_removes_only_that_installs_objects(install, create_install, bucket):
    other_install = create_install()
    for client in (install, other_install):
        client.send_feedback(M4A_TONE, id="record")

    install.request_deletion()

    assert list(bucket.objects) == [f"clips/{other_install.install_id}/record.m4a"]


def test_a_refused_upload_is_retryable_and_stores_no_row(install, bucket):
    bucket.is_read_only = True

    assert get_error(install.send_feedback(M4A_TONE)) == (503, "service_unavailable", None)
    assert not VoiceFeedback.objects.exists()


def test_an_unreachable_bucket_is_retryable(install, monkeypatch):
    monkeypatch.setenv("AWS_ENDPOINT_URL", f"http://{HOST}:{find_free_port()}")

    assert get_error(install.send_feedback(M4A_TONE)) == (503, "service_unavailable", None)
