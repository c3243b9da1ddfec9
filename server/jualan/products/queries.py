from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, cast, func, select
from sqlmodel import Session, col

from jualan.errors import NotFoundError
from jualan.products.models import Product, Variation
from jualan.products.schemas import ProductPublic, VariationPublic
from jualan.responses import encode_page
from jualan.statements import UNPREPARED, select_json_array, select_json_object
from jualan.tables import get_table
from jualan.text import fold_text

VARIATIONS = (
    select(select_json_object(VariationPublic, get_table(Variation)))
    .select_from(Variation)
    .where(
        col(Variation.business_id) == Product.business_id,
        col(Variation.product_id) == Product.id,
        ~col(Variation.is_deleted),
    )
    .order_by(col(Variation.position))
    .correlate(Product)
)
PRODUCT_JSON = select_json_object(
    ProductPublic, get_table(Product), variations=select_json_array(VARIATIONS)
)
SELECT_PRODUCTS = select(cast(PRODUCT_JSON, Text)).select_from(Product)


def select_products(business_id: UUID) -> Select[Any]:
    return SELECT_PRODUCTS.where(col(Product.business_id) == business_id)


def fetch_products(session: Session, statement: Select[Any]) -> list[ProductPublic]:
    session.flush()
    documents = session.connection().scalars(statement, execution_options=UNPREPARED)
    return [ProductPublic.model_validate_json(document) for document in documents]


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


def list_products(session: Session, business_id: UUID, query: str | None) -> str:
    """Return the JSON of a `ProductList`."""
    statement = (
        select_products(business_id)
        .where(~col(Product.is_deleted))
        .order_by(func.lower(Product.name), col(Product.id))
    )
    documents = session.connection().scalars(statement, execution_options=UNPREPARED).all()
    if query:
        folded_query = fold_text(query)
        documents = [
            document
            for document in documents
            if matches_query(ProductPublic.model_validate_json(document), folded_query)
        ]
    return encode_page(documents)
