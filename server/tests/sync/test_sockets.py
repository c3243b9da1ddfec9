import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text
from sqlmodel import update

from jualan.businesses.models import Member
from jualan.businesses.transaction import Actor, begin_business_transaction
from jualan.database import begin_transaction
from jualan.sync.events import NOTIFY_STATEMENT, publish_access_change
from tests.support.accounts import create_account
from tests.support.factories import build_order, create_order, create_sale, move_order
from tests.support.processes import wait_until

LISTENER_QUERY = """
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'
"""


def execute_statement(statement, **parameters):
    with begin_transaction() as session:
        return session.connection().execute(statement, parameters).all()


@pytest.fixture
def owner_socket(client, owner):
    wait_until(lambda: execute_statement(text(LISTENER_QUERY)))
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": owner.token})
        assert socket.receive_json()["type"] == "heartbeat"
        yield socket


def receive_event(socket, max_heartbeat_count=3):
    for _ in range(max_heartbeat_count):
        if (message := socket.receive_json())["type"] != "heartbeat":
            return message
    raise TimeoutError(f"No event within {max_heartbeat_count} heartbeats")


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_event(socket)
    return disconnect.value.code


def test_sale_is_announced(owner, owner_socket):
    sale = create_sale(owner)

    assert receive_event(owner_socket) == {"type": "order.created", "id": sale["id"]}


def test_status_change_is_announced(owner, owner_socket):
    order = move_order(owner, create_order(owner), "pending")

    receive_event(owner_socket)

    assert receive_event(owner_socket) == {"type": "order.updated", "id": order["id"]}


def test_sale_of_other_business_is_not_announced(owner, other_owner, owner_socket):
    create_sale(other_owner)
    sale = create_sale(owner)

    assert receive_event(owner_socket)["id"] == sale["id"]


def test_refused_order_is_not_announced(owner, owner_socket):
    owner.post("/orders", json=build_order(discount=9999))
    sale = create_sale(owner)

    assert receive_event(owner_socket)["id"] == sale["id"]


def test_duplicate_events_of_a_transaction_are_announced_once(owner, owner_socket):
    with begin_business_transaction(owner.business_id, Actor("member")) as transaction:
        transaction.add_event("business.updated", owner.business_id)
        transaction.add_event("business.updated", owner.business_id)
    create_sale(owner)

    event_types = [receive_event(owner_socket)["type"] for _ in range(2)]

    assert event_types == ["business.updated", "order.created"]


def test_header_token_gets_heartbeat_with_revision(client, owner):
    sale = create_sale(owner)

    with client.websocket_connect("/ws", headers=owner.headers) as socket:
        assert socket.receive_json() == {"type": "heartbeat", "revision": sale["revision"]}


@pytest.mark.parametrize("message", ['{"token": "abc"}', '{"token": "é.é.é"}', "{}", "text"])
def test_invalid_token_closes_socket(client, message):
    with client.websocket_connect("/ws") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_user_without_business_is_refused(client):
    with client.websocket_connect("/ws", headers=create_account(client).headers) as socket:
        assert receive_close_code(socket) == 4401


def test_token_in_url_is_ignored(client, owner, monkeypatch):
    monkeypatch.setattr("jualan.sync.sockets.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect(f"/ws?token={owner.token}") as socket:
        assert receive_close_code(socket) == 1013


def test_sign_out_closes_socket(owner, owner_socket):
    owner.post("/auth/signout")

    assert receive_close_code(owner_socket) == 4401


def test_move_to_another_business_closes_socket(owner, other_owner, owner_socket):
    with begin_transaction() as session:
        statement = update(Member).where(Member.user_id == owner.user_id)
        session.exec(statement.values(business_id=other_owner.business_id))

    publish_access_change(owner.business_id, owner.user_id)

    assert receive_close_code(owner_socket) == 4401


def test_unknown_notification_does_not_stop_events(owner, owner_socket):
    execute_statement(NOTIFY_STATEMENT, payloads=['{"type": "from.newer.release"}'])
    sale = create_sale(owner)

    assert receive_event(owner_socket)["id"] == sale["id"]
