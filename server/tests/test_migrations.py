import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlmodel import SQLModel

from jualan.database import get_engine
from tests.snapshots.create import (
    OWNER_EMAIL,
    SNAPSHOT_DIRECTORY,
    SNAPSHOT_SECRET_KEY,
    SNAPSHOT_TIME,
)
from tests.support.access import sign_in
from tests.support.accounts import Account, create_http_client
from tests.support.databases import create_temporary_database
from tests.support.factories import (
    build_item,
    create_sale,
    get_analytics,
    get_stock,
    list_orders,
    read_json,
)
from tests.support.migrations import upgrade_database
from tests.support.processes import run_api_server

SNAPSHOT_REVISIONS = sorted(path.stem for path in SNAPSHOT_DIRECTORY.glob("*.sql"))
READ_PATHS = [
    "/channels/shopee",
    "/channels/shopee/unmatched-listings",
    "/channels/website",
    "/couriers/accounts",
    "/customers",
    f"/daily-summary?date={SNAPSHOT_TIME.date()}",
    "/exports/products",
    "/invites",
    "/members",
    "/orders/counts",
]


def test_migrations_match_models():
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


@pytest.fixture(params=SNAPSHOT_REVISIONS)
def upgraded_owner(request):
    """The owner of a snapshot that was loaded at its own revision and upgraded to the newest."""
    with create_temporary_database() as database_url:
        upgrade_database(database_url, request.param)
        with psycopg.connect(database_url) as connection:
            connection.execute((SNAPSHOT_DIRECTORY / f"{request.param}.sql").read_bytes())
        upgrade_database(database_url, "head")
        with (
            run_api_server(DATABASE_URL=database_url, SECRET_KEY=SNAPSHOT_SECRET_KEY) as api_url,
            create_http_client(api_url) as client,
        ):
            session = read_json(sign_in(client, OWNER_EMAIL))
            yield Account(client, session["token"], session["user"]["id"], OWNER_EMAIL)


def test_upgraded_snapshot_keeps_its_data_and_accepts_sales(upgraded_owner):
    owner = upgraded_owner
    [product] = read_json(owner.get("/products", params={"q": "Tote"}))["items"]
    [shipped_order] = list_orders(owner, q="0123456789")
    [totals] = get_analytics(owner, date=str(SNAPSHOT_TIME.date()))["totals"]

    assert [(order["status"], order["total"]) for order in list_orders(owner)] == [
        ("new", 5800),
        ("in_transit", 7500),
        ("completed", 2500),
    ]
    assert (shipped_order["customerName"], len(shipped_order["proofs"])) == ("陈美玲", 1)
    assert (totals["orderCount"], totals["revenue"]) == (3, 15800)
    assert [path for path in READ_PATHS if not owner.get(path).is_success] == []

    create_sale(owner, items=[build_item(product)])

    assert get_stock(owner, product) == 3
