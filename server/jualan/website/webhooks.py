"""The endpoints that websites call."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Response

from jualan.middleware.body_limit import RawBody
from jualan.orders.schemas import OrderPublic
from jualan.periods import get_current_time
from jualan.website import connections, custom, deliveries, woocommerce
from jualan.website.models import WebsiteConnection, WebsiteDelivery

router = APIRouter(prefix="/webhooks")


def require_business_key(
    key: Annotated[str, Header(alias="X-Business-Key")] = "",
) -> WebsiteConnection:
    return connections.authenticate_key(key)


@router.post(
    "/website",
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"application/json": {"schema": custom.build_request_schema()}},
        }
    },
)
def receive_website_order(
    connection: Annotated[WebsiteConnection, Depends(require_business_key)], body: RawBody
) -> OrderPublic:
    return deliveries.receive_custom_delivery(
        WebsiteDelivery(
            business_id=connection.business_id,
            platform="custom",
            body=body,
            received_at=get_current_time(),
        )
    )


@router.post("/woocommerce/{business_id}", response_class=Response)
def receive_woocommerce_order(
    business_id: UUID,
    body: RawBody,
    signature: Annotated[str, Header(alias="X-WC-Webhook-Signature")] = "",
    site_url: Annotated[str, Header(alias="X-WC-Webhook-Source")] = "",
) -> None:
    if woocommerce.is_ping(body):
        return
    connections.verify_signature(business_id, "woocommerce", body, signature)
    deliveries.receive_platform_delivery(
        WebsiteDelivery(
            business_id=business_id,
            platform="woocommerce",
            site_host=woocommerce.get_site_host(site_url),
            body=body,
            received_at=get_current_time(),
        )
    )


@router.post("/shopify/{business_id}", response_class=Response)
def receive_shopify_order(
    business_id: UUID,
    body: RawBody,
    signature: Annotated[str, Header(alias="X-Shopify-Hmac-Sha256")] = "",
) -> None:
    connections.verify_signature(business_id, "shopify", body, signature)
    deliveries.receive_platform_delivery(
        WebsiteDelivery(
            business_id=business_id, platform="shopify", body=body, received_at=get_current_time()
        )
    )
