from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, cast, func, select
from sqlmodel import Session, col

from jualan.errors import NotFoundError
from jualan.products.models import Product, Variation
from jualan.products.schemas import ProductPublic, VariationPublic
from jualan.responses import encode_object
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
IS_OWN_PRODUCT = col(Product.business_id) == bindparam("business_id")
SELECT_PRODUCTS = (
    select(cast(PRODUCT_JSON, Text).label("document")).select_from(Product).where(IS_OWN_PRODUCT)
)
SELECT_PRODUCT = SELECT_PRODUCTS.where(col(Product.id) == bindparam("product_id"))
SELECT_CATALOGUE = (
    SELECT_PRODUCTS.where(~col(Product.is_deleted))
    .order_by(func.lower(Product.name), col(Product.id))
    .execution_options(**UNPREPARED)
)
IS_LISTED_PRODUCT = col(Product.id) == any_(bindparam("product_ids", type_=ARRAY(Uuid)))
SEARCHED_TEXT = func.concat_ws(
    "\n",
    Product.name,
    Product.sku,
    Product.barcode,
    func.string_agg(func.concat_ws("\n", Variation.label, Variation.sku, Variation.barcode), "\n"),
)
SELECT_SEARCHED_TEXTS = (
    select(col(Product.id), SEARCHED_TEXT)
    .join(Variation)
    .where(IS_OWN_PRODUCT, ~col(Variation.is_deleted))
    .group_by(col(Product.business_id), col(Product.id))
    .execution_options(**UNPREPARED)
)


class ProductNotFoundError(NotFoundError):
    def __init__(self, product_id: UUID) -> None:
        super().__init__(f"Product {product_id} does not exist.")


def get_product(
    session: Session, business_id: UUID, product_id: UUID, *, include_deleted: bool = False
) -> ProductPublic:
    session.flush()
    parameters = {"business_id": business_id, "product_id": product_id}
    document: str | None = session.connection().scalar(SELECT_PRODUCT, parameters)
    product = ProductPublic.model_validate_json(document) if document else None
    if product is None or (product.is_deleted and not include_deleted):
        raise ProductNotFoundError(product_id)
    return product


def search_product_ids(session: Session, business_id: UUID, query: str) -> list[UUID]:
    folded_query = fold_text(query)
    rows = session.connection().execute(SELECT_SEARCHED_TEXTS, {"business_id": business_id})
    return [product_id for product_id, text in rows if folded_query in fold_text(text)]


def list_products(session: Session, business_id: UUID, query: str | None) -> str:
    """Return the JSON of a `ProductList`."""
    statement = SELECT_CATALOGUE
    parameters: dict[str, Any] = {"business_id": business_id}
    if query:
        statement = statement.where(IS_LISTED_PRODUCT)
        parameters["product_ids"] = search_product_ids(session, business_id, query)
    return encode_object({"items": session.connection().scalars(statement, parameters).all()})
