"""Converts every exception to the API's one error shape."""

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.db import InterfaceError, OperationalError
from django.http import JsonResponse
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import Error
from rest_framework.exceptions import APIException, AuthenticationFailed, ParseError
from rest_framework.settings import api_settings
from rest_framework_simplejwt.exceptions import AuthenticationFailed as TokenAuthenticationFailed

from common.exceptions import RequestTooLarge, ServiceUnavailable


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        match exc:
            case RequestDataTooBig():
                return RequestTooLarge()
            case SuspiciousOperation():
                return ParseError("The request is malformed or has too many parts.")
            case OperationalError() | InterfaceError():
                return ServiceUnavailable("The database is unavailable. Retry later.")
            case TokenAuthenticationFailed():
                # simplejwt's detail is a nested dictionary, which would be reported as several field errors.
                converted = AuthenticationFailed("The access token is invalid or expired.", "token_not_valid")
                converted.auth_header = getattr(exc, "auth_header", None)  # type: ignore[attr-defined]
                return converted
        return super().convert_known_exceptions(exc)


class ApiExceptionFormatter(ExceptionFormatter):
    def get_errors(self) -> list[Error]:
        return [_name_field(error) for error in super().get_errors()]


def _name_field(error: Error) -> Error:
    if error.attr is None or error.attr == api_settings.NON_FIELD_ERRORS_KEY:
        return Error(error.code, error.detail, None)
    field_name = camelize_re.sub(underscore_to_camel, error.attr)
    return Error(error.code, f"{field_name}: {error.detail}", field_name)


def build_error_response(exception: APIException) -> JsonResponse:
    """Format `exception` where no DRF view is running."""
    formatter = ApiExceptionFormatter(exception, context=None, original_exc=exception)  # type: ignore[arg-type]
    return JsonResponse(formatter.run(), status=exception.status_code)
