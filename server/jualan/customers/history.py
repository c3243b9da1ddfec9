"""A customer's orders, addressed by the customer's id so that no URL holds a phone number."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from jualan.auth.dependencies import CurrentOwner
from jualan.customers.queries import get_customer
from jualan.database import open_read_session
from jualan.orders.listing import list_orders
from jualan.orders.schemas import MAX_PAGE_SIZE, OrderListQuery, OrderPage
from jualan.responses import build_json_response

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("/{customer_id}/orders", response_model=OrderPage)
def list_customer_orders(
    owner: CurrentOwner,
    customer_id: UUID,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
) -> Response:
    """Return the customer's orders, newest first."""
    with open_read_session() as session:
        customer = get_customer(session, owner.business_id, customer_id)
        query = OrderListQuery(
            is_unpaid=False,
            starting_after=None,
            cursor=cursor,
            limit=limit,
        )
        return build_json_response(
            list_orders(session, owner.business_id, query, customer.phone_e164)
        )
