"""A PostgreSQL cluster that belongs to one test module."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager, suppress
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from tests.support.processes import find_free_port, wait_until
from tests.support.services import Service

# initdb and postgres refuse to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


@cache
def find_binary_directory():
    if debian_paths := list(Path("/usr/lib/postgresql").glob("*/bin/initdb")):
        return max(debian_paths, key=lambda path: float(path.parts[-3])).parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


def create_cluster_directory(path):
    path.mkdir(mode=0o700, exist_ok=True)
    if CLUSTER_USER:
        shutil.chown(path, CLUSTER_USER)
    return path


class Cluster(Service):
    def __init__(self, directory, log_path):
        self.directory = directory
        self.data_directory = directory / "data"
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/jualan"
        arguments = [find_binary_directory() / "postgres", "-D", self.data_directory]
        super().__init__(arguments, log_path, cwd=directory, user=CLUSTER_USER)

    def run_tool(self, name, *arguments):
        address = {"PGHOST": "127.0.0.1", "PGPORT": str(self.port), "PGUSER": "postgres"}
        subprocess.run(
            [find_binary_directory() / name, *arguments],
            env=os.environ | address,
            stdout=subprocess.DEVNULL,
            check=True,
            **self.popen_options,
        )

    def append_settings(self, **settings):
        with (self.data_directory / "postgresql.conf").open("a") as file:
            file.writelines(f"{name} = '{value}'\n" for name, value in settings.items())

    def execute(self, statement, *parameters):
        with psycopg.connect(self.url, autocommit=True) as connection:
            cursor = connection.execute(statement, parameters or None)
            return cursor.fetchall() if cursor.description else None

    def select_value(self, statement, *parameters):
        [(value,)] = self.execute(statement, *parameters)
        return value

    def check_readiness(self):
        # After a crash, postgres exits until the last old backend has released the shared memory.
        if not self.is_running:
            self.spawn_process()
        try:
            with psycopg.connect(self.url, dbname="postgres") as connection:
                return connection.execute("SELECT NOT pg_is_in_recovery()").fetchone()[0]
        except psycopg.OperationalError:
            return False

    def kill(self):
        """Send SIGKILL to the postmaster and its children, which have their own process groups."""
        with psycopg.connect(self.url, autocommit=True) as connection:
            child_ids = connection.execute("SELECT pid FROM pg_stat_activity").fetchall()
            self.process.kill()
            for (child_id,) in child_ids:
                with suppress(ProcessLookupError):
                    os.kill(child_id, signal.SIGKILL)
        self.wait_for_exit()

    def stop(self):
        if self.is_running:
            self.process.send_signal(signal.SIGQUIT)
            self.wait_for_exit()

    def wait_for_blocked_query(self):
        query = "SELECT 1 FROM pg_stat_activity WHERE wait_event_type = 'Lock'"
        wait_until(lambda: self.execute(query))

    def wait_for_listener(self):
        query = "SELECT 1 FROM pg_stat_activity WHERE query LIKE 'LISTEN %' AND state = 'idle'"
        wait_until(lambda: self.execute(query))


@contextmanager
def run_cluster(log_path):
    """Yield a running cluster with the empty database `jualan`."""
    # Not under pytest's temporary directory, which CLUSTER_USER cannot enter.
    with TemporaryDirectory(prefix="jualan-cluster-") as directory:
        cluster = Cluster(create_cluster_directory(Path(directory)), log_path)
        options = ["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-locale"]
        cluster.run_tool("initdb", *options, "--no-sync", cluster.data_directory)
        cluster.append_settings(
            port=cluster.port, listen_addresses="127.0.0.1", unix_socket_directories=""
        )
        try:
            cluster.start()
            cluster.run_tool("createdb", "jualan")
            yield cluster
        finally:
            cluster.stop()
