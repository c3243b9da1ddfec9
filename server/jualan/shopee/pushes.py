"""Shopee's push messages. A push only names what to fetch, so duplicates and order are harmless."""

import hmac
from uuid import UUID

from pydantic import ValidationError

from jualan.database import begin_transaction
from jualan.errors import InvalidFieldError, UnauthorizedError
from jualan.periods import get_current_time
from jualan.shopee.connections import find_shop_business_id, update_connection
from jualan.shopee.order_queue import enqueue_orders
from jualan.shopee.payloads import Push
from jualan.shopee.settings import get_partner
from jualan.shopee.signatures import sign_push


def parse_push(body: bytes) -> Push:
    try:
        return Push.model_validate_json(body)
    except ValidationError as error:
        raise InvalidFieldError("body", "must be a Shopee push message") from error


def verify_push(body: bytes, signature: str) -> None:
    partner = get_partner()
    expected_signature = sign_push(partner.push_key, partner.push_url, body)
    if not hmac.compare_digest(expected_signature.encode(), signature.encode()):
        raise UnauthorizedError("The Authorization header is not the signature of the body.")


def store_push(shop_id: int, order_sn: str | None) -> UUID | None:
    """Queue the push's work and return the business, or None if the shop is not connected."""
    business_id = find_shop_business_id(shop_id)
    if business_id and order_sn:
        with begin_transaction() as session:
            enqueue_orders(session, business_id, [order_sn])
    elif business_id:
        # The poll finds a return or a revocation. A late push cannot end a newer authorisation.
        update_connection(business_id, next_poll_at=get_current_time())
    return business_id
