import pytest

from tests.support.factories import (
    build_item,
    create_order,
    create_sale,
    pay_order,
    post_status_change,
    read_json,
)

MONDAY = "2024-03-04"
TUESDAY = "2024-03-05"


def get_noon(day):
    return f"{day}T12:00:00+08:00"


def create_sale_of(account, price, **overrides):
    items = [build_item(unitPrice=price)]
    return create_sale(account, **{"items": items, "createdAt": get_noon(MONDAY), **overrides})


def void_order(owner, order, status, day):
    read_json(post_status_change(owner, order, order["status"], status, updatedAt=get_noon(day)))


def pay_cash(account, order, day):
    pay_order(account, order, paymentMethod="cash", paidAt=get_noon(day))


def list_summaries(owner, day=MONDAY):
    return read_json(owner.get("/daily-summary", params={"date": day}))["currencies"]


def get_summary(owner, day=MONDAY):
    return list_summaries(owner, day)[0]


def save_drawer(account, day=MONDAY, currency="MYR", **body):
    return account.patch(f"/daily-summary/{day}/cash-drawers/{currency}", json=body)


def test_expected_cash_is_the_float_plus_cash_sales_net_of_change(owner):
    save_drawer(owner, openingFloat=10000)
    create_sale_of(owner, 5200, amountTendered=10000)
    create_sale_of(owner, 1800, amountTendered=2000)
    create_sale_of(owner, 2700, paymentMethod="qr")

    summary = get_summary(owner)

    assert (summary["takings"], summary["cashDrawer"]["expectedCash"]) == (9700, 17000)
    assert [
        (method["paymentMethod"], method["takings"], method["saleCount"])
        for method in summary["paymentMethods"]
    ] == [("cash", 7000, 2), ("qr", 2700, 1)]


@pytest.mark.usefixtures("clock")
def test_date_defaults_to_today(owner):
    create_sale(owner)

    assert read_json(owner.get("/daily-summary"))["currencies"][0]["takings"] == 2500


def test_rounded_cash_sale_counts_its_rounded_total(owner):
    create_sale_of(owner, 2673, isCashRounded=True)

    assert get_summary(owner)["cashDrawer"]["expectedCash"] == 2675


def test_takings_belong_to_the_member_who_took_the_payment(owner, staff):
    create_sale_of(owner, 1000)
    create_sale_of(staff, 500, paymentMethod="card")
    pay_cash(staff, create_order(owner, createdAt=get_noon(MONDAY)), MONDAY)

    members = get_summary(owner)["members"]

    assert [(member["name"], member["takings"], member["saleCount"]) for member in members] == [
        ("Test Staff", 3000, 2),
        ("Test Owner", 1000, 1),
    ]


def test_currencies_have_separate_takings_and_drawers(owner):
    create_sale_of(owner, 6400, country="SG")
    save_drawer(owner, currency="BND", openingFloat=500)

    assert [
        (summary["currency"], summary["takings"], summary["cashDrawer"]["expectedCash"])
        for summary in list_summaries(owner)
    ] == [("MYR", 0, 0), ("SGD", 6400, 6400), ("BND", 0, 500)]


def test_day_ends_at_local_midnight(owner):
    create_sale_of(owner, 100, createdAt=f"{MONDAY}T15:59:59Z")
    create_sale_of(owner, 200, createdAt=f"{MONDAY}T16:00:00Z")

    assert [get_summary(owner, day)["takings"] for day in (MONDAY, TUESDAY)] == [100, 200]


def test_cash_counts_on_the_day_it_was_paid(owner):
    pay_cash(owner, create_order(owner, createdAt=get_noon(MONDAY)), TUESDAY)

    assert [get_summary(owner, day)["takings"] for day in (MONDAY, TUESDAY)] == [0, 2500]


@pytest.mark.parametrize(("source", "status"), [("instore", "returned"), ("manual", "cancelled")])
def test_voided_cash_order_is_refunded_that_day_and_the_past_is_unchanged(owner, source, status):
    order = create_sale_of(owner, 5200, source=source, amountTendered=10000)
    save_drawer(owner, TUESDAY, openingFloat=10000)
    monday_summary = get_summary(owner)

    void_order(owner, order, status, TUESDAY)

    tuesday_summary = get_summary(owner, TUESDAY)
    assert get_summary(owner) == monday_summary
    assert (tuesday_summary["takings"], tuesday_summary["netTakings"]) == (0, -5200)
    assert tuesday_summary["cashDrawer"]["expectedCash"] == 4800


def test_card_refund_takes_no_cash_from_the_drawer(owner):
    void_order(owner, create_sale_of(owner, 5200, paymentMethod="card"), "returned", TUESDAY)

    summary = get_summary(owner, TUESDAY)

    assert (summary["refunds"], summary["cashDrawer"]["expectedCash"]) == (5200, 0)


def test_cancelled_unpaid_order_refunds_nothing(owner):
    void_order(owner, create_order(owner, createdAt=get_noon(MONDAY)), "cancelled", MONDAY)

    assert get_summary(owner)["refundCount"] == 0


def test_payment_after_a_cancellation_is_refunded_on_the_payment_day(owner):
    order = create_order(owner, createdAt=get_noon(MONDAY))
    void_order(owner, order, "cancelled", MONDAY)
    pay_cash(owner, order, TUESDAY)

    assert [get_summary(owner, day)["refunds"] for day in (MONDAY, TUESDAY)] == [0, 2500]


def test_count_is_saved_with_who_counted_and_keeps_the_float(owner):
    save_drawer(owner, openingFloat=10000)
    save_drawer(owner, countedCash=9800)

    drawer = get_summary(owner)["cashDrawer"]

    assert (drawer["difference"], drawer["countedByName"]) == (-200, "Test Owner")


def test_changing_the_float_keeps_the_count(owner):
    before = read_json(save_drawer(owner, countedCash=0))["currencies"][0]["cashDrawer"]

    after = read_json(save_drawer(owner, openingFloat=500))["currencies"][0]["cashDrawer"]

    assert (after["countedAt"], after["difference"]) == (before["countedAt"], -500)


def test_null_clears_the_count(owner):
    save_drawer(owner, countedCash=9800)
    save_drawer(owner, countedCash=None)

    drawer = get_summary(owner)["cashDrawer"]

    assert (drawer["countedCash"], drawer["countedByName"], drawer["countedAt"]) == (None,) * 3


@pytest.mark.parametrize(
    ("day", "body", "field_name"),
    [
        (MONDAY, {"openingFloat": -1}, "openingFloat"),
        (MONDAY, {"openingFloat": None}, "openingFloat"),
        ("2999-01-01", {"countedCash": 100}, "countedCash"),
        ("9999-12-31", {}, "date"),
    ],
)
def test_invalid_drawer_is_refused(owner, day, body, field_name):
    response = save_drawer(owner, day, **body)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


def test_staff_are_refused(staff):
    assert staff.get("/daily-summary").status_code == 403
    assert save_drawer(staff, openingFloat=100).status_code == 403


def test_another_business_is_excluded(owner, other_owner):
    create_sale_of(other_owner, 5200)
    save_drawer(other_owner, openingFloat=100)

    assert get_summary(owner)["cashDrawer"]["expectedCash"] == 0
