"""Pairs a file's products and variations with stored ones. Each stored one is paired once."""

from collections import defaultdict, deque
from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from jualan.imports.catalogue import ProductRecord, StoredProduct, VariationRecord
from jualan.imports.parsed import ParsedProduct, ParsedVariation, normalize_key


@dataclass(slots=True)
class Identity:
    id: UUID | None
    name: str
    skus: list[str]


KeyFunction = Callable[[Identity], Iterable[Hashable]]


def list_id_keys(identity: Identity) -> list[UUID | None]:
    return [identity.id]


def list_name_and_sku_keys(identity: Identity) -> list[tuple[str, str]]:
    return [(identity.name, sku) for sku in identity.skus or [""]]


def list_sku_keys(identity: Identity) -> list[str]:
    return identity.skus


def list_name_keys(identity: Identity) -> list[str]:
    return [identity.name]


def list_name_keys_without_sku(identity: Identity) -> list[str]:
    return [] if identity.skus else [identity.name]


# Each rule gives the keys of a parsed and of a stored identity. Stronger evidence comes first.
Rule = tuple[KeyFunction, KeyFunction]
SHARED_RULES: list[Rule] = [
    (list_id_keys, list_id_keys),
    (list_name_and_sku_keys, list_name_and_sku_keys),
    (list_sku_keys, list_sku_keys),
]
# Two products with one name and different SKUs are different products.
PRODUCT_RULES: list[Rule] = [
    *SHARED_RULES,
    (list_name_keys, list_name_keys_without_sku),
    (list_name_keys_without_sku, list_name_keys),
]
VARIATION_RULES: list[Rule] = [*SHARED_RULES, (list_name_keys, list_name_keys)]


def match_identities(
    parsed: Sequence[Identity], stored: Sequence[Identity], rules: Sequence[Rule]
) -> dict[int, int]:
    """Return the index in `stored` for each index in `parsed` that has a match."""
    matches: dict[int, int] = {}
    unmatched = dict(enumerate(stored))
    for list_parsed_keys, list_stored_keys in rules:
        if not unmatched or len(matches) == len(parsed):
            break
        indexes_by_key: dict[Hashable, deque[int]] = defaultdict(deque)
        for stored_index, identity in unmatched.items():
            for key in list_stored_keys(identity):
                indexes_by_key[key].append(stored_index)
        for parsed_index, identity in enumerate(parsed):
            for key in list_parsed_keys(identity):
                candidates = indexes_by_key.get(key)
                while candidates and parsed_index not in matches:
                    stored_index = candidates.popleft()
                    if unmatched.pop(stored_index, None):
                        matches[parsed_index] = stored_index
    return matches


def identify_product(
    product: ParsedProduct | ProductRecord, variations: Sequence[ParsedVariation | VariationRecord]
) -> Identity:
    skus = [product.sku, *(variation.sku for variation in variations)]
    sku_keys = [normalize_key(sku) for sku in skus if sku]
    return Identity(product.id, normalize_key(product.name), sku_keys)


def identify_variation(variation: ParsedVariation | VariationRecord) -> Identity:
    sku_keys = [normalize_key(variation.sku)] if variation.sku else []
    return Identity(variation.id, normalize_key(variation.label), sku_keys)


def match_products(
    parsed: Sequence[ParsedProduct], stored: Sequence[StoredProduct]
) -> list[StoredProduct | None]:
    if not stored:
        return [None] * len(parsed)
    matches = match_identities(
        [identify_product(product, product.variations) for product in parsed],
        [identify_product(product.record, product.variations) for product in stored],
        PRODUCT_RULES,
    )
    return [stored[matches[index]] if index in matches else None for index in range(len(parsed))]


def match_variations(
    parsed: Sequence[ParsedVariation], stored: Sequence[VariationRecord]
) -> Sequence[VariationRecord | None]:
    if not stored:
        return [None] * len(parsed)
    if not parsed[0].label:
        return stored
    matches = match_identities(
        list(map(identify_variation, parsed)),
        list(map(identify_variation, stored)),
        VARIATION_RULES,
    )
    return [stored[matches[index]] if index in matches else None for index in range(len(parsed))]
