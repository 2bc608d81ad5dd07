"""Child processes on loopback ports."""

import asyncio
import subprocess
import sys
from collections.abc import Awaitable, Callable, Mapping, Sequence
from pathlib import Path
from signal import Signals
from time import monotonic

import httpx

from dev.databases import SERVER_DIRECTORY
from dev.ports import find_free_port

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60


async def wait_until(
    is_done: Callable[[], Awaitable[bool]], timeout_seconds: float, interval_seconds: float = 0.2
) -> bool:
    """Return whether `is_done` became true within `timeout_seconds`."""
    deadline = monotonic() + timeout_seconds
    while not await is_done():
        if monotonic() > deadline:
            return False
        await asyncio.sleep(interval_seconds)
    return True


class UvicornProcess:
    """Serves the app that `factory` returns, on the same port after every start."""

    def __init__(self, name: str, factory: str, log_directory: Path) -> None:
        self.name = name
        self.factory = factory
        self.port = find_free_port()
        self.url = f"http://{HOST}:{self.port}"
        self.log_path = log_directory / f"{name}.log"
        # Nothing is inherited, so no setting of the caller's shell can name a real service.
        self.environment: Mapping[str, str] = {}
        self._process: subprocess.Popen[bytes] | None = None

    async def start(self) -> None:
        address = ["--host", HOST, "--port", str(self.port)]
        self._spawn([sys.executable, "-m", "uvicorn", "--factory", self.factory, *address])
        if not await wait_until(self._is_healthy, START_TIMEOUT_SECONDS):
            raise TimeoutError(f"{self.name} did not start in {START_TIMEOUT_SECONDS} seconds")

    def send_signal(self, signal: Signals) -> None:
        assert self._process, f"{self.name} was never started"
        self._process.send_signal(signal)

    def kill(self) -> None:
        if self._process:
            self._process.kill()
            self._process.wait()

    def _spawn(self, command: Sequence[str]) -> None:
        with self.log_path.open("ab") as log:
            self._process = subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log, stderr=log
            )

    async def _is_healthy(self) -> bool:
        if self._process and self._process.poll() is not None:
            raise RuntimeError(f"{self.name} exited:\n{self.log_path.read_text()[-2000:]}")
        try:
            async with httpx.AsyncClient(trust_env=False, verify=False) as client:
                return (await client.get(f"{self.url}/health")).is_success
        except httpx.TransportError:
            return False
