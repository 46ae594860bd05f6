"""Each contract suite runs against every implementation of its interface."""

import pytest
from django.utils.module_loading import import_string

from tests.support.chat_server import run_chat_server


@pytest.fixture(autouse=True)
def chat_server(settings):
    with run_chat_server(settings) as server:
        yield server


@pytest.fixture(
    scope="session",
    params=[
        "kriolu.engine.model.BuiltInTranslationModel",
        "language_model.translation.RevisingTranslationModel",
        "dev.fakes.FakeTranslationModel",
    ],
)
def model(request):
    return import_string(request.param)()


@pytest.fixture(
    scope="session",
    params=[
        "kriolu.correction.corrector.BuiltInTranscriptCorrector",
        "language_model.correction.RevisingTranscriptCorrector",
        "dev.fakes.FakeTranscriptCorrector",
    ],
)
def corrector(request):
    return import_string(request.param)()


@pytest.fixture(scope="session", params=["kriolu.pronunciation.espeak.EspeakVoiceEngine", "dev.fakes.FakeVoiceEngine"])
def voice_engine(request):
    return import_string(request.param)()
