from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlmodel import Session, col

from jualan.errors import NotFoundError
from jualan.products.models import Product, Variation
from jualan.products.schemas import ProductPublic
from jualan.tables import get_table, select_json_array
from jualan.text import fold_text

SELECT_PRODUCTS = select(
    get_table(Product),
    select_json_array(
        Variation,
        Variation.business_id == Product.business_id,
        Variation.product_id == Product.id,
        ~col(Variation.is_deleted),
        order_by=Variation.position,
    ).label("variations"),
)


def select_products(business_id: UUID) -> Select[Any]:
    return SELECT_PRODUCTS.where(col(Product.business_id) == business_id)


def fetch_products(session: Session, statement: Select[Any]) -> list[ProductPublic]:
    session.flush()
    rows = session.connection().execute(statement)
    return [ProductPublic.model_validate(row._asdict()) for row in rows]


def get_product(
    session: Session, business_id: UUID, product_id: UUID, *, include_deleted: bool = False
) -> ProductPublic:
    statement = select_products(business_id).where(col(Product.id) == product_id)
    products = fetch_products(session, statement)
    if not products or (products[0].is_deleted and not include_deleted):
        raise NotFoundError(f"Product {product_id} does not exist.")
    return products[0]


def matches_query(product: ProductPublic, folded_query: str) -> bool:
    texts = [product.name, product.sku, product.barcode]
    for variation in product.variations:
        texts += [variation.label, variation.sku, variation.barcode]
    return any(folded_query in fold_text(text) for text in texts if text)


def list_products(session: Session, business_id: UUID, query: str | None) -> list[ProductPublic]:
    statement = (
        select_products(business_id)
        .where(~col(Product.is_deleted))
        .order_by(func.lower(Product.name), col(Product.id))
    )
    products = fetch_products(session, statement)
    if not query:
        return products
    folded_query = fold_text(query)
    return [product for product in products if matches_query(product, folded_query)]
