"""Redis and Celery processes that belong to one test."""

import sys
from contextlib import contextmanager
from tempfile import TemporaryDirectory

from tests.support.processes import find_free_port, is_listening, run_process, wait_until


@contextmanager
def run_redis(port=None):
    """Yield the address of an empty Redis. Pass the same `port` again to restart it."""
    port = port or find_free_port()
    with TemporaryDirectory() as directory:
        options = ["--bind", "127.0.0.1", "--port", str(port), "--dir", directory, "--save", ""]
        with run_process(["redis-server", *options, "--loglevel", "warning"]):
            wait_until(lambda: is_listening(port))
            yield f"redis://127.0.0.1:{port}/0"


@contextmanager
def run_worker(redis_url, **environment):
    """Run a Celery worker and its scheduler against the test database."""
    celery = [sys.executable, "-m", "celery", "--quiet", "--app=jualan.worker"]
    environment["REDIS_URL"] = redis_url
    with (
        TemporaryDirectory() as directory,
        run_process([*celery, "worker", "--concurrency=1", "--without-mingle"], **environment),
        run_process([*celery, "beat", f"--schedule={directory}/schedule"], **environment),
    ):
        yield
