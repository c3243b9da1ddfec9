from datetime import datetime
from uuid import UUID

from jualan.businesses.models import NotificationSound, Role
from jualan.money import Country
from jualan.schemas import Name, OptionalCode, OptionalLongText, Schema


class BusinessCreate(Schema):
    id: UUID
    name: Name
    default_country: Country


class BusinessUpdate(Schema):
    """An omitted field keeps its value. Null clears `phone` and `address` and keeps the others."""

    name: Name | None = None
    default_country: Country | None = None
    is_cash_rounding_enabled: bool | None = None
    phone: OptionalCode = None
    address: OptionalLongText = None


class BusinessPublic(Schema):
    id: UUID
    name: str
    default_country: Country
    phone: str | None
    address: str | None
    is_cash_rounding_enabled: bool
    payment_qr_url: str | None
    created_at: datetime
    revision: int


class MemberPublic(Schema):
    id: UUID
    business_id: UUID
    user_id: UUID
    role: Role
    notification_sound: NotificationSound
    notify_new_orders: bool
