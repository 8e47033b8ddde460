"""Starts and stops the API and the worker as child processes."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from typing import IO, NamedTuple, TypeVar

import httpx
import psutil

from dev.database import SERVER_DIRECTORY

Process = subprocess.Popen[bytes]
Result = TypeVar("Result")

STOP_TIMEOUT_SECONDS = 5


class RunningApi(NamedTuple):
    process: Process
    url: str


def start_module(arguments: Sequence[str], environment: Mapping[str, str], output: IO[bytes] | None) -> Process:
    return subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdout=output,
        stderr=output,
    )


def start_api(environment: Mapping[str, str], module: str = "dev.app", output: IO[bytes] | None = None) -> Process:
    arguments = ["gunicorn", "--workers=1", "--graceful-timeout=1", "--log-level=warning", f"{module}:app"]
    return start_module(arguments, environment, output)


def start_worker(environment: Mapping[str, str], module: str = "dev.app", output: IO[bytes] | None = None) -> Process:
    arguments = ["celery", "--quiet", f"--app={module}:celery", "worker", "--concurrency=2"]
    # Silences Celery's warning in containers, where everything runs as root.
    return start_module(arguments, {"C_FORCE_ROOT": "1", "PYTHONWARNINGS": "ignore", **environment}, output)


def stop_processes(*processes: Process) -> None:
    for process in processes:
        process.send_signal(signal.SIGTERM)
    for process in processes:
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            kill_process_tree(process)


def kill_process_tree(process: Process) -> None:
    with suppress(psutil.NoSuchProcess):
        parent = psutil.Process(process.pid)
        for member in [parent, *parent.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                member.kill()
    process.wait()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_result: Callable[[], Result | None], description: str, timeout_seconds: float = 60) -> Result:
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}")
        time.sleep(0.05)
    return result


def is_api_ready(base_url: str) -> bool:
    try:
        return httpx.get(f"{base_url}/ready").is_success
    except httpx.TransportError:
        return False


def launch_api(environment: Mapping[str, str], module: str = "dev.app", output: IO[bytes] | None = None) -> RunningApi:
    """Start the API on loopback, on PORT or a free port, and wait until it is ready."""
    port = environment.get("PORT") or str(find_free_port())
    process = start_api({**environment, "HOST": "127.0.0.1", "PORT": port}, module, output)
    url = f"http://127.0.0.1:{port}"
    try:
        wait_until(lambda: is_api_ready(url), f"the API at {url}")
    except BaseException:
        stop_processes(process)
        raise
    return RunningApi(process, url)
