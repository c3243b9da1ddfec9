from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from jualan.database import open_read_session
from jualan.main import app
from jualan.rate_limits import limits
from jualan.rate_limits.models import RateLimitCounter
from jualan.rate_limits.tasks import prune_rate_limit_counters
from tests.support.access import (
    accept_invite,
    advance_clock,
    create_invite,
    reset_password,
    sign_in,
)
from tests.support.accounts import PASSWORD, create_account
from tests.support.factories import generate_id, get_error
from tests.support.mail import deliver_mail, extract_code, get_body, request_reset
from tests.support.processes import run_api_server

RATE_LIMITED_ERROR = (429, "rate_limited")
SIGN_IN_LIMIT = limits.SIGN_IN_FAILURES_PER_CLIENT.max_attempt_count


def create_client(address):
    """Return an in-process client whose requests carry `address` as their source."""
    return TestClient(app, client=(address, 50000))


def exhaust_limit(limit, send_request):
    for _ in range(limit.max_attempt_count):
        assert send_request().status_code != 429


def exhaust_sign_in_limit(client, email):
    exhaust_limit(limits.SIGN_IN_FAILURES_PER_CLIENT, lambda: sign_in(client, email, "incorrect"))


def test_sign_in_is_refused_until_retry_after(client, owner):
    exhaust_sign_in_limit(client, owner.email)

    response = sign_in(client, owner.email)

    assert get_error(response) == RATE_LIMITED_ERROR
    assert 0 < int(response.headers["Retry-After"]) <= limits.SHORT_WINDOW.total_seconds()
    with advance_clock(limits.SHORT_WINDOW):
        assert sign_in(client, owner.email).status_code == 200


def test_unknown_email_has_same_limit(client):
    exhaust_sign_in_limit(client, "unknown@example.com")

    assert get_error(sign_in(client, "unknown@example.com")) == RATE_LIMITED_ERROR


def test_one_address_cannot_lock_out_user(client, owner):
    other_client = create_client("192.0.2.1")
    for _ in range(limits.SIGN_IN_FAILURES_PER_EMAIL.max_attempt_count + 1):
        sign_in(other_client, owner.email, "incorrect")

    assert sign_in(client, owner.email).status_code == 200


def test_failures_from_many_addresses_are_limited(client, owner):
    for index in range(limits.SIGN_IN_FAILURES_PER_EMAIL.max_attempt_count):
        sign_in(create_client(f"192.0.2.{index}"), owner.email, "incorrect")

    assert get_error(sign_in(client, owner.email)) == RATE_LIMITED_ERROR


def test_ipv6_network_counts_as_one_address(owner):
    exhaust_sign_in_limit(create_client("2001:db8::1"), owner.email)

    assert sign_in(create_client("2001:db8::2"), owner.email).status_code == 429
    assert sign_in(create_client("2001:db8:0:1::1"), owner.email).status_code == 200


def test_failures_do_not_block_other_users_at_same_address(client, owner, staff):
    exhaust_sign_in_limit(client, owner.email)

    assert sign_in(client, staff.email).status_code == 200


def test_successful_sign_ins_are_not_counted(client, owner):
    responses = [sign_in(client, owner.email) for _ in range(SIGN_IN_LIMIT + 1)]

    assert {response.status_code for response in responses} == {200}


def test_parallel_attempts_on_two_workers_share_limit(owner, api_url):
    def send_attempt(url):
        body = {"email": owner.email, "password": "incorrect"}
        return httpx.post(f"{url}/auth/signin", json=body, trust_env=False, timeout=60).status_code

    with run_api_server() as second_url, ThreadPoolExecutor(8) as executor:
        status_codes = sorted(executor.map(send_attempt, [api_url, second_url] * SIGN_IN_LIMIT))

    assert status_codes == [401] * SIGN_IN_LIMIT + [429] * SIGN_IN_LIMIT


def test_reset_requests_are_limited_and_first_code_stays_valid(owner):
    exhaust_limit(limits.RESET_REQUESTS_PER_EMAIL, lambda: request_reset(owner))

    assert get_error(request_reset(owner)) == RATE_LIMITED_ERROR
    assert reset_password(owner, extract_code(get_body(deliver_mail()[0]))).status_code == 200


def test_reset_attempts_are_limited(owner):
    exhaust_limit(limits.RESET_FAILURES_PER_CLIENT, lambda: reset_password(owner, "AAAAAAAA"))

    assert get_error(reset_password(owner, "AAAAAAAA")) == RATE_LIMITED_ERROR


def test_invite_attempts_are_limited(client, owner):
    account = create_account(client)
    exhaust_limit(limits.INVITE_FAILURES_PER_USER, lambda: accept_invite(account, "AAAAAAAA"))

    assert get_error(accept_invite(account, create_invite(owner)["code"])) == RATE_LIMITED_ERROR


def test_invite_mail_is_limited(owner):
    def send_invite():
        return owner.post("/invites", json={"id": generate_id(), "email": "hafiz@example.com"})

    exhaust_limit(limits.INVITE_MAILS_PER_BUSINESS, send_invite)

    assert get_error(send_invite()) == RATE_LIMITED_ERROR


def test_current_password_attempts_are_limited(owner):
    def delete_account(password="incorrect"):
        return owner.post("/account/deletion", json={"password": password})

    exhaust_limit(limits.PASSWORD_FAILURES_PER_SESSION, delete_account)

    assert get_error(delete_account(PASSWORD)) == RATE_LIMITED_ERROR


@pytest.mark.parametrize(("window_count", "expected_row_count"), [(0, 3), (1, 0)])
def test_prune_deletes_only_expired_counters(client, owner, window_count, expected_row_count):
    sign_in(client, owner.email, "incorrect")

    with advance_clock(limits.SHORT_WINDOW * window_count):
        prune_rate_limit_counters()

    with open_read_session() as session:
        assert len(session.exec(select(RateLimitCounter)).all()) == expected_row_count
