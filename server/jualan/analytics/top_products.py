from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, cast, func, select
from sqlmodel import col

from jualan.analytics.models import ProductSales
from jualan.analytics.schemas import TopProduct
from jualan.money import Currency
from jualan.periods import Period
from jualan.products.models import Product
from jualan.reads import read_pool
from jualan.statements import UNPREPARED

TOP_PRODUCT_COUNT = 5

UNIT_COUNT = func.sum(ProductSales.unit_count)
REVENUE = func.sum(ProductSales.revenue).filter(col(ProductSales.currency) == bindparam("currency"))
PRODUCT_TOTALS = (
    select(
        col(ProductSales.product_id),
        cast(UNIT_COUNT, BigInteger).label("unit_count"),
        cast(func.coalesce(REVENUE, 0), BigInteger).label("revenue"),
    )
    .where(
        col(ProductSales.business_id) == bindparam("business_id"),
        col(ProductSales.period) == bindparam("period"),
        col(ProductSales.period_start) == bindparam("start_date"),
    )
    .group_by(col(ProductSales.product_id))
    .having(UNIT_COUNT > 0)
    # Sorted here, so that only the leading products' names are read.
    .order_by(cast(UNIT_COUNT, BigInteger).desc())
    .subquery()
)
SELECT_TOP_PRODUCTS = (
    select(PRODUCT_TOTALS, col(Product.name))
    .where(
        col(Product.business_id) == bindparam("business_id"),
        col(Product.id) == PRODUCT_TOTALS.c.product_id,
    )
    .order_by(PRODUCT_TOTALS.c.unit_count.desc(), col(Product.name))
    .limit(TOP_PRODUCT_COUNT)
    .execution_options(**UNPREPARED)
)


async def fetch_top_products(
    business_id: UUID, period: Period, start_date: date, currency: Currency
) -> list[TopProduct]:
    parameters = {
        "business_id": business_id,
        "period": period,
        "start_date": start_date,
        "currency": currency,
    }
    rows = await read_pool.fetch_rows(SELECT_TOP_PRODUCTS, parameters)
    return [TopProduct.model_validate(row) for row in rows]
