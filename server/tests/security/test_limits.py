"""Input past each limit, sent to a uvicorn process whose address space is capped."""

import json
import resource
import struct
import sys
import zlib

import pytest
from websockets.exceptions import ConnectionClosed

from jualan.errors import MAX_REPORTED_FIELD_COUNT
from jualan.imports.table import MAX_FILE_BYTES, MAX_ROW_COUNT
from jualan.media.images import MAX_IMAGE_BYTES, MAX_IMAGE_SIDE
from jualan.middleware.body_limit import MAX_BODY_BYTES, MAX_SOCKET_MESSAGE_LENGTH, MEBIBYTE
from jualan.money import MAX_AMOUNT
from jualan.orders.schemas import MAX_LINE_COUNT, MAX_QUANTITY
from jualan.schemas import MAX_LONG_TEXT_LENGTH
from tests.support.accounts import connect_account
from tests.support.factories import build_item, build_order, generate_id, get_error
from tests.support.images import build_files, build_image
from tests.support.processes import find_free_port, is_healthy, run_process, wait_until
from tests.support.sockets import connect_socket, receive_message

MAX_ADDRESS_SPACE_BYTES = 512 * MEBIBYTE
MAX_REQUESTS_PER_MINUTE = 200
JSON_HEADERS = {"Content-Type": "application/json"}
INVALID_REQUEST = (422, "invalid_request")

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")


@pytest.fixture(scope="module")
def capped_url(database_url):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    arguments = ["-m", "uvicorn", "jualan.main:app", f"--port={port}", "--log-level=warning"]
    # glibc otherwise reserves 64 MiB of address space for each thread.
    environment = {"MALLOC_ARENA_MAX": "1", "MAX_REQUESTS_PER_MINUTE": str(MAX_REQUESTS_PER_MINUTE)}
    with run_process([sys.executable, *arguments], **environment) as process:
        resource.prlimit(process.pid, resource.RLIMIT_AS, (MAX_ADDRESS_SPACE_BYTES,) * 2)
        wait_until(lambda: is_healthy(url))
        yield url


@pytest.fixture
def capped_owner(owner, capped_url):
    with connect_account(owner, capped_url) as account:
        yield account
    assert is_healthy(capped_url)


def build_png_with_declared_side(side):
    image = bytearray(build_image(image_format="PNG"))
    image[16:24] = struct.pack(">II", side, side)
    image[29:33] = struct.pack(">I", zlib.crc32(image[12:29]))
    return bytes(image)


def encode_order(**overrides):
    return json.dumps(build_order(**overrides))


JSON_CASES = {
    "body_size": (" " * (MAX_BODY_BYTES + 1), (413, "body_too_large")),
    "array_nesting": ("[" * MAX_BODY_BYTES, (400, "bad_request")),
    "object_nesting": ('{"a":' * (MAX_BODY_BYTES // 5), (400, "bad_request")),
    "digit_count": ("9" * MAX_BODY_BYTES, (400, "bad_request")),
    "line_count": (
        encode_order(items=[build_item() for _ in range(MAX_LINE_COUNT + 1)]),
        INVALID_REQUEST,
    ),
    "empty_lines": (encode_order(items=[{}] * 250_000), INVALID_REQUEST),
    "amount": (encode_order(items=[build_item(unitPrice=MAX_AMOUNT + 1)]), INVALID_REQUEST),
    "total": (encode_order(items=[build_item(unitPrice=MAX_AMOUNT, qty=2)]), INVALID_REQUEST),
    "quantity": (encode_order(items=[build_item(qty=MAX_QUANTITY + 1)]), INVALID_REQUEST),
    "text_length": (encode_order(notes="a" * (MAX_LONG_TEXT_LENGTH + 1)), INVALID_REQUEST),
}
IMAGE_CASES = {
    "bytes": build_image().ljust(MAX_IMAGE_BYTES + 1),
    "side": build_image((MAX_IMAGE_SIDE + 1, 1)),
    "81_megapixels": build_png_with_declared_side(9000),
    "3600_megapixels": build_png_with_declared_side(60_000),
}
CSV_HEADER = b"Name,Price\n"
CSV_CASES = {
    "bytes": (CSV_HEADER.ljust(MAX_FILE_BYTES + 1), "import_file_too_large"),
    "rows": (CSV_HEADER + b"Kopi,1\n" * (MAX_ROW_COUNT + 1), "import_too_many_rows"),
    "blank_rows": (CSV_HEADER.ljust(MAX_FILE_BYTES, b"\n"), "import_too_many_rows"),
}


@pytest.mark.parametrize("case_name", JSON_CASES)
def test_order_past_a_limit_is_refused(capped_owner, case_name):
    content, expected_error = JSON_CASES[case_name]

    response = capped_owner.post("/orders", content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


def test_chunked_body_larger_than_the_cap_is_refused(capped_owner):
    chunks = (b" " * MEBIBYTE for _ in range(MAX_ADDRESS_SPACE_BYTES // MEBIBYTE + 1))

    response = capped_owner.post("/orders", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_error_names_a_bounded_number_of_fields(capped_owner):
    response = capped_owner.post("/orders", json=build_order(items=[{}] * MAX_LINE_COUNT))

    assert len(response.json()["fields"]) == MAX_REPORTED_FIELD_COUNT


def test_too_many_credentials_are_refused_before_their_values_are_validated(capped_owner):
    body = {"credentials": dict.fromkeys(map(str, range(80_000)), 0)}

    response = capped_owner.put("/couriers/accounts/jnt", json=body)

    assert list(response.json()["fields"]) == ["credentials"]


@pytest.mark.parametrize("case_name", IMAGE_CASES)
def test_image_past_a_limit_is_refused(capped_owner, case_name):
    response = capped_owner.put("/business/payment-qr", files=build_files(IMAGE_CASES[case_name]))

    assert get_error(response) == (413, "image_too_large")


@pytest.mark.parametrize("case_name", CSV_CASES)
def test_csv_past_a_limit_is_refused(capped_owner, case_name):
    content, expected_code = CSV_CASES[case_name]

    response = capped_owner.post(
        "/imports/products", data={"id": generate_id()}, files={"file": ("a.csv", content)}
    )

    assert get_error(response) == (413, expected_code)


def test_csv_row_with_millions_of_cells_is_refused(capped_owner):
    content = CSV_HEADER + b"ab," * ((MAX_FILE_BYTES - len(CSV_HEADER)) // 3)

    response = capped_owner.post(
        "/imports/products", data={"id": generate_id()}, files={"file": ("a.csv", content)}
    )

    assert response.is_client_error


def test_requests_past_the_rate_are_refused(capped_owner):
    # Twice the limit exceeds it even if a new window begins midway.
    responses = (capped_owner.get("/health") for _ in range(2 * MAX_REQUESTS_PER_MINUTE + 1))

    assert any(get_error(response) == (429, "rate_limited") for response in responses)


@pytest.mark.parametrize("length", [MAX_SOCKET_MESSAGE_LENGTH + 1, 15 * MEBIBYTE, 64 * MEBIBYTE])
@pytest.mark.parametrize("is_authenticated", [False, True])
def test_socket_message_past_the_limit_closes_it(
    capped_owner, capped_url, is_authenticated, length
):
    headers = capped_owner.headers if is_authenticated else {}

    with connect_socket(capped_url, headers) as socket:
        socket.send(" " * length)
        with pytest.raises(ConnectionClosed) as closure:
            # The first message can be the heartbeat.
            [receive_message(socket) for _ in range(2)]

    assert closure.value.rcvd.code == 1009
