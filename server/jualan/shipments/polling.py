"""Fetches due shipments' timelines: claim, fetch outside any transaction, then store."""

import json
import logging
import time
from dataclasses import dataclass
from datetime import timedelta

import httpx
from pydantic import ValidationError
from sqlalchemy import and_, case, exists, or_
from sqlmodel import col, select, update

from jualan.businesses.models import Business
from jualan.businesses.transaction import BusinessTransaction, begin_business_transaction
from jualan.database import begin_transaction, open_read_session
from jualan.encryption import decrypt_secret, encrypt_secret
from jualan.money import Country
from jualan.orders.records import load_order
from jualan.orders.status import COURIER_ACTOR, complete_delivered_order
from jualan.orders.transitions import VOID_STATUSES
from jualan.periods import get_current_time
from jualan.shipments.couriers.adapter import AccessToken, CourierError, TrackingRequest
from jualan.shipments.couriers.registry import ADAPTERS, PROVIDER_BY_COURIER
from jualan.shipments.couriers.scans import Scan, build_timeline, is_tracking_final
from jualan.shipments.models import CourierAccount, CourierErrorCode, Shipment
from jualan.shipments.timeline import save_timeline

logger = logging.getLogger(__name__)

# Longer than the slowest fetch, which is four requests that each approach the timeout.
LEASE_DURATION = timedelta(minutes=3)
MAX_UNREACHABLE_BACKOFF = timedelta(minutes=5)
# Counted from the order's last status change. It ends the polling of a mistyped tracking number.
MAX_TRACKING_DURATION = timedelta(days=60)
# A run starts no fetch after this, so that slow couriers do not occupy every worker process.
MAX_RUN_SECONDS = 10

IS_SHIPMENT_ACCOUNT = and_(
    col(CourierAccount.business_id) == Shipment.business_id,
    col(CourierAccount.provider) == case(PROVIDER_BY_COURIER, value=col(Shipment.courier)),
)


@dataclass(frozen=True)
class Claim:
    shipment: Shipment
    account: CourierAccount
    business_country: Country


def unschedule_untracked_shipments() -> None:
    """Clear `next_check_at` where no credentials exist. Saving credentials sets it again."""
    conditions = (
        col(Shipment.next_check_at) <= get_current_time(),
        ~exists().where(IS_SHIPMENT_ACCOUNT),
    )
    with open_read_session() as session:
        business_ids = session.exec(
            select(Shipment.business_id).where(*conditions).distinct()
        ).all()
    for business_id in business_ids:
        with begin_business_transaction(business_id, COURIER_ACTOR) as transaction:
            transaction.session.exec(
                update(Shipment)
                .where(col(Shipment.business_id) == business_id, *conditions)
                .values(next_check_at=None),
                execution_options={"synchronize_session": False},
            )


def claim_due_shipment() -> Claim | None:
    """Lease an account and reschedule its shipment first, so a crash causes no early repeat."""
    now = get_current_time()
    lease_expires_at = col(CourierAccount.lease_expires_at)
    with begin_transaction() as session:
        row = session.exec(
            select(Shipment, CourierAccount)
            .join(CourierAccount, IS_SHIPMENT_ACCOUNT)
            .where(
                col(Shipment.next_check_at) <= now,
                CourierAccount.next_request_at <= now,
                or_(lease_expires_at.is_(None), lease_expires_at <= now),
            )
            .order_by(col(Shipment.next_check_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        ).first()
        if row is None:
            return None
        shipment, account = row
        shipment.next_check_at = now + ADAPTERS[account.provider].get_poll_interval()
        account.lease_expires_at = now + LEASE_DURATION
        return Claim(
            shipment, account, session.get_one(Business, account.business_id).default_country
        )


def build_tracking_request(claim: Claim) -> TrackingRequest:
    request = TrackingRequest(
        claim.shipment.courier,
        "".join(claim.shipment.tracking_number.split()),
        claim.business_country,
        json.loads(decrypt_secret(claim.account.encrypted_credentials)),
    )
    if encrypted_token := claim.account.encrypted_access_token:
        request.access_token = AccessToken.model_validate_json(decrypt_secret(encrypted_token))
    return request


def release_account(
    transaction: BusinessTransaction,
    claim: Claim,
    access_token: AccessToken | None,
    error_code: CourierErrorCode | None,
) -> None:
    provider = claim.account.provider
    account = transaction.session.get(CourierAccount, (transaction.business.id, provider))
    if account is None:
        return
    account.lease_expires_at = None
    if account.encrypted_credentials != claim.account.encrypted_credentials:
        # The outcome belongs to credentials that the owner has since replaced.
        return

    adapter = ADAPTERS[provider]
    delay = adapter.get_poll_interval() if error_code else adapter.request_interval
    if error_code == "unreachable":
        delay = min(delay, MAX_UNREACHABLE_BACKOFF)
    account.next_request_at = transaction.now + delay
    account.error_code = error_code
    account.error_at = transaction.now if error_code else None
    account.encrypted_access_token = (
        encrypt_secret(access_token.model_dump_json()) if access_token else None
    )


def store_scans(transaction: BusinessTransaction, claim: Claim, scans: list[Scan] | None) -> None:
    """Store the outcome of a fetch. `scans` is None if it failed, which keeps the timeline."""
    record = load_order(transaction, claim.shipment.order_id)
    if record.shipment is None or record.shipment.id != claim.shipment.id:
        # The tracking number was changed during the fetch.
        return
    if scans is not None:
        save_timeline(transaction, record, build_timeline(scans))
        complete_delivered_order(transaction, record)
    if (
        is_tracking_final(scans or [])
        or record.order.status in VOID_STATUSES
        or record.order.status_changed_at + MAX_TRACKING_DURATION < transaction.now
    ):
        record.shipment.next_check_at = None


def poll_shipment(client: httpx.Client, claim: Claim) -> None:
    provider = claim.account.provider
    request = build_tracking_request(claim)
    scans: list[Scan] | None = None
    error_code: CourierErrorCode | None = None
    try:
        scans = ADAPTERS[provider].fetch_scans(client, request)
    except (CourierError, httpx.HTTPError, ValidationError) as error:
        error_code = error.code if isinstance(error, CourierError) else "unreachable"
        logger.warning("Request to %s failed: %s (%s)", provider, error_code, type(error).__name__)
    with begin_business_transaction(claim.account.business_id, COURIER_ACTOR) as transaction:
        release_account(transaction, claim, request.access_token, error_code)
        store_scans(transaction, claim, scans)


def poll_due_shipments(client: httpx.Client) -> None:
    unschedule_untracked_shipments()
    deadline = time.monotonic() + MAX_RUN_SECONDS
    while time.monotonic() < deadline and (claim := claim_due_shipment()):
        poll_shipment(client, claim)
