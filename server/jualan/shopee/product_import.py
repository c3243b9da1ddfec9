"""Imports the shop's items as products. It only adds: existing products keep their data."""

from datetime import datetime, timedelta
from typing import Literal, NamedTuple
from uuid import UUID, uuid4

from pydantic import ValidationError
from sqlmodel import Session, col, func, select, update

from jualan.businesses.transaction import BusinessTransaction, begin_business_transaction
from jualan.database import begin_transaction
from jualan.money import COUNTRY_BY_CURRENCY, Currency
from jualan.orders.channel_import import CHANNEL_ACTOR
from jualan.periods import get_current_time
from jualan.products.models import Variation
from jualan.products.schemas import MAX_STOCK, ProductCreate, VariationWrite
from jualan.products.service import create_product, load_product, stamp_product
from jualan.products.stock import apply_movement, save_movements
from jualan.schemas import MAX_CODE_LENGTH, MAX_NAME_LENGTH
from jualan.shopee.client import ShopClient
from jualan.shopee.listings import build_listing, match_listings, set_link
from jualan.shopee.models import ShopeeListing, ShopeeProductImport
from jualan.shopee.payloads import Item, ItemModel, ModelList, Offer
from jualan.shopee.transport import ShopeeError

# Renewed after each item, so an import resumes this long after a crash or a transient error.
LEASE_DURATION = timedelta(minutes=1)

CounterName = Literal["created_count", "matched_count", "skipped_count"]


class ListingOffer(NamedTuple):
    listing: ShopeeListing
    currency: Currency
    price: int
    stock: int | None


def request_product_import(session: Session, business_id: UUID) -> None:
    job = session.get(ShopeeProductImport, business_id, with_for_update=True)
    if job is None or job.status != "running":
        job = job or ShopeeProductImport(business_id=business_id, status="running")
        job.status, job.due_at, job.error_code = "running", get_current_time(), None
        session.add(job)


def update_job(session: Session, business_id: UUID, **values: object) -> None:
    session.exec(
        update(ShopeeProductImport)
        .where(col(ShopeeProductImport.business_id) == business_id)
        .values(values)
    )


def lease_due_job(business_id: UUID) -> bool:
    now = get_current_time()
    with begin_transaction() as session:
        job = session.get(ShopeeProductImport, business_id, with_for_update=True)
        if job is None or job.due_at is None or job.due_at > now:
            return False
        job.due_at = now + LEASE_DURATION
        # A resumed import finds the products that it created among the matches.
        job.created_count = job.matched_count = job.skipped_count = 0
    return True


def format_model_name(models: ModelList, model: ItemModel) -> str:
    options = [
        tier.option_list[index].option
        for tier, index in zip(models.tier_variation, model.tier_index, strict=False)
        if index < len(tier.option_list)
    ]
    return ",".join(options) or model.model_sku or str(model.model_id)


def fetch_offers(client: ShopClient, item: Item) -> list[ListingOffer]:
    """Return the item's listings that have a price in a supported currency."""
    offers: list[tuple[Offer, int, str, str]] = [(item, 0, "", "")]
    if item.has_model:
        models = client.fetch_models(item.item_id)
        offers = [
            (model, model.model_id, format_model_name(models, model), model.model_sku)
            for model in models.model
        ]
    return [
        ListingOffer(
            build_listing(client.business_id, item, model_id, model_name, model_sku),
            offer.price_info[0].currency,
            offer.price_info[0].original_price,
            offer.stock_info_v2.summary_info.total_available_stock,
        )
        for offer, model_id, model_name, model_sku in offers
        if offer.price_info and offer.price_info[0].currency in COUNTRY_BY_CURRENCY
    ]


def clamp_stock(stock: int | None) -> int | None:
    return None if stock is None else min(stock, MAX_STOCK)


def build_variation(offer: ListingOffer) -> VariationWrite:
    return VariationWrite(
        id=uuid4(),
        label=offer.listing.variation_label or offer.listing.id,
        sku=(offer.listing.model_sku or "")[:MAX_CODE_LENGTH],
        price=offer.price,
        stock=clamp_stock(offer.stock),
    )


