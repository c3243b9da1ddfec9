from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from jualan.tables import BusinessRow


class ProductImport(BusinessRow, table=True):
    """The permanent idempotency record of an applied import."""

    __tablename__ = "product_import"

    id: UUID = Field(primary_key=True)
    # The `ImportCounts` that a repeat returns.
    counts: dict[str, Any] = Field(sa_type=JSONB)
    created_at: datetime
