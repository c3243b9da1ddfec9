from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field

from jualan.businesses.models import Role
from jualan.tables import BusinessRow

InviteStatus = Literal["active", "used", "expired", "revoked"]


class Invite(BusinessRow, table=True):
    id: UUID = Field(primary_key=True)
    code_hash: str = Field(unique=True)
    # The owner's list shows the code again, which a digest alone would not allow.
    encrypted_code: str
    role: Role = Field(default="staff", sa_type=Text)
    email: str | None = None
    mail_id: UUID | None = None
    created_at: datetime
    expires_at: datetime
    revoked_at: datetime | None = None
    used_at: datetime | None = None
    used_by: UUID | None = Field(
        default=None, foreign_key="app_user.id", ondelete="SET NULL", index=True
    )

    def get_status(self, now: datetime) -> InviteStatus:
        if self.used_at:
            return "used"
        if self.revoked_at:
            return "revoked"
        return "expired" if self.expires_at <= now else "active"
