import pytest
import respx
from sqlmodel import SQLModel

from dev.simulators.shopee import get_environment
from jualan.auth.passwords import password_context
from jualan.config import get_settings
from jualan.database import get_engine
from jualan.shopee.settings import find_partner
from tests.security.business import populate_business
from tests.support.shopee import API_URL, SIMULATOR_URL


@pytest.fixture(scope="module", autouse=True)
def _delete_rows(database_url):
    """Replaces the cleanup after each test, so that a module can share a filled business."""
    yield
    with get_engine().begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def _fast_password_hashing():
    configuration = password_context.to_dict()
    password_context.update(bcrypt_sha256__rounds=4)
    yield
    password_context.load(configuration)


@pytest.fixture
def _unavailable_shopee(monkeypatch):
    """Configures Shopee, and answers each outgoing request with 503 in process."""
    for name, value in get_environment(SIMULATOR_URL).items():
        monkeypatch.setenv(name, value)
    monkeypatch.setattr(get_settings(), "public_url", API_URL)
    find_partner.cache_clear()
    with respx.mock(assert_all_called=False) as router:
        router.route().respond(503)
        yield
    find_partner.cache_clear()


@pytest.fixture
def ids(owner, _fast_password_hashing, _unavailable_shopee):
    """The ids of the rows in `owner`'s filled business."""
    return populate_business(owner)
