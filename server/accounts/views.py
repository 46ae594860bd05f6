from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import AccessToken

from accounts.serializers import InstallSerializer, TokenResponseSerializer
from accounts.services import authenticate_install
from common.error_handling import build_error_response
from common.fields import validate_data
from common.schema import BODY_ERROR_STATUSES, describe_errors
from common.throttles import CredentialThrottle
from common.views import OpenView


class InstallView(OpenView):
    throttle_classes = (CredentialThrottle,)
    throttle_scope = "installs"

    @extend_schema(
        operation_id="authenticateInstall",
        request=InstallSerializer,
        responses={200: TokenResponseSerializer, **describe_errors(*BODY_ERROR_STATUSES, 403)},
    )
    def post(self, request: Request) -> Response:
        """Issue an access token. The first call for an installId registers it with the secret."""
        token = AccessToken.for_user(authenticate_install(**validate_data(InstallSerializer, request.data)))
        body = {"access_token": str(token), "expires_in": token.lifetime.total_seconds()}
        return Response(TokenResponseSerializer(body).data)


class _AdminLoginThrottling(OpenView):
    throttle_classes = (CredentialThrottle,)
    throttle_scope = "admin_login"


def throttle_admin_login(request: HttpRequest) -> HttpResponse:
    """Serve the admin's login view, with the API's throttle on each attempt."""
    if request.method == "POST":
        try:
            _AdminLoginThrottling().check_throttles(Request(request))
        except APIException as error:
            return build_error_response(error)
    return admin.site.login(request)
