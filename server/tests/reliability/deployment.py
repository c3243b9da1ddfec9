"""Every process of a deployment, on free ports, sharing nothing with the machine's services."""

import os
import secrets
import sys
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import httpx
from celery import Celery

from jualan.website.tasks import BATCH_SIZE
from tests.support.accounts import PASSWORD, Account, create_http_client
from tests.support.clusters import run_cluster
from tests.support.factories import read_json
from tests.support.migrations import upgrade_database
from tests.support.processes import find_free_port, is_healthy, is_listening, wait_until
from tests.support.services import Service

GUIDE_PATH = Path(__file__).parents[3] / "docs" / "deployment.md"


class Deployment:
    def __init__(self, directory, postgres):
        self.postgres = postgres
        self.directory = directory
        self.media_directory = directory / "media"
        self.api_port, redis_port = find_free_port(), find_free_port()
        self.api_url = api_url = f"http://127.0.0.1:{self.api_port}"
        self.redis_url = f"redis://127.0.0.1:{redis_port}/0"
        # A connection kept from before a restart would fail the next request.
        self.client = create_http_client(api_url, limits=httpx.Limits(max_keepalive_connections=0))
        self.environment = os.environ | {
            "DATABASE_URL": postgres.url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": secrets.token_hex(32),
            "MEDIA_DIRECTORY": str(self.media_directory),
            "PUBLIC_URL": api_url,
            "LOG_LEVEL": "INFO",
        }
        self.redis = Service(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            directory / "redis.log",
            lambda: is_listening(redis_port),
            cwd=directory,
        )
        uvicorn = ["uvicorn", "jualan.main:app", f"--port={self.api_port}", "--log-level=warning"]
        celery = ["celery", "--quiet", "--app=jualan.worker"]
        self.api = self.build_service("api", uvicorn, lambda: is_healthy(api_url))
        self.worker = self.build_service("worker", [*celery, "worker", "--concurrency=1"])
        self.scheduler = self.build_service(
            "scheduler", [*celery, "beat", f"--schedule={directory / 'schedule'}"]
        )

    def build_service(self, name, module_arguments, is_ready=lambda: True):
        arguments = [sys.executable, "-m", *module_arguments]
        return Service(arguments, self.directory / f"{name}.log", is_ready, env=self.environment)

    def create_owner(self):
        email = f"{uuid4().hex}@example.com"
        user = {"name": "Test Owner", "email": email, "password": PASSWORD}
        session = read_json(self.client.post("/auth/signup", json=user))
        owner = Account(self.client, session["token"], session["user"]["id"], email, uuid4())
        business = {"id": str(owner.business_id), "name": "Kedai Demo", "defaultCountry": "MY"}
        read_json(owner.post("/businesses", json=business))
        return owner

    def queue_delivery_import(self):
        """Queue the task that the scheduler would queue within 30 seconds."""
        task_name = "jualan.website.tasks.import_unprocessed_deliveries"
        app = Celery(set_as_current=False)
        with app.connection_for_write(self.redis_url) as connection:
            app.send_task(task_name, connection=connection, ignore_result=True)

    def count_stored_deliveries(self):
        return self.postgres.select_value("SELECT count(*) FROM website_delivery")

    def start_delivery_import(self, delivery_ids):
        """Return once the worker has imported the first of `delivery_ids`."""
        query = "SELECT count(*) FROM website_delivery WHERE id = ANY(%s)"
        self.queue_delivery_import()
        wait_until(lambda: self.postgres.select_value(query, delivery_ids) < len(delivery_ids))

    def import_stored_deliveries(self):
        for _ in range(0, self.count_stored_deliveries(), BATCH_SIZE):
            self.queue_delivery_import()
        wait_until(lambda: self.count_stored_deliveries() == 0)


@contextmanager
def run_deployment(directory):
    """Yield a deployment with a migrated database, in which only PostgreSQL is running."""
    with run_cluster(directory / "postgres.log") as postgres:
        upgrade_database(postgres.url, "head")
        deployment = Deployment(directory, postgres)
        try:
            yield deployment
        finally:
            deployment.client.close()
            for name in ("scheduler", "worker", "api", "redis"):
                getattr(deployment, name).kill()
