"""The endpoints that websites call."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request, Response

from jualan.errors import ApiError
from jualan.orders.schemas import OrderPublic
from jualan.periods import get_current_time
from jualan.website import connections, custom, deliveries, woocommerce
from jualan.website.models import WebsiteConnection, WebsiteDelivery

MAX_BODY_BYTES = 1024 * 1024

router = APIRouter(prefix="/webhooks")


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


async def read_body(request: Request) -> bytes:
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            raise BodyTooLargeError(f"The body must not exceed {MAX_BODY_BYTES} bytes.")
    return bytes(body)


def require_business_key(
    key: Annotated[str, Header(alias="X-Business-Key")] = "",
) -> WebsiteConnection:
    return connections.authenticate_key(key)


# Signatures cover the unparsed body, and a body that fails validation is stored as it came.
RawBody = Annotated[bytes, Depends(read_body)]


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
