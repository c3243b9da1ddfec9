from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from jualan.team.invites import INVITE_LIFETIME, MAX_ACTIVE_INVITE_COUNT
from tests.support.access import accept_invite, advance_clock, create_invite
from tests.support.accounts import create_account, create_http_client
from tests.support.factories import generate_id, get_error, read_json
from tests.support.mail import deliver_mail, extract_code, get_body

EMAIL = "hafiz@example.com"


@pytest.fixture
def invitee(client):
    return create_account(client, "Hafiz")


@pytest.fixture
def revoked_invite(owner):
    invite = create_invite(owner, email=EMAIL)
    owner.delete(f"/invites/{invite['id']}").raise_for_status()
    return invite


def list_invites(owner):
    return read_json(owner.get("/invites"))["items"]


def accept_concurrently(api_url, attempts):
    with create_http_client(api_url) as http_client:
        accounts = [replace(account, client=http_client) for account, _ in attempts]
        with ThreadPoolExecutor(len(attempts)) as executor:
            responses = executor.map(accept_invite, accounts, [code for _, code in attempts])
        return sorted(response.status_code for response in responses)


@pytest.mark.parametrize("pattern", ["{}{}", " {} {}\n", "{}-{}", "{}\u00a0\u2013{}"])
def test_code_is_accepted_in_lower_case_with_separators(owner, invitee, pattern):
    code = create_invite(owner)["code"].lower()

    member = read_json(accept_invite(invitee, pattern.format(code[:4], code[4:])))

    assert (member["businessId"], member["role"]) == (str(owner.business_id), "staff")


def test_mailed_code_is_accepted(owner, invitee):
    create_invite(owner, email=" Hafiz@Example.com ")

    [message] = deliver_mail()

    assert message["To"] == EMAIL
    assert accept_invite(invitee, extract_code(get_body(message))).status_code == 200


def test_blank_email_sends_no_mail(owner):
    assert create_invite(owner, email=" ")["email"] is None
    assert deliver_mail() == []


def test_repeated_creation_returns_same_invite_and_mails_once(owner):
    invite = create_invite(owner, email=EMAIL)

    assert create_invite(owner, id=invite["id"], email=EMAIL) == invite
    assert len(deliver_mail()) == 1


def test_repeated_acceptance_returns_same_member(owner, invitee):
    code = create_invite(owner)["code"]
    member = read_json(accept_invite(invitee, code))

    assert read_json(accept_invite(invitee, code)) == member


def test_concurrent_users_cannot_share_code(client, owner, api_url):
    code = create_invite(owner)["code"]
    attempts = [(create_account(client), code) for _ in range(8)]

    assert accept_concurrently(api_url, attempts) == [200] + [409] * 7


def test_user_cannot_join_two_businesses_concurrently(owner, other_owner, invitee, api_url):
    attempts = [(invitee, create_invite(inviter)["code"]) for inviter in (owner, other_owner)]

    assert accept_concurrently(api_url, attempts) == [200, 409]


@pytest.mark.parametrize("code", ["AAAAAAAA", "--", "A\0B"])
def test_unknown_code_is_refused(invitee, code):
    assert get_error(accept_invite(invitee, code)) == (404, "invite_not_found")


def test_expired_code_is_refused(owner, invitee):
    code = create_invite(owner)["code"]

    with advance_clock(INVITE_LIFETIME):
        assert get_error(accept_invite(invitee, code)) == (410, "invite_expired")


def test_revoked_invite_is_refused(revoked_invite, invitee):
    assert get_error(accept_invite(invitee, revoked_invite["code"])) == (410, "invite_revoked")


@pytest.mark.usefixtures("revoked_invite")
def test_revoked_invite_is_not_listed(owner):
    assert list_invites(owner) == []


@pytest.mark.usefixtures("revoked_invite")
def test_revoked_invite_is_not_mailed():
    assert deliver_mail() == []


def test_used_invite_cannot_be_revoked(owner, invitee):
    invite = create_invite(owner)
    accept_invite(invitee, invite["code"])

    assert get_error(owner.delete(f"/invites/{invite['id']}")) == (409, "invite_used")


def test_existing_member_does_not_consume_invite(owner, other_owner):
    invite = create_invite(owner)

    assert get_error(accept_invite(other_owner, invite["code"])) == (409, "already_member")
    assert list_invites(owner) == [invite]


def test_list_shows_status_with_active_invites_first(owner, invitee):
    create_invite(owner)
    with advance_clock(INVITE_LIFETIME):
        create_invite(owner)
        accept_invite(invitee, create_invite(owner)["code"])
        rows = [(invite["status"], invite["usedByName"]) for invite in list_invites(owner)]

    assert rows == [("active", None), ("used", "Hafiz"), ("expired", None)]


def test_active_invites_are_limited(owner):
    for _ in range(MAX_ACTIVE_INVITE_COUNT):
        create_invite(owner)

    response = owner.post("/invites", json={"id": generate_id()})

    assert get_error(response) == (409, "too_many_invites")


def test_other_business_cannot_list_or_revoke_invite(owner, other_owner):
    invite = create_invite(owner)

    assert list_invites(other_owner) == []
    assert other_owner.delete(f"/invites/{invite['id']}").status_code == 404
