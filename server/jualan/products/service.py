from uuid import UUID

from sqlmodel import col, or_, select

from jualan.businesses.transaction import BusinessTransaction
from jualan.errors import InvalidFieldError
from jualan.money import CURRENCY_BY_COUNTRY
from jualan.products.models import Product, Variation
from jualan.products.queries import ProductNotFoundError
from jualan.products.schemas import ProductCreate, ProductWrite, VariationWrite
from jualan.products.stock import apply_movement, save_movements

PRODUCT_FIELDS = {"name", "sku", "barcode", "base_price", "low_stock_threshold", "active"}
VARIATION_FIELDS = {"label", "price", "sku", "barcode"}


def load_product(transaction: BusinessTransaction, product_id: UUID) -> Product:
    product = transaction.session.get(Product, (transaction.business.id, product_id))
    if product is None or product.is_deleted:
        raise ProductNotFoundError(product_id)
    return product


def stamp_product(transaction: BusinessTransaction, product: Product) -> None:
    product.revision = transaction.business.revision
    product.updated_at = transaction.now
    transaction.add_event("product.updated", product.id)


def create_product(transaction: BusinessTransaction, request: ProductCreate) -> None:
    business = transaction.business
    if transaction.session.get(Product, (business.id, request.id)):
        return
    product = Product(
        business_id=business.id,
        id=request.id,
        currency=request.currency or CURRENCY_BY_COUNTRY[business.default_country],
        **request.model_dump(include=PRODUCT_FIELDS),
    )
    stamp_product(transaction, product)
    transaction.session.add(product)
    save_variations(transaction, product, request)


def update_product(
    transaction: BusinessTransaction, product_id: UUID, request: ProductWrite
) -> None:
    product = load_product(transaction, product_id)
    product.sqlmodel_update(request.model_dump(include=PRODUCT_FIELDS))
    product.currency = request.currency or product.currency
    stamp_product(transaction, product)
    save_variations(transaction, product, request)


def list_requested_variations(product_id: UUID, request: ProductWrite) -> list[VariationWrite]:
    """Return the request's variations, or the default variation if it has none."""
    default = VariationWrite.model_construct(id=product_id, label="", stock=request.stock)
    return request.variations or [default]


def save_variations(
    transaction: BusinessTransaction, product: Product, request: ProductWrite
) -> None:
    """Make the product's variations match `request`. An existing variation keeps its stock."""
    session = transaction.session
    requested = list_requested_variations(product.id, request)
    requested_ids = {variation.id for variation in requested}
    stored = session.exec(
        select(Variation).where(
            Variation.business_id == product.business_id,
            or_(Variation.product_id == product.id, col(Variation.id).in_(requested_ids)),
        )
    ).all()
    for variation in stored:
        if variation.product_id != product.id:
            raise InvalidFieldError("variations", f"id {variation.id} belongs to another product")

    variations_by_id = {variation.id: variation for variation in stored}
    movements = []
    for position, variation_request in enumerate(requested):
        variation = variations_by_id.get(variation_request.id) or Variation(
            business_id=product.business_id, id=variation_request.id, product_id=product.id
        )
        is_new = variation.is_deleted or variation.id not in variations_by_id
        if is_new and (stock := variation_request.stock) is not None:
            movements.append(apply_movement(transaction, variation, "opening", stock))
        variation.sqlmodel_update(variation_request.model_dump(include=VARIATION_FIELDS))
        variation.position = position
        variation.is_deleted = False
        session.add(variation)

    for variation in stored:
        if variation.id not in requested_ids and not variation.is_deleted:
            variation.is_deleted = True
            if (stock := variation.stock) is not None:
                movements.append(apply_movement(transaction, variation, "untrack", -stock))
    session.flush()
    save_movements(transaction, movements)


def set_product_image(
    transaction: BusinessTransaction, product_id: UUID, url: str | None, thumbnail_url: str | None
) -> list[str | None]:
    """Set the product's picture and return the addresses of the files that it replaces."""
    product = load_product(transaction, product_id)
    previous_urls = [product.image_url, product.thumbnail_url]
    product.image_url = url
    product.thumbnail_url = thumbnail_url
    stamp_product(transaction, product)
    return previous_urls


def delete_product(transaction: BusinessTransaction, product_id: UUID) -> None:
    product = transaction.session.get(Product, (transaction.business.id, product_id))
    if product is None:
        raise ProductNotFoundError(product_id)
    product.is_deleted = True
    stamp_product(transaction, product)
