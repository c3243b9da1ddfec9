import pytest
from sqlmodel import SQLModel, select

from jualan.database import open_read_session
from jualan.media.storage import get_media_directory
from tests.support.access import (
    accept_invite,
    create_invite,
    expect_socket_closure,
    is_signed_in,
    sign_in,
)
from tests.support.accounts import PASSWORD, create_account
from tests.support.factories import (
    build_item,
    create_order,
    create_product,
    create_sale,
    get_error,
    list_orders,
    move_order,
    read_json,
)
from tests.support.images import post_proof
from tests.support.mail import deliver_mail


def delete_account(account, password=PASSWORD):
    return account.post("/account/deletion", json={"password": password})


def create_business_data(owner):
    order = create_order(owner, items=[build_item(create_product(owner))], customerName="Siti")
    move_order(owner, order, "pending", "in_transit")
    create_sale(owner)
    create_invite(owner, email="priya@example.com")
    read_json(post_proof(owner, order))


def list_tables_with_rows(business_id):
    with open_read_session() as session:
        return [
            table.name
            for table in SQLModel.metadata.sorted_tables
            if "business_id" in table.c
            and session.exec(select(1).where(table.c.business_id == business_id)).first()
        ]


@pytest.mark.usefixtures("staff")
def test_summary_counts_business_data(owner, other_owner):
    create_business_data(owner)
    create_business_data(other_owner)

    assert read_json(owner.get("/account/deletion"))["business"] == {
        "name": "Kedai Demo",
        "orderCount": 2,
        "productCount": 1,
        "proofCount": 1,
        "staffCount": 1,
    }


def test_summary_for_staff_has_no_business(staff):
    assert read_json(staff.get("/account/deletion")) == {"business": None}


def test_deletion_requires_password(owner):
    assert get_error(delete_account(owner, "incorrect")) == (422, "wrong_password")
    assert is_signed_in(owner)


def test_owner_deletion_deletes_rows_media_and_mail(client, owner):
    create_business_data(owner)

    delete_account(owner).raise_for_status()

    assert list_tables_with_rows(owner.business_id) == []
    assert not get_media_directory(owner.business_id).exists()
    assert deliver_mail() == []
    assert sign_in(client, owner.email).status_code == 401


def test_owner_deletion_keeps_other_business(owner, other_owner):
    create_business_data(other_owner)
    expected_tables = list_tables_with_rows(other_owner.business_id)

    delete_account(owner).raise_for_status()

    assert list_tables_with_rows(other_owner.business_id) == expected_tables
    assert any(get_media_directory(other_owner.business_id).iterdir())


def test_owner_deletion_ends_staff_sessions_and_keeps_their_accounts(client, owner, staff):
    with expect_socket_closure(staff):
        delete_account(owner)

    assert not is_signed_in(staff)
    assert read_json(sign_in(client, staff.email))["business"] is None


def test_staff_deletion_keeps_their_sales(owner, staff):
    sale = create_sale(staff)

    with expect_socket_closure(staff):
        delete_account(staff)

    assert [order["id"] for order in list_orders(owner)] == [sale["id"]]


def test_invite_stays_used_after_its_user_is_deleted(client, owner):
    code = create_invite(owner)["code"]
    account = create_account(client)
    accept_invite(account, code)

    delete_account(account).raise_for_status()

    assert get_error(accept_invite(create_account(client), code)) == (409, "invite_used")


def test_every_business_table_cascades():
    tables = [table for table in SQLModel.metadata.sorted_tables if "business_id" in table.c]

    assert [
        table.name
        for table in tables
        if not any(key.ondelete == "CASCADE" for key in table.c.business_id.foreign_keys)
    ] == []
