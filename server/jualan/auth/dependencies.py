"""Who is calling. An endpoint states the access it needs through its parameter's type."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy import bindparam
from sqlmodel import col, select

from jualan.auth.models import AuthSession, User
from jualan.auth.tokens import decode_token
from jualan.businesses.models import Member, Role
from jualan.businesses.transaction import Actor
from jualan.errors import ForbiddenError, UnauthorizedError
from jualan.periods import get_current_time
from jualan.reads import read_pool

SELECT_CALLER = (
    select(User.id, User.name, Member.business_id, col(Member.role))
    .select_from(AuthSession)
    .join(User)
    .outerjoin(Member, col(Member.user_id) == User.id)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


class NoBusinessError(ForbiddenError):
    code = "no_business"


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    user_id: UUID
    name: str
    business_id: UUID | None
    role: Role | None


@dataclass(frozen=True)
class MemberCaller(Caller):
    business_id: UUID
    role: Role

    @property
    def actor(self) -> Actor:
        return Actor("member", self.user_id, self.name)


async def authenticate_token(token: str) -> Caller:
    session_id = decode_token(token)
    parameters = {"session_id": session_id, "now": get_current_time()}
    rows = await read_pool.fetch_rows(SELECT_CALLER, parameters)
    if not rows:
        raise UnauthorizedError("The session has expired or was revoked.")
    [row] = rows
    return MemberCaller(session_id, *row) if row.business_id else Caller(session_id, *row)


async def authenticate_member(token: str) -> MemberCaller:
    caller = await authenticate_token(token)
    if not isinstance(caller, MemberCaller):
        raise NoBusinessError("The user is not a member of a business.")
    return caller


async def authenticate_owner(token: str) -> MemberCaller:
    member = await authenticate_member(token)
    if member.role != "owner":
        raise ForbiddenError("This action requires the owner role.")
    return member


class BearerAuthentication(SecurityBase):
    """One dependency instead of a chain, because FastAPI resolves each link on every request."""

    model = HTTPBearer()
    scheme_name = "HTTPBearer"

    def __init__(self, authenticate: Callable[[str], Awaitable[Caller]]) -> None:
        self.authenticate = authenticate

    async def __call__(self, request: Request) -> Caller:
        scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
        if scheme.lower() != "bearer" or not token:
            raise UnauthorizedError("The Authorization header must hold a bearer token.")
        return await self.authenticate(token)


CurrentUser = Annotated[Caller, Depends(BearerAuthentication(authenticate_token))]
CurrentMember = Annotated[MemberCaller, Depends(BearerAuthentication(authenticate_member))]
CurrentOwner = Annotated[MemberCaller, Depends(BearerAuthentication(authenticate_owner))]
