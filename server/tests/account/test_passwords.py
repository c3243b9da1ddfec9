import pytest
from sqlmodel import select

from jualan.account.models import PasswordReset
from jualan.account.passwords import RESET_CODE_LIFETIME
from jualan.account.tasks import prune_reset_codes
from jualan.database import open_read_session
from tests.support.access import (
    NEW_PASSWORD,
    add_session,
    advance_clock,
    expect_socket_closure,
    is_signed_in,
    reset_password,
    sign_in,
)
from tests.support.accounts import PASSWORD
from tests.support.factories import get_error, read_json
from tests.support.mail import deliver_mail, request_reset, request_reset_code

INVALID_CODE_ERROR = (422, "invalid_reset_code")


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.post("/account/password", json=body)


def test_reset_replaces_password(client, owner):
    read_json(reset_password(owner, request_reset_code(owner).lower()))

    assert sign_in(client, owner.email, NEW_PASSWORD).status_code == 200
    assert sign_in(client, owner.email, PASSWORD).status_code == 401


def test_reset_replaces_sessions_and_closes_socket(owner):
    code = request_reset_code(owner)

    with expect_socket_closure(owner):
        owner.token = read_json(reset_password(owner, code))["token"]

    assert is_signed_in(owner)


def test_reset_invalidates_every_code(owner):
    codes = [request_reset_code(owner) for _ in range(2)]

    read_json(reset_password(owner, codes[0]))

    assert [get_error(reset_password(owner, code)) for code in codes] == [INVALID_CODE_ERROR] * 2


def test_expired_code_is_refused(owner):
    code = request_reset_code(owner)

    with advance_clock(RESET_CODE_LIFETIME):
        assert get_error(reset_password(owner, code)) == INVALID_CODE_ERROR


def test_code_of_another_user_is_refused(owner, staff):
    assert get_error(reset_password(owner, request_reset_code(staff))) == INVALID_CODE_ERROR


def test_reset_request_hides_unknown_email(owner):
    responses = [request_reset(owner), request_reset(owner, email="unknown@example.com")]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2
    assert [message["To"] for message in deliver_mail()] == [owner.email]


def test_reset_hides_unknown_email(owner):
    known_response = reset_password(owner, "AAAAAAAA")
    owner.email = "unknown@example.com"

    assert reset_password(owner, "AAAAAAAA").json() == known_response.json()


def test_prune_deletes_only_expired_codes(owner, staff):
    request_reset(owner)

    with advance_clock(RESET_CODE_LIFETIME):
        request_reset(staff)
        prune_reset_codes()

    with open_read_session() as session:
        assert session.exec(select(PasswordReset.user_id)).all() == [staff.user_id]


def test_change_replaces_password(client, owner):
    change_password(owner).raise_for_status()

    assert sign_in(client, owner.email, NEW_PASSWORD).status_code == 200


def test_change_ends_only_other_sessions(owner):
    with expect_socket_closure(add_session(owner)):
        change_password(owner)

    assert is_signed_in(owner)


def test_change_notifies_user(owner):
    change_password(owner)

    assert deliver_mail()[0]["Subject"] == "Your Jualan password was changed"


@pytest.mark.parametrize("current_password", ["incorrect", "", "\0"])
def test_wrong_current_password_is_not_401(owner, current_password):
    assert get_error(change_password(owner, current_password)) == (422, "wrong_password")
