"""Fakes of the three interfaces, steered by FAKE_BEHAVIOR."""

import io
import time
from collections.abc import Mapping
from enum import StrEnum

import numpy as np
import soundfile
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from common.exceptions import ServiceUnavailable
from kriolu.contracts import Dialect, NothingToSpeakError, TranslationRequest, TranslationResult

# Longer than the app's 15 s timeout.
HANG_SECONDS = 20
SAMPLE_RATE = 22050


class FakeBehavior(StrEnum):
    SUCCEED = "succeed"
    HANG = "hang"
    FAIL = "fail"
    SERVER_ERROR = "500"


class _Fake:
    def __init__(self) -> None:
        if settings.FAKE_BEHAVIOR not in list(FakeBehavior):
            raise ImproperlyConfigured(f"FAKE_BEHAVIOR must be one of: {', '.join(FakeBehavior)}.")

    def simulate_call(self, text: str) -> None:
        time.sleep(HANG_SECONDS if settings.FAKE_BEHAVIOR == FakeBehavior.HANG else settings.FAKE_DELAY_SECONDS)
        if settings.FAKE_BEHAVIOR == FakeBehavior.FAIL:
            raise ServiceUnavailable
        if settings.FAKE_BEHAVIOR == FakeBehavior.SERVER_ERROR:
            raise RuntimeError(f"FAKE_BEHAVIOR is 500; the input was {text!r}.")


class FakeTranslationModel(_Fake):
    def translate(self, request: TranslationRequest) -> TranslationResult:
        self.simulate_call(request.text)
        return TranslationResult(f"[{request.dialect}] {request.text}")


class FakeTranscriptCorrector(_Fake):
    def correct(self, raw_transcript: str, dialect: Dialect, word_corrections: Mapping[str, str]) -> str:
        self.simulate_call(raw_transcript)
        return raw_transcript


class FakeVoiceEngine(_Fake):
    def synthesize(self, text: str, dialect: Dialect) -> bytes:
        self.simulate_call(text)
        if not any(character.isalnum() for character in text):
            raise NothingToSpeakError
        output = io.BytesIO()
        soundfile.write(output, np.zeros(SAMPLE_RATE // 2), SAMPLE_RATE, format="MP3")
        return output.getvalue()


def get_lexicon_version() -> str:
    """Differs from every real version, so that the app drops the silent clips that it cached."""
    return "fake"
