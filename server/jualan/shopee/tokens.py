from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlmodel import Session, select

from jualan.database import begin_transaction, open_read_session
from jualan.encryption import decrypt_secret, encrypt_secret
from jualan.periods import get_current_time
from jualan.shopee.models import ShopeeConnection
from jualan.shopee.payloads import Tokens
from jualan.shopee.settings import get_partner
from jualan.shopee.transport import ShopAccess, ShopeeError, call_api

REFRESH_MARGIN = timedelta(minutes=10)


def build_token_columns(tokens: Tokens) -> dict[str, Any]:
    return {
        "encrypted_access_token": encrypt_secret(tokens.access_token),
        "encrypted_refresh_token": encrypt_secret(tokens.refresh_token),
        "access_token_expires_at": get_current_time() + timedelta(seconds=tokens.expire_in),
    }


def load_active_connection(
    session: Session, business_id: UUID, *, should_lock: bool = False
) -> ShopeeConnection:
    statement = select(ShopeeConnection).where(ShopeeConnection.business_id == business_id)
    if should_lock:
        # FOR NO KEY UPDATE lets a push insert its queue row while the lock is held.
        statement = statement.with_for_update(key_share=True)
    connection = session.exec(statement).first()
    if connection is None or connection.needs_reconnect:
        raise ShopeeError("shopee_authorization_ended", "not_connected")
    return connection


def read_access(connection: ShopeeConnection) -> ShopAccess:
    return ShopAccess(decrypt_secret(connection.encrypted_access_token), connection.shop_id)


def get_access(business_id: UUID) -> ShopAccess:
    with open_read_session() as session:
        connection = load_active_connection(session, business_id)
    access = read_access(connection)
    if connection.access_token_expires_at - get_current_time() > REFRESH_MARGIN:
        return access
    return refresh_access(business_id, access)


def refresh_access(business_id: UUID, stale_access: ShopAccess) -> ShopAccess:
    """Replace `stale_access`, unless another task already has.

    The refresh token works once. The row lock admits one refresh at a time, and the new pair is
    committed before any other work, so that a later failure or crash cannot lose it.
    """
    with begin_transaction() as session:
        connection = load_active_connection(session, business_id, should_lock=True)
        if read_access(connection) == stale_access:
            body = {
                "refresh_token": decrypt_secret(connection.encrypted_refresh_token),
                "partner_id": get_partner().id,
                "shop_id": connection.shop_id,
            }
            tokens = call_api("auth/access_token/get", Tokens, body=body)
            connection.sqlmodel_update(build_token_columns(tokens))
    return read_access(connection)
