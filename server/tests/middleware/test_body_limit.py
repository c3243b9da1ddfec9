import pytest

from jualan.middleware.body_limit import MAX_BODY_BYTES, MAX_IMPORT_FORM_BYTES
from jualan.orders.schemas import MAX_LINE_COUNT, MAX_LINE_NAME_LENGTH
from jualan.schemas import MAX_NAME_LENGTH
from tests.support.factories import build_item, build_order, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("path", "max_byte_count"),
    [("/orders", MAX_BODY_BYTES), ("/imports/products", MAX_IMPORT_FORM_BYTES)],
)
def test_declared_length_past_limit_is_refused_before_authentication(client, path, max_byte_count):
    headers = {"Content-Length": str(max_byte_count + 1)}

    response = client.post(path, headers=headers)

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_past_limit_is_refused(owner):
    chunks = (b" " * 1024 for _ in range(MAX_BODY_BYTES // 1024 + 1))

    response = owner.post("/orders", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_largest_order_that_the_app_allows_is_accepted(owner):
    names = {"nameSnapshot": "茶" * MAX_LINE_NAME_LENGTH, "variationLabel": "茶" * MAX_NAME_LENGTH}
    order = build_order(items=[build_item(**names) for _ in range(MAX_LINE_COUNT)])

    assert owner.post("/orders", json=order).status_code == 200


def test_deeply_nested_json_is_refused(owner):
    response = owner.post("/orders", content=b"[" * 500_000, headers=JSON_HEADERS)

    assert get_error(response) == (400, "bad_request")
