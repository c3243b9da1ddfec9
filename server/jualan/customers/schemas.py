from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from jualan.money import Country, Currency
from jualan.schemas import OptionalName, Schema

MAX_PAGE_SIZE = 200

CustomerSort = Literal["recent", "spend", "name"]


class CustomerListQuery(Schema):
    q: OptionalName = None
    sort: CustomerSort = Field(
        "recent", description="`spend` ranks by the business's currency, then by the others."
    )
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 50


class CustomerContact(Schema):
    id: UUID
    name: str | None
    phone_e164: str
    phone: str = Field(description="`phoneE164` formatted for display, with its country code.")
    address: str | None
    country: Country


class CustomerTotals(Schema):
    currency: Currency
    spend: int
    order_count: int
    average_order_value: int


class CustomerPublic(CustomerContact):
    first_order_at: datetime
    last_order_at: datetime
    order_count: int = Field(description="Every order, including returned and cancelled ones.")
    totals: list[CustomerTotals] = Field(
        description="Currencies with orders that count as revenue, the business's currency first."
    )


class CustomerPage(Schema):
    items: list[CustomerPublic]
    next_cursor: str | None
    total_count: int
    is_capped: bool = Field(description="True if a search has more matches than `totalCount`.")


class CustomerSuggestions(Schema):
    items: list[CustomerContact]
