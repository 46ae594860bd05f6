from uuid import UUID

from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import AccessToken


def get_install_id(request: Request) -> UUID:
    """Return the installId of an authenticated request."""
    return UUID(str(request.user.pk))


def decode_install_id(access_token: str) -> UUID | None:
    """Return the installId of `access_token`, or None if the token is invalid or expired."""
    try:
        return UUID(AccessToken(access_token)[api_settings.USER_ID_CLAIM])  # type: ignore[arg-type]
    except TokenError:
        return None
