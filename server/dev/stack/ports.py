"""Checks of this machine's TCP ports."""

import os
import random
import socket
from contextlib import suppress

from dev.stack.environment import LOOPBACK_HOST
from dev.stack.errors import StackError

# Below the ephemeral range, where an outgoing connection could take a port before it is bound.
TEMPORARY_PORTS = range(20_000, 32_000)


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise StackError(f"Port {port} is unavailable: {os.strerror(error.errno or 0)}.") from None


def find_free_ports(count: int) -> range:
    """Return `count` consecutive loopback ports that can be bound."""
    while True:
        first_port = random.choice(TEMPORARY_PORTS)
        ports = range(first_port, first_port + count)
        with suppress(StackError):
            for port in ports:
                check_port(LOOPBACK_HOST, port)
            return ports


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0
