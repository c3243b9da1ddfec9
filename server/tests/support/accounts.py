"""Signed-in users, created without the sign-up endpoint, whose password hashing is slow."""

from contextlib import contextmanager
from dataclasses import dataclass, replace
from functools import partialmethod
from uuid import UUID, uuid4

import httpx
from fastapi.testclient import TestClient

from jualan.auth.passwords import password_context
from jualan.auth.service import create_session, create_user
from jualan.businesses.models import Member
from jualan.database import begin_transaction
from jualan.periods import get_current_time

PASSWORD = "correct horse battery"
PASSWORD_HASH = password_context.handler().using(rounds=4).hash(PASSWORD)
RESPONSE_TIMEOUT_SECONDS = 90


@dataclass
class Account:
    """An API client that sends one user's token."""

    client: TestClient
    token: str
    user_id: UUID
    email: str
    business_id: UUID | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def create_account(client, name="Test User"):
    email = f"{uuid4().hex}@example.com"
    with begin_transaction() as session:
        user = create_user(session, name, email, PASSWORD_HASH)
        return Account(client, create_session(session, user.id).token, user.id, email)


def create_owner(client, business_name="Kedai Demo", country="MY"):
    account = create_account(client, "Test Owner")
    account.business_id = uuid4()
    business = {"id": str(account.business_id), "name": business_name, "defaultCountry": country}
    account.post("/businesses", json=business).raise_for_status()
    return account


def create_staff(client, owner):
    account = create_account(client, "Test Staff")
    account.business_id = owner.business_id
    with begin_transaction() as session:
        session.add(
            Member(
                business_id=owner.business_id,
                user_id=account.user_id,
                role="staff",
                created_at=get_current_time(),
            )
        )
    return account


def create_http_client(api_url, **options):
    return httpx.Client(
        base_url=api_url, trust_env=False, timeout=RESPONSE_TIMEOUT_SECONDS, **options
    )


@contextmanager
def connect_account(account, api_url):
    """Yield a copy of `account` that sends its requests to the server process at `api_url`."""
    with create_http_client(api_url) as client:
        yield replace(account, client=client)
