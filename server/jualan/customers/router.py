from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool

from jualan.auth.dependencies import CurrentMember, CurrentOwner
from jualan.customers import queries
from jualan.customers.schemas import (
    CustomerListQuery,
    CustomerPage,
    CustomerPublic,
    CustomerSuggestions,
)
from jualan.database import open_read_session
from jualan.orders.listing import list_orders
from jualan.orders.schemas import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, OrderListQuery, OrderPage
from jualan.responses import build_json_response
from jualan.schemas import OptionalName

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("")
def list_customers(
    owner: CurrentOwner, query: Annotated[CustomerListQuery, Query()]
) -> CustomerPage:
    with open_read_session() as session:
        return queries.list_customers(session, owner.business_id, query)


@router.get("/suggestions")
def suggest_customers(member: CurrentMember, q: OptionalName = None) -> CustomerSuggestions:
    """Return the contact details of the most recent matching customers, for autofill."""
    with open_read_session() as session:
        return CustomerSuggestions(items=queries.suggest_customers(session, member.business_id, q))


@router.get("/{customer_id}")
def get_customer(owner: CurrentOwner, customer_id: UUID) -> CustomerPublic:
    with open_read_session() as session:
        return queries.get_customer(session, owner.business_id, customer_id)


@router.get("/{customer_id}/orders", response_model=OrderPage)
async def list_customer_orders(
    owner: CurrentOwner,
    customer_id: UUID,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """Return the customer's orders, newest first."""
    customer = await run_in_threadpool(get_customer, owner, customer_id)
    query = OrderListQuery(is_unpaid=False, starting_after=None, cursor=cursor, limit=limit)
    return build_json_response(await list_orders(owner.business_id, query, customer.phone_e164))
