"""Connects the server and the simulator in process. respx rejects a request to any other host."""

from datetime import timedelta

import httpx
import pytest
import respx
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.simulators.shopee import create_app, get_environment
from jualan.config import get_settings
from jualan.shopee.settings import find_partner
from jualan.shopee.tasks import resume_product_imports, sync_due_shops
from tests.support.factories import create_product
from tests.support.shopee import API_URL, SIMULATOR_URL, connect_shop


def build_forwarder(test_client):
    def forward_request(request):
        response = test_client.request(
            request.method, request.url, headers=request.headers, content=request.content
        )
        return httpx.Response(response.status_code, content=response.content)

    return forward_request


@pytest.fixture(autouse=True)
def _reset_partner():
    find_partner.cache_clear()
    yield
    find_partner.cache_clear()


@pytest.fixture
def network():
    with respx.mock(assert_all_called=False) as router:
        yield router


@pytest.fixture
def simulator(client, clock, network, monkeypatch):
    for name, value in get_environment(SIMULATOR_URL).items():
        monkeypatch.setenv(name, value)
    monkeypatch.setattr(get_settings(), "public_url", API_URL)
    simulator_app, host_app = create_app(), FastAPI()
    host_app.mount("/shopee", simulator_app)
    host_app.state = simulator_app.state
    simulator_client = TestClient(host_app)
    network.route(host="simulator.test", name="shopee").mock(
        side_effect=build_forwarder(simulator_client)
    )
    network.route(host="jualan.test").mock(side_effect=build_forwarder(client))
    return simulator_client


@pytest.fixture
def shop(simulator, owner):
    return connect_shop(simulator, owner)


@pytest.fixture
def tote_bag(owner):
    """A product with the SKU of the simulator's default order line."""
    return create_product(owner, sku="BTK-IND", stock=10)


@pytest.fixture
def run_worker(clock):
    def run_tasks(minutes_later=6):
        clock.shift(timedelta(minutes=minutes_later))
        sync_due_shops()
        resume_product_imports()

    return run_tasks


@pytest.fixture
def intercept_call(network, simulator):
    """Return a function that passes the next response of `path` through `handler`."""

    def add_interceptor(path, handler):
        route = network["shopee"]
        forward_request = route.side_effect

        def handle_request(request):
            if not request.url.path.endswith(path):
                return forward_request(request)
            route.side_effect = forward_request
            return handler(forward_request(request))

        route.side_effect = handle_request

    return add_interceptor
