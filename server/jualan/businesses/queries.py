from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import Session, col

from jualan.businesses.models import Business
from jualan.errors import NotFoundError
from jualan.reads import read_pool
from jualan.tables import get_table

SELECT_BUSINESS = select(get_table(Business)).where(col(Business.id) == bindparam("business_id"))


class BusinessNotFoundError(NotFoundError):
    def __init__(self, business_id: UUID) -> None:
        super().__init__(f"Business {business_id} does not exist.")


async def fetch_business(business_id: UUID) -> Any:
    """Return a named tuple with the columns of `Business`."""
    rows = await read_pool.fetch_rows(SELECT_BUSINESS, {"business_id": business_id})
    if not rows:
        raise BusinessNotFoundError(business_id)
    return rows[0]


def load_business(session: Session, business_id: UUID) -> Business:
    business = session.get(Business, business_id)
    if business is None:
        raise BusinessNotFoundError(business_id)
    return business
