import asyncio
import json
from collections import Counter, defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path
from random import Random
from typing import Literal
from uuid import UUID, uuid4

from PIL import Image
from sqlmodel import Session

from dev.demo.catalogue import PRODUCTS, VARIATIONS, DemoProduct, derive_id
from dev.demo.plans import DAY_COUNT, OrderPlan, generate_plans
from dev.demo.replay import Step, build_order_steps
from jualan.auth.passwords import hash_password
from jualan.auth.service import create_user
from jualan.businesses.models import Business, Member
from jualan.businesses.transaction import Actor, BusinessTransaction
from jualan.daily_summary.schemas import CashDrawerUpdate
from jualan.daily_summary.service import get_daily_summary, update_cash_drawer
from jualan.database import begin_transaction
from jualan.media.storage import StoredPhoto, store_photo
from jualan.orders.transitions import VOID_STATUSES
from jualan.periods import get_day_start_time, get_local_date
from jualan.products.schemas import ProductCreate, StockAdjustment, VariationWrite
from jualan.products.service import create_product, set_product_image
from jualan.products.stock import adjust_stock
from jualan.proofs.service import add_proof

DEMO_DIRECTORY = Path(__file__).parent
BUSINESS_ID = derive_id("Kedai Demo")
RANDOM_SEED = 8
# Stock is tracked for the last intervals only, which keeps the load time short.
RESTOCK_COUNT = 2
RESTOCK_INTERVAL = timedelta(days=5)
PROOF_IMAGE_NAMES = ("proof-1", "proof-2", "proof-3")


def store_artwork(image_name: str) -> StoredPhoto:
    with Image.open(DEMO_DIRECTORY / "artwork" / f"{image_name}.png") as image:
        return asyncio.run(store_photo(BUSINESS_ID, image.convert("RGB")))


def create_members(session: Session, created_at: datetime) -> list[Actor]:
    members = []
    for login in json.loads((DEMO_DIRECTORY / "logins.json").read_text()):
        user = create_user(session, login["name"], login["email"], hash_password(login["password"]))
        session.add(
            Member(
                business_id=BUSINESS_ID, user_id=user.id, role=login["role"], created_at=created_at
            )
        )
        members.append(Actor("member", user.id, user.name))
    return members


def add_product(product: DemoProduct, transaction: BusinessTransaction) -> None:
    variations = [
        VariationWrite(
            id=product.get_variation_id(variation),
            label=variation.label,
            sku=variation.sku,
            price=variation.price,
        )
        for variation in product.variations
        if variation.label
    ]
    request = ProductCreate(
        id=product.id,
        name=product.name,
        sku=product.sku,
        base_price=product.base_price,
        variations=variations,
    )
    create_product(transaction, request)
    if product.image_name:
        set_product_image(transaction, product.id, *store_artwork(product.image_name))


def build_stock_steps(plans: list[OrderPlan], owner: Actor, now: datetime) -> Iterator[Step]:
    """Count the stock, then restock what each interval will sell, to end at the counted level."""
    start_at = now - RESTOCK_COUNT * RESTOCK_INTERVAL
    quantities_by_interval: dict[int, Counter[UUID | None]] = defaultdict(Counter)
    for plan in plans:
        if plan.created_at >= start_at and plan.final_status not in VOID_STATUSES:
            quantities = quantities_by_interval[(plan.created_at - start_at) // RESTOCK_INTERVAL]
            quantities.update({item.variation_id: item.qty for item in plan.request.items})

    for product, variation in VARIATIONS:
        if variation.final_stock is None:
            continue
        variation_id = product.get_variation_id(variation)
        adjust = partial(add_stock_adjustment, product.id, variation_id)
        yield Step(start_at, owner, partial(adjust, "count", variation.final_stock))
        for interval_index, quantities in quantities_by_interval.items():
            if quantity := quantities[variation_id]:
                restocked_at = start_at + interval_index * RESTOCK_INTERVAL
                yield Step(restocked_at, owner, partial(adjust, "add", quantity))


def add_stock_adjustment(
    product_id: UUID,
    variation_id: UUID,
    kind: Literal["add", "count"],
    quantity: int,
    transaction: BusinessTransaction,
) -> None:
    adjustment = StockAdjustment(
        id=uuid4(), variation_id=variation_id, kind=kind, quantity=quantity
    )
    adjust_stock(transaction, product_id, adjustment)


def save_cash_drawers(transaction: BusinessTransaction) -> None:
    """Set the float for today and yesterday, and count yesterday's drawer RM2.00 short."""
    today = get_local_date(transaction.now)
    yesterday = today - timedelta(days=1)
    for day in (yesterday, today):
        update_cash_drawer(transaction, day, "MYR", CashDrawerUpdate(opening_float=10000))
    summary = get_daily_summary(transaction.session, BUSINESS_ID, yesterday)
    count = CashDrawerUpdate(counted_cash=summary.currencies[0].cash_drawer.expected_cash - 200)
    update_cash_drawer(transaction, yesterday, "MYR", count)


def add_proofs(
    order_id: UUID, image_names: tuple[str, ...], transaction: BusinessTransaction
) -> None:
    for index, image_name in enumerate(image_names):
        taken_at = transaction.now - timedelta(minutes=len(image_names) - index)
        add_proof(transaction, order_id, uuid4(), taken_at, store_artwork(image_name))


def build_proof_steps(plans: list[OrderPlan], staff: Actor, now: datetime) -> Iterator[Step]:
    website_plans = [plan for plan in reversed(plans) if plan.request.source == "website"]
    for status, image_count in (("in_transit", 3), ("completed", 2), ("returned", 1)):
        if plan := next((plan for plan in website_plans if plan.final_status == status), None):
            taken_at = min(now, plan.created_at + timedelta(hours=26))
            image_names = PROOF_IMAGE_NAMES[:image_count]
            yield Step(taken_at, staff, partial(add_proofs, plan.request.id, image_names))


def load_demo(now: datetime) -> int:
    """Load a year of trading that ends at `now`. Return the order count, or 0 if already loaded.

    One transaction holds everything, so an interrupted load leaves no partial business.
    """
    with begin_transaction() as session:
        if session.get(Business, BUSINESS_ID):
            return 0
        start_at = now - timedelta(days=DAY_COUNT)
        business = Business(
            id=BUSINESS_ID,
            name="Kedai Demo",
            default_country="MY",
            phone="+60 5-241 0188",
            address="12, Jalan Panglima, 30000 Ipoh, Perak",
            created_at=start_at,
            revision=1,
        )
        session.add(business)
        session.flush()
        owner, staff = members = create_members(session, start_at)

        plans = generate_plans(Random(RANDOM_SEED), now)
        steps = [Step(start_at, owner, partial(add_product, product)) for product in PRODUCTS]
        steps += build_stock_steps(plans, owner, now)
        for plan in plans:
            steps += build_order_steps(plan, members[plan.member_index], now)
        steps += build_proof_steps(plans, staff, now)
        steps.append(Step(get_day_start_time(get_local_date(now)), owner, save_cash_drawers))
        for step in sorted(steps, key=lambda step: step.at):
            step.run(BusinessTransaction(session, business, step.actor, step.at))
    return len(plans)
