import pytest

from jualan.config import get_settings
from tests.support.factories import get_error


@pytest.fixture
def limited_owner(owner, monkeypatch):
    monkeypatch.setattr(get_settings(), "max_requests_per_minute", 3)
    for _ in range(3):
        owner.get("/products")
    return owner


def test_request_past_the_rate_gets_429_with_retry_after(limited_owner):
    # One of four requests exceeds the limit, wherever a new window begins.
    responses = [limited_owner.get("/products") for _ in range(4)]

    refusal = max(responses, key=lambda response: response.status_code)
    assert get_error(refusal) == (429, "rate_limited")
    assert int(refusal.headers["Retry-After"]) > 0


def test_another_client_is_not_limited(limited_owner, other_owner):
    assert other_owner.get("/products").status_code == 200
