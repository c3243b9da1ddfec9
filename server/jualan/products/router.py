from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from jualan.auth.dependencies import CurrentMember, CurrentOwner, MemberCaller
from jualan.businesses.transaction import begin_business_transaction
from jualan.database import open_read_session
from jualan.media.images import read_image
from jualan.media.storage import delete_media, store_photo
from jualan.products import queries, service, stock
from jualan.products.schemas import (
    ProductCreate,
    ProductList,
    ProductPublic,
    ProductWrite,
    StockAdjustment,
)
from jualan.responses import build_json_response
from jualan.schemas import OptionalName

router = APIRouter(prefix="/products", tags=["products"])


@router.get("", response_model=ProductList)
def list_products(member: CurrentMember, q: OptionalName = None) -> Response:
    with open_read_session() as session:
        return build_json_response(queries.list_products(session, member.business_id, q))


@router.get("/{product_id}")
def get_product(member: CurrentMember, product_id: UUID) -> ProductPublic:
    with open_read_session() as session:
        return queries.get_product(session, member.business_id, product_id)


@router.post("")
def create_product(owner: CurrentOwner, request: ProductCreate) -> ProductPublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        service.create_product(transaction, request)
        return queries.get_product(
            transaction.session, owner.business_id, request.id, include_deleted=True
        )


@router.put("/{product_id}")
def update_product(owner: CurrentOwner, product_id: UUID, request: ProductWrite) -> ProductPublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        service.update_product(transaction, product_id, request)
        return queries.get_product(transaction.session, owner.business_id, product_id)


@router.delete("/{product_id}")
def delete_product(owner: CurrentOwner, product_id: UUID) -> ProductPublic:
    """Return the product's tombstone. Past orders keep its name and price."""
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        service.delete_product(transaction, product_id)
        return queries.get_product(
            transaction.session, owner.business_id, product_id, include_deleted=True
        )


@router.post("/{product_id}/stock-adjustments")
def adjust_stock(owner: CurrentOwner, product_id: UUID, request: StockAdjustment) -> ProductPublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        stock.adjust_stock(transaction, product_id, request)
        return queries.get_product(transaction.session, owner.business_id, product_id)


@router.put("/{product_id}/image")
async def upload_product_image(
    owner: CurrentOwner, product_id: UUID, file: UploadFile
) -> ProductPublic:
    # An unknown product is refused before a file is written.
    await run_in_threadpool(get_product, owner, product_id)
    photo = await store_photo(owner.business_id, await run_in_threadpool(read_image, file))
    return await run_in_threadpool(replace_product_image, owner, product_id, *photo)


@router.delete("/{product_id}/image")
def delete_product_image(owner: CurrentOwner, product_id: UUID) -> ProductPublic:
    return replace_product_image(owner, product_id, None, None)


def replace_product_image(
    owner: MemberCaller, product_id: UUID, url: str | None, thumbnail_url: str | None
) -> ProductPublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        previous_urls = service.set_product_image(transaction, product_id, url, thumbnail_url)
        product = queries.get_product(transaction.session, owner.business_id, product_id)
    delete_media(owner.business_id, *previous_urls)
    return product
