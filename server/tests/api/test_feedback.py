from datetime import timedelta

import pytest
import soundfile
from django.utils import timezone

from feedback.audio import MAX_AUDIO_BYTES, MAX_AUDIO_SECONDS
from feedback.models import VoiceFeedback
from feedback.tasks import enforce_clip_retention
from tests.support.assertions import get_error, list_files
from tests.support.factories import M4A_TONE, build_audio, build_feedback


def test_feedback_is_stored_for_the_install_of_the_token(install):
    response = install.send_feedback(id="V1StGXR8_Z5jdHi6B-myT")

    feedback = VoiceFeedback.objects.get(install=install.install_id)
    assert response.status_code == 201
    assert (feedback.record_id, feedback.final_text) == ("V1StGXR8_Z5jdHi6B-myT", "N kre bai kasa")


def test_feedback_without_audio_can_be_json_with_a_null_ai_transcript(install):
    assert install.post_json("/feedback", build_feedback(aiTranscript=None, verdict="correct")).status_code == 201


def test_a_repeated_record_id_stores_nothing(install, tmp_path):
    install.send_feedback(build_audio(), id="same")

    response = install.send_feedback(M4A_TONE, id="same")

    assert (response.status_code, VoiceFeedback.objects.count(), len(list_files(tmp_path))) == (200, 1, 1)


def test_two_installs_can_use_the_same_record_id(create_install):
    assert [create_install().send_feedback(id="same").status_code for _ in range(2)] == [201, 201]


@pytest.mark.parametrize("record_id", ["../other", "a/b", "a.b", "a" * 65])
def test_a_record_id_must_be_safe_as_a_file_name(install, record_id):
    status_code, _, field = get_error(install.send_feedback(build_audio(), id=record_id))

    assert (status_code, field) == (400, "id")


@pytest.mark.parametrize(("audio_format", "subtype"), [("WAV", "PCM_16"), ("WAV", "FLOAT"), ("CAF", "FLOAT")])
def test_uncompressed_audio_is_stored_as_16_bit_wav(install, audio_format, subtype):
    install.send_feedback(build_audio(audio_format=audio_format, subtype=subtype))

    with soundfile.SoundFile(VoiceFeedback.objects.get().clip.path) as clip:
        assert (clip.format, clip.subtype, clip.frames) == ("WAV", "PCM_16", 1600)
        assert clip.read().max() == pytest.approx(0.5, abs=0.01)


def test_m4a_audio_is_stored_unchanged(install, tmp_path):
    install.send_feedback(M4A_TONE)

    assert [(path.suffix, path.read_bytes()) for path in list_files(tmp_path)] == [(".m4a", M4A_TONE)]


@pytest.mark.parametrize(
    ("audio", "expected_error"),
    [
        pytest.param(b"<html>not audio</html>", (400, "invalid_audio", "audio"), id="HTML"),
        pytest.param(b"", (400, "empty", "audio"), id="empty file"),
        pytest.param(b"RIFF" + bytes(100), (400, "invalid_audio", "audio"), id="corrupt WAV"),
        pytest.param(build_audio(seconds=0), (400, "invalid_audio", "audio"), id="no samples"),
        pytest.param(M4A_TONE[:200], (400, "invalid_audio", "audio"), id="truncated M4A"),
        pytest.param(build_audio(subtype="IMA_ADPCM"), (400, "invalid_audio", "audio"), id="compressed WAV"),
        pytest.param(
            build_audio(seconds=MAX_AUDIO_SECONDS + 1, sample_rate=8000), (400, "audio_too_long", "audio"), id="long"
        ),
        pytest.param(build_audio().ljust(MAX_AUDIO_BYTES + 1), (413, "request_too_large", None), id="large"),
    ],
)
def test_refused_audio_stores_nothing(install, tmp_path, audio, expected_error):
    response = install.send_feedback(audio)

    assert get_error(response) == expected_error
    assert (VoiceFeedback.objects.count(), list_files(tmp_path)) == (0, [])


def test_audio_requires_the_verdict_fixed(install):
    assert get_error(install.send_feedback(build_audio(), verdict="correct")) == (400, "audio_not_allowed", "audio")


def test_a_storage_failure_is_retryable_and_stores_no_row(install, tmp_path):
    (tmp_path / "clips").write_text("a file in place of the directory")

    assert get_error(install.send_feedback(build_audio())) == (503, "service_unavailable", None)
    assert not VoiceFeedback.objects.exists()


def test_retention_deletes_only_clips_older_than_12_months(install, tmp_path):
    for record_id, age_days in [("expired", 366), ("retained", 364)]:
        install.send_feedback(build_audio(), id=record_id)
        received_at = timezone.now() - timedelta(days=age_days)
        VoiceFeedback.objects.filter(record_id=record_id).update(received_at=received_at)

    enforce_clip_retention()

    assert [path.stem for path in list_files(tmp_path)] == ["retained"]
    assert VoiceFeedback.objects.get(clip="").record_id == "expired"
