"""WebSocket connections to a server process."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from tests.support.accounts import RESPONSE_TIMEOUT_SECONDS


def connect_socket(api_url, headers=None):
    url = f"{api_url.replace('http', 'ws', 1)}/ws"
    return connect(
        url, additional_headers=headers, proxy=None, open_timeout=RESPONSE_TIMEOUT_SECONDS
    )


def receive_message(socket):
    return json.loads(socket.recv(RESPONSE_TIMEOUT_SECONDS))


@contextmanager
def open_socket(account, api_url):
    """Yield the account's socket once its first heartbeat has arrived."""
    with connect_socket(api_url, account.headers) as socket:
        assert receive_message(socket)["type"] == "heartbeat"
        yield socket
