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
        if scope["type"] != "http":
            raise ValueError(f"Expected the scope type 'http', got {scope['type']!r}.")
        body = await _read_body(receive)
        if body is None:
            return
        # DRF treats a request without Content-Length, such as a chunked one, as having no body.
        headers = [header for header in scope["headers"] if header[0] != b"content-length"]
        headers.append((b"content-length", str(len(body)).encode()))
        await application({**scope, "headers": headers}, _replay_body(body, receive), send)

    return handle_request


async def _read_body(receive: ASGIReceiveCallable) -> bytes | None:
    """Return the possibly truncated body, or None if the client disconnects before its end."""
    body = bytearray()
    while len(body) <= settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
        event = await receive()
        if event["type"] != "http.request":
            return None
        body += event.get("body", b"")
        if not event.get("more_body"):
            break
    return bytes(body)


def _replay_body(body: bytes, receive: ASGIReceiveCallable) -> ASGIReceiveCallable:
    """Return a replacement for `receive` that yields `body` and then only the disconnection."""
    is_body_pending = True

    async def receive_event() -> ASGIReceiveEvent:
        nonlocal is_body_pending
        if is_body_pending:
            is_body_pending = False
            return {"type": "http.request", "body": body, "more_body": False}
        event = await receive()
        while event["type"] == "http.request":
            event = await receive()
        return event

    return receive_event
