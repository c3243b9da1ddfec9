from datetime import datetime
from typing import get_args
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, Text, UniqueConstraint
from sqlmodel import Field

from jualan.money import Country, Currency
from jualan.tables import GIN_STORAGE_PARAMETERS, BusinessRow

CURRENCIES: tuple[Currency, ...] = get_args(Currency)
SPEND_COLUMNS = {currency: f"{currency.lower()}_spend" for currency in CURRENCIES}
ORDER_COUNT_COLUMNS = {currency: f"{currency.lower()}_order_count" for currency in CURRENCIES}


def list_spend_sort_columns(currency: Currency) -> list[str]:
    """Rank by spend in `currency`. Amounts are never converted, so the others only break ties."""
    return [SPEND_COLUMNS[key] for key in sorted(CURRENCIES, key=lambda key: key != currency)]


class Customer(BusinessRow, table=True):
    """A rollup of the orders that share a phone number. `update_customers` is its only writer."""

    __table_args__ = (
        UniqueConstraint("business_id", "phone_e164", name="customer_phone_key"),
        Index("ix_customer_last_order_at", "business_id", "last_order_at", "id"),
        Index("ix_customer_name", "business_id", "is_name_missing", "folded_name", "id"),
        *(
            Index(f"ix_customer_{name}", "business_id", *list_spend_sort_columns(currency), "id")
            for currency, name in SPEND_COLUMNS.items()
        ),
        Index(
            "ix_customer_search",
            "business_id",
            "folded_name",
            "phone_digits",
            postgresql_using="gin",
            postgresql_ops={"folded_name": "gin_trgm_ops", "phone_digits": "gin_trgm_ops"},
            postgresql_with=GIN_STORAGE_PARAMETERS,
        ),
    )

    # Random, so that an address that holds it reveals no phone number.
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone_e164: str
    phone_digits: str
    name: str | None
    is_name_missing: bool
    folded_name: str
    address: str | None
    country: Country = Field(sa_type=Text)
    first_order_at: datetime
    last_order_at: datetime
    # Includes returned and cancelled orders, which the columns per currency exclude.
    order_count: int
    myr_spend: int = Field(sa_type=BigInteger)
    myr_order_count: int
    sgd_spend: int = Field(sa_type=BigInteger)
    sgd_order_count: int
    bnd_spend: int = Field(sa_type=BigInteger)
    bnd_order_count: int


class CustomerCounter(BusinessRow, table=True):
    __tablename__ = "customer_counter"

    customer_count: int = 0
