from django.http import HttpRequest, HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ParseError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.error_handling import build_error_response


class OpenView(APIView):
    """Ignores the Authorization header, so that an expired token cannot fail the request."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(OpenView):
    throttle_classes = ()

    @extend_schema(operation_id="checkHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Report that the process is serving. Uses neither PostgreSQL nor Redis."""
        return Response(status=status.HTTP_204_NO_CONTENT)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:  # noqa: ARG001
    return build_error_response(ParseError())


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:  # noqa: ARG001
    return build_error_response(NotFound())


def handle_server_error(request: HttpRequest) -> HttpResponse:  # noqa: ARG001
    return build_error_response(APIException())
