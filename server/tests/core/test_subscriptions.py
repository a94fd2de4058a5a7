import asyncio

import pytest
from channels.testing import WebsocketCommunicator

from accounts.tokens import issue_token
from config.asgi import application
from core.subscriptions import publish_message
from tests.core.sockets import (
    RECEIVE_TIMEOUT_SECONDS,
    open_socket,
    receive_close_code,
    receive_message,
)

pytestmark = pytest.mark.django_db(transaction=True)

PATH = "/ws/watchlist"


async def test_socket_without_credentials_is_closed_after_the_timeout(monkeypatch):
    monkeypatch.setattr("core.subscriptions.CREDENTIALS_TIMEOUT_SECONDS", 0.01)

    async with open_socket(PATH) as socket:
        assert await receive_close_code(socket) == 4401


async def test_subscribed_socket_stays_open_after_the_timeout(monkeypatch, user):
    monkeypatch.setattr("core.subscriptions.CREDENTIALS_TIMEOUT_SECONDS", 2)
    credentials = {"token": issue_token(user)}

    async with open_socket(PATH) as socket:
        await socket.send_json_to(credentials)
        await receive_message(socket)

        assert await socket.receive_nothing(timeout=2.1)


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": "not json"},
        {"text_data": "{}"},
        {"text_data": '{"token": 1}'},
        {"text_data": '{"token": "\\ud800"}'},
        {"text_data": '{"device_id": "not-a-uuid"}'},
        {"text_data": "[" * 100_000},
        {"bytes_data": b"\x00"},
    ],
)
async def test_malformed_credentials_close_the_socket(frame):
    async with open_socket(PATH) as socket:
        await socket.send_to(**frame)

        assert await receive_close_code(socket) == 4401


async def test_messages_after_the_credentials_are_ignored(user):
    async with open_socket(PATH) as socket:
        await socket.send_json_to({"token": issue_token(user)})
        await receive_message(socket)

        await socket.send_json_to({"token": "not-a-token"})

        assert await socket.receive_nothing()


async def test_consumer_ends_when_its_socket_closes_immediately():
    async with open_socket(PATH) as socket:
        await socket.send_json_to({})
        await receive_close_code(socket)
        await socket.send_input({"type": "websocket.disconnect", "code": 1000})

        _, pending_tasks = await asyncio.wait([socket.future], timeout=RECEIVE_TIMEOUT_SECONDS)

        assert pending_tasks == set()


async def test_unknown_socket_route_is_refused():
    socket = WebsocketCommunicator(application, "/ws/unknown")

    is_connected, _ = await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    await socket.disconnect()

    assert not is_connected


async def test_redis_outage_ends_the_consumer(set_channel_layer_port, closed_port, caplog):
    set_channel_layer_port(closed_port)
    socket = WebsocketCommunicator(application, PATH)

    await socket.send_input({"type": "websocket.connect"})
    await socket.wait(RECEIVE_TIMEOUT_SECONDS)

    assert caplog.messages == ["Closing a WebSocket during an outage: ConnectionError"]


async def test_publishing_without_redis_only_logs(set_channel_layer_port, closed_port, caplog):
    set_channel_layer_port(closed_port)

    await publish_message("group", {"type": "changed"})

    assert caplog.messages == ["Publishing a WebSocket message failed: ConnectionError"]
