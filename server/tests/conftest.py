import socket

import pytest

from accounts.tokens import issue_token
from tests.accounts.clients import create_client
from tests.accounts.factories import UserFactory


@pytest.fixture
def guest_client():
    return create_client()


@pytest.fixture
def user(db):  # noqa: ARG001
    return UserFactory()


@pytest.fixture
def user_client(user):
    return create_client(issue_token(user))


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        yield server_socket.getsockname()[1]


@pytest.fixture
def set_channel_layer_port(settings):
    """Return a function that points the Redis channel layer at a loopback port."""

    def set_port(port):
        host = {"address": f"redis://127.0.0.1:{port}", **settings.CHANNEL_LAYER_CONNECTION_OPTIONS}
        layer = {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [host]}}
        settings.CHANNEL_LAYERS = {"default": layer}

    return set_port
