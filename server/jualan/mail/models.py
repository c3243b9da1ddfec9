from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class OutgoingMail(SQLModel, table=True):
    """A message that waits for the worker. The row is deleted once it is sent or has expired."""

    __tablename__ = "outgoing_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The user whose account or invite the message is about.
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    encrypted_message: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
    expires_at: datetime
