import pytest
from fastapi import WebSocketDisconnect

from tests.support.factories import create_sale


@pytest.fixture
def owner_socket(client, owner):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": owner.token})
        assert socket.receive_json()["type"] == "heartbeat"
        yield socket


def receive_event(socket):
    while (message := socket.receive_json())["type"] == "heartbeat":
        pass
    return message


def test_sale_is_announced(owner, owner_socket):
    sale = create_sale(owner)

    assert receive_event(owner_socket) == {"type": "order.created", "id": sale["id"]}


def test_sign_out_closes_socket(owner, owner_socket):
    owner.post("/auth/signout")

    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_event(owner_socket)
    assert disconnect.value.code == 4401
