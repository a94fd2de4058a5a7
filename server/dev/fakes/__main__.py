"""Serves the model, film database, image and SMTP fakes on the loopback interface."""

import argparse
import asyncio
from contextlib import suppress

import uvicorn

from dev.fakes.app import create_app
from dev.fakes.mail import start_smtp_server
from dev.fakes.state import FakeState

HOST = "127.0.0.1"


async def serve_fakes(http_port: int, smtp_port: int) -> None:
    state = FakeState()
    config = uvicorn.Config(
        create_app(state),
        host=HOST,
        port=http_port,
        log_level="warning",
        # A delayed or stalled reply must not block shutdown.
        timeout_graceful_shutdown=1,
    )
    async with await start_smtp_server(state, HOST, smtp_port):
        print(f"Fakes: http://{HOST}:{http_port}, smtp://{HOST}:{smtp_port}", flush=True)
        await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.fakes", description=__doc__)
    parser.add_argument("--port", type=int, required=True, help="HTTP port")
    parser.add_argument("--smtp-port", type=int, help="SMTP port (default: the HTTP port + 1)")
    arguments = parser.parse_args()
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_fakes(arguments.port, arguments.smtp_port or arguments.port + 1))


if __name__ == "__main__":
    main()
