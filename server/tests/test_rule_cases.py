"""The rules that the app repeats for offline use. Jest runs the same cases."""

import json
from pathlib import Path
from uuid import UUID

import pytest

from jualan import money, schemas
from jualan.orders import schemas as order_schemas
from jualan.orders.creation import get_short_reference
from jualan.orders.totals import calculate_totals
from jualan.orders.transitions import ALLOWED_MOVES
from jualan.phones import get_national_digits, get_phone_query_digits
from jualan.text import fold_text
from tests.support.factories import build_item

CASES = json.loads((Path(__file__).parents[2] / "rule-cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES["totals"], ids=lambda case: case["name"])
def test_totals(case):
    items = [build_item(**item) for item in case["items"]]
    pricing = order_schemas.OrderPricing.model_validate(case | {"country": "MY", "items": items})

    totals = calculate_totals(pricing, is_cash_rounded=case["isCashRounded"])

    assert case["expected"] == {
        "subtotal": totals.subtotal,
        "roundingAmount": totals.rounding_amount,
        "total": totals.total,
    }


def test_allowed_moves():
    assert {status: list(moves) for status, moves in ALLOWED_MOVES.items()} == CASES["allowedMoves"]


@pytest.mark.parametrize("case", CASES["nationalDigits"], ids=lambda case: case["phone"])
def test_national_digits(case):
    assert get_national_digits(case["phone"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["phoneQueryDigits"], ids=lambda case: case["query"])
def test_phone_query_digits(case):
    assert get_phone_query_digits(case["query"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["foldedText"], ids=lambda case: case["text"])
def test_folded_text(case):
    assert fold_text(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["shortReferences"], ids=lambda case: case["id"])
def test_short_reference(case):
    assert get_short_reference(UUID(case["id"])) == case["expected"]


def test_limits():
    constants = vars(money) | vars(schemas) | vars(order_schemas)

    assert {name: constants[name] for name in CASES["limits"]} == CASES["limits"]
