"""The only writer of the rollup tables. It runs under the business lock."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from typing import Any, get_args
from uuid import UUID

from sqlmodel import Session, SQLModel

from jualan.analytics.models import DailySales, OrderCounter, ProductSales
from jualan.orders.models import OrderBase, OrderItemBase
from jualan.orders.transitions import VOID_STATUSES
from jualan.periods import Period, get_local_date, get_period_start
from jualan.tables import get_table
from jualan.writes import Write, build_insert, execute_writes

ROLLUP_MODELS: tuple[type[SQLModel], ...] = (OrderCounter, DailySales, ProductSales)


def build_increment_clause(model: type[SQLModel]) -> str:
    """Return the clause that adds to every column of `model` outside its primary key."""
    table = get_table(model)
    key_names = table.primary_key.columns.keys()
    increments = [
        f"{column.name} = {table.name}.{column.name} + excluded.{column.name}"
        for column in table.columns
        if not column.primary_key
    ]
    return f"ON CONFLICT ({', '.join(key_names)}) DO UPDATE SET {', '.join(increments)}"


# SQL strings, because SQLAlchemy compiles `on_conflict_do_update` on every execution.
INCREMENT_CLAUSES = {model: build_increment_clause(model) for model in ROLLUP_MODELS}


class RollupChanges:
    """Collects the net effect of adding and subtracting orders, then saves it."""

    def __init__(self, business_id: UUID) -> None:
        self.business_id = business_id
        self.increments: dict[type[SQLModel], dict[tuple[Any, ...], Counter[str]]] = defaultdict(
            lambda: defaultdict(Counter)
        )

    def add_order(self, order: OrderBase, items: Iterable[OrderItemBase]) -> None:
        self._apply_order(order, items, sign=1)

    def subtract_order(self, order: OrderBase, items: Iterable[OrderItemBase]) -> None:
        self._apply_order(order, items, sign=-1)

    def build_writes(self) -> list[Write]:
        return [
            build_insert(model, self._list_rows(model), clause)
            for model, clause in INCREMENT_CLAUSES.items()
        ]

    def save(self, session: Session) -> None:
        execute_writes(session, self.build_writes())

    def _list_rows(self, model: type[SQLModel]) -> list[dict[str, Any]]:
        return [
            {"business_id": self.business_id, **dict(key), **increments}
            for key, increments in self.increments[model].items()
            if any(increments.values())
        ]

    def _get_increments(self, model: type[SQLModel], **key: Any) -> Counter[str]:
        return self.increments[model][tuple(key.items())]

    def _apply_order(self, order: OrderBase, items: Iterable[OrderItemBase], sign: int) -> None:
        is_revenue = order.status not in VOID_STATUSES
        is_unpaid = is_revenue and order.paid_at is None
        self._get_increments(
            OrderCounter, status=order.status, source=order.source, is_unpaid=is_unpaid
        ).update(order_count=sign)
        if not is_revenue:
            return

        day = get_local_date(order.created_at)
        self._get_increments(
            DailySales, day=day, currency=order.currency, source=order.source
        ).update(
            revenue=sign * order.total,
            order_count=sign,
            unpaid_amount=sign * order.total if is_unpaid else 0,
        )
        for item in items:
            if item.product_id is None:
                continue
            for period in get_args(Period):
                self._get_increments(
                    ProductSales,
                    period=period,
                    period_start=get_period_start(period, day),
                    product_id=item.product_id,
                    variation_id=item.get_stock_variation_id(),
                    currency=order.currency,
                ).update(unit_count=sign * item.qty, revenue=sign * item.qty * item.unit_price)
