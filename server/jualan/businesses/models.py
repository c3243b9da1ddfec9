from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Text
from sqlmodel import Field, SQLModel

from jualan.money import Country
from jualan.tables import BusinessRow

Role = Literal["owner", "staff"]
NotificationSound = Literal["ka_ching", "kompang", "gamelan", "shop_bell", "soft_chime"]


class Business(SQLModel, table=True):
    id: UUID = Field(primary_key=True)
    name: str
    default_country: Country = Field(sa_type=Text)
    phone: str | None = None
    address: str | None = None
    is_cash_rounding_enabled: bool = False
    payment_qr_url: str | None = None
    created_at: datetime
    last_order_number: int = Field(default=0, sa_type=BigInteger)
    # Incremented by every write to the business's data; see `begin_business_transaction`.
    revision: int = Field(default=0, sa_type=BigInteger)
    # Part of every change cursor. Replacing it after a restore makes each phone reload.
    sync_epoch: UUID = Field(default_factory=uuid4)


class Member(BusinessRow, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", unique=True)
    role: Role = Field(sa_type=Text)
    notification_sound: NotificationSound = Field(default="ka_ching", sa_type=Text)
    notify_new_orders: bool = True
    created_at: datetime
