"""Any body is imported, skipped or refused with a reason; none causes an unexpected exception."""

import copy
from functools import reduce
from operator import getitem

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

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
BOUNDARY_VALUES = [
    *("", "\x00", "\ud800", "&#0;", "a" * 3000, "NaN", "1e999999999", "1e-999999999", "-0.005"),
    *("99999999", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", 99_999, 2**70),
]
json_values = st.recursive(
    st.sampled_from(BOUNDARY_VALUES)
    | st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children),
    max_leaves=3,
)


def list_paths(node, prefix=()):
    if isinstance(node, dict | list):
        for key in node if isinstance(node, dict) else range(len(node)):
            yield (*prefix, key)
            yield from list_paths(node[key], (*prefix, key))


@st.composite
def mutate_payload(draw, valid_payload):
    payload = copy.deepcopy(valid_payload)
    for _ in range(draw(st.integers(1, 2))):
        *parent_path, key = draw(st.sampled_from(list(list_paths(payload))))
        reduce(getitem, parent_path, payload)[key] = draw(json_values)
    return payload


@pytest.mark.parametrize("platform", VALID_PAYLOADS)
def test_no_body_causes_unexpected_error(owner, platform):
    website = connect_website(owner, platform)

    @settings(deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow])
    @given(mutate_payload(VALID_PAYLOADS[platform]) | json_values | st.binary())
    def check_body(body):
        response = website.post(body)

        assert response.status_code in ((200, 422) if platform == "custom" else (200,))
        assert "import_error" not in [row["reason"] for row in get_channel(owner)["failures"]]

    check_body()
