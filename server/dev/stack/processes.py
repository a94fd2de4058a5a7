"""Supervision of the stack's child processes."""

import subprocess
import sys
import time
from collections.abc import Callable, Mapping
from contextlib import suppress
from typing import IO, NoReturn

from dev.stack.environment import SERVER_DIRECTORY
from dev.stack.errors import StackError

POLL_INTERVAL_SECONDS = 0.1
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 3


class Supervisor:
    """Runs Python modules as named processes. An `output` of None is this process's own."""

    def __init__(self, environment: Mapping[str, str], output: IO[str] | None) -> None:
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self._commands: dict[str, list[str]] = {}
        self._environment = environment
        self._output = output

    def start_process(self, name: str, module: str, *arguments: str) -> None:
        self._commands[name] = [sys.executable, "-m", module, *arguments]
        self.restart_process(name)

    def restart_process(self, name: str) -> None:
        """Run the command of `name` again, after `kill_process`."""
        self.processes[name] = subprocess.Popen(
            self._commands[name],
            cwd=SERVER_DIRECTORY,
            env=self._environment,
            stdin=subprocess.DEVNULL,
            stdout=self._output,
            stderr=self._output,
        )

    def kill_process(self, name: str) -> None:
        with self.processes.pop(name) as process:
            process.kill()

    def wait_for_success(self, name: str) -> None:
        if exit_status := self.processes[name].wait():
            raise StackError(f"The {name} process exited with status {exit_status}.")
        del self.processes[name]

    def wait_until_ready(self, name: str, is_ready: Callable[[], bool]) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not is_ready():
            self._check_processes()
            if time.monotonic() > deadline:
                raise StackError(f"The {name} process was not ready in {START_TIMEOUT_SECONDS} s.")
            time.sleep(POLL_INTERVAL_SECONDS)

    def wait_for_failure(self) -> NoReturn:
        """Raise `StackError` as soon as any process exits."""
        while True:
            self._check_processes()
            time.sleep(POLL_INTERVAL_SECONDS)

    def stop_processes(self) -> None:
        """Send SIGTERM to each process, and SIGKILL to those that outlast STOP_TIMEOUT_SECONDS."""
        for process in self.processes.values():
            process.terminate()
        deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
        for name, process in list(self.processes.items()):
            with suppress(subprocess.TimeoutExpired):
                process.wait(deadline - time.monotonic())
            self.kill_process(name)

    def _check_processes(self) -> None:
        for name, process in self.processes.items():
            if (exit_status := process.poll()) is not None:
                raise StackError(f"The {name} process exited with status {exit_status}.")
