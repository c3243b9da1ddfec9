"""The parts of Shopee's responses and pushes that Jualan reads. Amounts become minor units."""

from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, TypeAdapter, model_validator

from jualan.money import MAX_AMOUNT, convert_to_minor_units
from jualan.schemas import CleanText, Code

MAX_ID = 2**63 - 1
DECIMAL_ADAPTER = TypeAdapter(Decimal)

Id = Annotated[int, Field(ge=0, le=MAX_ID)]
Text = Annotated[str, CleanText]
Money = Annotated[
    int,
    Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT),
    BeforeValidator(lambda value: convert_to_minor_units(DECIMAL_ADAPTER.validate_python(value))),
]
# Shopee reports an unset time as 0 or null.
OptionalTime = Annotated[datetime | None, BeforeValidator(lambda value: value or None)]


class Payload(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    @model_validator(mode="before")
    @classmethod
    def drop_null_fields(cls, data: Any) -> Any:
        if isinstance(data, dict):
            return {name: value for name, value in data.items() if value is not None}
        return data


class Tokens(Payload):
    access_token: str
    refresh_token: str
    expire_in: int
    shop_id_list: list[Id] = []


class ShopInfo(Payload):
    shop_name: Text


class OrderReference(Payload):
    order_sn: Code


class OrderListPage(Payload):
    order_list: list[OrderReference] = []
    more: bool = False
    next_cursor: str = ""
    # Set when the results may be stale.
    warning: str = ""


class OrderDetailPage(Payload):
    # Validated one by one, so that an invalid order does not block the others.
    order_list: list[dict[str, Any]] = []


class RecipientAddress(Payload):
    name: Text = ""
    phone: Text = ""
    full_address: Text = ""


class OrderLine(Payload):
    item_id: Id
    model_id: Id = 0
    item_name: Text
    model_name: Text = ""
    item_sku: Text = ""
    model_sku: Text = ""
    model_quantity_purchased: int
    cancelled_qty: int = 0
    model_discounted_price: Money = 0


class Package(Payload):
    package_number: Text = ""
    logistics_status: str = ""
    shipping_carrier: Text = ""


class OrderDetail(OrderReference):
    order_status: str
    currency: Code
    cod: bool = False
    create_time: datetime
    update_time: datetime
    pay_time: OptionalTime = None
    ship_by_date: OptionalTime = None
    total_amount: Annotated[Money, Field(ge=0)] | None = None
    buyer_username: Text = ""
    message_to_seller: Text = ""
    shipping_carrier: Text = ""
    recipient_address: RecipientAddress = RecipientAddress()
    item_list: list[OrderLine] = []
    package_list: list[Package] = []


class BuyerPayment(Payload):
    buyer_total_amount: Money | None = None
    shipping_fee: Money = 0
    seller_voucher: Money = 0
    shopee_voucher: Money = 0
    shopee_coins_redeemed: Money = 0


class EscrowLine(Payload):
    item_id: Id
    model_id: Id = 0
    # A line total, unlike the prices in the order detail.
    discounted_price: Money = 0
    quantity_purchased: Annotated[int, Field(ge=1)] = 1
    activity_type: str = ""


class OrderIncome(Payload):
    items: list[EscrowLine] = []


class Escrow(Payload):
    buyer_payment_info: BuyerPayment
    order_income: OrderIncome = OrderIncome()


class TrackingNumber(Payload):
    tracking_number: Text = ""


class TrackingEntry(Payload):
    update_time: datetime
    description: Text = ""
    logistics_status: str = ""


class TrackingInfo(Payload):
    logistics_status: str = ""
    tracking_info: list[TrackingEntry] = []


class ReturnLine(Payload):
    # A quantity.
    amount: int = 0


class ReturnRequest(OrderReference):
    return_sn: Code
    status: Code
    update_time: datetime
    refund_amount: Money = 0
    # 0 is a return with a refund; 1 is a refund only.
    return_solution: int = 0
    item: list[ReturnLine] = []


class ReturnListPage(Payload):
    returns: list[ReturnRequest] = Field([], alias="return")
    more: bool = False


class ItemReference(Payload):
    item_id: Id


class ItemListPage(Payload):
    item: list[ItemReference] = []
    has_next_page: bool = False
    next_offset: int = 0


class PriceInfo(Payload):
    currency: str = ""
    # Unlike `current_price`, this excludes a running Shopee promotion.
    original_price: Money


class StockSummary(Payload):
    total_available_stock: int | None = None


class StockInfo(Payload):
    summary_info: StockSummary = StockSummary()


class Offer(Payload):
    price_info: list[PriceInfo] = []
    stock_info_v2: StockInfo = StockInfo()


class Item(ItemReference, Offer):
    item_name: Text
    item_sku: Text = ""
    has_model: bool = False


class ItemInfoPage(Payload):
    item_list: list[Item] = []


class TierOption(Payload):
    option: Text


class Tier(Payload):
    option_list: list[TierOption] = []


class ItemModel(Offer):
    model_id: Id = 0
    model_sku: Text = ""
    tier_index: list[int] = []


class ModelList(Payload):
    tier_variation: list[Tier] = []
    model: list[ItemModel] = []


class PushData(Payload):
    ordersn: Code | None = None
    shop_id: Id | None = None


class Push(Payload):
    shop_id: Id | None = None
    data: PushData = PushData()

    def get_shop_id(self) -> int | None:
        """Return the shop; a partner-level push, such as a revocation, names it inside `data`."""
        return self.shop_id or self.data.shop_id
