"""Processes that a test can kill and start again."""

import os
import signal
import subprocess
from contextlib import suppress

from tests.support.processes import SERVER_DIRECTORY, wait_until

EXIT_TIMEOUT_SECONDS = 90


class Service:
    """A command in its own process group, whose output is appended to `log_path`."""

    def __init__(self, arguments, log_path, is_ready=lambda: True, **popen_options):
        self.arguments = arguments
        self.log_path = log_path
        self.is_ready = is_ready
        self.popen_options = {"cwd": SERVER_DIRECTORY} | popen_options
        self.process = None

    @property
    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def spawn_process(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.arguments,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )

    def check_readiness(self):
        assert self.is_running, f"{self.arguments} exited:\n{self.log_path.read_text()[-4000:]}"
        return self.is_ready()

    def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        if not self.is_running:
            self.spawn_process()
        wait_until(self.check_readiness)

    def kill(self):
        if self.is_running:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.wait_for_exit()

    def wait_for_exit(self):
        return self.process.wait(EXIT_TIMEOUT_SECONDS)
