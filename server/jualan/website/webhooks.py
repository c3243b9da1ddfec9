"""The endpoints that websites call."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Response
from fastapi.concurrency import run_in_threadpool

from jualan.middleware.body_limit import RawBody
from jualan.orders.queries import fetch_order_document
from jualan.orders.schemas import OrderPublic
from jualan.periods import get_current_time
from jualan.responses import build_json_response
from jualan.website import connections, custom, deliveries, woocommerce
from jualan.website.models import WebsiteDelivery

router = APIRouter(prefix="/webhooks")


async def require_business_key(key: Annotated[str, Header(alias="X-Business-Key")] = "") -> UUID:
    return await connections.authenticate_key(key)


@router.post(
    "/website",
    response_model=OrderPublic,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"application/json": {"schema": custom.build_request_schema()}},
        }
    },
)
async def receive_website_order(
    business_id: Annotated[UUID, Depends(require_business_key)], body: RawBody
) -> Response:
    delivery = WebsiteDelivery(
        business_id=business_id, platform="custom", body=body, received_at=get_current_time()
    )
    order_id = await run_in_threadpool(deliveries.receive_custom_delivery, delivery)
    return build_json_response(await fetch_order_document(business_id, order_id))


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
