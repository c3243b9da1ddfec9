"""Fixtures. Each pytest process has its own PostgreSQL database, built by the migrations."""

import os
import secrets
from datetime import timedelta

import pytest
import time_machine
from alembic import command
from fastapi.testclient import TestClient
from hypothesis import settings
from sqlalchemy import text
from sqlmodel import SQLModel

from jualan.database import get_engine
from jualan.main import app
from jualan.migrate import build_alembic_config
from jualan.periods import get_current_time, get_day_start_time, get_local_date
from tests.support.accounts import create_owner, create_staff
from tests.support.databases import create_temporary_database
from tests.support.documents import assert_no_stale_document
from tests.support.processes import run_api_server

# Fixed examples and no deadline. `--hypothesis-profile=default` draws new examples.
settings.load_profile("ci")


@pytest.fixture(scope="session", autouse=True)
def database_url(tmp_path_factory):
    with create_temporary_database() as url:
        os.environ["DATABASE_URL"] = url
        os.environ["LOG_LEVEL"] = "WARNING"
        os.environ["SECRET_KEY"] = secrets.token_hex(32)
        os.environ["MEDIA_DIRECTORY"] = str(tmp_path_factory.mktemp("media"))
        command.upgrade(build_alembic_config(), "head")
        yield url
        get_engine().dispose()


@pytest.fixture(autouse=True)
def _delete_rows(database_url):
    yield
    tables = reversed(SQLModel.metadata.sorted_tables)
    with get_engine().begin() as connection:
        connection.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))


@pytest.fixture(autouse=True)
def _check_documents(_delete_rows):
    yield
    assert_no_stale_document()


@pytest.fixture
def clock():
    """This process's clock, running from local noon, so that a test never crosses midnight."""
    noon = get_day_start_time(get_local_date(get_current_time())) + timedelta(hours=12)
    with time_machine.travel(noon.timestamp()) as traveller:
        yield traveller


@pytest.fixture(scope="session")
def client(database_url):
    """A client without a token."""
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def owner(client):
    return create_owner(client)


@pytest.fixture
def staff(client, owner):
    return create_staff(client, owner)


@pytest.fixture
def other_owner(client):
    return create_owner(client, business_name="Kedai Lain")


@pytest.fixture(scope="session")
def api_url(database_url):
    """The address of a uvicorn process, for tests that need real concurrency or sockets."""
    with run_api_server() as url:
        yield url
