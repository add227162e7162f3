"""A child process that can be stopped, killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

Result = TypeVar("Result")

POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(get_result: Callable[[], Result], timeout_seconds: float = 90) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} had no result within {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class Process:
    command: Sequence[str | Path]
    working_directory: Path
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    _child: subprocess.Popen[bytes] | None = None

    @property
    def pid(self) -> int | None:
        return self._child.pid if self._child else None

    def start(self) -> None:
        """Do nothing if the process is running."""
        if self._child is None:
            with self.log_path.open("ab") as log:
                self._child = subprocess.Popen(
                    self.command,
                    cwd=self.working_directory,
                    env={**os.environ, **self.environment},
                    user=self.user,
                    stdout=log,
                    stderr=log,
                    start_new_session=True,
                )

    def wait_until_ready(self) -> None:
        def check_readiness() -> bool:
            if self._child is None or self._child.poll() is not None:
                raise RuntimeError(f"{self.command[0]} exited:\n{self.log_path.read_text()}")
            return self.is_ready()

        wait_until(check_readiness)

    def stop(self, signal_number: int = signal.SIGKILL) -> int | None:
        """Signal the process and its children, and return its exit code."""
        if self._child is None:
            return None
        with suppress(ProcessLookupError):
            os.killpg(self._child.pid, signal_number)
        exit_code, self._child = self._child.wait(), None
        return exit_code
