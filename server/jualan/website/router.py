from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request

from jualan.auth.dependencies import CurrentOwner
from jualan.businesses.transaction import begin_business_transaction
from jualan.config import get_settings
from jualan.database import open_read_session
from jualan.website import connections, deliveries, webhooks
from jualan.website.models import WebsitePlatform
from jualan.website.schemas import WebhookSecret, WebsiteChannel, WebsiteKey

router = APIRouter(tags=["website"])
router.include_router(webhooks.router)


@router.get("/channels/website")
def get_website_channel(owner: CurrentOwner, request: Request) -> WebsiteChannel:
    server_url = get_settings().public_url or str(request.base_url)
    with open_read_session() as session:
        return WebsiteChannel(
            connections=connections.list_connections(session, owner.business_id, server_url),
            failures=deliveries.list_failures(session, owner.business_id),
        )


@router.post("/channels/website/key")
def replace_website_key(owner: CurrentOwner) -> WebsiteKey:
    """Issue the business key, which is returned only here. The previous key stops working."""
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        return WebsiteKey(key=connections.replace_key(transaction))


@router.post("/channels/website/woocommerce/secret")
def replace_woocommerce_secret(owner: CurrentOwner) -> WebhookSecret:
    """Issue the secret to paste into WooCommerce, which is returned only here."""
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        return WebhookSecret(secret=connections.replace_woocommerce_secret(transaction))


@router.put("/channels/website/shopify/secret", status_code=HTTPStatus.NO_CONTENT)
def save_shopify_secret(owner: CurrentOwner, request: WebhookSecret) -> None:
    """Store the signing secret that Shopify issued."""
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        connections.save_secret(transaction, "shopify", request.secret)


@router.delete("/channels/website/connections/{platform}", status_code=HTTPStatus.NO_CONTENT)
def disconnect_website(owner: CurrentOwner, platform: WebsitePlatform) -> None:
    """Delete the platform's key or secret and its stored deliveries. Orders stay."""
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        connections.delete_connection(transaction, platform)


@router.post("/channels/website/deliveries/{delivery_id}/retry")
def retry_website_delivery(
    owner: CurrentOwner, delivery_id: UUID, request: Request
) -> WebsiteChannel:
    """Import the delivery again. It stays in `failures` if that fails too."""
    with open_read_session() as session:
        delivery = deliveries.get_delivery(session, owner.business_id, delivery_id)
    deliveries.process_delivery(delivery)
    return get_website_channel(owner, request)


@router.delete("/channels/website/deliveries/{delivery_id}", status_code=HTTPStatus.NO_CONTENT)
def dismiss_website_delivery(owner: CurrentOwner, delivery_id: UUID) -> None:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        deliveries.get_delivery(transaction.session, owner.business_id, delivery_id)
        deliveries.delete_delivery(transaction.session, owner.business_id, delivery_id)
