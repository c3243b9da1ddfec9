from datetime import date, datetime

from sqlalchemy import BigInteger, CheckConstraint, Index, Text, text
from sqlmodel import Field, col

from jualan.money import Currency
from jualan.orders.models import Order
from jualan.tables import BusinessRow

# Literal SQL, because a prepared statement with parameters cannot use the partial index below.
IS_REFUNDED = text("status IN ('returned', 'cancelled') AND paid_at IS NOT NULL")

Index(
    "ix_sales_order_refund",
    col(Order.business_id),
    col(Order.status_changed_at),
    postgresql_where=IS_REFUNDED,
)


class CashDrawer(BusinessRow, table=True):
    __tablename__ = "cash_drawer"
    __table_args__ = (
        CheckConstraint("opening_float >= 0 AND counted_cash >= 0", name="cash_drawer_check"),
    )

    day: date = Field(primary_key=True)
    currency: Currency = Field(sa_type=Text, primary_key=True)
    opening_float: int = Field(default=0, sa_type=BigInteger)
    counted_cash: int | None = Field(default=None, sa_type=BigInteger)
    counted_by_name: str | None = None
    counted_at: datetime | None = None
