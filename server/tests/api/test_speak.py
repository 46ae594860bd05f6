from unittest.mock import Mock

import pytest

from dev.fakes import FakeVoiceEngine
from kriolu.contracts import SpeechTooLongError, VoiceEngineError
from tests.support.assertions import get_error
from tests.support.factories import build_speech


@pytest.mark.parametrize("headers", [{}, {"Accept": "audio/mpeg"}, {"Authorization": "Bearer expired"}])
def test_speak_returns_mp3_with_the_lexicon_version(api, headers):
    response = api.post_json("/speak", build_speech(), headers=headers)

    assert (response.status_code, response["Content-Type"]) == (200, "audio/mpeg")
    assert response["X-Lexicon-Version"] == "fake"


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 200), (1001, 400)])
def test_speak_takes_at_most_1000_characters(api, length, expected_status):
    assert api.post_json("/speak", build_speech(text="a" * length)).status_code == expected_status


def test_speak_rejects_text_without_a_word(api):
    assert get_error(api.post_json("/speak", build_speech(text="🙏 ..."))) == (400, "nothing_to_speak", "text")


def test_a_voice_engine_failure_is_retryable(api, monkeypatch):
    monkeypatch.setattr(FakeVoiceEngine, "synthesize", Mock(side_effect=VoiceEngineError))

    assert get_error(api.post_json("/speak", build_speech())) == (503, "service_unavailable", None)


def test_text_that_expands_too_far_is_a_length_error(api, monkeypatch):
    monkeypatch.setattr(FakeVoiceEngine, "synthesize", Mock(side_effect=SpeechTooLongError))

    assert get_error(api.post_json("/speak", build_speech())) == (400, "max_length", "text")
