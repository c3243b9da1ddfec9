from datetime import datetime
from typing import Annotated
from uuid import UUID

from jualan.auth.codes import TypedCode
from jualan.auth.schemas import Email
from jualan.businesses.models import NotificationSound, Role
from jualan.schemas import CleanOptionalText, Schema
from jualan.team.models import InviteStatus


class InviteCreate(Schema):
    id: UUID
    email: Annotated[Email | None, CleanOptionalText] = None


class InviteAcceptance(Schema):
    code: TypedCode


class InvitePublic(Schema):
    id: UUID
    code: str
    role: Role
    email: str | None
    status: InviteStatus
    created_at: datetime
    expires_at: datetime
    used_at: datetime | None
    used_by_name: str | None


class InviteList(Schema):
    items: list[InvitePublic]


class TeamMember(Schema):
    id: UUID
    user_id: UUID
    name: str
    email: str
    role: Role
    created_at: datetime


class TeamMemberList(Schema):
    items: list[TeamMember]


class MemberSettingsUpdate(Schema):
    """An omitted or null field keeps its value."""

    notification_sound: NotificationSound | None = None
    notify_new_orders: bool | None = None
