"""SIGKILL under load. Only the killed service is restarted; the others must recover unaided."""

import os
from collections import Counter
from random import Random

import psycopg
import pytest
from redis import Redis

from tests.reliability.workload import Workload
from tests.support.factories import create_sale, list_orders
from tests.support.mail import request_reset, run_smtp_server
from tests.support.processes import wait_until
from tests.support.sockets import open_socket, receive_message
from tests.website.support import (
    build_custom_order,
    build_shopify_order,
    build_woocommerce_order,
    connect_website,
)

KILL_COUNT = int(os.environ.get("CRASH_KILL_COUNT", "1"))
WORKER_BACKLOG_SIZE = 20


@pytest.fixture(scope="module")
def inbox(deployment):
    with run_smtp_server() as inbox:
        deployment.environment |= {
            name: value for name, value in os.environ.items() if name.startswith("MAIL_")
        }
        yield inbox


@pytest.fixture
def _start_jobs(deployment, inbox):
    for service in (deployment.redis, deployment.worker, deployment.scheduler):
        service.start()


@pytest.mark.usefixtures("_start_jobs")
@pytest.mark.parametrize("service_name", ["api", "postgres", "worker", "redis"])
def test_crash_loses_and_doubles_nothing(deployment, owner, inbox, service_name):
    service = getattr(deployment, service_name)
    workload = Workload(owner)
    random = Random(service_name)

    with workload.run_clients():
        for _ in range(KILL_COUNT):
            workload.wait_for_orders(random.randint(10, 50))
            delivery_ids = workload.store_deliveries(deployment.postgres, WORKER_BACKLOG_SIZE)
            deployment.start_delivery_import(delivery_ids)
            service.kill()
            if service_name in ("worker", "redis"):
                workload.wait_for_orders(10)
            service.start()
        workload.wait_for_orders(10)
    deployment.import_stored_deliveries()

    workload.assert_stored_once()
    # Mail passes through the scheduler, Redis, the worker and PostgreSQL.
    request_reset(owner).raise_for_status()
    wait_until(lambda: owner.email in [message["To"] for message in inbox.messages])
    print(
        f"\n{service_name}: {KILL_COUNT} kills, {len(workload.customer_names)} orders, "
        f"{len(workload.proof_ids)} photos, retries {dict(Counter(workload.retry_reasons))}"
    )


@pytest.mark.usefixtures("_start_jobs")
def test_busy_worker_with_queued_tasks_survives_redis_crash(deployment, owner):
    postgres = deployment.postgres
    workload = Workload(owner)
    with psycopg.connect(postgres.url) as connection, Redis.from_url(deployment.redis_url) as redis:
        workload.store_deliveries(postgres, 1)
        connection.execute("SELECT 1 FROM business FOR UPDATE")
        deployment.queue_delivery_import()
        postgres.wait_for_blocked_query()
        deployment.queue_delivery_import()
        wait_until(lambda: redis.llen("celery") == 0)

        deployment.redis.kill()

    deployment.redis.start()
    workload.store_deliveries(postgres, 1)
    deployment.import_stored_deliveries()

    workload.assert_stored_once()


def test_first_request_after_postgres_crash_succeeds(deployment, owner):
    deployment.postgres.wait_for_listener()
    deployment.postgres.kill()
    deployment.postgres.start()
    deployment.postgres.wait_for_listener()

    assert owner.get("/orders").status_code == 200


def test_events_resume_after_postgres_crash(deployment, owner):
    deployment.postgres.kill()
    deployment.postgres.start()
    deployment.postgres.wait_for_listener()

    with open_socket(owner, deployment.api_url) as socket:
        sale = create_sale(owner)
        messages = (receive_message(socket) for _ in range(2))

        assert {"type": "order.created", "id": sale["id"]} in messages


def test_webhooks_create_orders_without_redis(deployment, owner):
    deployment.redis.kill()

    connect_website(owner, "custom").post(build_custom_order())
    connect_website(owner, "woocommerce").post(build_woocommerce_order())
    connect_website(owner, "shopify").post(build_shopify_order())

    assert sorted(order["total"] for order in list_orders(owner)) == [4508, 5800, 6147]
