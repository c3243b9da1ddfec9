"""The shop-level calls of the Shopee Open Platform that Jualan uses."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import count
from typing import Any
from uuid import UUID

from jualan.shopee import payloads
from jualan.shopee.tokens import get_access, refresh_access
from jualan.shopee.transport import ACCESS_TOKEN_ERRORS, PayloadT, ShopeeError, call_api

PAGE_SIZE = 100
# The limit of `get_item_base_info`, which receives one page of ids.
ITEM_PAGE_SIZE = 50
ORDER_DETAIL_FIELDS = (
    "item_list,total_amount,recipient_address,buyer_username,pay_time,package_list,shipping_carrier"
)


class ShopClient:
    def __init__(self, business_id: UUID) -> None:
        self.business_id = business_id

    def fetch_payload(self, path: str, payload_type: type[PayloadT], **parameters: Any) -> PayloadT:
        access = get_access(self.business_id)
        try:
            return call_api(path, payload_type, access=access, parameters=parameters)
        except ShopeeError as error:
            if error.detail not in ACCESS_TOKEN_ERRORS:
                raise
        access = refresh_access(self.business_id, access)
        return call_api(path, payload_type, access=access, parameters=parameters)

    def fetch_shop_name(self) -> str:
        return self.fetch_payload("shop/get_shop_info", payloads.ShopInfo).shop_name

    def fetch_order_pages(self, start: datetime, end: datetime) -> Iterator[payloads.OrderListPage]:
        cursor = ""
        while True:
            page = self.fetch_payload(
                "order/get_order_list",
                payloads.OrderListPage,
                time_range_field="update_time",
                time_from=int(start.timestamp()),
                time_to=int(end.timestamp()),
                page_size=PAGE_SIZE,
                cursor=cursor,
                request_order_status_pending=True,
            )
            yield page
            if not (page.more and page.next_cursor):
                return
            cursor = page.next_cursor

    def fetch_order_details(self, order_sns: Sequence[str]) -> list[dict[str, Any]]:
        return self.fetch_payload(
            "order/get_order_detail",
            payloads.OrderDetailPage,
            order_sn_list=",".join(order_sns),
            response_optional_fields=ORDER_DETAIL_FIELDS,
            request_order_status_pending=True,
        ).order_list

    def fetch_escrow(self, order_sn: str) -> payloads.Escrow:
        return self.fetch_payload("payment/get_escrow_detail", payloads.Escrow, order_sn=order_sn)

    def fetch_tracking_number(self, detail: payloads.OrderDetail) -> str:
        return self.fetch_payload(
            "logistics/get_tracking_number",
            payloads.TrackingNumber,
            **build_package_parameters(detail),
        ).tracking_number

    def fetch_tracking_info(self, detail: payloads.OrderDetail) -> payloads.TrackingInfo:
        return self.fetch_payload(
            "logistics/get_tracking_info", payloads.TrackingInfo, **build_package_parameters(detail)
        )

    def fetch_return_pages(
        self, start: datetime, end: datetime
    ) -> Iterator[payloads.ReturnListPage]:
        for page_number in count():
            page = self.fetch_payload(
                "returns/get_return_list",
                payloads.ReturnListPage,
                page_no=page_number,
                page_size=PAGE_SIZE,
                update_time_from=int(start.timestamp()),
                update_time_to=int(end.timestamp()),
            )
            yield page
            if not (page.more and page.returns):
                return

    def fetch_items(self) -> Iterator[payloads.Item]:
        offset = 0
        while True:
            page = self.fetch_payload(
                "product/get_item_list",
                payloads.ItemListPage,
                offset=offset,
                page_size=ITEM_PAGE_SIZE,
                item_status=["NORMAL", "UNLIST"],
            )
            if not page.item:
                return
            yield from self.fetch_payload(
                "product/get_item_base_info",
                payloads.ItemInfoPage,
                item_id_list=",".join(str(item.item_id) for item in page.item),
            ).item_list
            if not page.has_next_page:
                return
            offset = page.next_offset

    def fetch_models(self, item_id: int) -> payloads.ModelList:
        return self.fetch_payload("product/get_model_list", payloads.ModelList, item_id=item_id)


def build_package_parameters(detail: payloads.OrderDetail) -> dict[str, str]:
    """Return the parameters for the order's first package. A split order requires its number."""
    parameters = {"order_sn": detail.order_sn}
    if len(detail.package_list) > 1:
        parameters["package_number"] = detail.package_list[0].package_number
    return parameters
