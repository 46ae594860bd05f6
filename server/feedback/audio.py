"""Validates an uploaded recording by its content, never by its name or declared type."""

import io
from dataclasses import dataclass

import soundfile
from django.core.files.uploadedfile import UploadedFile
from rest_framework.exceptions import ValidationError
from tinytag import TinyTag, TinyTagException

from common.exceptions import RequestTooLarge

MAX_AUDIO_BYTES = 10 * 1024 * 1024
MAX_AUDIO_SECONDS = 120
CONTENT_TYPE_BY_SUFFIX = {".wav": "audio/wav", ".m4a": "audio/mp4"}

_UNCOMPRESSED_SUBTYPES = {"PCM_U8", "PCM_S8", "PCM_16", "PCM_24", "PCM_32", "FLOAT", "DOUBLE"}
_INVALID_AUDIO_MESSAGE = "Must be a WAV, CAF or M4A recording with at least one sample."


@dataclass(frozen=True)
class Clip:
    content: bytes
    suffix: str


def parse_clip(upload: "UploadedFile[bytes]") -> Clip:
    """Return `upload` in a format that a reviewer's browser plays."""
    content = upload.read(MAX_AUDIO_BYTES + 1)
    if len(content) > MAX_AUDIO_BYTES:
        raise RequestTooLarge(f"audio: The file exceeds {MAX_AUDIO_BYTES} bytes.")
    try:
        if content.startswith((b"RIFF", b"caff")):
            return _convert_to_wav(content)
        if content[4:8] == b"ftyp":
            return _validate_m4a(content)
    except (soundfile.SoundFileError, TinyTagException) as error:
        raise ValidationError(_INVALID_AUDIO_MESSAGE, code="invalid_audio") from error
    raise ValidationError(_INVALID_AUDIO_MESSAGE, code="invalid_audio")


def _convert_to_wav(content: bytes) -> Clip:
    with soundfile.SoundFile(io.BytesIO(content)) as recording:
        # A compressed subtype could expand to far more memory than MAX_AUDIO_BYTES.
        is_uncompressed = recording.subtype in _UNCOMPRESSED_SUBTYPES
        _validate_duration(recording.frames / recording.samplerate if is_uncompressed else None)
        output = io.BytesIO()
        soundfile.write(output, recording.read(dtype="float32"), recording.samplerate, "PCM_16", format="WAV")
    return Clip(output.getvalue(), ".wav")


def _validate_m4a(content: bytes) -> Clip:
    properties = TinyTag.get(file_obj=io.BytesIO(content), tags=False)
    has_audio_track = bool(properties.channels)
    _validate_duration(properties.duration if has_audio_track else None)
    return Clip(content, ".m4a")


def _validate_duration(duration_seconds: float | None) -> None:
    if not duration_seconds:
        raise ValidationError(_INVALID_AUDIO_MESSAGE, code="invalid_audio")
    if duration_seconds > MAX_AUDIO_SECONDS:
        raise ValidationError(f"The recording exceeds {MAX_AUDIO_SECONDS} seconds.", code="audio_too_long")
