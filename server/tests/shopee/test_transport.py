import logging

import httpx
import pytest

from jualan.shopee.payloads import OrderLine, ShopInfo
from jualan.shopee.signatures import sign_push, sign_request
from jualan.shopee.transport import ShopeeError, parse_response
from tests.support.shopee import SIMULATOR_URL


def test_public_signature_matches_vector():
    assert (
        sign_request("test-key", 1000001, "/api/v2/auth/token/get", 1700000000)
        == "16c405a653b0c34392ed085487c69582785f8f1847d1deccad795c6dc58ab858"
    )


def test_shop_signature_matches_vector():
    parts = (1000001, "/api/v2/order/get_order_list", 1700000000, "test-token", 2000002)
    assert (
        sign_request("test-key", *parts)
        == "81da9d28a6400afa6e01e1d683b3833bf2cdb13c3ba295bbf06807875b9f2c87"
    )


def test_push_signature_matches_vector():
    body = b'{"shop_id":2000002,"code":3}'
    assert (
        sign_push("test-key", "https://example.com/webhooks/shopee", body)
        == "6db30b1427fd96e3cbfd117123185e4a129b8e419677f6cac4bf017a72032599"
    )


@pytest.mark.parametrize(
    ("status_code", "content", "expected_code"),
    [
        (200, '{"error": "error_rate_limit"}', "shopee_rate_limited"),
        (429, "Too Many Requests", "shopee_rate_limited"),
        (200, '{"error": "logistics.error_server"}', "shopee_unavailable"),
        (502, "<html>Bad Gateway</html>", "shopee_unavailable"),
        (200, "<html>Maintenance</html>", "shopee_unavailable"),
        (200, '{"error": "refresh_token_expired"}', "shopee_authorization_ended"),
        (403, '{"error": "refresh_token_expired"}', "shopee_authorization_ended"),
        (403, '{"error": "error_sign"}', "shopee_refused"),
        (200, '{"error": ""}', "shopee_refused"),
    ],
)
def test_error_is_classified(status_code, content, expected_code):
    with pytest.raises(ShopeeError) as error:
        parse_response(httpx.Response(status_code, content=content), ShopInfo)
    assert error.value.code == expected_code


def test_amount_is_parsed_without_losing_a_sen():
    line = {"item_id": 1, "item_name": "Kopi", "model_quantity_purchased": 1}
    response = httpx.Response(200, json={"response": line | {"model_discounted_price": 19.99}})
    assert parse_response(response, OrderLine).model_discounted_price == 1999


def test_logs_hold_no_token(shop, caplog):
    caplog.set_level(logging.INFO)
    shop.send_control("failures", kind="server_error")
    shop.sync_orders()

    assert "error_server" in caplog.text
    assert not any(token in caplog.text for token in shop.state.access_tokens)


def test_simulator_refuses_a_wrong_signature(shop, network):
    signed_url = network["shopee"].calls.last.request.url
    assert str(signed_url).startswith(SIMULATOR_URL)
    response = shop.simulator.get(signed_url.copy_set_param("sign", "0" * 64))
    assert response.json()["error"] == "error_sign"
