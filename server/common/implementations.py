"""The implementations that the settings select, each constructed once per process."""

from functools import cache
from typing import cast

from django.conf import settings
from django.utils.module_loading import import_string

from kriolu.contracts import TranscriptCorrector, TranslationModel, VoiceEngine


@cache
def _call_once(dotted_path: str) -> object:
    return import_string(dotted_path)()


def get_translation_model() -> TranslationModel:
    return cast("TranslationModel", _call_once(settings.TRANSLATION_MODEL))


def get_transcript_corrector() -> TranscriptCorrector:
    return cast("TranscriptCorrector", _call_once(settings.TRANSCRIPT_CORRECTOR))


def get_voice_engine() -> VoiceEngine:
    return cast("VoiceEngine", _call_once(settings.VOICE_ENGINE))


def get_lexicon_version() -> str:
    return str(_call_once(settings.LEXICON_VERSION_FUNCTION))


def load_implementations() -> None:
    get_translation_model()
    get_transcript_corrector()
    get_voice_engine()
    get_lexicon_version()
