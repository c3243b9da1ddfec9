import pytest

from tests.support.access import (
    accept_invite,
    add_session,
    create_invite,
    expect_socket_closure,
    is_signed_in,
)
from tests.support.accounts import create_account
from tests.support.factories import generate_id, get_error, read_json


def get_member(account):
    return read_json(account.get("/auth/profile"))["member"]


def remove_member(owner, account):
    return owner.delete(f"/members/{get_member(account)['id']}")


@pytest.mark.usefixtures("other_owner")
def test_list_has_own_members_with_owner_first(owner, staff):
    members = read_json(owner.get("/members"))["items"]

    assert [(member["name"], member["email"], member["role"]) for member in members] == [
        ("Test Owner", owner.email, "owner"),
        ("Test Staff", staff.email, "staff"),
    ]


def test_removal_ends_sessions_and_closes_socket(owner, staff):
    with expect_socket_closure(add_session(staff)):
        remove_member(owner, staff).raise_for_status()

    assert not is_signed_in(staff)


def test_removed_member_needs_new_invite(client, owner):
    account = create_account(client)
    code = create_invite(owner)["code"]
    accept_invite(account, code)
    remove_member(owner, account)
    account = add_session(account)

    assert get_error(accept_invite(account, code)) == (409, "invite_used")
    assert accept_invite(account, create_invite(owner)["code"]).status_code == 200


def test_owner_cannot_be_removed(owner):
    assert get_error(remove_member(owner, owner)) == (409, "owner_not_removable")


def test_other_business_cannot_remove_member(other_owner, staff):
    assert remove_member(other_owner, staff).status_code == 404
    assert is_signed_in(staff)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/members"),
        ("DELETE", "/members/{id}"),
        ("GET", "/invites"),
        ("POST", "/invites"),
        ("DELETE", "/invites/{id}"),
    ],
)
def test_staff_cannot_manage_team(staff, method, path):
    response = staff.request(method, path.format(id=generate_id()), json={"id": generate_id()})

    assert get_error(response) == (403, "forbidden")


def test_settings_change_only_for_caller(owner, staff):
    owner_member = get_member(owner)

    staff.patch("/member", json={"notificationSound": "kompang"})
    staff.patch("/member", json={"notifyNewOrders": False})

    member = get_member(staff)
    assert (member["notificationSound"], member["notifyNewOrders"]) == ("kompang", False)
    assert get_member(owner) == owner_member


def test_settings_cannot_change_role(staff):
    assert read_json(staff.patch("/member", json={"role": "owner"}))["role"] == "staff"


def test_unknown_sound_names_field(staff):
    response = staff.patch("/member", json={"notificationSound": "siren"})

    assert list(response.json()["fields"]) == ["notificationSound"]
