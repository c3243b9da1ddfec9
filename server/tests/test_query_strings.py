from tests.support.factories import get_error


def test_invalid_query_parameter_is_named(owner):
    response = owner.get("/orders", params={"limit": 0, "status": ["new", "lost"]})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"].keys() == {"limit", "status.1"}
