from pathlib import Path

import pytest
from django.contrib.admin.models import CHANGE, LogEntry
from django.contrib.auth.models import User

from feedback.admin import WordCorrectionAdmin
from feedback.models import Message, VoiceFeedback, WordCorrection
from tests.support.assertions import dump_database
from tests.support.factories import M4A_TONE

CORRECTIONS_URL = "/admin/feedback/wordcorrection/"
MARKUP = "<script>alert(1)</script>"


@pytest.fixture
def clip_url(install):
    install.send_feedback(M4A_TONE)
    return f"/admin/feedback/voicefeedback/{VoiceFeedback.objects.get().pk}/clip"


def test_corrections_are_listed_by_how_many_installs_agree(install, create_install, admin_client):
    for _ in range(2):
        create_install().send_feedback()
    for _ in range(3):
        install.send_feedback(finalText="N kre bai káza")

    rows = admin_client.get(CORRECTIONS_URL).context["cl"].result_list

    assert [(row.replacement, row.install_count) for row in rows] == [("kasa", 2), ("káza", 1)]


@pytest.mark.parametrize(("action", "expected_status"), [("approve", "approved"), ("reject", "rejected")])
def test_a_reviewer_decides_on_the_selected_corrections(install, admin_client, action, expected_status):
    install.send_feedback()
    install.send_feedback(finalText="N kre bai káza")
    selected_id = WordCorrection.objects.get(replacement="kasa").pk

    admin_client.post(CORRECTIONS_URL, {"action": f"{action}_corrections", "_selected_action": selected_id})

    statuses = dict(WordCorrection.objects.values_list("replacement", "status"))
    assert statuses == {"kasa": expected_status, "káza": "pending"}


def test_a_reviewer_decides_on_a_correction_in_its_form(install, admin_client):
    install.send_feedback()

    admin_client.post(f"{CORRECTIONS_URL}{WordCorrection.objects.get().pk}/change/", {"status": "approved"})

    assert WordCorrection.objects.get().status == "approved"


def test_saving_the_form_does_not_restore_a_correction_deleted_meanwhile(install, admin_client, monkeypatch):
    install.send_feedback()

    def delete_before_save(self, request, form, change):
        WordCorrection.objects.all().delete()
        return form.save(commit=False)

    monkeypatch.setattr(WordCorrectionAdmin, "save_form", delete_before_save)
    admin_client.post(f"{CORRECTIONS_URL}{WordCorrection.objects.get().pk}/change/", {"status": "approved"})

    assert not WordCorrection.objects.exists()


def test_the_correction_list_has_a_player_for_the_clip(clip_url, admin_client):
    assert f'<audio controls preload="none" src="{clip_url}">' in admin_client.get(CORRECTIONS_URL).text


def test_a_reviewer_receives_the_clip_uncached(clip_url, admin_client):
    response = admin_client.get(clip_url)

    assert (response.content, response["Content-Type"]) == (M4A_TONE, "audio/mp4")
    assert "no-store" in response["Cache-Control"]


def test_a_clip_that_the_storage_lacks_is_not_found(clip_url, admin_client):
    Path(VoiceFeedback.objects.get().clip.path).unlink()

    assert admin_client.get(clip_url).status_code == 404


def test_a_clip_is_not_served_to_an_install(clip_url, install):
    assert install.get(clip_url).url.startswith("/admin/login/")


def test_a_clip_is_not_served_to_staff_without_the_permission(clip_url, api):
    api.force_login(User.objects.create_user("staff", is_staff=True))

    assert api.get(clip_url).status_code == 403


@pytest.mark.parametrize("model", [WordCorrection, VoiceFeedback, Message])
def test_users_text_is_escaped(install, admin_client, model):
    install.send_feedback(rawTranscript=f"casa {MARKUP}", aiTranscript="", finalText=f"kasa {MARKUP}")
    install.send_message(text=MARKUP)

    page = admin_client.get(f"/admin/feedback/{model.__name__.lower()}/{model.objects.get().pk}/change/").text

    assert "&lt;script&gt;" in page
    assert MARKUP not in page


@pytest.mark.parametrize("model_name", ["wordcorrection", "voicefeedback", "message"])
def test_lists_can_be_searched(install, admin_client, model_name):
    install.send_feedback()
    install.send_message(text="kasa")

    assert admin_client.get(f"/admin/feedback/{model_name}/", {"q": "kasa"}).context["cl"].result_count == 1


def test_the_admin_log_keeps_no_text_of_a_deleted_install(install, admin_client):
    install.send_feedback()
    response = admin_client.post(f"{CORRECTIONS_URL}{WordCorrection.objects.get().pk}/change/", {"status": "approved"})

    install.request_deletion()

    assert response.status_code == 302
    assert "kasa" not in dump_database()


def test_the_admin_log_keeps_no_id_of_a_deleted_install(install, admin_user):
    LogEntry.objects.log_actions(admin_user.pk, User.objects.filter(username=install.install_id), CHANGE)

    install.request_deletion()

    assert install.install_id not in dump_database()
