"""A business's courier credentials."""

import json
import re
from uuid import UUID

from sqlmodel import Session, col, delete, func, select, update

from jualan.businesses.transaction import BusinessTransaction
from jualan.encryption import encrypt_secret
from jualan.errors import InvalidFieldError
from jualan.orders.models import Order
from jualan.shipments.couriers.adapter import CourierAdapter
from jualan.shipments.couriers.registry import ADAPTERS
from jualan.shipments.models import CourierAccount, CourierProvider, Shipment
from jualan.shipments.schemas import CourierAccountPublic, CredentialFieldPublic

OPEN_ORDER_STATUSES = ("new", "pending", "in_transit")
# Some values are sent in HTTP headers.
TEXT_CREDENTIAL = re.compile(r"[ -~]{1,256}")
NUMERIC_CREDENTIAL = re.compile(r"[0-9]{1,19}")


def validate_credentials(adapter: CourierAdapter, values: dict[str, str]) -> dict[str, str]:
    """Return the values of the adapter's credential fields."""
    for field in adapter.credential_fields:
        field_path, value = f"credentials.{field.name}", values.get(field.name)
        if not value:
            raise InvalidFieldError(field_path, "is required")
        if field.is_numeric and not NUMERIC_CREDENTIAL.fullmatch(value):
            raise InvalidFieldError(field_path, "must be 1 to 19 digits")
        if not TEXT_CREDENTIAL.fullmatch(value):
            raise InvalidFieldError(field_path, "must be 1 to 256 printable ASCII characters")
    return {field.name: values[field.name] for field in adapter.credential_fields}


def build_public_account(
    provider: CourierProvider, account: CourierAccount | None
) -> CourierAccountPublic:
    adapter = ADAPTERS[provider]
    return CourierAccountPublic(
        provider=provider,
        couriers=list(adapter.couriers),
        fields=[CredentialFieldPublic.model_validate(field) for field in adapter.credential_fields],
        saved_at=account.saved_at if account else None,
        error_code=account.error_code if account else None,
        error_at=account.error_at if account else None,
    )


def list_accounts(session: Session, business_id: UUID) -> list[CourierAccountPublic]:
    rows = session.exec(select(CourierAccount).filter_by(business_id=business_id))
    accounts = {account.provider: account for account in rows}
    return [build_public_account(provider, accounts.get(provider)) for provider in ADAPTERS]


def list_tracked_couriers(session: Session, business_id: UUID) -> list[str]:
    accounts = list_accounts(session, business_id)
    return [courier for account in accounts if account.saved_at for courier in account.couriers]


def schedule_open_shipments(transaction: BusinessTransaction, adapter: CourierAdapter) -> None:
    # GREATEST ignores NULL, so a shipment that was never fetched is due now.
    next_check_at = func.greatest(
        transaction.now, col(Shipment.last_checked_at) + adapter.get_poll_interval()
    )
    transaction.session.exec(
        update(Shipment)
        .where(
            col(Order.business_id) == transaction.business.id,
            col(Order.status).in_(OPEN_ORDER_STATUSES),
            col(Order.source) != "shopee",
            col(Shipment.business_id) == Order.business_id,
            col(Shipment.order_id) == Order.id,
            col(Shipment.courier).in_(adapter.couriers),
            col(Shipment.status) != "delivered",
        )
        .values(next_check_at=next_check_at),
        execution_options={"synchronize_session": False},
    )


def save_credentials(
    transaction: BusinessTransaction, provider: CourierProvider, values: dict[str, str]
) -> CourierAccountPublic:
    adapter = ADAPTERS[provider]
    session, business_id = transaction.session, transaction.business.id
    credentials = validate_credentials(adapter, values)
    previous_account = session.get(CourierAccount, (business_id, provider), with_for_update=True)
    account = session.merge(
        CourierAccount(
            business_id=business_id,
            provider=provider,
            encrypted_credentials=encrypt_secret(json.dumps(credentials)),
            saved_at=transaction.now,
            next_request_at=transaction.now,
            lease_expires_at=previous_account.lease_expires_at if previous_account else None,
        )
    )
    schedule_open_shipments(transaction, adapter)
    transaction.add_event("business.updated", business_id)
    return build_public_account(provider, account)


def delete_credentials(transaction: BusinessTransaction, provider: CourierProvider) -> None:
    business_id = transaction.business.id
    transaction.session.exec(
        delete(CourierAccount).filter_by(business_id=business_id, provider=provider)
    )
    transaction.add_event("business.updated", business_id)
