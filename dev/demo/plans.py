"""Generates a year of orders in memory."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import exp
from random import Random
from uuid import UUID

from dev.demo.catalogue import VARIATIONS
from dev.demo.customers import REGULAR_CUSTOMERS, DemoCustomer, generate_customers
from jualan.money import Country
from jualan.orders.models import OrderSource, OrderStatus, PaymentMethod
from jualan.orders.schemas import OrderCreate, OrderItemWrite
from jualan.orders.totals import calculate_subtotal
from jualan.periods import get_day_start_time, get_local_date
from jualan.shipments.schemas import ShipmentWrite

DAY_COUNT = 365
TODAY_ORDER_COUNT = 20
OPENING_TIME = timedelta(hours=8)
CLOSING_TIME = timedelta(hours=21)
MIN_TRADING_DURATION = timedelta(hours=8)
WEEKDAY_FACTORS = (0.8, 0.9, 0.75, 1.0, 1.15, 1.4, 1.1)
SHIPPING_FEES: dict[Country, int] = {"MY": 800, "SG": 600, "BN": 900}
TRACKING_NUMBER_FORMATS = {
    "jnt": "630{:09}",
    "pos_laju": "ER{:09}MY",
    "ninja_van": "NVMY{:09}",
    "spx": "SPXMY04{:09}",
    "city_link": "060{:09}",
    "gdex": "MY{:09}",
    "dhl_ecommerce": "MYKDM{:09}",
    "singpost": "RR{:09}SG",
    "pos_brunei": "EE{:09}BN",
}
COURIERS: dict[Country, tuple[str, ...]] = {
    "MY": ("jnt", "jnt", "jnt", "pos_laju", "pos_laju", "ninja_van", "city_link", "gdex"),
    "SG": ("ninja_van", "singpost", "dhl_ecommerce"),
    "BN": ("pos_brunei",),
}
NOTES = ("Please call before delivery.", "It's a gift, no price tag please.", "Leave with guard.")

# The newest orders that need delivery, newest first. A name of None is a random customer.
OPEN_ORDERS: tuple[tuple[str | None, OrderSource, OrderStatus], ...] = (
    ("Nurul Aisyah", "website", "new"),
    ("Rachel Tan", "website", "new"),
    ("Lim Mei Ling", "shopee", "pending"),
    ("Hajah Rosnah", "manual", "pending"),
    ("Amirul Hakim", "shopee", "new"),
    ("Kavitha Raj", "shopee", "new"),
    ("Daniel Wong", "manual", "new"),
    (None, "shopee", "pending"),
    (None, "website", "pending"),
    (None, "shopee", "in_transit"),
    ("Farah Nadia", "website", "in_transit"),
    ("Arjun Pillai", "manual", "in_transit"),
    (None, "shopee", "in_transit"),
    (None, "website", "in_transit"),
    (None, "shopee", "in_transit"),
)


@dataclass(frozen=True)
class OrderPlan:
    request: OrderCreate
    created_at: datetime
    final_status: OrderStatus
    customer: DemoCustomer | None
    shipment: ShipmentWrite | None
    member_index: int


def generate_order_times(random: Random, now: datetime, age_in_days: int) -> list[datetime]:
    """Return one day's order times, newest first. The business grows over the year."""
    today_start = get_day_start_time(get_local_date(now))
    day_start = today_start - timedelta(days=age_in_days)
    elapsed = now - today_start
    # Before the afternoon, today and yesterday open early, so that the chart and comparison fill.
    early_opening = max(timedelta(0), min(OPENING_TIME, elapsed - MIN_TRADING_DURATION))
    opening = early_opening if age_in_days <= 1 else OPENING_TIME
    if age_in_days == 0:
        order_count, closing = TODAY_ORDER_COUNT, elapsed
    else:
        trend = 0.5 + 1.1 * (1 - age_in_days / DAY_COUNT) ** 2 + 15 * exp(-age_in_days / 11)
        order_count = int(trend * WEEKDAY_FACTORS[day_start.weekday()] + random.random())
        closing = CLOSING_TIME
    fractions = [(index + random.uniform(-1, 2)) / order_count for index in range(order_count)]
    times = [day_start + opening + (closing - opening) * (fraction % 1) for fraction in fractions]
    return sorted(times, reverse=True)


