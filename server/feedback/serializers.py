from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from common.fields import DialectField, EnumField, LanguageField, TextField
from common.limits import MAX_MESSAGE_LENGTH, MAX_SPEECH_LENGTH
from feedback.audio import MAX_AUDIO_BYTES, MAX_AUDIO_SECONDS, Clip, parse_clip
from feedback.models import MAX_ID_LENGTH, MessageKind, Verdict


class InstallRecordSerializer(serializers.Serializer[None]):
    id = serializers.SlugField(
        source="record_id", max_length=MAX_ID_LENGTH, help_text="Chosen by the app. A repeated id stores nothing."
    )


class FeedbackSerializer(InstallRecordSerializer):
    lang = LanguageField()
    dialect = DialectField()
    raw_transcript = TextField(max_length=MAX_SPEECH_LENGTH)
    ai_transcript = TextField(max_length=MAX_SPEECH_LENGTH, required=False, allow_blank=True, allow_null=True)
    final_text = TextField(max_length=MAX_SPEECH_LENGTH)
    verdict = EnumField(Verdict.choices)
    created_at = serializers.DateTimeField()
    audio = serializers.FileField(
        required=False,
        help_text=f"Only with the verdict `fixed`. WAV, CAF or M4A; {MAX_AUDIO_BYTES} bytes and "
        f"{MAX_AUDIO_SECONDS} seconds at most.",
    )

    def validate_ai_transcript(self, value: str | None) -> str:
        return value or ""

    def validate_audio(self, value: "UploadedFile[bytes]") -> Clip:
        return parse_clip(value)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "audio" in attrs and attrs["verdict"] != Verdict.FIXED:
            raise serializers.ValidationError({"audio": "Allowed only with the verdict 'fixed'."}, "audio_not_allowed")
        return attrs


class MessageSerializer(InstallRecordSerializer):
    kind = EnumField(MessageKind.choices)
    text = TextField(max_length=MAX_MESSAGE_LENGTH)
    dialect = DialectField(required=False)
    entry_id = TextField(max_length=200, required=False)
    source_text = TextField(max_length=MAX_SPEECH_LENGTH, required=False, allow_blank=True)
    target_text = TextField(max_length=MAX_MESSAGE_LENGTH, required=False, allow_blank=True)
