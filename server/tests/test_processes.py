"""Behaviour that spans real API workers, Redis and the Celery worker."""

from contextlib import ExitStack

from tests.support.accounts import connect_account
from tests.support.factories import create_sale
from tests.support.mail import request_reset, run_smtp_server
from tests.support.processes import find_free_port, run_api_server, wait_until
from tests.support.sockets import open_socket, receive_message
from tests.support.workers import run_redis, run_worker


def test_event_from_one_worker_reaches_socket_on_another(owner, staff, api_url):
    with (
        run_api_server() as second_url,
        open_socket(owner, api_url) as socket,
        connect_account(staff, second_url) as seller,
    ):
        sale = create_sale(seller)

        assert receive_message(socket) == {"type": "order.created", "id": sale["id"]}


def test_sale_and_event_need_no_redis(owner):
    with run_redis() as redis_url:
        pass
    with (
        run_api_server(REDIS_URL=redis_url) as api_url,
        open_socket(owner, api_url) as socket,
        connect_account(owner, api_url) as seller,
    ):
        sale = create_sale(seller)

        assert receive_message(socket) == {"type": "order.created", "id": sale["id"]}


def test_mail_queued_during_redis_outage_is_sent_after_restart(owner, staff):
    redis_port = find_free_port()
    with run_smtp_server() as inbox, ExitStack() as redis_stack:
        with run_worker(redis_stack.enter_context(run_redis(redis_port))):
            request_reset(owner)
            wait_until(lambda: inbox.messages)

            redis_stack.close()
            assert request_reset(staff).status_code == 204

            redis_stack.enter_context(run_redis(redis_port))
            wait_until(lambda: len(inbox.messages) > 1)

        assert [message["To"] for message in inbox.messages] == [owner.email, staff.email]
