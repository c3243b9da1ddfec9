import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.simulators.couriers import create_app, get_environment
from jualan.shipments.settings import get_courier_settings


@pytest.fixture
def simulator(monkeypatch):
    """An HTTP client whose every request goes to the in-process courier simulator."""
    app = FastAPI()
    app.mount("/couriers", create_app())
    for name, value in get_environment("http://testserver/couriers").items():
        monkeypatch.setenv(name, value)
    get_courier_settings.cache_clear()
    with TestClient(app) as client:
        yield client
    get_courier_settings.cache_clear()


@pytest.fixture
def request_paths(simulator):
    """The paths of the requests that the couriers have received."""
    paths = []

    def record_path(request):
        if "/control/" not in request.url.path:
            paths.append(request.url.path)

    simulator.event_hooks["request"].append(record_path)
    return paths
