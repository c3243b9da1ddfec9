from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

Language = Literal["en", "ms"]
DEFAULT_LANGUAGE: Language = "en"


class User(SQLModel, table=True):
    __tablename__ = "app_user"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    name: str
    password_hash: str
    language: Language = Field(default=DEFAULT_LANGUAGE, sa_type=Text)
    created_at: datetime


class AuthSession(SQLModel, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    created_at: datetime
    expires_at: datetime
