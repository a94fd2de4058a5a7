"""Server-to-client notifications over WebSockets."""

import asyncio
import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from channels.layers import channel_layers
from django.db import OperationalError
from pydantic import BaseModel, ValidationError
from redis import RedisError

from core.errors import ApiError
from core.redis_monitor import redis_monitor

logger = logging.getLogger(__name__)

CREDENTIALS_TIMEOUT_SECONDS = 10
PUBLISH_TIMEOUT_SECONDS = 1
UNAUTHORIZED_CLOSE_CODE = 4401


class Credentials(BaseModel):
    token: str | None = None
    device_id: UUID | None = None


class SubscriptionConsumer(AsyncJsonWebsocketConsumer):
    """Joins one group after the client's first message has passed `authorize_subscription`.

    Credentials are sent in a message because URLs are written to access logs.
    """

    group_name: str | None = None

    async def authorize_subscription(self, credentials: Credentials) -> str:
        """Return the group name for `credentials`, or raise `ApiError` to close the socket."""
        raise NotImplementedError

    async def build_initial_message(self, group_name: str) -> Mapping[str, object]:
        """Return the message that confirms the subscription to `group_name`."""
        raise NotImplementedError

    async def __call__(self, *args: Any) -> None:  # noqa: ANN401
        """Serve one socket. At an outage this returns, and the ASGI server closes the socket."""
        self._credentials_timeout = asyncio.create_task(self._close_after_timeout())
        consumer = asyncio.create_task(super().__call__(*args))
        try:
            finished_tasks, _ = await asyncio.wait(
                [consumer, redis_monitor.watch_connection()], return_when=asyncio.FIRST_COMPLETED
            )
            await asyncio.gather(*finished_tasks)
        except (RedisError, OperationalError) as error:
            logger.warning("Closing a WebSocket during an outage: %s", type(error).__name__)
        finally:
            consumer.cancel()
            self._credentials_timeout.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: object
    ) -> None:
        if self.group_name is not None:
            return
        self._credentials_timeout.cancel()
        try:
            credentials = Credentials.model_validate_json(text_data or "")
            self.group_name = await self.authorize_subscription(credentials)
        except (ValidationError, ApiError):
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        await self.send_json(await self.build_initial_message(self.group_name))

    async def disconnect(self, code: int) -> None:
        if self.group_name is not None:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def forward_message(self, event: dict[str, Any]) -> None:
        await self.send_json(event["message"])

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(CREDENTIALS_TIMEOUT_SECONDS)
        await self.close(UNAUTHORIZED_CLOSE_CODE)


async def publish_message(group_name: str, message: Mapping[str, object]) -> None:
    """Send `message` to the subscribers of `group_name`.

    A failure is only logged, because HTTP responses carry the same information.
    """
    event = {"type": "forward.message", "message": message}
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Publishing a WebSocket message failed: %s", type(error).__name__)
