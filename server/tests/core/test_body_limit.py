import httpx2
import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from tests.core.responses import read_error
from tests.core.sockets import RECEIVE_TIMEOUT_SECONDS

# Django's ASGI handler checks the database connections at the start and the end of a request.
pytestmark = pytest.mark.django_db

MAX_BYTE_COUNT = 256 * 1024
CHUNK_BYTE_COUNT = 16 * 1024


def build_body(byte_count):
    """Return JSON without `code`, so that the error message shows whether it was parsed."""
    return b'{"email": "viewer@example.com"}'.rjust(byte_count)


async def stream_body(byte_count):
    """Yield the body in chunks, which makes httpx2 omit Content-Length."""
    body = build_body(byte_count)
    for offset in range(0, byte_count, CHUNK_BYTE_COUNT):
        yield body[offset : offset + CHUNK_BYTE_COUNT]


async def post_content(content):
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(application)) as client:
        return await client.post(
            "http://testserver/auth/verify",
            content=content,
            headers={"Content-Type": "application/json"},
        )


@pytest.mark.parametrize("build_content", [build_body, stream_body])
async def test_body_of_256_kb_is_parsed(build_content):
    response = await post_content(build_content(MAX_BYTE_COUNT))

    assert response.json()["message"] == "code: This field is required."


@pytest.mark.parametrize("build_content", [build_body, stream_body])
async def test_body_over_256_kb_is_rejected(build_content):
    response = await post_content(build_content(MAX_BYTE_COUNT + 1))

    assert read_error(response) == (413, "request_too_large")


async def test_oversized_body_is_rejected_before_it_ends():
    headers = [(b"host", b"testserver"), (b"content-type", b"application/json")]
    scope = {"type": "http", "method": "POST", "path": "/auth/verify", "headers": headers}
    request = ApplicationCommunicator(application, scope)

    for _ in range(3):
        chunk = build_body(MAX_BYTE_COUNT)
        await request.send_input({"type": "http.request", "body": chunk, "more_body": True})
    await request.wait(RECEIVE_TIMEOUT_SECONDS)

    assert (await request.receive_output())["status"] == 413
