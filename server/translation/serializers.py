from rest_framework import serializers

from common.fields import DialectField, EnumField, LanguageField, TextField, validate_data
from common.limits import MAX_SOURCE_LENGTH
from kriolu.contracts import Addressee, Dialect, Gloss, Language, TranslationRequest, TranslationResult


class TranslationSerializer(serializers.Serializer[None]):
    text = TextField(max_length=MAX_SOURCE_LENGTH)
    source_lang = LanguageField()
    dialect = DialectField()
    addressee = EnumField([addressee.value for addressee in Addressee], required=False)


class GlossSerializer(serializers.Serializer[Gloss]):
    source_text = serializers.CharField()
    target_text = serializers.CharField()
    entry_id = serializers.CharField(allow_null=True)


class TranslationResponseSerializer(serializers.Serializer[TranslationResult]):
    target_text = serializers.CharField()
    glosses = GlossSerializer(many=True)
    guessed_words = serializers.ListField(child=serializers.CharField(), help_text="Made by a cognate rule.")
    unknown_words = serializers.ListField(child=serializers.CharField(), help_text="Passed through untranslated.")
    has_addressee = serializers.BooleanField(help_text="Whether `addressee` affects this translation.")


def parse_translation_request(data: object) -> TranslationRequest:
    fields = validate_data(TranslationSerializer, data)
    return TranslationRequest(
        text=fields["text"],
        source_lang=Language(fields["source_lang"]),
        dialect=Dialect(fields["dialect"]),
        addressee=Addressee(fields.get("addressee", Addressee.INFORMAL)),
    )
