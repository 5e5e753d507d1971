"""Child processes that can be killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Collection, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path

import psutil

HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120


def find_free_ports(count: int) -> list[int]:
    listeners = [socket.create_server((HOST, 0)) for _ in range(count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s for {description}.")
        time.sleep(0.1)


def build_affinity_setter(cpus: Collection[int]) -> Callable[[], None] | None:
    """Return a preexec_fn that restricts the child to cpus, or None if cpus is empty."""
    return partial(os.sched_setaffinity, 0, cpus) if cpus else None


@dataclass
class Service:
    command: Sequence[str]
    log_path: Path
    environment: Mapping[str, str]
    cpus: Collection[int]
    is_ready: Callable[[], bool] = lambda: True
    user: str | None = None
    # The signal that ends the service at once, without saving anything.
    kill_signal: signal.Signals = signal.SIGKILL
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    def start(self) -> None:
        """Start the service unless it is running, and return when it is ready."""
        self.spawn()
        wait_until(self._check_ready, f"{self.log_path.stem} to start")

    def spawn(self) -> None:
        if self._process is None:
            with self.log_path.open("ab") as log:
                self._process = subprocess.Popen(
                    self.command,
                    cwd=self.log_path.parent,
                    env=self.environment,
                    stdout=log,
                    stderr=log,
                    user=self.user,
                    preexec_fn=build_affinity_setter(self.cpus),
                )

    def kill(self) -> None:
        if self._process is None:
            return
        children = self._list_processes()[1:]
        self._process.send_signal(self.kill_signal)
        self._process.wait(WAIT_TIMEOUT_SECONDS)
        for child in children:
            with suppress(psutil.NoSuchProcess):
                child.kill()
        self._process = None

    def get_cpu_seconds(self) -> float:
        """Return the CPU time of the service and of its children, including those that have exited."""
        cpu_seconds = 0.0
        for process in self._list_processes():
            with suppress(psutil.NoSuchProcess):
                times = process.cpu_times()
                cpu_seconds += times.user + times.system + times.children_user + times.children_system
        return cpu_seconds

    def get_resident_bytes(self) -> int:
        return sum(process.memory_info().rss for process in self._list_processes())

    def _list_processes(self) -> list[psutil.Process]:
        if self._process is None or self._process.poll() is not None:
            return []
        parent = psutil.Process(self._process.pid)
        return [parent, *parent.children(recursive=True)]

    def _check_ready(self) -> bool:
        if not self._list_processes():
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.log_path.read_text()[-4000:]}")
        return self.is_ready()
