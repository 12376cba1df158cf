"""Runs local servers for the dev entry point, the tests and the benchmarks."""

import socket
import subprocess
import threading
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO

import uvicorn
from starlette.types import ASGIApp

LOOPBACK = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.02
WAIT_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK, port)) == 0


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def serve_in_thread(app: ASGIApp) -> Iterator[str]:
    """Yield the base URL."""
    port = find_free_port()
    config = uvicorn.Config(app, LOOPBACK, port, log_config=None, timeout_keep_alive=600)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    try:
        yield f"http://{LOOPBACK}:{port}"
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def serve_in_process(
    command: Sequence[str | Path],
    environment: Mapping[str, str],
    working_directory: Path | None = None,
    log_file: IO[str] | None = None,
) -> Iterator[str]:
    """Run `command` with `--port` appended, and yield the base URL."""
    port = find_free_port()
    with subprocess.Popen(
        [*command, "--port", str(port)], env=environment, cwd=working_directory, stderr=log_file
    ) as process:
        try:
            wait_until(lambda: process.poll() is not None or is_listening(port))
            if process.returncode is not None:
                raise RuntimeError(f"{command} exited with status {process.returncode}")
            yield f"http://{LOOPBACK}:{port}"
        finally:
            process.terminate()
