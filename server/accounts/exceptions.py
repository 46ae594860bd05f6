from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed, PermissionDenied


class SecretMismatch(PermissionDenied):
    default_code = "secret_mismatch"
    default_detail = "The secret does not match the one registered for this installId."


class InstallBlocked(PermissionDenied):
    default_code = "install_blocked"
    default_detail = "The account of this install is deactivated."


class InstallNotRegistered(AuthenticationFailed):
    default_code = "token_not_valid"
    default_detail = "The access token belongs to an install that is not registered."


class InstallDeleted(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "install_deleted"
    default_detail = "This install has requested deletion and accepts no more data."
