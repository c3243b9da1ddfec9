import pytest
from fastapi.responses import Response
from fastapi.testclient import TestClient

from jualan.middleware.request_rate import RequestRateMiddleware


@pytest.fixture
def get_status(monkeypatch):
    monkeypatch.setattr("jualan.middleware.request_rate.MAX_CREDENTIALS_PER_ADDRESS", 2)
    client = TestClient(RequestRateMiddleware(Response()))
    return lambda token: client.get("/", headers={"Authorization": token}).status_code


def test_new_credential_for_each_request_does_not_evade_the_limit(get_status):
    assert [get_status(token) for token in "abc"] == [200, 200, 429]


def test_credential_in_use_is_not_limited_by_others_at_its_address(get_status):
    assert [get_status(token) for token in "abca"][-1] == 200
