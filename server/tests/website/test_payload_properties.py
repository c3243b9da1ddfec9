"""Any body is imported, skipped or refused with a reason; none causes an unexpected exception."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.mutations import json_values, mutate_payload
from tests.website.support import (
    build_custom_order,
    build_shopify_fulfillment,
    build_shopify_order,
    build_woocommerce_order,
    connect_website,
    get_channel,
)

VALID_PAYLOADS = {
    "custom": build_custom_order(
        total=5800,
        createdAt="2026-10-01T10:00:00+08:00",
        updatedAt="2026-10-01T10:00:00+08:00",
        shipment={"courier": "jnt", "trackingNumber": "630000000001"},
    ),
    "woocommerce": build_woocommerce_order(),
    "shopify": build_shopify_order(fulfillments=[build_shopify_fulfillment()]),
}


@pytest.mark.parametrize("platform", VALID_PAYLOADS)
def test_no_body_causes_unexpected_error(owner, platform):
    website = connect_website(owner, platform)

    @given(mutate_payload(VALID_PAYLOADS[platform]) | json_values | st.binary())
    def check_body(body):
        response = website.post(body)

        assert response.status_code in ((200, 422) if platform == "custom" else (200,))
        assert "import_error" not in [row["reason"] for row in get_channel(owner)["failures"]]

    check_body()
