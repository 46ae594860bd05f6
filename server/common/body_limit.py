from collections.abc import Mapping

from rest_framework import status
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from common.error_handling import build_error_response
from common.exceptions import RequestTooLarge

MAX_FIELD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body before it is read whole, which Django's ASGI handler does not."""

    def __init__(self, app: ASGIApp, *, upload_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.upload_bytes_by_path = upload_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_body_size = MAX_FIELD_BYTES + self.upload_bytes_by_path.get(scope["path"], 0)
        is_replaced = False

        async def replace_plain_text_refusal(message: Message) -> None:
            nonlocal is_replaced
            if _starts_plain_text_refusal(message):
                is_replaced = True
                error = build_error_response(RequestTooLarge(f"The request body exceeds {max_body_size} bytes."))
                await Response(error.content, error.status_code, media_type="application/json")(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await RequestBodyLimitMiddleware(self.app, max_body_size)(scope, receive, replace_plain_text_refusal)


def _starts_plain_text_refusal(message: Message) -> bool:
    return message.get("status") == status.HTTP_413_REQUEST_ENTITY_TOO_LARGE and any(
        value.startswith(b"text/plain") for _, value in message["headers"]
    )
