"""Calls that grant access, and checks that it has ended."""

from contextlib import contextmanager
from dataclasses import replace

import pytest
import time_machine
from fastapi import WebSocketDisconnect

from jualan.auth.service import create_session
from jualan.database import begin_transaction
from jualan.periods import get_current_time
from tests.support.accounts import PASSWORD
from tests.support.factories import generate_id, read_json

NEW_PASSWORD = "kata laluan baharu"


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def reset_password(account, code):
    body = {"email": account.email, "code": code, "newPassword": NEW_PASSWORD}
    return account.client.post("/auth/reset-password", json=body)


def add_session(account):
    with begin_transaction() as session:
        return replace(account, token=create_session(session, account.user_id).token)


def is_signed_in(account):
    return account.get("/auth/profile").status_code != 401


def create_invite(owner, **overrides):
    return read_json(owner.post("/invites", json={"id": generate_id(), **overrides}))


def accept_invite(account, code):
    return account.post("/invites/accept", json={"code": code})


def advance_clock(duration):
    return time_machine.travel(get_current_time() + duration)


@contextmanager
def expect_socket_closure(account):
    """Open the account's socket, and assert that the block closes it before the next heartbeat."""
    with account.client.websocket_connect("/ws", headers=account.headers) as socket:
        assert socket.receive_json()["type"] == "heartbeat"
        yield
        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()
        assert disconnect.value.code == 4401
