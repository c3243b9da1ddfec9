"""Fixtures. Each pytest process has its own PostgreSQL database, built by the migrations."""

import os
import secrets
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import SQLModel

from jualan.database import get_engine
from jualan.main import app
from tests.support.accounts import create_owner, create_staff
from tests.support.databases import create_temporary_database
from tests.support.processes import run_api_server

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


@pytest.fixture(scope="session", autouse=True)
def database_url(tmp_path_factory):
    with create_temporary_database() as url:
        os.environ["DATABASE_URL"] = url
        os.environ["LOG_LEVEL"] = "WARNING"
        os.environ["SECRET_KEY"] = secrets.token_hex(32)
        os.environ["MEDIA_DIRECTORY"] = str(tmp_path_factory.mktemp("media"))
        command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
        yield url
        get_engine().dispose()


@pytest.fixture(autouse=True)
def _delete_rows(database_url):
    yield
    tables = reversed(SQLModel.metadata.sorted_tables)
    with get_engine().begin() as connection:
        connection.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))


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
