"""Links between Shopee listings and variations. A SKU decides only the first match."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select

from jualan.businesses.transaction import BusinessTransaction
from jualan.errors import ApiError, InvalidFieldError, NotFoundError
from jualan.orders.channel_import import link_channel_lines
from jualan.products.models import Product, Variation
from jualan.products.service import load_product
from jualan.products.sku_matching import SkuMatch, match_skus
from jualan.schemas import MAX_NAME_LENGTH
from jualan.shopee.models import ShopeeListing
from jualan.shopee.payloads import Item, OrderLine
from jualan.shopee.schemas import ShopeeListingLink

DESCRIPTION_FIELDS = {"name", "variation_label", "model_sku", "item_sku"}


class ListingAlreadyLinkedError(ApiError):
    status_code = 409
    code = "listing_already_linked"


def format_listing_id(item_id: int, model_id: int) -> str:
    return f"shopee-{item_id}-{model_id}"


def build_listing(
    business_id: UUID, item: Item | OrderLine, model_id: int, model_name: str, model_sku: str
) -> ShopeeListing:
    # An order joins a model's options with commas; a variation label joins them with slashes.
    label = model_name.replace(",", " / ")[:MAX_NAME_LENGTH]
    return ShopeeListing(
        business_id=business_id,
        id=format_listing_id(item.item_id, model_id),
        name=item.item_name,
        variation_label=(label or None) if model_id else None,
        model_sku=model_sku or None,
        item_sku=item.item_sku or None,
    )


def build_active_variation_condition(business_id: UUID) -> ColumnElement[bool]:
    """Join Variation to Product, without deleted rows. A link to a deleted row matches nothing."""
    return and_(
        Variation.business_id == business_id,
        Product.business_id == business_id,
        Product.id == Variation.product_id,
        ~col(Variation.is_deleted),
        ~col(Product.is_deleted),
    )


def load_variations(
    transaction: BusinessTransaction, variation_ids: Iterable[UUID | None]
) -> dict[UUID | None, Variation]:
    variations = transaction.session.exec(
        select(Variation).where(
            build_active_variation_condition(transaction.business.id),
            col(Variation.id).in_(list(filter(None, variation_ids))),
        )
    )
    return {variation.id: variation for variation in variations}


def select_variation(
    listing: ShopeeListing, match: SkuMatch, variations: Sequence[Variation]
) -> Variation | None:
    """Return the match's variation. For a product with options, the listing's label selects it."""
    if match.variation_id:
        return next(row for row in variations if row.id == match.variation_id)
    key = (match.product_id, (listing.variation_label or "").lower())
    candidates = [row for row in variations if (row.product_id, row.label.lower()) == key]
    return candidates[0] if len(candidates) == 1 else None


def find_variations_by_sku(
    transaction: BusinessTransaction, listings: Sequence[ShopeeListing]
) -> dict[str, Variation]:
    """Return, by listing id, the one variation that the model's SKU, or else the item's, names."""
    session, business_id = transaction.session, transaction.business.id
    skus = (sku for listing in listings for sku in (listing.model_sku, listing.item_sku))
    matches = match_skus(session, business_id, skus)
    if not matches:
        return {}
    variations = session.exec(
        select(Variation).where(
            build_active_variation_condition(business_id),
            col(Variation.product_id).in_({match.product_id for match in matches.values()}),
        )
    ).all()
    variations_by_listing_id: dict[str, Variation] = {}
    for listing in listings:
        for sku in (listing.model_sku, listing.item_sku):
            match = matches.get(sku or "")
            if match and (variation := select_variation(listing, match, variations)):
                variations_by_listing_id.setdefault(listing.id, variation)
    return variations_by_listing_id


def save_listings(
    transaction: BusinessTransaction, reported_listings: Sequence[ShopeeListing]
) -> list[ShopeeListing]:
    reported_by_id = {listing.id: listing for listing in reported_listings}
    stored_listings = transaction.session.exec(
        select(ShopeeListing).where(
            ShopeeListing.business_id == transaction.business.id,
            col(ShopeeListing.id).in_(reported_by_id),
        )
    ).all()
    for listing in stored_listings:
        listing.sqlmodel_update(
            reported_by_id.pop(listing.id).model_dump(include=DESCRIPTION_FIELDS)
        )
    transaction.session.add_all(reported_by_id.values())
    return [*stored_listings, *reported_by_id.values()]


def set_link(transaction: BusinessTransaction, listing_id: str, variation: Variation) -> None:
    listing = transaction.session.get_one(ShopeeListing, (transaction.business.id, listing_id))
    listing.variation_id = variation.id
    link_channel_lines(transaction, listing_id, variation)


def match_listings(
    transaction: BusinessTransaction, reported_listings: Sequence[ShopeeListing]
) -> dict[str, Variation]:
    """Store the listings, link unmatched ones by SKU, and return the variations by listing id."""
    listings = save_listings(transaction, reported_listings)
    variations = load_variations(transaction, (listing.variation_id for listing in listings))
    unmatched_listings = [listing for listing in listings if listing.variation_id not in variations]
    for listing_id, variation in find_variations_by_sku(transaction, unmatched_listings).items():
        variations[variation.id] = variation
        set_link(transaction, listing_id, variation)
    return {
        listing.id: variations[listing.variation_id]
        for listing in listings
        if listing.variation_id in variations
    }


def link_listing(
    transaction: BusinessTransaction, listing_id: str, link: ShopeeListingLink
) -> None:
    """Link an unmatched listing. A repeat of the same link changes nothing."""
    listing = transaction.session.get(ShopeeListing, (transaction.business.id, listing_id))
    if listing is None:
        raise NotFoundError(f"Listing {listing_id} does not exist.")
    product = load_product(transaction, link.product_id)
    variation_id = link.variation_id or product.id
    variations = load_variations(transaction, (variation_id, listing.variation_id))
    variation = variations.get(variation_id)
    if variation is None or variation.product_id != product.id:
        raise InvalidFieldError("variationId", f"must be a variation of product {product.id}")
    if listing.variation_id != variation_id and listing.variation_id in variations:
        raise ListingAlreadyLinkedError(f"Listing {listing_id} is linked to another variation.")
    set_link(transaction, listing_id, variation)
