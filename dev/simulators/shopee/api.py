"""The Open Platform calls. Handlers are async, so one event loop serialises access to the state."""

import secrets
from typing import Annotated, Literal

from fastapi import APIRouter, Body, Depends, Query, Request
from fastapi.responses import JSONResponse

from dev.simulators.shopee import responses
from dev.simulators.shopee.catalogue import SHOP_NAME
from dev.simulators.shopee.platform import (
    AuthenticatedShop,
    CurrentPlatform,
    PlatformError,
    issue_tokens,
    raise_injected_failure,
    verify_signature,
)
from dev.simulators.shopee.responses import Json
from dev.simulators.shopee.shop import DAY, Order, Shop, get_timestamp

MAX_TIME_RANGE = 15 * DAY
MAX_ID_COUNT = 50
# Far below Shopee's limit of 100, so that a small shop's lists have several pages.
SERVED_PAGE_SIZE = 5

PageSize = Annotated[int, Query(ge=1, le=100)]
BodyText = Annotated[str, Body()]
BodyId = Annotated[int, Body(strict=True)]

router = APIRouter(prefix="/api/v2", dependencies=[Depends(verify_signature)])


def build_envelope(**fields: object) -> Json:
    return {"error": "", "message": "", "request_id": secrets.token_hex(16), **fields}


async def handle_platform_error(_: Request, error: PlatformError) -> JSONResponse:
    return JSONResponse(build_envelope(error=error.name, message=error.name), error.status_code)


def split_ids(text: str) -> list[str]:
    ids = text.split(",")
    if len(ids) > MAX_ID_COUNT:
        raise PlatformError("error_param")
    return ids


def get_order(shop: Shop, order_sn: str) -> Order:
    if order_sn not in shop.orders:
        raise PlatformError("error_not_found")
    return shop.orders[order_sn]


@router.post("/auth/token/get")
async def exchange_code(
    platform: CurrentPlatform, code: BodyText, shop_id: Annotated[int | None, Body()] = None
) -> Json:
    code_shop_id, expiry_time = platform.codes.pop(code, (0, 0))
    if expiry_time <= get_timestamp():
        raise PlatformError("invalid_code")
    if shop_id not in (None, code_shop_id):
        raise PlatformError("invalid_shop_id")
    shop = platform.shops[code_shop_id]
    shop.is_revoked = False
    return build_envelope(**issue_tokens(shop), shop_id_list=[shop.id])


@router.post("/auth/access_token/get")
async def refresh_tokens(
    request: Request, platform: CurrentPlatform, refresh_token: BodyText, shop_id: BodyId
) -> Json:
    shop = platform.shops.get(shop_id)
    if shop is None or shop.is_revoked:
        raise PlatformError("shop_no_linked", 403)
    await raise_injected_failure(request, shop)
    if refresh_token != shop.refresh_token:
        raise PlatformError("error_shop_refresh_token", 403)
    return build_envelope(**issue_tokens(shop), shop_id=shop.id)


@router.get("/shop/get_shop_info")
async def get_shop_info(_: AuthenticatedShop) -> Json:
    return build_envelope(shop_name=SHOP_NAME, region="MY", status="NORMAL")


@router.get("/order/get_order_list")
async def list_orders(
    shop: AuthenticatedShop,
    time_range_field: Literal["create_time", "update_time"],
    time_from: int,
    time_to: int,
    page_size: PageSize,
    cursor: str = "",
) -> Json:
    if not 0 < time_to - time_from <= MAX_TIME_RANGE:
        raise PlatformError("order.order_list_invalid_time")
    matches = [
        {"order_sn": order.order_sn}
        for order in reversed(shop.orders.values())
        if time_from <= getattr(order, time_range_field) <= time_to
    ]
    start = int(cursor or 0)
    end = start + min(page_size, SERVED_PAGE_SIZE)
    has_more = end < len(matches)
    next_cursor = str(end) if has_more else ""
    page = {"order_list": matches[start:end], "more": has_more, "next_cursor": next_cursor}
    return build_envelope(response=page)


@router.get("/order/get_order_detail")
async def get_order_details(
    shop: AuthenticatedShop, order_sn_list: str, response_optional_fields: str = ""
) -> Json:
    order_sns, field_names = split_ids(order_sn_list), response_optional_fields.split(",")
    orders = [shop.orders[order_sn] for order_sn in order_sns if order_sn in shop.orders]
    failures = [
        {"order_sn": order_sn, "failed_reason": "Order not found"}
        for order_sn in order_sns
        if order_sn not in shop.orders
    ]
    details = [responses.build_order_detail(order, field_names) for order in orders]
    return build_envelope(response={"order_list": details, "fail_list": failures})


@router.get("/payment/get_escrow_detail")
async def get_escrow_detail(shop: AuthenticatedShop, order_sn: str) -> Json:
    return build_envelope(response=responses.build_escrow(get_order(shop, order_sn)))


@router.get("/logistics/get_tracking_number")
async def get_tracking_number(shop: AuthenticatedShop, order_sn: str) -> Json:
    return build_envelope(response={"tracking_number": get_order(shop, order_sn).tracking_number})


@router.get("/logistics/get_tracking_info")
async def get_tracking_info(shop: AuthenticatedShop, order_sn: str) -> Json:
    order = get_order(shop, order_sn)
    if not order.events:
        raise PlatformError("logistics.error_status_limit")
    info = {"logistics_status": order.logistics_status, "tracking_info": order.events}
    return build_envelope(response={"order_sn": order_sn, **info})


@router.get("/returns/get_return_list")
async def list_returns(
    shop: AuthenticatedShop,
    page_no: int,
    page_size: PageSize,
    update_time_from: int,
    update_time_to: int,
) -> Json:
    if update_time_to - update_time_from > MAX_TIME_RANGE:
        raise PlatformError("error_param")
    matches = [
        responses.build_return(return_sn, request)
        for return_sn, request in shop.returns.items()
        if update_time_from <= request.update_time <= update_time_to
    ]
    size = min(page_size, SERVED_PAGE_SIZE)
    end = (page_no + 1) * size
    return build_envelope(
        response={"return": matches[end - size : end], "more": end < len(matches)}
    )


@router.get("/product/get_item_list")
async def list_items(
    shop: AuthenticatedShop,
    offset: int,
    page_size: PageSize,
    item_status: Annotated[list[str], Query()],
) -> Json:
    listings = shop.listings if "NORMAL" in item_status else []
    item_ids = list(dict.fromkeys(listing.item_id for listing in listings))
    end = offset + min(page_size, SERVED_PAGE_SIZE)
    page = {
        "item": [{"item_id": item_id, "item_status": "NORMAL"} for item_id in item_ids[offset:end]],
        "total_count": len(item_ids),
        "has_next_page": end < len(item_ids),
        "next_offset": end,
    }
    return build_envelope(response=page)


@router.get("/product/get_item_base_info")
async def get_items(shop: AuthenticatedShop, item_id_list: str) -> Json:
    listings = {str(listing.item_id): listing for listing in shop.listings}
    items = [responses.build_item(shop, listings[item_id]) for item_id in split_ids(item_id_list)]
    return build_envelope(response={"item_list": items})


@router.get("/product/get_model_list")
async def list_models(shop: AuthenticatedShop, item_id: int) -> Json:
    listings = [listing for listing in shop.listings if listing.item_id == item_id]
    return build_envelope(response=responses.build_model_list(shop, listings))
