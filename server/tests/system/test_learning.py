import pytest

from dev.deployment import wait_until
from tests.support.factories import build_message
from tests.system.clients import Phone

pytestmark = pytest.mark.usefixtures("worker")


def fix_word(phone, database, *, recognized_word, replacement):
    raw_transcript = f"um cre {recognized_word}"
    phone.send_feedback(
        rawTranscript=raw_transcript,
        aiTranscript=phone.correct_transcript(raw_transcript),
        finalText=f"N kre {replacement}",
    )
    wait_until(lambda: database.count_processed_feedback(phone))


def test_a_fix_changes_that_installs_next_transcript_and_nobody_elses(server, phone, database):
    other_phone = Phone(server.url).register()
    transcript_before_fix = other_phone.correct_transcript("nha casa")

    fix_word(phone, database, recognized_word="casa", replacement="kazóna")

    assert phone.correct_transcript("nha casa").endswith(" kazóna")
    assert other_phone.correct_transcript("nha casa") == transcript_before_fix
    assert "kazóna" not in transcript_before_fix


def test_an_approved_fix_changes_everyones_transcript(server, phone, database):
    fix_word(phone, database, recognized_word="barco", replacement="barkóna")

    database.execute("UPDATE feedback_wordcorrection SET status = 'approved' WHERE replacement = 'barkóna'")

    assert Phone(server.url).correct_transcript("nha barco").endswith(" barkóna")


def test_deletion_leaves_no_row_file_or_learned_correction(phone, database, clip_directory):
    fix_word(phone, database, recognized_word="gato", replacement="gatóna")
    phone.post_json("/messages", build_message(text="gatóna"))
    assert (clip_directory / phone.install_id).exists()

    phone.wait_for_deletion()

    dump = database.dump()
    assert phone.install_id not in dump
    assert "gatóna" not in dump
    assert not (clip_directory / phone.install_id).exists()


def test_another_installs_token_cannot_delete(server, phone):
    assert Phone(server.url).register().request("DELETE", f"/clips/{phone.install_id}").status_code == 403
