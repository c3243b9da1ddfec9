from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class PasswordReset(SQLModel, table=True):
    __tablename__ = "password_reset"

    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", primary_key=True)
    code_hash: str = Field(primary_key=True)
    expires_at: datetime
