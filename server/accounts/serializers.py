from rest_framework import serializers

from common.fields import TextField


class InstallSerializer(serializers.Serializer[None]):
    install_id = serializers.UUIDField()
    secret = TextField(min_length=32, max_length=128, help_text="Generated at random by the app.")


class TokenResponseSerializer(serializers.Serializer[dict[str, object]]):
    access_token = serializers.CharField()
    expires_in = serializers.IntegerField(help_text="The token's lifetime in seconds.")
