"""Finds the products that a channel's SKUs name."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select, union
from sqlmodel import Session, col

from jualan.products.models import Product, Variation
from jualan.statements import UNPREPARED

SKU_COLUMNS = (func.lower(Product.sku), func.lower(Variation.sku))
SELECT_VARIATIONS = (
    select(col(Variation.product_id), col(Variation.id), *SKU_COLUMNS)
    .select_from(Variation)
    .join(Product)
    .where(
        col(Variation.business_id) == bindparam("business_id"),
        ~col(Product.is_deleted),
        ~col(Variation.is_deleted),
    )
)
# A union, because an OR across two tables can use neither table's index.
SELECT_SKU_CANDIDATES = union(
    *(SELECT_VARIATIONS.where(sku.in_(bindparam("skus", expanding=True))) for sku in SKU_COLUMNS)
).execution_options(**UNPREPARED)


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
    session.flush()
    parameters = {"business_id": business_id, "skus": list(lowercase_skus.values())}
    rows = session.connection().execute(SELECT_SKU_CANDIDATES, parameters)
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
