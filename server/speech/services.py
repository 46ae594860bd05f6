from uuid import UUID

from django.db import connection
from rest_framework.exceptions import ValidationError

from common.exceptions import ServiceUnavailable
from common.implementations import get_transcript_corrector, get_voice_engine
from feedback.services.corrections import get_word_corrections
from kriolu.contracts import Dialect, NothingToSpeakError, SpeechTooLongError, VoiceEngineError


def synthesize_speech(*, text: str, dialect: Dialect) -> bytes:
    try:
        return get_voice_engine().synthesize(text, dialect)
    except NothingToSpeakError as error:
        raise ValidationError({"text": "Contains no pronounceable word."}, code="nothing_to_speak") from error
    except SpeechTooLongError as error:
        raise ValidationError({"text": "Too long once its numbers are spelled out."}, code="max_length") from error
    except VoiceEngineError as error:
        raise ServiceUnavailable("The voice engine failed. Retry later.") from error


def correct_transcript(*, raw_transcript: str, dialect: Dialect, install_id: UUID | None) -> str:
    word_corrections = get_word_corrections(raw_transcript=raw_transcript, dialect=dialect, install_id=install_id)
    # Return the connection to the pool: a corrector with a language model can take 10 s.
    connection.close()
    return get_transcript_corrector().correct(raw_transcript, dialect, word_corrections)
