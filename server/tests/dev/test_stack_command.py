import os
import subprocess
import sys

import psutil
import psycopg
import pytest

from dev.stack.environment import SERVER_DIRECTORY
from dev.stack.runner import build_temporary_options

EXIT_TIMEOUT_SECONDS = 60


def start_stack(*arguments, **variables):
    options = build_temporary_options()
    ports = [f"--port={options.port}", f"--fakes-port={options.fakes_port}"]
    return subprocess.Popen(  # noqa: S603
        [sys.executable, "-m", "dev.stack", "--temporary", *ports, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


def read_remaining_lines(process):
    output, _ = process.communicate(timeout=EXIT_TIMEOUT_SECONDS)
    return output.splitlines()


@pytest.fixture
def ready_stack():
    with start_stack() as process:
        assert any(line.startswith("API ready") for line in process.stdout)
        yield process
        process.terminate()


def test_missing_postgresql_is_named_in_one_line(closed_port):
    [line] = read_remaining_lines(start_stack(DATABASE_URL=f"postgres://127.0.0.1:{closed_port}/x"))

    assert line.startswith("PostgreSQL is unavailable.")


def test_missing_redis_is_named_in_one_line(closed_port):
    [line] = read_remaining_lines(start_stack(REDIS_URL=f"redis://127.0.0.1:{closed_port}"))

    assert line.startswith("Redis is unavailable.")


def test_busy_port_is_named_in_one_line(unresponsive_port):
    [line] = read_remaining_lines(start_stack(f"--port={unresponsive_port}"))

    assert line.startswith(f"Port {unresponsive_port} is unavailable")


def test_sigterm_stops_every_process(ready_stack):
    children = psutil.Process(ready_stack.pid).children()

    ready_stack.terminate()
    read_remaining_lines(ready_stack)

    assert [child for child in children if child.is_running()] == []


def test_sigterm_drops_the_temporary_database(ready_stack):
    database_url = psutil.Process(ready_stack.pid).children()[0].environ()["DATABASE_URL"]

    ready_stack.terminate()
    read_remaining_lines(ready_stack)

    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(database_url)


def test_exit_of_one_process_stops_the_others(ready_stack):
    children = psutil.Process(ready_stack.pid).children()

    next(child for child in children if "worker" in child.cmdline()).kill()

    assert read_remaining_lines(ready_stack)[-1] == "The worker1 process exited with status -9."
    assert [child for child in children if child.is_running()] == []
