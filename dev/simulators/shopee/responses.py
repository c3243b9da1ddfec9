"""Shopee's JSON for orders, returns and items."""

from typing import Any

from dev.simulators.shopee.catalogue import Listing
from dev.simulators.shopee.shop import DAY, Line, Order, ReturnRequest, Shop

Json = dict[str, Any]


def convert_to_ringgit(sen: int) -> float:
    return sen / 100


def describe_listing(listing: Listing) -> Json:
    names = ("item_id", "item_name", "item_sku", "model_id", "model_name", "model_sku")
    return {name: getattr(listing, name) for name in names}


def build_order_line(line: Line) -> Json:
    price = convert_to_ringgit(line.listing.price)
    return describe_listing(line.listing) | {
        "model_quantity_purchased": line.quantity,
        "model_original_price": price,
        "model_discounted_price": 0 if line.bundle_total else price,
        "promotion_type": "bundle_deal" if line.bundle_total else "",
    }


def build_recipient(order: Order) -> Json:
    buyer = order.buyer
    if order.is_masked:
        name = f"{buyer.name[0]}******{buyer.name[-1]}"
        return {"name": name, "phone": f"******{buyer.phone[-2:]}", "full_address": "****"}
    return {"name": buyer.name, "phone": buyer.phone, "full_address": buyer.address}


def build_order_detail(order: Order, optional_field_names: list[str]) -> Json:
    package = {
        "package_number": f"OFG{order.create_time}",
        "logistics_status": order.logistics_status,
        "shipping_carrier": order.carrier[0],
    }
    optional_fields = {
        "item_list": [build_order_line(line) for line in order.lines],
        "total_amount": None if order.status == "UNPAID" else convert_to_ringgit(order.total),
        "recipient_address": build_recipient(order),
        "buyer_username": order.buyer.username,
        "pay_time": order.pay_time,
        "shipping_carrier": order.carrier[0],
        "package_list": [package],
    }
    return {
        "order_sn": order.order_sn,
        "region": "MY",
        "currency": order.currency,
        "cod": order.is_cod,
        "order_status": order.status,
        "message_to_seller": "",
        "create_time": order.create_time,
        "update_time": order.update_time,
        "days_to_ship": 2,
        "ship_by_date": 0 if order.status == "UNPAID" else order.create_time + 2 * DAY,
    } | {name: value for name, value in optional_fields.items() if name in optional_field_names}


def build_escrow(order: Order) -> Json:
    lines = [
        describe_listing(line.listing)
        | {
            "discounted_price": convert_to_ringgit(line.total),
            "quantity_purchased": line.quantity,
            "activity_type": "bundle_deal" if line.bundle_total else "",
        }
        for line in order.lines
    ]
    return {
        "order_sn": order.order_sn,
        "buyer_payment_info": {
            "buyer_total_amount": convert_to_ringgit(order.total),
            "merchant_subtotal": convert_to_ringgit(order.subtotal),
            "shipping_fee": convert_to_ringgit(order.buyer.shipping_fee),
            "seller_voucher": 0,
            "shopee_voucher": convert_to_ringgit(-order.voucher),
            "shopee_coins_redeemed": 0,
        },
        "order_income": {"items": lines},
    }


def build_return(return_sn: str, request: ReturnRequest) -> Json:
    listing = request.order.lines[0].listing
    return {
        "return_sn": return_sn,
        "order_sn": request.order.order_sn,
        "status": request.status,
        "update_time": request.update_time,
        "currency": request.order.currency,
        "refund_amount": convert_to_ringgit(request.refund_amount),
        "return_solution": int(request.is_refund_only),
        "item": [
            {"item_id": listing.item_id, "model_id": listing.model_id, "amount": request.unit_count}
        ],
    }


def build_offer(shop: Shop, listing: Listing) -> Json:
    price = convert_to_ringgit(listing.price)
    return {
        "price_info": [{"currency": "MYR", "original_price": price, "current_price": price}],
        "stock_info_v2": {"summary_info": {"total_available_stock": shop.get_stock(listing)}},
    }


def build_item(shop: Shop, listing: Listing) -> Json:
    item = {
        "item_id": listing.item_id,
        "item_name": listing.item_name,
        "item_sku": listing.item_sku,
        "item_status": "NORMAL",
        "has_model": bool(listing.model_id),
    }
    return item if listing.model_id else item | build_offer(shop, listing)


def build_model_list(shop: Shop, listings: list[Listing]) -> Json:
    option_rows = [listing.model_name.split(",") for listing in listings]
    tiers = [list(dict.fromkeys(options)) for options in zip(*option_rows, strict=True)]
    return {
        "tier_variation": [
            {"name": name, "option_list": [{"option": option} for option in tier]}
            for name, tier in zip(("Colour", "Size"), tiers, strict=False)
        ],
        "model": [
            {
                "model_id": listing.model_id,
                "model_sku": listing.model_sku,
                "model_status": "MODEL_NORMAL",
                "tier_index": list(map(list.index, tiers, options)),
                **build_offer(shop, listing),
            }
            for listing, options in zip(listings, option_rows, strict=True)
        ],
    }
