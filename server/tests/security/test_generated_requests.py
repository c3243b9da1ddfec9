"""No request causes a 5xx. FUZZ_EXAMPLE_COUNT sets the number of examples for each test."""

import json
import os
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance
from sqlmodel import delete

from jualan.database import begin_transaction
from jualan.rate_limits.models import RateLimitCounter
from tests.security.business import populate_business
from tests.security.routes import build_bodies, build_request, sort_routes
from tests.support.accounts import create_owner
from tests.support.factories import read_json
from tests.support.images import build_files, build_image
from tests.support.mutations import BOUNDARY_VALUES, mutate_payload
from tests.support.processes import SERVER_DIRECTORY

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
ROUTES_WITH_INPUT = [
    route
    for route, operation in OPERATIONS.items()
    if operation.body or any(row.name != "Authorization" for row in operation.iter_parameters())
]
ROUTES_WITH_JSON = [
    route
    for route, operation in OPERATIONS.items()
    if any(body.media_type == "application/json" for body in operation.body)
]
CURSOR_FIELDS_BY_URL = {
    "/orders": ["created_at", "number"],
    "/changes": ["revision"],
    "/customers?sort=recent": ["last_order_at"],
    "/customers?sort=spend": ["myr_spend", "sgd_spend", "bnd_spend"],
    "/customers?sort=name": ["is_name_missing", "folded_name"],
    "/products/{product_id}/variations/{variation_id}/stock-movements": ["sequence_number"],
}

# Shrinking is off, because the examples of a test share one database and so do not replay.
fuzz_settings = settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture(scope="module")
def owner(client):
    return create_owner(client)


@pytest.fixture(scope="module")
def ids(owner):
    return populate_business(owner)


@pytest.fixture
def send_request(owner, ids, _fast_password_hashing, _unavailable_shopee):
    """Return a function that sends a request as the owner, past authentication and rate limits."""
    key = read_json(owner.post("/channels/website/key"))["key"]

    def send(method, url, headers=None, **options):
        with begin_transaction() as session:
            session.exec(delete(RateLimitCounter))
        headers = (headers or {}) | {"X-Business-Key": key}
        response = owner.request(method, url, headers, **options)
        assert response.status_code < 500, response.text
        assert response.is_success or response.json()["code"]
        return response

    return send


def serialize_case(case):
    """Return arguments for the test client. `case.call` would start a second event listener."""
    options = case.as_transport_kwargs(base_url="http://testserver")
    request = requests.Request(**options).prepare()
    headers = {
        name: value.encode("latin-1")
        for name, value in request.headers.items()
        if name.lower() not in ("authorization", "x-business-key")
    }
    return {"method": case.method, "url": request.url, "headers": headers, "content": request.body}


@pytest.mark.parametrize("route", sort_routes(ROUTES_WITH_JSON))
def test_valid_body_with_replaced_values(send_request, ids, route):
    request, valid_body = build_request(route, ids), build_bodies(ids)[route]

    @settings(fuzz_settings, max_examples=2 * EXAMPLE_COUNT)
    @given(mutate_payload(valid_body))
    def check_body(body):
        # The server returns the stored row for a known id, without applying the body.
        if body.get("id", "") == valid_body.get("id"):
            body["id"] = str(uuid4())
        headers = {"Content-Type": "application/json"}
        send_request(request["method"], request["url"], headers, content=json.dumps(body))

    check_body()


@pytest.mark.parametrize("url", CURSOR_FIELDS_BY_URL)
def test_forged_cursor(send_request, ids, url):
    base_fields = {"id": ids["order_id"], "epoch": ids["order_id"], "number": 1}
    base_fields |= {"created_at": "2026-10-01T00:00:00Z", "is_name_missing": False}
    base_fields |= {"folded_name": "a", "myr_spend": 1, "sgd_spend": 1, "bnd_spend": 1}
    separator = "&" if "?" in url else "?"

    for field_name in CURSOR_FIELDS_BY_URL[url]:
        for value in [*BOUNDARY_VALUES, -1, 2**63 - 1, "2026-10-01T00:00:00+23:59"]:
            cursor = urlsafe_b64encode(json.dumps(base_fields | {field_name: value}).encode())
            send_request("GET", f"{url.format_map(ids)}{separator}cursor={cursor.decode()}")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupted_image(owner, image_format):
    image = build_image(image_format=image_format, exif=b"Exif\0\0II*\0\x08\0\0\0\0\0\0\0\0\0")

    @settings(fuzz_settings, max_examples=4 * EXAMPLE_COUNT)
    @given(st.dictionaries(st.integers(0, len(image) - 1), st.integers(0, 255), max_size=4))
    def check_image(bytes_by_index):
        content = bytes(bytes_by_index.get(index, byte) for index, byte in enumerate(image))

        response = owner.put("/business/payment-qr", files=build_files(content))

        assert response.status_code in (200, 413, 422)

    check_image()


# Last in the module, because its DELETE routes remove the shared rows.
@pytest.mark.parametrize("route", sort_routes(ROUTES_WITH_INPUT))
def test_request_generated_from_the_schema(send_request, ids, route):
    strategies = map(OPERATIONS[route].as_strategy, schemathesis.GenerationMode)

    @fuzz_settings
    @given(st.one_of(*strategies), st.sampled_from([ids, ids, {}]))
    def check_case(case, existing_ids):
        # A random id would end every request at the 404.
        for name in existing_ids.keys() & (case.path_parameters or {}).keys():
            case.path_parameters[name] = existing_ids[name]

        response = send_request(**serialize_case(case))

        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_case()
