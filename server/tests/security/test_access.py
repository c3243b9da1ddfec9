import json

from fastapi.routing import iter_route_contexts

from jualan.main import app
from tests.security.business import MARKER, dump_business
from tests.security.routes import STATUSES_BY_ROUTE, build_request, sort_routes
from tests.support.access import add_session
from tests.support.accounts import create_account, create_owner
from tests.support.factories import read_json
from tests.support.processes import SERVER_DIRECTORY

# A wrong signature is recorded on the connection, so that the owner can see it.
EXPECTED_CHANGES_BY_ROUTE = {
    "POST /webhooks/woocommerce/{business_id}": ["website_connection"],
    "POST /webhooks/shopify/{business_id}": ["website_connection"],
}


def list_leaked_values(response, request, ids):
    private_values = [MARKER, *(value for value in ids.values() if value not in repr(request))]
    return [value for value in private_values if value.lower() in response.text.lower()]


def test_every_documented_route_has_a_row():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes - STATUSES_BY_ROUTE.keys() == set()


def test_rows_are_exactly_the_served_routes():
    routes = {
        f"{method} {route.path or route.original_route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WS"]
        if method != "HEAD"
    }

    # tests/sync/test_sockets.py covers access to the socket.
    assert routes == {*STATUSES_BY_ROUTE, "WS /ws"}


def test_outsiders_neither_read_nor_change_the_business(client, owner, ids):
    dump = dump_business(owner)
    outcomes = {}

    for route in STATUSES_BY_ROUTE:
        request = build_request(route, ids)
        outsider_headers = [{}, create_account(client).headers, create_owner(client).headers]
        responses = [client.request(**request, headers=headers) for headers in outsider_headers]
        previous_dump, dump = dump, dump_business(owner)
        outcomes[route] = {
            "statuses": [response.status_code for response in responses],
            "leaks": [
                value for row in responses for value in list_leaked_values(row, request, ids)
            ],
            "changes": [name for name in dump if dump[name] != previous_dump[name]],
        }

    assert outcomes == {
        route: {
            "statuses": [row.no_token, row.no_business, row.other_owner],
            "leaks": [],
            "changes": EXPECTED_CHANGES_BY_ROUTE.get(route, []),
        }
        for route, row in STATUSES_BY_ROUTE.items()
    }


def test_members_get_the_status_of_their_role(owner, staff, ids):
    """The owner's successes also show that the requests that outsiders fail with are valid."""
    statuses = {}

    for route in sort_routes(STATUSES_BY_ROUTE):
        request = build_request(route, ids)
        method, path = request.pop("method"), request.pop("url")
        statuses[route] = [
            add_session(member).request(method, path, **request).status_code
            for member in (staff, owner)
        ]

    assert statuses == {route: [row.staff, row.owner] for route, row in STATUSES_BY_ROUTE.items()}


def test_order_of_another_business_is_no_list_position(other_owner, ids):
    response = other_owner.get("/orders", params={"startingAfter": ids["order_id"]})

    assert response.status_code == 404


def test_product_image_and_payment_qr_are_not_served_to_another_business(owner, other_owner, ids):
    product = read_json(owner.get(f"/products/{ids['product_id']}"))
    business = read_json(owner.get("/auth/profile"))["business"]
    urls = [product["imageUrl"], product["thumbnailUrl"], business["paymentQrUrl"]]

    assert [owner.get(url).status_code for url in urls] == [200] * 3
    assert [other_owner.get(url).status_code for url in urls] == [404] * 3


def test_media_path_cannot_leave_the_directory_of_the_business(other_owner, ids):
    segments = ["..", ids["business_id"], ids["file_name"]]

    responses = [other_owner.get(f"/media/{slash.join(segments)}") for slash in ("%2F", "%5C")]

    assert [response.status_code for response in responses] == [404, 422]


def test_body_cannot_set_the_role(staff):
    read_json(staff.patch("/member", json={"role": "owner"}))

    assert read_json(staff.get("/auth/profile"))["member"]["role"] == "staff"
