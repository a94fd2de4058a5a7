"""Runs the server side for development, end-to-end tests and benchmarks."""

import argparse
import signal
import sys
from collections.abc import Mapping
from types import FrameType

from dev.stack.environment import SERVICES, read_configuration
from dev.stack.errors import StackError
from dev.stack.runner import StackOptions, run_stack

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def parse_options() -> StackOptions:
    parser = argparse.ArgumentParser(prog="python -m dev.stack", description=__doc__)
    parser.add_argument(
        "--port", type=int, default=StackOptions.port, help="API port (default: %(default)s)"
    )
    parser.add_argument(
        "--fakes-port",
        type=int,
        default=StackOptions.fakes_port,
        help="HTTP port of the fakes; SMTP uses the next one (default: %(default)s)",
    )
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="listen on loopback only, use only fakes, and delete all data at exit",
    )
    arguments = parser.parse_args()
    return StackOptions(arguments.port, arguments.fakes_port, arguments.temporary)


def handle_stop_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack once. A second signal must not interrupt the cleanup."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    sys.exit()


def print_summary(options: StackOptions, configuration: Mapping[str, str]) -> None:
    for service in SERVICES:
        is_real = service.is_configured(configuration) and not options.is_temporary
        print(f"{service.name}: {'real' if is_real else service.fake_description}")
    print(f"API ready at http://localhost:{options.port}", flush=True)


def main() -> None:
    options = parse_options()
    configuration = read_configuration()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    try:
        with run_stack(options, configuration) as stack:
            print_summary(options, configuration)
            stack.supervisor.wait_for_failure()
    except StackError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