def generate_id(random: Random) -> UUID:
    return UUID(int=random.getrandbits(128), version=4)


def generate_items(random: Random, country: Country) -> list[OrderItemWrite]:
    weights = [variation.sales_weight for _, variation in VARIATIONS]
    lines = random.choices(VARIATIONS, weights, k=random.choice((1, 1, 2, 2, 2, 3)))
    items = []
    for product, variation in dict.fromkeys(lines):
        price = variation.price or product.base_price
        items.append(
            OrderItemWrite(
                id=generate_id(random),
                product_id=product.id,
                variation_id=product.get_variation_id(variation),
                name_snapshot=product.name,
                variation_label=variation.label,
                unit_price=price if country == "MY" else round(price * 0.45, -2),
                qty=random.choice((1, 1, 1, 2, 2, 3)) if price < 3000 else 1,
            )
        )
    return items


def generate_shipment(random: Random, source: OrderSource, country: Country) -> ShipmentWrite:
    if source == "manual" and country == "MY" and random.random() < 0.3:
        return ShipmentWrite(courier=random.choice(("pickup", "own_delivery")))
    courier = "spx" if source == "shopee" else random.choice(COURIERS[country])
    tracking_number = TRACKING_NUMBER_FORMATS[courier].format(random.randrange(10**8, 10**9))
    return ShipmentWrite(courier=courier, tracking_number=tracking_number)


def choose_payment_method(
    random: Random, source: OrderSource, status: OrderStatus
) -> PaymentMethod | None:
    if source == "instore":
        return random.choice(("cash", "cash", "qr", "qr", "card"))
    if source == "manual":
        return "qr" if status in ("completed", "returned", "in_transit") else None
    return "online"


def generate_plan(
    random: Random,
    created_at: datetime,
    source: OrderSource,
    status: OrderStatus,
    customer: DemoCustomer | None,
) -> OrderPlan:
    needs_delivery = source != "instore"
    country = customer.country if customer and needs_delivery else "MY"
    items = generate_items(random, country)
    subtotal = calculate_subtotal(items)
    discount = 500 if subtotal > 6000 and random.random() < 0.25 else 0
    payment_method = choose_payment_method(random, source, status)
    banknote = random.choice((1000, 5000))
    request = OrderCreate(
        id=generate_id(random),
        source=source,
        country=country,
        created_at=created_at,
        items=items,
        discount=discount,
        shipping_fee=SHIPPING_FEES[country] if needs_delivery else 0,
        payment_method=payment_method,
        amount_tendered=(subtotal // banknote + 1) * banknote if payment_method == "cash" else None,
        customer_name=customer.name if customer else None,
        customer_phone=customer.phone if customer else None,
        address=customer.address if customer and needs_delivery else None,
        notes=random.choice(NOTES) if needs_delivery and random.random() < 0.12 else None,
    )
    shipment = generate_shipment(random, source, country) if needs_delivery else None
    return OrderPlan(request, created_at, status, customer, shipment, random.randrange(2))


def generate_plans(random: Random, now: datetime) -> list[OrderPlan]:
    """Return the year's orders, oldest first."""
    customers = generate_customers(random)
    local_customers = [customer for customer in customers if customer.country == "MY"]
    times = [time for age in range(DAY_COUNT) for time in generate_order_times(random, now, age)]
    open_orders = list(OPEN_ORDERS)
    plans = []
    for index, created_at in enumerate(times):
        source: OrderSource
        status: OrderStatus
        customer: DemoCustomer | None = random.choice(local_customers)
        if open_orders and index % 4 < 2:
            name, source, status = open_orders.pop(0)
            customer = REGULAR_CUSTOMERS[name] if name else customer
        elif open_orders or random.random() < 0.52:
            source = "instore"
            status = "returned" if not open_orders and random.random() < 0.01 else "completed"
            customer = customer if random.random() < 0.15 else None
        else:
            source = random.choices(("shopee", "website", "manual"), (52, 35, 13))[0]
            status = random.choices(("completed", "returned", "cancelled"), (94, 3, 3))[0]
            customer = customer if source == "shopee" else random.choice(customers)
        plans.append(generate_plan(random, created_at, source, status, customer))
    return plans[::-1]