def create_item_product(
    transaction: BusinessTransaction, item: Item, offers: list[ListingOffer]
) -> list[UUID]:
    """Create the product and return the variation id of each offer."""
    request = ProductCreate(
        id=uuid4(),
        name=item.item_name[:MAX_NAME_LENGTH],
        sku=item.item_sku[:MAX_CODE_LENGTH],
        base_price=min(offer.price for offer in offers),
        currency=offers[0].currency,
        stock=None if item.has_model else clamp_stock(offers[0].stock),
        variations=[build_variation(offer) for offer in offers] if item.has_model else [],
    )
    create_product(transaction, request)
    return [variation.id for variation in request.variations] or [request.id]


def append_variation(
    transaction: BusinessTransaction, product_id: UUID, offer: ListingOffer
) -> UUID:
    session, business_id = transaction.session, transaction.business.id
    request = build_variation(offer)
    position = session.exec(
        select(func.count()).where(
            Variation.business_id == business_id, Variation.product_id == product_id
        )
    ).one()
    variation = Variation(
        business_id=business_id,
        product_id=product_id,
        position=position,
        **request.model_dump(exclude={"stock"}),
    )
    session.add(variation)
    session.flush()
    if request.stock is not None:
        movement = apply_movement(transaction, variation, "opening", request.stock)
        save_movements(transaction, [movement])
    stamp_product(transaction, load_product(transaction, product_id))
    return variation.id


def find_extendable_product_id(
    transaction: BusinessTransaction, variations: list[Variation], currency: Currency
) -> UUID | None:
    """Return the one product with options to which the item's other listings are linked."""
    product_ids = {variation.product_id for variation in variations}
    if len(product_ids) > 1 or variations[0].id in product_ids:
        return None
    product = load_product(transaction, variations[0].product_id)
    return product.id if product.currency == currency else None


def import_item(
    transaction: BusinessTransaction, item: Item, offers: list[ListingOffer], fetched_at: datetime
) -> CounterName:
    if not offers:
        return "skipped_count"
    matches = match_listings(transaction, [offer.listing for offer in offers])
    new_offers = [offer for offer in offers if offer.listing.id not in matches]
    if not matches:
        try:
            variation_ids = create_item_product(transaction, item, new_offers)
        except ValidationError:
            return "skipped_count"
    elif product_id := find_extendable_product_id(
        transaction, list(matches.values()), offers[0].currency
    ):
        variation_ids = [append_variation(transaction, product_id, offer) for offer in new_offers]
    else:
        return "matched_count"

    for offer, variation_id in zip(new_offers, variation_ids, strict=True):
        variation = transaction.session.get_one(Variation, (transaction.business.id, variation_id))
        # Shopee's figure already excludes earlier orders, which must not be deducted again.
        variation.counted_at = fetched_at
        set_link(transaction, offer.listing.id, variation)
    return "matched_count" if matches else "created_count"


def import_items(client: ShopClient) -> None:
    for item in client.fetch_items():
        offers = fetch_offers(client, item)
        with begin_business_transaction(client.business_id, CHANNEL_ACTOR) as transaction:
            # Order times have whole seconds.
            fetched_at = transaction.now.replace(microsecond=0)
            counter_name = import_item(transaction, item, offers, fetched_at)
            update_job(
                transaction.session,
                client.business_id,
                due_at=transaction.now + LEASE_DURATION,
                **{counter_name: getattr(ShopeeProductImport, counter_name) + 1},
            )


def run_due_product_import(client: ShopClient) -> None:
    if not lease_due_job(client.business_id):
        return
    try:
        import_items(client)
    except ShopeeError as error:
        outcome = {} if error.is_transient else {"status": "failed", "due_at": None}
        with begin_transaction() as session:
            update_job(session, client.business_id, error_code=error.code, **outcome)
        raise
    with begin_transaction() as session:
        update_job(session, client.business_id, status="finished", due_at=None, error_code=None)
