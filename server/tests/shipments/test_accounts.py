import pytest
from sqlmodel import select

from dev.simulators.couriers import CREDENTIALS
from jualan.database import open_read_session
from jualan.shipments.models import CourierAccount, Shipment
from jualan.shipments.polling import poll_due_shipments
from tests.shipments.support import get_account, save_credentials, ship_order, ship_tracked_order
from tests.support.factories import get_order, read_json


def test_list_names_each_providers_fields(owner):
    for provider, credentials in CREDENTIALS.items():
        fields = get_account(owner, provider)["fields"]
        assert [field["name"] for field in fields] == list(credentials)


def test_credentials_are_encrypted_and_never_returned(owner):
    response = save_credentials(owner, "jnt")
    with open_read_session() as session:
        stored_account = session.exec(select(CourierAccount)).one()

    text = response.text + owner.get("/couriers/accounts").text + str(stored_account)
    assert not any(value in text for value in CREDENTIALS["jnt"].values())


@pytest.mark.parametrize(
    ("field_name", "value"), [("appSecret", " "), ("appSecret", "a\nb"), ("userId", "12a")]
)
def test_invalid_credential_names_field(owner, field_name, value):
    response = save_credentials(owner, "spx", **{field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [f"credentials.{field_name}"]


def test_staff_cannot_manage_credentials(staff):
    assert staff.get("/couriers/accounts").status_code == 403
    assert save_credentials(staff, "dhl").status_code == 403
    assert staff.delete("/couriers/accounts/dhl").status_code == 403


def test_staff_see_which_couriers_have_timelines(owner, staff, other_owner):
    save_credentials(owner, "dhl")
    save_credentials(other_owner, "jnt")

    assert read_json(staff.get("/couriers/tracked"))["couriers"] == ["dhl_ecommerce", "dhl_express"]


def test_deleting_credentials_stops_polling(owner, simulator, request_paths):
    ship_tracked_order(owner)

    owner.delete("/couriers/accounts/jnt").raise_for_status()
    poll_due_shipments(simulator)

    assert request_paths == []


def test_shipment_without_credentials_is_unscheduled(owner, other_owner, simulator):
    save_credentials(other_owner, "jnt")
    ship_order(owner, "jnt")
    ship_order(other_owner, "pos_laju")

    poll_due_shipments(simulator)

    with open_read_session() as session:
        assert session.exec(select(Shipment.next_check_at)).all() == [None, None]


def test_saving_credentials_schedules_open_shipments(owner, simulator):
    order = ship_order(owner)
    poll_due_shipments(simulator)

    save_credentials(owner, "jnt")
    poll_due_shipments(simulator)

    assert get_order(owner, order)["shipment"]["status"] == "picked_up"


def test_saving_again_does_not_shorten_poll_interval(owner, simulator, request_paths):
    ship_tracked_order(owner)
    poll_due_shipments(simulator)

    save_credentials(owner, "jnt")
    poll_due_shipments(simulator)

    assert len(request_paths) == 1


def test_corrected_credentials_resume_polling_at_once(owner, simulator):
    save_credentials(owner, "jnt", privateKey="wrong")
    order = ship_order(owner)
    poll_due_shipments(simulator)

    assert read_json(save_credentials(owner, "jnt"))["errorCode"] is None
    poll_due_shipments(simulator)

    assert get_order(owner, order)["shipment"]["events"]
