"""Who is calling. An endpoint states the access it needs through its parameter's type."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import col, select

from jualan.auth.models import AuthSession, User
from jualan.auth.tokens import decode_token
from jualan.businesses.models import Member, Role
from jualan.businesses.transaction import Actor
from jualan.database import open_read_session
from jualan.errors import ForbiddenError, UnauthorizedError
from jualan.periods import get_current_time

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


def authenticate_token(token: str) -> Caller:
    session_id = decode_token(token)
    parameters = {"session_id": session_id, "now": get_current_time()}
    with open_read_session() as session:
        row = session.connection().execute(SELECT_CALLER, parameters).first()
    if row is None:
        raise UnauthorizedError("The session has expired or was revoked.")
    return MemberCaller(session_id, *row) if row.business_id else Caller(session_id, *row)


def require_user(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token.")
    return authenticate_token(credentials.credentials)


CurrentUser = Annotated[Caller, Depends(require_user)]


async def require_member(caller: CurrentUser) -> MemberCaller:
    if not isinstance(caller, MemberCaller):
        raise NoBusinessError("The user is not a member of a business.")
    return caller


CurrentMember = Annotated[MemberCaller, Depends(require_member)]


async def require_owner(caller: CurrentMember) -> MemberCaller:
    if caller.role != "owner":
        raise ForbiddenError("This action requires the owner role.")
    return caller


CurrentOwner = Annotated[MemberCaller, Depends(require_owner)]
