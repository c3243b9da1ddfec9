import pytest

from tests.website.support import connect_website


@pytest.fixture
def website(owner):
    return connect_website(owner, "custom")


@pytest.fixture
def woocommerce(owner):
    return connect_website(owner, "woocommerce")


@pytest.fixture
def shopify(owner):
    return connect_website(owner, "shopify")
