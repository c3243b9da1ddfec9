from datetime import datetime

import pytest
import time_machine

from tests.support.accounts import create_owner
from tests.support.factories import (
    build_item,
    create_order,
    create_product,
    create_sale,
    generate_id,
    get_analytics,
    get_error,
    move_order,
    pay_order,
)

PERIODS = ["day", "week", "month", "year"]


@pytest.fixture(autouse=True)
def _freeze_clock():
    """Set the time to noon on a Thursday, the 31st of a month that follows a shorter one."""
    with time_machine.travel(datetime.fromisoformat("2026-12-31T04:00:00Z"), tick=False):
        yield


def create_sale_of(account, amount, created_at=None, **overrides):
    items = [build_item(unitPrice=amount)]
    return create_sale(account, items=items, createdAt=created_at, **overrides)


def get_revenue(owner, period, **parameters):
    return get_analytics(owner, period, **parameters)["totals"][0]["revenue"]


def get_revenue_by_bucket(analytics):
    return {row["startAt"]: row["revenue"] for row in analytics["buckets"] if row["revenue"]}


@pytest.mark.parametrize(
    ("period", "count"), [("day", 24), ("week", 7), ("month", 31), ("year", 12)]
)
def test_new_business_has_empty_buckets(owner, period, count):
    analytics = get_analytics(owner, period)

    assert [bucket["revenue"] for bucket in analytics["buckets"]] == [0] * count
    assert (analytics["totals"][0]["averageOrderValue"], analytics["hasOrders"]) == (0, False)


@pytest.mark.parametrize("period", PERIODS)
def test_periods_are_in_utc_plus_eight(owner, period):
    create_sale_of(owner, 100, "2026-10-31T16:00:00Z")

    analytics = get_analytics(owner, period, date="2026-11-01")

    assert get_revenue_by_bucket(analytics) == {"2026-11-01T00:00:00+08:00": 100}
    assert get_revenue(owner, "month", date="2026-10-31") == 0


def test_week_starts_on_monday(owner):
    create_sale_of(owner, 1, "2026-12-27T23:59:59+08:00")
    create_sale_of(owner, 10, "2026-12-28T00:00:00+08:00")

    assert get_revenue(owner, "week") == 10
    assert get_revenue(owner, "week", date="2026-12-21") == 1


@pytest.mark.parametrize(
    ("period", "previous_date"),
    [("day", "2026-12-30"), ("week", "2026-12-24"), ("year", "2025-12-31")],
)
def test_period_in_progress_is_compared_with_same_elapsed_part(owner, period, previous_date):
    create_sale_of(owner, 1, f"{previous_date}T11:59:00+08:00")
    create_sale_of(owner, 10, f"{previous_date}T12:01:00+08:00")

    assert get_analytics(owner, period)["previous"]["revenue"] == 1


def test_comparison_stops_at_the_end_of_a_shorter_month(owner):
    create_sale_of(owner, 1, "2026-11-30T23:59:00+08:00")
    create_sale_of(owner, 10, "2026-12-01T01:00:00+08:00")

    assert get_analytics(owner, "month")["previous"]["revenue"] == 1


def test_past_period_is_compared_with_whole_previous_period(owner):
    create_sale_of(owner, 1, "2026-12-19T23:59:00+08:00")

    assert get_analytics(owner, "day", date="2026-12-20")["previous"]["revenue"] == 1


@pytest.mark.parametrize("period", PERIODS)
def test_currencies_are_never_mixed(owner, period):
    create_sale_of(owner, 1000)
    create_sale_of(owner, 9000, country="SG")

    analytics = get_analytics(owner, period)

    totals = [(row["currency"], row["revenue"], row["orderCount"]) for row in analytics["totals"]]
    assert totals == [("MYR", 1000, 1), ("SGD", 9000, 1)]
    assert list(get_revenue_by_bucket(analytics).values()) == [1000]
    assert get_revenue(owner, period, currency="SGD") == 9000


@pytest.mark.parametrize(("country", "currency"), [("SG", "SGD"), ("BN", "BND")])
def test_headline_is_the_default_currency(client, country, currency):
    owner = create_owner(client, country=country)
    create_sale_of(owner, 1000)

    assert [row["currency"] for row in get_analytics(owner)["totals"]] == [currency, "MYR"]


def test_average_rounds_half_up(owner):
    create_sale_of(owner, 100)
    create_sale_of(owner, 101)

    assert get_analytics(owner)["totals"][0]["averageOrderValue"] == 101


@pytest.mark.parametrize("period", ["day", "month"])
def test_unpaid_orders_count_and_void_orders_do_not(owner, period):
    create_order(owner, items=[build_item(unitPrice=1)])
    pay_order(owner, create_order(owner, items=[build_item(unitPrice=10)]))
    move_order(owner, create_order(owner), "cancelled")
    move_order(owner, create_sale(owner), "returned")

    totals = get_analytics(owner, period)["totals"][0]

    assert (totals["revenue"], totals["orderCount"], totals["unpaidAmount"]) == (11, 2, 1)


def test_top_products_are_the_five_with_most_units(owner):
    products = [create_product(owner, name=f"Product {index}") for index in range(1, 7)]
    create_sale(owner, items=[build_item(row, qty=qty) for qty, row in enumerate(products, 1)])

    top_products = get_analytics(owner)["topProducts"]

    assert [(row["name"], row["unitCount"]) for row in top_products] == [
        (f"Product {qty}", qty) for qty in (6, 5, 4, 3, 2)
    ]


def test_top_product_sums_variations_and_skips_returns(owner):
    variations = [{"id": generate_id(), "label": label} for label in ("Red", "Blue")]
    product = create_product(owner, variations=variations)
    create_sale(owner, items=[build_item(product, variationId=row["id"]) for row in variations])
    move_order(owner, create_sale(owner, items=[build_item(create_product(owner))]), "returned")

    assert get_analytics(owner, "week")["topProducts"] == [
        {"productId": product["id"], "name": "Tote Bag", "unitCount": 2, "revenue": 5000}
    ]


def test_sources_are_sorted_by_revenue(owner):
    create_sale_of(owner, 100)
    create_order(owner)

    assert [row["source"] for row in get_analytics(owner)["sources"]] == ["manual", "instore"]


def test_sales_of_other_business_are_not_counted(owner, other_owner):
    create_sale(other_owner)

    assert {get_revenue(owner, period) for period in PERIODS} == {0}


@pytest.mark.parametrize("day", ["0001-01-01", "9999-12-31", "2026-02-30"])
def test_invalid_date_is_refused(owner, day):
    response = owner.get("/analytics", params={"period": "year", "date": day})

    assert get_error(response) == (422, "invalid_request")


def test_staff_are_refused(staff):
    assert get_error(staff.get("/analytics?period=day")) == (403, "forbidden")
