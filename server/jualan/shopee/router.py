from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Header, Query, Response
from fastapi.responses import HTMLResponse

from jualan.auth.dependencies import CurrentOwner
from jualan.businesses.transaction import begin_business_transaction
from jualan.database import begin_transaction, open_read_session
from jualan.middleware.body_limit import RawBody
from jualan.periods import get_current_time
from jualan.schemas import Code, OptionalCode
from jualan.shopee import connections, listings, pushes, queries, sync
from jualan.shopee.callback_page import render_callback_page
from jualan.shopee.order_queue import enqueue_unfinished_orders
from jualan.shopee.product_import import request_product_import
from jualan.shopee.schemas import (
    ShopeeAuthorizationPublic,
    ShopeeCallback,
    ShopeeListingLink,
    ShopeeListingPage,
    ShopeeStatus,
)
from jualan.shopee.settings import CALLBACK_PATH, PUSH_PATH

router = APIRouter(tags=["shopee"])


@router.get("/channels/shopee")
def get_shopee_status(owner: CurrentOwner) -> ShopeeStatus:
    with open_read_session() as session:
        return queries.get_status(session, owner.business_id)


@router.post("/channels/shopee/authorization")
def start_shopee_authorization(owner: CurrentOwner) -> ShopeeAuthorizationPublic:
    """Connect or reconnect: the app opens the returned address in the browser."""
    with begin_transaction() as session:
        url = connections.start_authorization(session, owner.business_id)
    return ShopeeAuthorizationPublic(url=url)


@router.get(CALLBACK_PATH, include_in_schema=False)
def complete_shopee_authorization(
    callback: Annotated[ShopeeCallback, Query()], background_tasks: BackgroundTasks
) -> HTMLResponse:
    try:
        business_id = connections.complete_authorization(callback)
    except connections.CallbackError as error:
        return render_callback_page(error.failure)
    background_tasks.add_task(sync.sync_shop, business_id)
    return render_callback_page()


@router.delete("/channels/shopee")
def disconnect_shopee(owner: CurrentOwner) -> ShopeeStatus:
    with begin_transaction() as session:
        connections.disconnect_shop(session, owner.business_id)
        return queries.get_status(session, owner.business_id)


@router.post("/channels/shopee/sync", status_code=HTTPStatus.ACCEPTED)
def sync_shopee(owner: CurrentOwner, background_tasks: BackgroundTasks) -> ShopeeStatus:
    """Poll now, and retry the orders that were not imported."""
    with begin_transaction() as session:
        connections.require_connection(session, owner.business_id).next_poll_at = get_current_time()
        enqueue_unfinished_orders(session, owner.business_id)
        background_tasks.add_task(sync.sync_shop, owner.business_id)
        return queries.get_status(session, owner.business_id)


@router.post("/channels/shopee/product-import", status_code=HTTPStatus.ACCEPTED)
def import_shopee_products(owner: CurrentOwner, background_tasks: BackgroundTasks) -> ShopeeStatus:
    """Start the import. `productImport` in the status reports its progress."""
    with begin_transaction() as session:
        connections.require_connection(session, owner.business_id)
        request_product_import(session, owner.business_id)
        background_tasks.add_task(sync.import_due_products, owner.business_id)
        return queries.get_status(session, owner.business_id)


@router.get("/channels/shopee/unmatched-listings")
def list_unmatched_shopee_listings(
    owner: CurrentOwner, cursor: OptionalCode = None
) -> ShopeeListingPage:
    with open_read_session() as session:
        return queries.list_unmatched_listings(session, owner.business_id, cursor)


@router.put("/channels/shopee/listings/{listing_id}/link", status_code=HTTPStatus.NO_CONTENT)
def link_shopee_listing(owner: CurrentOwner, listing_id: Code, request: ShopeeListingLink) -> None:
    """Link the listing, and with it every existing and future order line that has no product."""
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        listings.link_listing(transaction, listing_id, request)


@router.post(PUSH_PATH, include_in_schema=False)
def receive_shopee_push(
    body: RawBody,
    background_tasks: BackgroundTasks,
    authorization: Annotated[str, Header()] = "",
) -> Response:
    """Shopee counts a response with a body, even `null`, as a failed delivery."""
    push = pushes.parse_push(body)
    # A message without a shop, such as the console's test push, has no effect and may be unsigned.
    if shop_id := push.get_shop_id():
        pushes.verify_push(body, authorization)
        business_id = pushes.store_push(shop_id, push.data.ordersn)
        if business_id and push.data.ordersn:
            background_tasks.add_task(sync.import_due_orders, business_id, push.data.ordersn)
    return Response()
