"""WebSocket events for one install. Delivery is best effort: clients also poll."""

from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.generic.websocket import AsyncJsonWebsocketConsumer, AsyncWebsocketConsumer
from channels.layers import get_channel_layer
from django.db import transaction

from accounts.tokens import decode_install_id

# Browsers cannot set headers on a WebSocket and proxies log query strings, so the token is the second subprotocol.
SUBPROTOCOL = "bearer"


def publish_event(*, install_id: UUID, event: dict[str, str]) -> None:
    """Send `event` to the install's open WebSockets after the current transaction commits."""

    def send_to_group() -> None:
        if channel_layer := get_channel_layer():
            message = {"type": "forward.event", "event": event}
            async_to_sync(channel_layer.group_send)(_get_group_name(install_id), message)

    transaction.on_commit(send_to_group, robust=True)


class EventConsumer(AsyncJsonWebsocketConsumer):
    async def connect(self) -> None:
        match list(self.scope["subprotocols"]):
            case [scheme, token] if scheme == SUBPROTOCOL and (install_id := decode_install_id(token)):
                group_name = _get_group_name(install_id)
                # The base class leaves the groups in this attribute on disconnect.
                self.groups = [group_name]
                await self.channel_layer.group_add(group_name, self.channel_name)
                await self.accept(SUBPROTOCOL)
            case _:
                await self.close()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        """Ignore client frames, which the base class would parse as JSON."""

    async def forward_event(self, message: dict[str, object]) -> None:
        await self.send_json(message["event"])


class RejectingConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake on an unknown path, for which URLRouter would raise."""

    async def connect(self) -> None:
        await self.close()


def _get_group_name(install_id: UUID) -> str:
    return f"install.{install_id}"
