from unittest.mock import Mock, patch

import pytest
from django.contrib.auth.models import User

from feedback.models import ReviewStatus, VoiceFeedback, WordCorrection
from feedback.tasks import process_deletion, process_feedback
from tests.support.assertions import dump_database, get_error, list_files
from tests.support.factories import build_audio


def test_deletion_is_pending_until_its_task_has_run(no_worker, install):
    pending_status_codes = [install.request_deletion().status_code for _ in range(2)]
    process_deletion(install.install_id)

    assert (pending_status_codes, install.request_deletion().status_code) == ([202, 202], 204)


def test_deletion_rejects_another_installs_token(install, create_install):
    install.send_feedback()

    response = create_install().delete(f"/clips/{install.install_id}")

    assert get_error(response) == (403, "permission_denied", None)
    assert VoiceFeedback.objects.exists()


def test_deletion_requires_a_token(api, install):
    assert api.delete(f"/clips/{install.install_id}").status_code == 401


def test_deletion_keeps_the_data_of_other_installs(install, create_install, tmp_path):
    other_install = create_install()
    for client in (install, other_install):
        client.send_feedback(build_audio())

    install.request_deletion()

    assert [path.parent.name for path in list_files(tmp_path)] == [other_install.install_id]
    assert str(WordCorrection.objects.get().feedback.get().install_id) == other_install.install_id


def test_deletion_removes_an_approved_correction_with_no_other_support(install):
    install.send_feedback()
    WordCorrection.objects.update(status=ReviewStatus.APPROVED)

    install.request_deletion()

    assert not WordCorrection.objects.exists()


def test_deletion_removes_a_clip_that_has_no_row(install, tmp_path):
    install.send_feedback(build_audio())
    VoiceFeedback.objects.all().delete()

    install.request_deletion()

    assert list((tmp_path / "clips").iterdir()) == []


def test_deletion_stays_pending_after_a_storage_failure(no_worker, install):
    install.send_feedback(build_audio())
    install.request_deletion()

    with patch("os.remove", Mock(side_effect=PermissionError)), pytest.raises(PermissionError):
        process_deletion(install.install_id)

    assert install.request_deletion().status_code == 202


def test_the_task_deletes_nothing_without_a_request(install):
    install.send_feedback()

    process_deletion(install.install_id)

    assert VoiceFeedback.objects.exists()


def test_an_upload_during_a_pending_deletion_is_refused(no_worker, install, tmp_path):
    install.request_deletion()

    assert get_error(install.send_feedback(build_audio())) == (410, "install_deleted", None)
    assert list_files(tmp_path) == []


def test_a_deleted_install_cannot_register_again_and_upload(api, install):
    install.request_deletion()

    assert api.post_json("/installs", install.credentials).status_code == 200
    assert get_error(install.send_message()) == (410, "install_deleted", None)
    assert install.install_id not in dump_database()


def test_a_feedback_task_that_runs_after_the_deletion_learns_nothing(no_worker, install):
    install.send_feedback()
    feedback_id = VoiceFeedback.objects.get().pk
    install.request_deletion()
    process_deletion(install.install_id)

    process_feedback(feedback_id)

    assert not WordCorrection.objects.exists()


def test_a_deactivated_install_can_delete_its_data(install):
    User.objects.update(is_active=False)

    assert [install.request_deletion().status_code for _ in range(2)] == [202, 204]
