from contextlib import asynccontextmanager

from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_socket(path):
    socket = WebsocketCommunicator(application, path)
    is_connected, _ = await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    assert is_connected
    try:
        yield socket
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def receive_message(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(socket):
    event = await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
    assert event["type"] == "websocket.close"
    return event["code"]
