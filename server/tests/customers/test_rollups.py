from tests.support.factories import (
    build_item,
    build_order,
    create_order,
    create_sale,
    generate_id,
    move_order,
    read_json,
)

PHONE = "012-345 6789"


def get_page(owner):
    return read_json(owner.get("/customers"))


def get_only_customer(owner):
    (customer,) = get_page(owner)["items"]
    return read_json(owner.get(f"/customers/{customer['id']}"))


def edit_phone(owner, order, phone):
    edit = {"id": generate_id(), "baseEditId": None, "customerPhone": phone}
    read_json(owner.post(f"/orders/{order['id']}/edits", json=edit))


def test_formats_of_one_phone_are_one_customer(owner):
    for phone in (PHONE, "+60 12 345 6789", "60123456789"):
        create_order(owner, customerPhone=phone)

    customer = get_only_customer(owner)

    assert (customer["phone"], customer["orderCount"]) == ("+60 12-345 6789", 3)


def test_order_without_a_usable_phone_creates_no_customer(owner):
    create_sale(owner, customerName="Nurul")
    create_order(owner, customerPhone="n/a")

    assert get_page(owner) == {"items": [], "nextCursor": None, "totalCount": 0, "isCapped": False}


def test_totals_are_per_currency(owner):
    for country, price in (("SG", 6400), ("MY", 1000), ("MY", 1001)):
        items = [build_item(unitPrice=price)]
        create_order(owner, customerPhone=PHONE, country=country, items=items)

    assert get_only_customer(owner)["totals"] == [
        {"currency": "MYR", "spend": 2001, "orderCount": 2, "averageOrderValue": 1001},
        {"currency": "SGD", "spend": 6400, "orderCount": 1, "averageOrderValue": 6400},
    ]


def test_returned_and_cancelled_orders_count_as_history_but_not_as_spend(owner):
    move_order(owner, create_sale(owner, customerPhone=PHONE), "returned")
    move_order(owner, create_order(owner, customerPhone=PHONE), "cancelled")

    customer = get_only_customer(owner)

    assert (customer["orderCount"], customer["totals"]) == (2, [])


def test_repeated_order_counts_once(owner):
    order = build_order(customerPhone=PHONE)
    owner.post("/orders", json=order)
    owner.post("/orders", json=order)

    assert get_only_customer(owner)["orderCount"] == 1


def test_older_order_that_syncs_later_does_not_replace_the_name(owner):
    create_order(owner, customerPhone=PHONE, customerName="Nurul Aisyah")
    create_order(owner, customerPhone=PHONE, customerName="N", createdAt="2024-03-01T02:00:00Z")

    customer = get_only_customer(owner)

    assert customer["name"] == "Nurul Aisyah"
    assert customer["firstOrderAt"] == "2024-03-01T02:00:00Z"


def test_counter_sale_keeps_the_known_contact_details(owner):
    phone = "+65 8123 4470"
    create_order(owner, customerPhone=phone, customerName="Rachel", country="SG", address="Blk 88")
    create_sale(owner, customerPhone=phone)

    customer = get_only_customer(owner)

    assert [customer[key] for key in ("name", "address", "country")] == ["Rachel", "Blk 88", "SG"]


def test_corrected_phone_moves_the_order_to_another_customer(owner):
    create_order(owner, customerPhone=PHONE)
    edit_phone(owner, create_order(owner, customerPhone="012-345 0000"), PHONE)

    assert get_only_customer(owner)["orderCount"] == 2
    assert get_page(owner)["totalCount"] == 1


def test_customer_id_is_stable_across_orders(owner):
    create_order(owner, customerPhone=PHONE)
    customer_id = get_only_customer(owner)["id"]
    create_order(owner, customerPhone=PHONE)

    assert get_only_customer(owner)["id"] == customer_id


def test_phone_e164_selects_the_order_history(owner):
    order = create_order(owner, customerPhone=PHONE)
    create_order(owner)

    history = owner.get(f"/customers/{get_only_customer(owner)['id']}/orders").json()["items"]

    assert [entry["id"] for entry in history] == [order["id"]]
