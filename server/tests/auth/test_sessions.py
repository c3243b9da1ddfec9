import json

import pytest
from sqlmodel import select

from jualan.auth.models import AuthSession
from jualan.auth.service import (
    MAX_SESSIONS_PER_USER,
    SESSION_LIFETIME,
    InvalidCredentialsError,
    load_user,
    sign_in_user,
)
from jualan.auth.tasks import prune_sessions
from jualan.database import begin_transaction, open_read_session
from tests.support.access import (
    add_session,
    advance_clock,
    expect_socket_closure,
    is_signed_in,
    reset_password,
    sign_in,
)
from tests.support.accounts import PASSWORD
from tests.support.factories import get_error, read_json
from tests.support.mail import request_reset_code

EMAIL = "aina@example.com"


def sign_up(client, **overrides):
    body = {"name": "Aina", "email": EMAIL, "password": PASSWORD, **overrides}
    return client.post("/auth/signup", json=body)


def test_email_is_trimmed_and_case_insensitive(client):
    user = read_json(sign_up(client, email=" Aina@Example.com "))["user"]

    assert read_json(sign_in(client, "AINA@example.COM "))["user"] == user


def test_sign_up_refuses_existing_email(client, owner):
    assert get_error(sign_up(client, email=owner.email.upper())) == (409, "email_taken")


@pytest.mark.parametrize(("overrides", "expected"), [({}, "en"), ({"language": "ms"}, "ms")])
def test_sign_up_stores_language(client, overrides, expected):
    assert read_json(sign_up(client, **overrides))["user"]["language"] == expected


def test_unknown_email_and_wrong_password_get_same_response(client, owner):
    known_response = sign_in(client, owner.email, "incorrect")
    unknown_response = sign_in(client, EMAIL, "incorrect")

    assert get_error(known_response) == (401, "invalid_credentials")
    assert (unknown_response.status_code, unknown_response.text) == (401, known_response.text)


@pytest.mark.parametrize("prefix", ["password\0", "a" * 100, "密" * 100])
def test_whole_password_is_compared(client, prefix):
    read_json(sign_up(client, password=f"{prefix}1"))

    assert sign_in(client, EMAIL, f"{prefix}1").status_code == 200
    assert sign_in(client, EMAIL, f"{prefix}2").status_code == 401


def test_decomposed_password_matches_composed_password(client):
    read_json(sign_up(client, password="caf\u00e9 au lait"))

    assert sign_in(client, EMAIL, "cafe\u0301 au lait").status_code == 200


@pytest.mark.parametrize("password", ["password\ud800", "a" * 129])
@pytest.mark.parametrize(
    ("path", "field_name"),
    [
        ("/auth/signup", "password"),
        ("/auth/signin", "password"),
        ("/auth/reset-password", "newPassword"),
        ("/account/password", "currentPassword"),
        ("/account/password", "newPassword"),
        ("/account/deletion", "password"),
    ],
)
def test_invalid_password_names_field(owner, path, field_name, password):
    content = json.dumps({field_name: password})

    response = owner.post(path, content=content, headers={"Content-Type": "application/json"})

    assert response.status_code == 422
    assert field_name in response.json()["fields"]


def test_password_verified_before_reset_creates_no_session(owner):
    with open_read_session() as session:
        verified_user = load_user(session, owner.user_id)
    read_json(reset_password(owner, request_reset_code(owner)))

    with pytest.raises(InvalidCredentialsError), begin_transaction() as session:
        sign_in_user(session, verified_user)


def test_sign_out_keeps_other_sessions(owner):
    second_device = add_session(owner)

    owner.post("/auth/signout")

    assert (is_signed_in(owner), is_signed_in(second_device)) == (False, True)


def test_sign_out_everywhere_ends_every_session_of_user(owner, staff):
    with expect_socket_closure(add_session(owner)):
        owner.post("/auth/signout-everywhere")

    assert (is_signed_in(owner), is_signed_in(staff)) == (False, True)


def test_session_limit_revokes_oldest_session(owner):
    devices = [add_session(owner) for _ in range(MAX_SESSIONS_PER_USER)]

    assert (is_signed_in(owner), is_signed_in(devices[0])) == (False, True)


def test_prune_deletes_only_expired_sessions(owner):
    with advance_clock(SESSION_LIFETIME):
        new_device = add_session(owner)
        prune_sessions()

    with open_read_session() as session:
        assert len(session.exec(select(AuthSession)).all()) == 1
    assert is_signed_in(new_device)
