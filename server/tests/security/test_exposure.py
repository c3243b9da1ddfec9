"""What logs, caches and a database dump can reveal."""

import json
import sys

import pytest

from dev.simulators.couriers import CREDENTIALS
from tests.security.business import MARKER, SHOPEE_TOKENS, dump_business
from tests.support.access import create_invite, sign_in
from tests.support.accounts import PASSWORD, Account, create_http_client
from tests.support.factories import build_order, create_order, read_json
from tests.support.processes import find_free_port, is_healthy, run_process, wait_until
from tests.support.sockets import connect_socket
from tests.website.support import build_custom_order, connect_website


def test_server_output_holds_no_secret_or_customer_detail(owner, capfd):
    port, phone = find_free_port(), "0123456789"
    url = f"http://127.0.0.1:{port}"
    # Without --log-level, so that uvicorn's own access log starts enabled.
    arguments = [sys.executable, "-m", "uvicorn", "jualan.main:app", f"--port={port}"]

    with (
        run_process(arguments, LOG_LEVEL="DEBUG"),
        create_http_client(url) as client,
    ):
        wait_until(lambda: is_healthy(url))
        token = read_json(sign_in(client, owner.email))["token"]
        account = Account(client, token, owner.user_id, owner.email)
        create_order(account, customerName=MARKER, customerPhone=phone)
        account.post("/orders", json=build_order(customerName=MARKER, discount=10**9))
        account.get("/orders", params={"q": phone})
        website = connect_website(account, "custom")
        website.post(build_custom_order(customerName=MARKER))
        with connect_socket(url) as socket:
            socket.send(json.dumps({"token": token}))
            socket.recv()

    output = "".join(capfd.readouterr())
    assert '"route": "/webhooks/website"' in output
    private_values = [PASSWORD, owner.email, token, website.secret, MARKER, phone]
    assert [value for value in private_values if value in output] == []


def test_database_holds_no_readable_secret(owner, ids):
    secrets = [connect_website(owner, name).secret for name in ("custom", "woocommerce", "shopify")]
    secrets += [PASSWORD, owner.token, create_invite(owner)["code"], *CREDENTIALS["jnt"].values()]
    secrets += [SHOPEE_TOKENS.access_token, SHOPEE_TOKENS.refresh_token]

    dump = repr(dump_business(owner))

    assert MARKER in dump
    assert [secret for secret in secrets if secret in dump] == []


@pytest.mark.parametrize("path", ["/orders", "/auth/profile", "/exports/products", "/unknown"])
def test_response_is_neither_cached_nor_sniffed(owner, path):
    headers = owner.get(path).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")
