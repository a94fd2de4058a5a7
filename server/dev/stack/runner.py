"""Start-up and shutdown of the fakes, the API, the Celery workers and Celery beat."""

from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

from celery import Celery

from dev.stack import broker, database
from dev.stack.environment import (
    FILM_DATABASE,
    LOOPBACK_HOST,
    build_development_environment,
    build_temporary_environment,
)
from dev.stack.ports import check_port, find_free_ports, is_listening
from dev.stack.processes import Supervisor

ALL_INTERFACES_HOST = "0.0.0.0"  # noqa: S104 - a phone connects over the local network
CELERY_COMMAND = ("celery", "--app=config", "--quiet")
PING_TIMEOUT_SECONDS = 0.2


@dataclass(frozen=True)
class StackOptions:
    port: int = 8000
    # The SMTP fake uses the next port.
    fakes_port: int = 8100
    is_temporary: bool = False
    api_process_count: int = 1
    worker_count: int = 1

    @property
    def host(self) -> str:
        return LOOPBACK_HOST if self.is_temporary else ALL_INTERFACES_HOST


@dataclass(frozen=True)
class Stack:
    api_url: str
    fakes_url: str
    environment: Mapping[str, str]
    supervisor: Supervisor


def build_temporary_options() -> StackOptions:
    """Return the options of a temporary stack on free ports."""
    port, fakes_port, _smtp_port = find_free_ports(3)
    return StackOptions(port, fakes_port, is_temporary=True)


@contextmanager
def run_stack(
    options: StackOptions, configuration: Mapping[str, str], output: IO[str] | None = None
) -> Iterator[Stack]:
    """Yield a stack that is ready for a search, and stop it afterwards."""
    check_port(options.host, options.port)
    check_port(LOOPBACK_HOST, options.fakes_port)
    check_port(LOOPBACK_HOST, options.fakes_port + 1)
    broker.check_redis(configuration["REDIS_URL"])
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="triple-bill-")))
        database_url = configuration["DATABASE_URL"]
        if options.is_temporary:
            database_url = cleanup.enter_context(database.open_temporary_database(database_url))
            environment = build_temporary_environment(
                configuration, options.fakes_port, database_url, directory / "media"
            )
            # dev.settings names the Celery queue after the database.
            queue_name = database.get_database_name(database_url)
            cleanup.callback(broker.delete_queue, environment["REDIS_URL"], queue_name)
        else:
            environment = build_development_environment(configuration, options.fakes_port)
            database.create_database(database_url)
        environment["DJANGO_SETTINGS_MODULE"] = "dev.settings"

        supervisor = Supervisor(environment, output)
        cleanup.callback(supervisor.stop_processes)
        supervisor.start_process("fakes", "dev.fakes", f"--port={options.fakes_port}")
        supervisor.start_process("migration", "django", "migrate", "--verbosity=0")
        supervisor.wait_for_success("migration")
        has_real_films = FILM_DATABASE.is_configured(configuration) and not options.is_temporary
        film_source = configuration.get("TMDB_BASE_URL") if has_real_films else "samples"
        database.switch_film_source(database_url, film_source)

        _start_workers(supervisor, options, environment["REDIS_URL"])
        supervisor.wait_until_ready("fakes", partial(is_listening, options.fakes_port))
        supervisor.start_process("beat", *CELERY_COMMAND, "beat", f"--schedule={directory}/beat")
        # The API starts last, so an answer from /health means that the whole stack is ready.
        _start_api(supervisor, options)
        yield Stack(
            api_url=f"http://{LOOPBACK_HOST}:{options.port}",
            fakes_url=f"http://{LOOPBACK_HOST}:{options.fakes_port}",
            environment=environment,
            supervisor=supervisor,
        )


def _start_workers(supervisor: Supervisor, options: StackOptions, redis_url: str) -> None:
    # The port makes node names unique among the stacks that share a Redis server.
    node_names = {
        f"worker{number}": f"worker{number}@port{options.port}"
        for number in range(1, options.worker_count + 1)
    }
    for name, node_name in node_names.items():
        arguments = [f"--hostname={node_name}", "--without-gossip", "--without-mingle"]
        supervisor.start_process(name, *CELERY_COMMAND, "worker", *arguments)
    with Celery(broker=redis_url, set_as_current=False) as celery:
        for name, node_name in node_names.items():
            supervisor.wait_until_ready(name, partial(_answers_ping, celery, node_name))


def _answers_ping(celery: Celery, node_name: str) -> bool:
    return bool(celery.control.ping([node_name], timeout=PING_TIMEOUT_SECONDS))


def _start_api(supervisor: Supervisor, options: StackOptions) -> None:
    supervisor.start_process(
        "api",
        "uvicorn",
        "config.asgi:application",
        f"--host={options.host}",
        f"--port={options.port}",
        f"--workers={options.api_process_count}",
        "--log-level=warning",
    )
    supervisor.wait_until_ready("api", partial(is_listening, options.port))
