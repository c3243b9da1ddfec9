"""Sales at the edge of what the app confirms. The server must accept each of them."""

import pytest

from jualan.money import MAX_AMOUNT
from jualan.orders.schemas import MAX_LINE_COUNT, MAX_QUANTITY
from jualan.schemas import MAX_CODE_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH
from tests.support.factories import build_item, create_product, create_sale, get_analytics

LARGEST_ROUNDED_TOTAL = MAX_AMOUNT // 5 * 5
SALES = {
    "largest_total": {"items": [build_item(unitPrice=MAX_AMOUNT)], "amountTendered": MAX_AMOUNT},
    "largest_rounded_total": {
        "items": [build_item(unitPrice=LARGEST_ROUNDED_TOTAL + 2)],
        "amountTendered": LARGEST_ROUNDED_TOTAL,
        "isCashRounded": True,
    },
    "largest_change": {"items": [build_item(unitPrice=0)], "amountTendered": MAX_AMOUNT},
    "rounded_to_zero": {
        "items": [build_item(unitPrice=2)],
        "amountTendered": 0,
        "isCashRounded": True,
    },
    "largest_discount": {"items": [build_item(unitPrice=MAX_AMOUNT)], "discount": MAX_AMOUNT},
    "control_character_name": {"items": [build_item(nameSnapshot="\x1c\x1f\x85")]},
    "longest_texts": {
        "customerName": "😀" * MAX_NAME_LENGTH,
        "customerPhone": "012-345 6789".rjust(MAX_CODE_LENGTH, "("),
        "address": "茶" * MAX_LONG_TEXT_LENGTH,
        "notes": "茶" * MAX_LONG_TEXT_LENGTH,
    },
    # NFKD turns this character into 18.
    "longest_folded_name": {
        "customerName": "\ufdfa" * MAX_NAME_LENGTH,
        "customerPhone": "0123456789",
    },
}


@pytest.mark.parametrize("case_name", SALES)
@pytest.mark.usefixtures("clock")
def test_sale_at_a_limit_is_accepted_repeatedly(owner, case_name):
    for _ in range(2):
        create_sale(owner, **SALES[case_name])

    assert get_analytics(owner)["totals"][0]["orderCount"] == 2


def test_sale_of_the_most_units_is_accepted(owner):
    product = create_product(owner, stock=1)
    items = [build_item(product, unitPrice=1, qty=MAX_QUANTITY) for _ in range(MAX_LINE_COUNT)]

    assert create_sale(owner, items=items)["total"] == MAX_LINE_COUNT * MAX_QUANTITY
