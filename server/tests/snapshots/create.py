"""Saves a filled database of the newest revision: `python -m tests.snapshots.create`.

Run it at each release. test_migrations.py upgrades every saved snapshot and reads it back.
"""

import os
import re
import subprocess
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory

import time_machine
from alembic.script import ScriptDirectory
from fastapi.testclient import TestClient
from sqlmodel import SQLModel, select

from jualan.auth.service import create_session, create_user
from jualan.database import begin_transaction, open_read_session
from jualan.encryption import encrypt_secret
from jualan.main import app
from jualan.migrate import build_alembic_config
from jualan.periods import get_current_time
from jualan.shopee import models as shopee
from tests.support import factories
from tests.support.access import create_invite
from tests.support.accounts import PASSWORD_HASH, Account, create_staff
from tests.support.clusters import find_binary_directory
from tests.support.databases import create_temporary_database
from tests.support.images import post_proof
from tests.support.mail import request_reset
from tests.support.migrations import upgrade_database
from tests.support.spreadsheets import import_file
from tests.website.support import build_custom_order, connect_website

SNAPSHOT_DIRECTORY = Path(__file__).parent
SNAPSHOT_TIME = datetime(2026, 6, 15, 4, tzinfo=UTC)
SNAPSHOT_SECRET_KEY = "snapshot-only-0123456789abcdefghij"
OWNER_EMAIL = "owner@example.com"
# Comments, psql commands and session settings, which differ between versions of pg_dump.
DUMP_PREAMBLE_PATTERN = re.compile(r"^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n", re.M)


def create_snapshot_owner(client):
    with begin_transaction() as session:
        user = create_user(session, "Aminah", OWNER_EMAIL, PASSWORD_HASH)
        owner = Account(client, create_session(session, user.id).token, user.id, OWNER_EMAIL)
    owner.business_id = factories.generate_id()
    business = {"id": owner.business_id, "name": "Kedai Demo", "defaultCountry": "MY"}
    owner.post("/businesses", json=business).raise_for_status()
    return owner


def create_orders(owner):
    product = factories.create_product(owner, sku="TOTE-RED", stock=10)
    factories.create_sale(owner, items=[factories.build_item(product)], amountTendered=3000)
    order = factories.create_order(
        owner,
        items=[factories.build_item(product, qty=3)],
        customerName="陈美玲",
        customerPhone="012-345 6789",
    )
    factories.pay_order(owner, order)
    factories.move_order(owner, order, "pending", "in_transit")
    post_proof(owner, order)
    website = connect_website(owner, "custom")
    website.post(build_custom_order())
    website.post(build_custom_order(externalRef="13", items=[]))


def create_shopee_rows(business_id):
    now = get_current_time()
    rows = [
        shopee.ShopeeConnection(
            shop_id=1001,
            encrypted_access_token=encrypt_secret("access"),
            encrypted_refresh_token=encrypt_secret("refresh"),
            access_token_expires_at=now,
            connected_at=now,
            polled_until=now,
            next_poll_at=now,
        ),
        shopee.ShopeeAuthorization(state_hash="0" * 64, expires_at=now),
        shopee.ShopeeOrderSync(order_sn="260615AAAA0001", due_at=now),
        shopee.ShopeeProductImport(status="finished", created_count=1),
        shopee.ShopeeListing(id="1:0", name="Batik Scarf"),
        shopee.ShopeeReturn(
            order_sn="260615AAAA0001",
            return_sn="260615BBBB0001",
            status="REQUESTED",
            is_refund_only=False,
            unit_count=1,
            refund_amount=2500,
            updated_at=now,
        ),
    ]
    for row in rows:
        row.business_id = business_id
        with begin_transaction() as session:
            session.add(row)


def fill_database(client):
    owner = create_snapshot_owner(client)
    create_staff(client, owner)
    create_invite(owner)
    request_reset(owner)
    create_orders(owner)
    import_file(owner, "Name,Price\nKuih,4.35\n")
    owner.put("/couriers/accounts/dhl", json={"credentials": {"apiKey": "snapshot"}})
    owner.patch("/daily-summary/2026-06-15/cash-drawers/MYR", json={"openingFloat": 5000})
    create_shopee_rows(owner.business_id)


def list_empty_tables():
    with open_read_session() as session:
        tables = SQLModel.metadata.sorted_tables
        return [table.name for table in tables if not session.scalar(select(1).select_from(table))]


def dump_rows(database_url):
    arguments = [find_binary_directory() / "pg_dump", "--data-only", "--column-inserts"]
    output = subprocess.check_output([*arguments, "--exclude-table=alembic_version", database_url])
    return DUMP_PREAMBLE_PATTERN.sub("", output.decode())


def save_snapshot():
    revision = ScriptDirectory.from_config(build_alembic_config()).get_current_head()
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        os.environ.update(
            DATABASE_URL=database_url,
            SECRET_KEY=SNAPSHOT_SECRET_KEY,
            MEDIA_DIRECTORY=media_directory,
        )
        upgrade_database(database_url, revision)
        with time_machine.travel(SNAPSHOT_TIME), TestClient(app) as client:
            fill_database(client)
        if table_names := list_empty_tables():
            raise SystemExit(f"fill_database must add a row to: {', '.join(table_names)}")
        (SNAPSHOT_DIRECTORY / f"{revision}.sql").write_text(dump_rows(database_url), "utf-8")


if __name__ == "__main__":
    save_snapshot()
