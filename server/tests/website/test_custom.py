import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from jualan.middleware.body_limit import MAX_BODY_BYTES
from tests.support.factories import create_product, get_stock, list_orders, read_json
from tests.website.support import (
    build_custom_order,
    connect_website,
    format_time,
    get_channel,
)


def test_order_arrives_as_new_with_calculated_total(website):
    order = read_json(website.post(build_custom_order()))

    assert (order["source"], order["status"], order["total"]) == ("website", "new", 5800)


def test_concurrent_repeats_make_one_order(owner, website):
    product = create_product(owner, sku="TOTE-RED", stock=5)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(website.post, [build_custom_order()] * 8))

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert get_stock(owner, product) == 3


def test_numeric_external_ref_equals_its_text(owner, website):
    website.post(build_custom_order(externalRef="12"))

    assert website.post(build_custom_order(externalRef=12)).is_success
    assert len(list_orders(owner)) == 1


def test_repeat_without_updated_at_changes_nothing(website):
    order = read_json(website.post(build_custom_order()))

    assert read_json(website.post(build_custom_order(shippingFee=0))) == order


def test_repeat_with_updated_at_changes_order(website):
    website.post(build_custom_order())

    update = build_custom_order(status="cancelled", updatedAt=f"{format_time(5)}Z")

    assert read_json(website.post(update))["status"] == "cancelled"


def test_update_in_the_same_second_as_creation_is_applied(website):
    updated_at = f"{format_time()}Z"
    website.post(build_custom_order())

    update = build_custom_order(paymentMethod="online", updatedAt=updated_at)

    assert read_json(website.post(update))["paidAt"] is not None


def test_unknown_sku_keeps_line_without_product(website):
    [item] = read_json(website.post(build_custom_order()))["items"]

    assert (item["nameSnapshot"], item["productId"]) == ("Tote Bag", None)


def test_website_total_is_kept_with_adjustment(website):
    order = read_json(website.post(build_custom_order(total=6148)))

    assert (order["total"], order["channelAdjustmentAmount"]) == (6148, 348)


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"externalRef": " "}, "externalRef"),
        ({"externalRef": "shopify:12:1012"}, "externalRef"),
        ({"country": "TH"}, "country"),
        ({"currency": "USD"}, "currency"),
        ({"items": []}, "items"),
        ({"items": [{"name": "Bag", "unitPrice": 25.0, "qty": 1}]}, "items.0.unitPrice"),
        ({"items": [{"name": "Bag", "unitPrice": 2500, "qty": 0}]}, "items.0.qty"),
        ({"discount": 5001}, "discount"),
        ({"createdAt": "0001-01-01T00:00:00+08:00"}, "createdAt"),
    ],
)
def test_invalid_body_names_field(website, overrides, field_name):
    response = website.post(build_custom_order(**overrides))

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field_name]


def test_invalid_json_is_listed_as_failure(owner, website):
    assert website.post(b"{").status_code == 422
    assert [failure["reason"] for failure in get_channel(owner)["failures"]] == ["invalid_json"]


def test_body_with_byte_order_mark_is_accepted(website):
    assert website.post(json.dumps(build_custom_order()).encode("utf-8-sig")).is_success


def test_oversized_body_is_refused(website):
    assert website.post(b" " * (MAX_BODY_BYTES + 1)).status_code == 413


@pytest.mark.parametrize("key", ["", "AAAA-BBBB-CCCC-DDDD-EEEE"])
def test_wrong_key_is_refused_before_validation(website, key):
    assert replace(website, secret=key).post(b"{").status_code == 401


def test_key_is_accepted_in_lowercase_without_dashes(website):
    key = website.secret.lower().replace("-", "")

    assert replace(website, secret=key).post(build_custom_order()).is_success


def test_replaced_key_stops_working(owner, website):
    replacement = connect_website(owner, "custom")

    assert website.post(build_custom_order()).status_code == 401
    assert replacement.post(build_custom_order()).is_success


def test_invalid_order_is_listed_with_its_reference(owner, website):
    website.post(build_custom_order(externalRef="A-12", country="Malaysia"))

    assert [failure["externalRef"] for failure in get_channel(owner)["failures"]] == ["A-12"]


def test_corrected_order_clears_its_failure(owner, website):
    assert website.post(build_custom_order(country="Malaysia")).status_code == 422

    website.post(build_custom_order())

    assert get_channel(owner)["failures"] == []
