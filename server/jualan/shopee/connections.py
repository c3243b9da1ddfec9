"""Connecting and disconnecting a shop, and the health of its connection."""

import logging
import secrets
from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

import httpx
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select, update

from jualan.database import begin_transaction, open_read_session
from jualan.encryption import hash_secret
from jualan.errors import ApiError
from jualan.periods import get_current_time
from jualan.shopee.models import ShopeeAuthorization, ShopeeConnection
from jualan.shopee.payloads import Tokens
from jualan.shopee.schemas import ShopeeCallback
from jualan.shopee.settings import get_partner
from jualan.shopee.tokens import build_token_columns
from jualan.shopee.transport import ShopeeError, call_api

logger = logging.getLogger(__name__)

STATE_LIFETIME = timedelta(minutes=30)
HISTORY_PERIOD = timedelta(days=30)

CallbackFailure = Literal["expired", "declined", "shop_in_use", "several_shops", "exchange_failed"]


class CallbackError(Exception):
    def __init__(self, failure: CallbackFailure) -> None:
        super().__init__(failure)
        self.failure = failure


class ShopeeNotConnectedError(ApiError):
    status_code = 409
    code = "shopee_not_connected"


def require_connection(session: Session, business_id: UUID) -> ShopeeConnection:
    get_partner()
    connection = session.get(ShopeeConnection, business_id)
    if connection is None or connection.needs_reconnect:
        raise ShopeeNotConnectedError("The business has no authorised Shopee shop.")
    return connection


def start_authorization(session: Session, business_id: UUID) -> str:
    """Return the address of Shopee's authorisation page."""
    partner, now = get_partner(), get_current_time()
    session.exec(delete(ShopeeAuthorization).where(col(ShopeeAuthorization.expires_at) <= now))
    state = secrets.token_urlsafe()
    session.add(
        ShopeeAuthorization(
            business_id=business_id, state_hash=hash_secret(state), expires_at=now + STATE_LIFETIME
        )
    )
    parameters = {
        "partner_id": str(partner.id),
        "auth_type": "seller",
        "redirect_uri": partner.callback_url,
        "response_type": "code",
        "state": state,
    }
    return str(httpx.URL(partner.authorization_url, params=parameters))


def consume_state(state: str) -> UUID:
    with begin_transaction() as session:
        business_id = session.scalar(
            delete(ShopeeAuthorization)
            .where(
                col(ShopeeAuthorization.state_hash) == hash_secret(state),
                col(ShopeeAuthorization.expires_at) > get_current_time(),
            )
            .returning(col(ShopeeAuthorization.business_id))
        )
    if business_id is None:
        raise CallbackError("expired")
    return business_id


def find_shop_business_id(shop_id: int) -> UUID | None:
    with open_read_session() as session:
        return session.exec(
            select(ShopeeConnection.business_id).where(ShopeeConnection.shop_id == shop_id)
        ).first()


def exchange_code(callback: ShopeeCallback) -> tuple[int, Tokens]:
    body = callback.model_dump(exclude={"state"}, exclude_none=True)
    try:
        tokens = call_api("auth/token/get", Tokens, body=body | {"partner_id": get_partner().id})
    except ShopeeError as error:
        logger.warning("Shopee code exchange failed: %s", error)
        raise CallbackError("exchange_failed") from error
    shop_ids = [callback.shop_id] if callback.shop_id else tokens.shop_id_list
    if len(shop_ids) != 1:
        raise CallbackError("several_shops")
    return shop_ids[0], tokens


def save_connection(session: Session, business_id: UUID, shop_id: int, tokens: Tokens) -> None:
    """Store the tokens. The same shop keeps its checkpoint, so the gap is imported as new sales."""
    # Shopee's times have whole seconds, and an order of this very second is not history.
    now = get_current_time().replace(microsecond=0)
    connection = session.get(ShopeeConnection, business_id, with_for_update=True)
    if connection and connection.shop_id != shop_id:
        session.delete(connection)
        session.flush()
        connection = None
    values = build_token_columns(tokens)
    values["next_poll_at"] = now
    if connection:
        connection.sqlmodel_update(values | {"needs_reconnect": False, "last_error_code": None})
    else:
        session.add(
            ShopeeConnection(
                business_id=business_id,
                shop_id=shop_id,
                connected_at=now,
                polled_until=now - HISTORY_PERIOD,
                **values,
            )
        )


def complete_authorization(callback: ShopeeCallback) -> UUID:
    """Connect the shop that the seller authorised, and return the business's id."""
    business_id = consume_state(callback.state)
    if not callback.code or not (callback.shop_id or callback.main_account_id):
        raise CallbackError("declined")
    # Checked before the exchange, which could invalidate the other business's tokens.
    if callback.shop_id and find_shop_business_id(callback.shop_id) not in (None, business_id):
        raise CallbackError("shop_in_use")
    shop_id, tokens = exchange_code(callback)
    try:
        with begin_transaction() as session:
            save_connection(session, business_id, shop_id, tokens)
    except IntegrityError as error:
        raise CallbackError("shop_in_use") from error
    return business_id


def disconnect_shop(session: Session, business_id: UUID) -> None:
    """Delete the tokens and the queue. Orders, products and listing links stay."""
    for model in (ShopeeConnection, ShopeeAuthorization):
        session.exec(delete(model).where(col(model.business_id) == business_id))


def update_connection(business_id: UUID, *conditions: Any, **values: Any) -> None:
    with begin_transaction() as session:
        session.exec(
            update(ShopeeConnection)
            .where(col(ShopeeConnection.business_id) == business_id, *conditions)
            .values(values)
        )


def record_success(business_id: UUID) -> None:
    update_connection(
        business_id,
        ~col(ShopeeConnection.needs_reconnect),
        last_synced_at=get_current_time(),
        last_error_code=None,
    )


def record_error(business_id: UUID, error: ShopeeError) -> None:
    logger.warning("Shopee call failed for business %s: %s", business_id, error)
    update_connection(
        business_id,
        ~col(ShopeeConnection.needs_reconnect),
        needs_reconnect=error.code == "shopee_authorization_ended",
        last_error_code=error.code,
        last_error_detail=error.detail,
        last_error_at=get_current_time(),
    )
