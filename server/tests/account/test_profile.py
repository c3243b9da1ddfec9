import pytest

from tests.support.factories import read_json


def test_update_keeps_omitted_fields(staff):
    staff.patch("/account", json={"name": " Hafiz Ismail "})
    staff.patch("/account", json={"language": "ms"})

    user = read_json(staff.get("/auth/profile"))["user"]
    assert (user["name"], user["language"]) == ("Hafiz Ismail", "ms")


@pytest.mark.parametrize("body", [{"name": " "}, {"language": "zh"}])
def test_invalid_update_names_field(staff, body):
    assert staff.patch("/account", json=body).json()["fields"].keys() == body.keys()
