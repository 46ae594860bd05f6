from rest_framework import serializers

from common.fields import DialectField, TextField
from common.limits import MAX_SPEECH_LENGTH


class SpeechSerializer(serializers.Serializer[None]):
    text = TextField(max_length=MAX_SPEECH_LENGTH)
    dialect = DialectField()


class CorrectionSerializer(serializers.Serializer[None]):
    raw_transcript = TextField(max_length=MAX_SPEECH_LENGTH)
    dialect = DialectField()


class CorrectionResponseSerializer(serializers.Serializer[dict[str, str]]):
    ai_transcript = serializers.CharField()
