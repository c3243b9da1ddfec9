from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """Attempts in one fixed window. `key` is a digest, so it reveals no email or IP address."""

    __tablename__ = "rate_limit_counter"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
