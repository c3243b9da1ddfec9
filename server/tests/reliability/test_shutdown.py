"""SIGTERM. The API runs without a shutdown timeout, so anything that holds it up fails a test."""

import signal
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
from websockets import CloseCode, ConnectionClosed

from tests.support.factories import create_sale
from tests.support.processes import is_listening, wait_until
from tests.support.sockets import open_socket, receive_message


def test_request_in_flight_completes(deployment, owner):
    postgres = deployment.postgres
    with ThreadPoolExecutor() as executor, psycopg.connect(postgres.url) as connection:
        connection.execute("SELECT 1 FROM business FOR UPDATE")
        sale_future = executor.submit(create_sale, owner)
        postgres.wait_for_blocked_query()

        deployment.api.process.terminate()
        wait_until(lambda: not is_listening(deployment.api_port))

    assert postgres.execute("SELECT 1 FROM sales_order WHERE id = %s", sale_future.result()["id"])
    # uvicorn raises the signal again once it has shut down.
    assert deployment.api.wait_for_exit() == -signal.SIGTERM


def test_open_socket_is_closed_and_does_not_block_exit(deployment, owner):
    with open_socket(owner, deployment.api_url) as socket:
        deployment.api.process.terminate()

        assert deployment.api.wait_for_exit() == -signal.SIGTERM
        with pytest.raises(ConnectionClosed) as closure:
            receive_message(socket)

    assert closure.value.rcvd.code == CloseCode.SERVICE_RESTART
