from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from jualan.money import Amount, Currency
from jualan.orders.models import PaymentMethod
from jualan.schemas import Schema


class CashDrawerUpdate(Schema):
    """An omitted field keeps its value. A null `countedCash` clears the count."""

    opening_float: Amount = 0
    counted_cash: Amount | None = None


class Takings(Schema):
    takings: int = Field(description="Totals of the orders paid on the day, before refunds.")
    sale_count: int


class TakingsWithRefunds(Takings):
    refunds: int = Field(description="Totals of the paid orders returned or cancelled on the day.")
    refund_count: int


class MethodTakings(TakingsWithRefunds):
    payment_method: PaymentMethod


class MemberTakings(Takings):
    user_id: UUID | None = Field(description="Null for payments that a sales channel reported.")
    name: str | None


class CashDrawerPublic(Schema):
    opening_float: int
    cash_sales: int
    cash_refunds: int
    expected_cash: int
    counted_cash: int | None
    difference: int | None = Field(description="Counted minus expected; negative when short.")
    counted_by_name: str | None
    counted_at: datetime | None


class CurrencySummary(TakingsWithRefunds):
    currency: Currency
    net_takings: int
    payment_methods: list[MethodTakings] = Field(description="Methods with a sale or a refund.")
    members: list[MemberTakings] = Field(description="Highest takings first, channels last.")
    cash_drawer: CashDrawerPublic


class DailySummary(Schema):
    date: date
    currencies: list[CurrencySummary] = Field(
        description="The business's currency, then others with a sale, a refund or a saved drawer."
    )
