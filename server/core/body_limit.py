"""ASGI middleware that stops reading an oversized request body."""

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    Scope,
)
from django.conf import settings


def limit_request_body(application: ASGI3Application) -> ASGI3Application:
    """End the body at the first chunk beyond DATA_UPLOAD_MAX_MEMORY_SIZE.

    Django spools a body of any size to disk before it checks the limit. The truncated body is
    still over the limit, so Django rejects it in the usual way.
    """

    async def handle_request(
        scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        byte_count = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal byte_count
            event = await receive()
            # After the body, Django accepts only http.disconnect, so further chunks are discarded.
            while event["type"] == "http.request" and _exceeds_limit(byte_count):
                event = await receive()
            if event["type"] == "http.request":
                byte_count += len(event.get("body", b""))
                if _exceeds_limit(byte_count):
                    event["more_body"] = False
            return event

        await application(scope, receive_within_limit, send)

    return handle_request


def _exceeds_limit(byte_count: int) -> bool:
    return byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE
