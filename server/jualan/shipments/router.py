from http import HTTPStatus

from fastapi import APIRouter

from jualan.auth.dependencies import CurrentMember, CurrentOwner
from jualan.businesses.transaction import begin_business_transaction
from jualan.database import open_read_session
from jualan.shipments import accounts
from jualan.shipments.models import CourierProvider
from jualan.shipments.schemas import (
    CourierAccountList,
    CourierAccountPublic,
    CourierCredentialsWrite,
    TrackedCouriers,
)

router = APIRouter(prefix="/couriers", tags=["shipments"])


@router.get("/tracked")
def list_tracked_couriers(member: CurrentMember) -> TrackedCouriers:
    with open_read_session() as session:
        return TrackedCouriers(couriers=accounts.list_tracked_couriers(session, member.business_id))


@router.get("/accounts")
def list_courier_accounts(owner: CurrentOwner) -> CourierAccountList:
    with open_read_session() as session:
        return CourierAccountList(items=accounts.list_accounts(session, owner.business_id))


@router.put("/accounts/{provider}")
def save_courier_account(
    owner: CurrentOwner, provider: CourierProvider, request: CourierCredentialsWrite
) -> CourierAccountPublic:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        return accounts.save_credentials(transaction, provider, request.credentials)


@router.delete("/accounts/{provider}", status_code=HTTPStatus.NO_CONTENT)
def delete_courier_account(owner: CurrentOwner, provider: CourierProvider) -> None:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        accounts.delete_credentials(transaction, provider)
