from datetime import datetime
from uuid import UUID

from jualan.schemas import Schema


class ProofPublic(Schema):
    id: UUID
    order_id: UUID
    photo_url: str
    thumbnail_url: str
    taken_at: datetime
    by_user_id: UUID | None
    by_name: str | None
