from dataclasses import replace

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from jualan.database import open_read_session
from jualan.website import deliveries
from jualan.website.connections import calculate_signature
from jualan.website.models import WebsiteConnection, WebsiteDelivery
from jualan.website.tasks import import_unprocessed_deliveries
from tests.support.factories import list_orders, read_json
from tests.website.support import (
    build_custom_order,
    build_shopify_order,
    build_woocommerce_order,
    get_channel,
    get_connection,
)


def list_rows(model):
    with open_read_session() as session:
        return session.exec(select(model)).all()


def post_with_failing_import(woocommerce, error):
    def raise_error(*_):
        raise error

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(deliveries, "import_channel_order", raise_error)
        return woocommerce.post(build_woocommerce_order())


def test_signature_matches_reference_vector():
    signature = calculate_signature("test-key", b'{"id":727}')

    assert signature == b"OiP1RKwk7YthZDfL0yM6WCK1D3PVPsOo6LBDafzfzVc="


def test_equal_ids_on_different_platforms_do_not_collide(owner, website, woocommerce, shopify):
    website.post(build_custom_order())
    woocommerce.post(build_woocommerce_order())
    shopify.post(build_shopify_order())

    assert len(list_orders(owner)) == 3


def test_keys_and_secrets_are_neither_stored_nor_listed_in_clear(owner, website, woocommerce):
    text = str(list_rows(WebsiteConnection)) + str(get_channel(owner))

    for secret in (website.secret, website.secret.replace("-", ""), woocommerce.secret):
        assert secret not in text


def test_wrong_signature_is_refused_and_reported(owner, shopify):
    response = replace(shopify, secret="wrong").post(build_shopify_order())

    assert (response.status_code, list_rows(WebsiteDelivery)) == (401, [])
    assert get_connection(owner, "shopify")["signatureFailedAt"] is not None


def test_valid_delivery_clears_signature_failure(owner, shopify):
    replace(shopify, secret="wrong").post(build_shopify_order())
    shopify.post(build_shopify_order())

    connection = get_connection(owner, "shopify")
    assert connection["signatureFailedAt"] is None
    assert connection["lastDeliveryAt"] is not None


def test_imported_delivery_is_not_retained(woocommerce):
    assert woocommerce.post(build_woocommerce_order()).is_success
    assert list_rows(WebsiteDelivery) == []


def test_unsupported_currency_is_listed_once_per_order(owner, woocommerce):
    for _ in range(2):
        assert woocommerce.post(build_woocommerce_order(currency="USD")).status_code == 200

    [failure] = get_channel(owner)["failures"]
    assert (failure["reason"], failure["detail"]) == ("unsupported_currency", "USD")
    assert list_orders(owner) == []


def test_later_import_clears_failure_of_same_order(owner, woocommerce):
    woocommerce.post(build_woocommerce_order(line_items=[]))
    assert get_channel(owner)["failures"][0]["reason"] == "no_items"

    woocommerce.post(build_woocommerce_order())

    assert get_channel(owner)["failures"] == []


def test_invalid_shopify_order_is_listed_with_its_number(owner, shopify):
    shopify.post(build_shopify_order(id=99, order_number=1001, created_at="yesterday"))

    [failure] = get_channel(owner)["failures"]
    assert (failure["reason"], failure["externalRef"]) == ("invalid_order", "shopify:99:1001")


def test_corrected_delivery_clears_invalid_order(owner, woocommerce):
    woocommerce.post(build_woocommerce_order(date_created_gmt="yesterday"))
    assert get_channel(owner)["failures"][0]["reason"] == "invalid_order"

    woocommerce.post(build_woocommerce_order())

    assert get_channel(owner)["failures"] == []


def test_worker_imports_delivery_left_by_database_outage(owner, woocommerce):
    response = post_with_failing_import(woocommerce, OperationalError("", {}, Exception()))
    assert (response.status_code, list_orders(owner)) == (200, [])

    import_unprocessed_deliveries()

    assert len(list_orders(owner)) == 1


def test_retry_imports_failed_delivery(owner, woocommerce):
    post_with_failing_import(woocommerce, RuntimeError())
    [failure] = get_channel(owner)["failures"]

    channel = read_json(owner.post(f"/channels/website/deliveries/{failure['id']}/retry"))

    assert channel["failures"] == []
    assert len(list_orders(owner)) == 1


def test_dismiss_removes_failure(owner, woocommerce):
    woocommerce.post(b"<html>")
    [failure] = get_channel(owner)["failures"]

    owner.delete(f"/channels/website/deliveries/{failure['id']}")

    assert get_channel(owner)["failures"] == []


def test_other_business_cannot_retry_or_dismiss(owner, other_owner, woocommerce):
    woocommerce.post(b"<html>")
    path = f"/channels/website/deliveries/{get_channel(owner)['failures'][0]['id']}"

    assert other_owner.post(f"{path}/retry").status_code == 404
    assert other_owner.delete(path).status_code == 404


def test_only_newest_failures_are_retained(owner, woocommerce, monkeypatch):
    monkeypatch.setattr(deliveries, "MAX_FAILURE_COUNT", 2)

    for order_id in range(4):
        woocommerce.post(build_woocommerce_order(id=order_id, currency="USD"))

    assert [failure["externalRef"] for failure in get_channel(owner)["failures"]] == [
        "woocommerce:kedai.example:3",
        "woocommerce:kedai.example:2",
    ]


def test_disconnect_refuses_deliveries_and_keeps_orders(owner, woocommerce):
    woocommerce.post(build_woocommerce_order())

    owner.delete("/channels/website/connections/woocommerce")

    assert woocommerce.post(build_woocommerce_order(id=13)).status_code == 401
    assert len(list_orders(owner)) == 1
