from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jualan.auth.dependencies import CurrentMember, CurrentOwner
from jualan.customers import queries
from jualan.customers.schemas import (
    CustomerListQuery,
    CustomerPage,
    CustomerPublic,
    CustomerSuggestions,
)
from jualan.database import open_read_session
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
