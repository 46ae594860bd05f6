"""The error shape, as the OpenAPI schema describes it."""

from http import HTTPStatus

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

ERROR_TYPES = ["validation_error", "client_error", "server_error"]
BODY_ERROR_STATUSES = (400, 413, 415)


class ErrorDetailSerializer(serializers.Serializer[None]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True, help_text="The camelCase name of the invalid field.")


class ErrorResponseSerializer(serializers.Serializer[None]):
    type = serializers.ChoiceField(ERROR_TYPES)
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Describe `status_codes` and the statuses that every throttled endpoint can return."""
    return {
        status_code: OpenApiResponse(ErrorResponseSerializer, description=_get_status_name(status_code))
        for status_code in sorted({*status_codes, 429, 500, 503})
    }


def _get_status_name(status_code: int) -> str:
    # Python 3.13 renamed 413, and the generated schema must not depend on the interpreter.
    return "Content Too Large" if status_code == 413 else HTTPStatus(status_code).phrase
