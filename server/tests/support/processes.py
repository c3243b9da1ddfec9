import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


def wait_until(get_result, timeout_seconds=90):
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {timeout_seconds} seconds")
        time.sleep(0.05)
    return result


def is_listening(port):
    with socket.socket() as client_socket:
        return client_socket.connect_ex(("127.0.0.1", port)) == 0


def is_healthy(api_url):
    try:
        return httpx.get(f"{api_url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False


@contextmanager
def run_process(arguments, **environment):
    process = subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, env=os.environ | environment)
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_api_server(**environment):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    arguments = ["uvicorn", "jualan.main:app", f"--port={port}", "--log-level=warning"]
    with run_process([sys.executable, "-m", *arguments], **environment):
        wait_until(lambda: is_healthy(url))
        yield url
