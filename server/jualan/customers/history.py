"""A customer's orders, addressed by the customer's id so that no URL holds a phone number."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool

from jualan.auth.dependencies import CurrentOwner
from jualan.customers.router import get_customer
from jualan.orders.listing import list_orders
from jualan.orders.schemas import MAX_PAGE_SIZE, OrderListQuery, OrderPage
from jualan.responses import build_json_response

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("/{customer_id}/orders", response_model=OrderPage)
async def list_customer_orders(
    owner: CurrentOwner,
    customer_id: UUID,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
) -> Response:
    """Return the customer's orders, newest first."""
    customer = await run_in_threadpool(get_customer, owner, customer_id)
    query = OrderListQuery(is_unpaid=False, starting_after=None, cursor=cursor, limit=limit)
    return build_json_response(await list_orders(owner.business_id, query, customer.phone_e164))
