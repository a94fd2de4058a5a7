import asyncio

import pytest

from tests.core.sockets import RECEIVE_TIMEOUT_SECONDS, open_socket

pytestmark = pytest.mark.django_db(transaction=True)

PATH = "/ws/watchlist"


@pytest.fixture
async def monitor_connections(settings):
    """The server ends of the monitor's connections. The channel layer's are unaffected."""
    writers = asyncio.Queue()
    server = await asyncio.start_server(lambda _, writer: writers.put_nowait(writer), "127.0.0.1")
    settings.REDIS_URL = f"redis://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    yield writers
    server.close()


async def close_next_connection(connections):
    writer = await asyncio.wait_for(connections.get(), RECEIVE_TIMEOUT_SECONDS)
    writer.close()


async def test_lost_redis_connection_ends_every_consumer(monitor_connections):
    async with open_socket(PATH) as first_socket, open_socket(PATH) as second_socket:
        await close_next_connection(monitor_connections)

        consumers = [first_socket.future, second_socket.future]
        _, running_consumers = await asyncio.wait(consumers, timeout=RECEIVE_TIMEOUT_SECONDS)

        assert running_consumers == set()


async def test_socket_opened_after_a_lost_connection_stays_open(monitor_connections):
    async with open_socket(PATH) as socket:
        await close_next_connection(monitor_connections)
        await socket.wait(RECEIVE_TIMEOUT_SECONDS)

    async with open_socket(PATH) as socket:
        assert await socket.receive_nothing()
        assert not socket.future.done()
