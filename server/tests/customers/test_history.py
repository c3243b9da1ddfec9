from tests.support.factories import create_order, read_json


def test_history_pages_through_the_orders_of_one_customer(owner):
    orders = [create_order(owner, customerPhone=phone) for phone in ("0123456789", "+60123456789")]
    [customer] = read_json(owner.get("/customers"))["items"]
    create_order(owner, customerPhone="016-555 0142")
    path = f"/customers/{customer['id']}/orders"

    first_page = read_json(owner.get(path, params={"limit": 1}))
    last_page = read_json(owner.get(path, params={"cursor": first_page["nextCursor"]}))

    assert first_page["items"] + last_page["items"] == orders[::-1]
    assert last_page["nextCursor"] is None
