"""The control page and endpoints, which act as buyers, couriers and Shopee itself."""

import json
from typing import Annotated, Literal

import httpx
from fastapi import APIRouter, Depends, HTTPException
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dev.simulators.shopee.catalogue import SHOP_NAME
from dev.simulators.shopee.platform import PUSH_KEY, CurrentPlatform, sign_text
from dev.simulators.shopee.rendering import render_page
from dev.simulators.shopee.responses import Json
from dev.simulators.shopee.shop import (
    Failure,
    Line,
    Order,
    OrderStatus,
    ReturnRequest,
    Shop,
    get_timestamp,
)

PUSH_TIMEOUT_SECONDS = 3
REVOCATION_PUSH_CODE = 2
ORDER_STATUS_PUSH_CODE = 3

router = APIRouter()


class ControlBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class PushOption(ControlBody):
    should_push: bool = True


class LineRequest(ControlBody):
    sku: str
    quantity: Annotated[int, Field(ge=1)] = 1
    bundle_total: int | None = None


class OrderRequest(PushOption):
    lines: Annotated[list[LineRequest], Field(min_length=1)] = [LineRequest(sku="BTK-IND")]
    is_paid: bool = True
    is_cod: bool = False
    is_masked: bool = False
    voucher: int = 0
    currency: str = "MYR"


class StatusRequest(PushOption):
    status: OrderStatus
    is_parcel_lost: bool = False


class EventRequest(PushOption):
    description: str = "Parcel has arrived at the Shah Alam sorting centre"


class ReturnUpdate(PushOption):
    status: Literal["REQUESTED", "ACCEPTED", "CANCELLED"] = "ACCEPTED"
    is_refund_only: bool = False
    # Both default to the whole order.
    unit_count: int | None = None
    refund_amount: int | None = None


class FailureRequest(ControlBody):
    kind: Literal["rate_limit", "server_error", "permission", "timeout"]
    # A substring of the API paths that fail.
    path: str = ""
    count: int = 1


async def get_shop(platform: CurrentPlatform, shop_id: int) -> Shop:
    if shop_id not in platform.shops:
        raise HTTPException(404, f"Shop {shop_id} does not exist.")
    return platform.shops[shop_id]


ControlledShop = Annotated[Shop, Depends(get_shop)]


async def get_order(shop: ControlledShop, order_sn: str) -> Order:
    if order_sn not in shop.orders:
        raise HTTPException(404, f"Order {order_sn} does not exist.")
    return shop.orders[order_sn]


ControlledOrder = Annotated[Order, Depends(get_order)]


async def send_push(shop: Shop, message: Json) -> bool:
    """Return True if the server answered as Shopee requires: 2xx with an empty body."""
    body = json.dumps(message | {"timestamp": get_timestamp()})
    signature = sign_text(PUSH_KEY, f"{shop.push_url}|{body}")
    headers = {"Authorization": signature, "Content-Type": "application/json"}
    try:
        async with httpx.AsyncClient(timeout=PUSH_TIMEOUT_SECONDS) as client:
            response = await client.post(shop.push_url, content=body, headers=headers)
    except httpx.RequestError:
        return False
    return response.is_success and not response.content


def describe_order(order: Order) -> Json:
    return {
        "orderSn": order.order_sn,
        "status": order.status,
        "total": order.total,
        "currency": order.currency,
        "buyerName": order.buyer.name,
        "trackingNumber": order.tracking_number,
    }


async def announce_order(shop: Shop, order: Order, option: PushOption) -> Json:
    data = {"ordersn": order.order_sn, "status": order.status, "update_time": order.update_time}
    message = {"code": ORDER_STATUS_PUSH_CODE, "shop_id": shop.id, "data": data}
    is_push_delivered = option.should_push and await send_push(shop, message)
    return describe_order(order) | {"isPushDelivered": is_push_delivered}


@router.get("/")
async def show_control_page() -> HTMLResponse:
    return render_page("control")


@router.get("/control/shops")
async def list_shops(platform: CurrentPlatform) -> list[Json]:
    return [{"id": shop_id, "name": SHOP_NAME} for shop_id in reversed(platform.shops)]


@router.get("/control/shops/{shop_id}/orders")
async def list_orders(shop: ControlledShop) -> list[Json]:
    return [describe_order(order) for order in reversed(shop.orders.values())]


@router.post("/control/shops/{shop_id}/orders")
async def place_order(shop: ControlledShop, request: OrderRequest | None = None) -> Json:
    request = request or OrderRequest()
    listings = {listing.sku: listing for listing in shop.listings}
    if unknown_skus := {line.sku for line in request.lines} - listings.keys():
        raise HTTPException(422, f"Unknown SKUs: {sorted(unknown_skus)}")
    lines = [Line(listings[line.sku], line.quantity, line.bundle_total) for line in request.lines]
    order = shop.place_order(lines, get_timestamp())
    order.is_cod, order.is_masked = request.is_cod, request.is_masked
    order.voucher, order.currency = request.voucher, request.currency
    if request.is_paid:
        order.advance_status(order.create_time)
    return await announce_order(shop, order, request)


@router.post("/control/shops/{shop_id}/orders/{order_sn}/push")
async def push_order(shop: ControlledShop, order: ControlledOrder) -> Json:
    return await announce_order(shop, order, PushOption())


@router.post("/control/shops/{shop_id}/orders/{order_sn}/advance")
async def advance_order(
    shop: ControlledShop, order: ControlledOrder, request: PushOption | None = None
) -> Json:
    order.advance_status(get_timestamp())
    return await announce_order(shop, order, request or PushOption())


@router.post("/control/shops/{shop_id}/orders/{order_sn}/status")
async def set_status(shop: ControlledShop, order: ControlledOrder, request: StatusRequest) -> Json:
    order.set_status(request.status, get_timestamp())
    if request.is_parcel_lost:
        order.logistics_status = "LOGISTICS_LOST"
        order.add_event("LOST", "Parcel has been lost", order.update_time)
    return await announce_order(shop, order, request)


@router.post("/control/shops/{shop_id}/orders/{order_sn}/events")
async def add_event(
    shop: ControlledShop, order: ControlledOrder, request: EventRequest | None = None
) -> Json:
    request = request or EventRequest()
    order.add_event("DELIVERY_PENDING", request.description, get_timestamp())
    return await announce_order(shop, order, request)


@router.post("/control/shops/{shop_id}/orders/{order_sn}/return")
async def update_return(
    shop: ControlledShop, order: ControlledOrder, request: ReturnUpdate | None = None
) -> Json:
    request = request or ReturnUpdate()
    shop.returns[f"R{order.order_sn}"] = ReturnRequest(
        order,
        request.status,
        request.is_refund_only,
        request.unit_count or sum(line.quantity for line in order.lines),
        request.refund_amount or order.total,
        get_timestamp(),
    )
    return await announce_order(shop, order, request)


@router.post("/control/shops/{shop_id}/expire-token", status_code=204)
async def expire_access_tokens(shop: ControlledShop) -> None:
    shop.access_tokens.clear()


@router.post("/control/shops/{shop_id}/revoke", status_code=204)
async def revoke_authorization(shop: ControlledShop) -> None:
    shop.is_revoked = True
    await send_push(shop, {"code": REVOCATION_PUSH_CODE, "data": {"shop_id": shop.id}})


@router.post("/control/shops/{shop_id}/failures", status_code=204)
async def inject_failure(shop: ControlledShop, request: FailureRequest) -> None:
    shop.failures.append(Failure(request.path, request.kind, request.count))
