"""Finds the products that a channel's SKUs name."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import Session, col, func, or_, select

from jualan.products.models import Product, Variation


@dataclass(frozen=True)
class SkuMatch:
    product_id: UUID
    # None when the SKU names a product with options, and so no particular variation.
    variation_id: UUID | None


def match_skus(
    session: Session, business_id: UUID, skus: Iterable[str | None]
) -> dict[str, SkuMatch]:
    """Return the match of each SKU, ignoring case, in one query.

    A variation's SKU takes precedence over a product's. An unknown or ambiguous SKU is left out,
    because a guess would move the wrong stock.
    """
    lowercase_skus = {sku: sku.lower() for sku in skus if sku}
    if not lowercase_skus:
        return {}
    product_sku, variation_sku = func.lower(Product.sku), func.lower(Variation.sku)
    rows = session.exec(
        select(Variation.product_id, Variation.id, product_sku, variation_sku)
        .select_from(Variation)
        .join(Product)
        .where(
            Variation.business_id == business_id,
            col(Product.is_deleted).is_(False),
            col(Variation.is_deleted).is_(False),
            or_(
                product_sku.in_(lowercase_skus.values()), variation_sku.in_(lowercase_skus.values())
            ),
        )
    )
    product_matches: defaultdict[str, set[SkuMatch]] = defaultdict(set)
    variation_matches: defaultdict[str, set[SkuMatch]] = defaultdict(set)
    for product_id, variation_id, stored_product_sku, stored_variation_sku in rows:
        default_variation_id = variation_id if variation_id == product_id else None
        product_matches[stored_product_sku].add(SkuMatch(product_id, default_variation_id))
        variation_matches[stored_variation_sku].add(SkuMatch(product_id, variation_id))

    matches = {}
    for sku, lowercase_sku in lowercase_skus.items():
        candidates = variation_matches[lowercase_sku] or product_matches[lowercase_sku]
        if len(candidates) == 1:
            matches[sku] = next(iter(candidates))
    return matches
