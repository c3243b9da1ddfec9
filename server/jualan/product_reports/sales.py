from collections import Counter
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from jualan.analytics.models import ProductSales
from jualan.money import Currency
from jualan.periods import get_current_time, get_local_date
from jualan.product_reports.schemas import (
    CurrencyRevenue,
    DaySales,
    ProductSalesReport,
    UnitSales,
    VariationSales,
)
from jualan.products.queries import get_product

REPORT_DAY_COUNT = 14


def sum_sales(rows: Sequence[ProductSales], currency: Currency) -> UnitSales:
    return UnitSales(
        unit_count=sum(row.unit_count for row in rows),
        revenue=sum(row.revenue for row in rows if row.currency == currency),
    )


def sum_other_currencies(rows: Sequence[ProductSales], currency: Currency) -> list[CurrencyRevenue]:
    revenues: Counter[Currency] = Counter()
    for row in rows:
        if row.currency != currency and row.unit_count:
            revenues[row.currency] += row.revenue
    return [CurrencyRevenue(currency=key, revenue=value) for key, value in revenues.most_common()]


def get_product_sales(session: Session, business_id: UUID, product_id: UUID) -> ProductSalesReport:
    product = get_product(session, business_id, product_id)
    today = get_local_date(get_current_time())
    dates = [today - timedelta(days=age) for age in reversed(range(REPORT_DAY_COUNT))]
    rows = session.exec(
        select(ProductSales).where(
            ProductSales.business_id == business_id,
            ProductSales.period == "day",
            # Unlike a range, a list of dates lets the primary key narrow the scan to the product.
            col(ProductSales.period_start).in_(dates),
            ProductSales.product_id == product_id,
        )
    ).all()

    variations = []
    for variation in product.variations:
        sales = sum_sales(
            [row for row in rows if row.variation_id == variation.id], product.currency
        )
        variations.append(VariationSales(variation_id=variation.id, **dict(sales)))
    days = []
    for date in dates:
        sales = sum_sales([row for row in rows if row.period_start == date], product.currency)
        days.append(DaySales(date=date, **dict(sales)))
    return ProductSalesReport(
        currency=product.currency,
        other_currencies=sum_other_currencies(rows, product.currency),
        variations=variations,
        days=days,
        **dict(sum_sales(rows, product.currency)),
    )
