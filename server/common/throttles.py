"""Fixed-window throttles.

DRF's own throttles rewrite a list of timestamps on each request, which is neither atomic nor cheap at high rates.
"""

from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import TYPE_CHECKING, cast

from django.conf import settings
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

from common.exceptions import ServiceUnavailable

if TYPE_CHECKING:
    from rest_framework.views import APIView


class AddressThrottle(ScopedRateThrottle):
    """Limits each IP address to the rate of the view's `throttle_scope`. Allows requests while Redis is down."""

    scope_suffix = ""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        scope = getattr(view, self.scope_attr) + self.scope_suffix
        max_request_count, window_seconds = cast("tuple[int, int]", self.parse_rate(settings.THROTTLE_RATES[scope]))
        window_index, elapsed_seconds = divmod(int(self.timer()), window_seconds)
        self.remaining_seconds = window_seconds - elapsed_seconds
        client_digest = salted_hmac("throttle", self.get_client_id(request), algorithm="sha256").hexdigest()
        key = f"throttle:{scope}:{window_index}:{client_digest}"

        # With IGNORE_EXCEPTIONS, django-redis returns None from a command that failed.
        is_key_created: bool | None = self.cache.add(key, 0, timeout=2 * window_seconds)
        request_count = None if is_key_created is None else self.cache.incr(key)
        if request_count is None:
            return self.allow_uncounted_request()
        return request_count <= max_request_count

    def get_client_id(self, request: Request) -> str:
        address = str(self.get_ident(request))
        with suppress(ValueError):
            ipv6_address = IPv6Address(address)
            # One IPv6 subscriber controls a whole /64 network.
            return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))
        return address

    def allow_uncounted_request(self) -> bool:
        return True

    def wait(self) -> float:
        return self.remaining_seconds


class CredentialThrottle(AddressThrottle):
    """For endpoints that check a secret: refuses requests while Redis is down, so the limit always holds."""

    def allow_uncounted_request(self) -> bool:
        raise ServiceUnavailable("The rate limiter is unavailable. Retry later.")


class InstallThrottle(AddressThrottle):
    scope_suffix = "_per_install"

    def get_client_id(self, request: Request) -> str:
        return str(request.user.pk)
