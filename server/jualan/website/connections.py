"""Keys and secrets, and the checks of a delivery against them."""

import hmac
import secrets
from base64 import b64encode
from typing import get_args
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, delete, select, update

from jualan.businesses.transaction import BusinessTransaction
from jualan.database import begin_transaction, open_read_session
from jualan.encryption import decrypt_secret, encrypt_secret, hash_secret
from jualan.errors import UnauthorizedError
from jualan.periods import get_current_time
from jualan.reads import read_pool
from jualan.website.models import WebsiteConnection, WebsitePlatform
from jualan.website.schemas import WebsiteConnectionPublic

# Without I, L, O and U, which are misread. 20 characters hold 100 bits.
KEY_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
KEY_GROUP_COUNT, KEY_GROUP_LENGTH = 5, 4
SECRET_BYTE_COUNT = 20
SELECT_KEY_BUSINESS_ID = select(WebsiteConnection.business_id).where(
    WebsiteConnection.key_hash == bindparam("key_hash")
)


class InvalidBusinessKeyError(UnauthorizedError):
    code = "invalid_business_key"


class InvalidSignatureError(UnauthorizedError):
    code = "invalid_signature"


def hash_key(key: str) -> str:
    return hash_secret(key.strip().replace("-", "").upper())


def ensure_connection(
    transaction: BusinessTransaction, platform: WebsitePlatform
) -> WebsiteConnection:
    session, business_id = transaction.session, transaction.business.id
    connection = session.get(WebsiteConnection, (business_id, platform)) or WebsiteConnection(
        business_id=business_id, platform=platform, connected_at=transaction.now
    )
    session.add(connection)
    return connection


def replace_key(transaction: BusinessTransaction) -> str:
    key = "-".join(
        "".join(secrets.choice(KEY_ALPHABET) for _ in range(KEY_GROUP_LENGTH))
        for _ in range(KEY_GROUP_COUNT)
    )
    ensure_connection(transaction, "custom").key_hash = hash_key(key)
    return key


def save_secret(transaction: BusinessTransaction, platform: WebsitePlatform, secret: str) -> None:
    connection = ensure_connection(transaction, platform)
    connection.encrypted_secret = encrypt_secret(secret)
    connection.signature_failed_at = None


def replace_woocommerce_secret(transaction: BusinessTransaction) -> str:
    # Letters and digits only, because WooCommerce HTML-decodes the secret before signing.
    secret = secrets.token_hex(SECRET_BYTE_COUNT)
    save_secret(transaction, "woocommerce", secret)
    return secret


def delete_connection(transaction: BusinessTransaction, platform: WebsitePlatform) -> None:
    transaction.session.exec(
        delete(WebsiteConnection).filter_by(business_id=transaction.business.id, platform=platform)
    )


def build_webhook_url(server_url: str, business_id: UUID, platform: WebsitePlatform) -> str:
    path = "website" if platform == "custom" else f"{platform}/{business_id}"
    return f"{server_url.rstrip('/')}/webhooks/{path}"


def list_connections(
    session: Session, business_id: UUID, server_url: str
) -> list[WebsiteConnectionPublic]:
    rows = session.exec(select(WebsiteConnection).filter_by(business_id=business_id))
    stored_fields = {row.platform: row.model_dump() for row in rows}
    return [
        WebsiteConnectionPublic.model_validate(
            stored_fields.get(platform, {"platform": platform})
            | {"webhook_url": build_webhook_url(server_url, business_id, platform)}
        )
        for platform in get_args(WebsitePlatform)
    ]


async def authenticate_key(key: str) -> UUID:
    """Return the id of the key's business."""
    rows = await read_pool.fetch_rows(SELECT_KEY_BUSINESS_ID, {"key_hash": hash_key(key)})
    if not rows:
        raise InvalidBusinessKeyError("The X-Business-Key header must hold the current key.")
    business_id: UUID = rows[0].business_id
    return business_id


def calculate_signature(secret: str, body: bytes) -> bytes:
    return b64encode(hmac.digest(secret.encode(), body, "sha256"))


def verify_signature(
    business_id: UUID, platform: WebsitePlatform, body: bytes, signature: str
) -> None:
    with open_read_session() as session:
        connection = session.get(WebsiteConnection, (business_id, platform))
    if connection and connection.encrypted_secret:
        expected_signature = calculate_signature(decrypt_secret(connection.encrypted_secret), body)
        if hmac.compare_digest(expected_signature, signature.encode()):
            return
        with begin_transaction() as session:
            session.exec(
                update(WebsiteConnection)
                .filter_by(business_id=business_id, platform=platform)
                .values(signature_failed_at=get_current_time())
            )
    raise InvalidSignatureError("The signature header does not match the body and the secret.")
