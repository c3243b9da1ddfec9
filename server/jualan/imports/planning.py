"""Works out what a parsed file changes in a catalogue. The preview and the import share it."""

from collections import Counter
from dataclasses import dataclass, field, replace
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from jualan.imports.catalogue import (
    CatalogueChanges,
    MovementRecord,
    ProductRecord,
    StoredProduct,
    VariationRecord,
)
from jualan.imports.matching import match_products, match_variations
from jualan.imports.parsed import ParsedProduct, ParsedVariation, normalize_key
from jualan.imports.schemas import ActionCounts, ImportAction, ImportCounts, SampleRow
from jualan.money import Currency
from jualan.products.models import MovementReason
from jualan.products.schemas import DEFAULT_LOW_STOCK_THRESHOLD, MAX_VARIATION_COUNT

SAMPLE_ROW_COUNT = 20
PRODUCT_FIELDS = ("name", "sku", "barcode", "base_price", "low_stock_threshold", "active")
VARIATION_FIELDS = ("label", "price", "sku", "barcode")


@dataclass(frozen=True)
class PlanOptions:
    requested_currency: Currency | None
    business_currency: Currency
    update_stock: bool
    now: datetime


@dataclass
class Plan:
    options: PlanOptions
    changes: CatalogueChanges = field(default_factory=CatalogueChanges)
    product_actions: Counter[ImportAction] = field(default_factory=Counter)
    variation_actions: Counter[ImportAction] = field(default_factory=Counter)
    stock_change_count: int = 0
    sample_rows: list[SampleRow] = field(default_factory=list)

    def build_counts(self) -> ImportCounts:
        return ImportCounts(
            products=ActionCounts.model_validate(self.product_actions),
            variations=ActionCounts.model_validate(self.variation_actions),
            stock_change_count=self.stock_change_count,
        )


def get_given_values(parsed: object, field_names: tuple[str, ...]) -> dict[str, Any]:
    """Return the fields that the file gives. An empty cell never clears a stored value."""
    return {name: value for name in field_names if (value := getattr(parsed, name)) is not None}


def get_action(record: object, stored_record: object | None) -> ImportAction:
    if stored_record is None:
        return "new"
    return "unchanged" if record == stored_record else "updated"


def find_lowest_price(parsed: ParsedProduct) -> int | None:
    prices = [variation.price for variation in parsed.variations if variation.price is not None]
    return min(prices, default=None)


def build_new_product(
    parsed: ParsedProduct, product_id: UUID, options: PlanOptions
) -> ProductRecord:
    price = find_lowest_price(parsed) if parsed.base_price is None else parsed.base_price
    if price is None and parsed.row.table.format == "jualan":
        parsed.row.add_error("price_missing", "price")
    elif price is None:
        parsed.row.add_warning("hidden_without_price", "price", value=parsed.name)
    threshold = parsed.low_stock_threshold
    return ProductRecord(
        id=product_id,
        name=parsed.name,
        sku=parsed.sku,
        barcode=parsed.barcode,
        base_price=price or 0,
        currency=parsed.currency or options.requested_currency or options.business_currency,
        low_stock_threshold=DEFAULT_LOW_STOCK_THRESHOLD if threshold is None else threshold,
        # A product without a price would otherwise sell for nothing.
        active=price is not None and parsed.active is not False,
    )


def build_updated_product(
    parsed: ParsedProduct, stored: ProductRecord, options: PlanOptions
) -> ProductRecord:
    currency = parsed.currency or options.requested_currency or stored.currency
    if currency != stored.currency:
        parsed.row.add_error(
            "currency_mismatch", "price", actual=currency, expected=stored.currency
        )
    record = replace(stored, **get_given_values(parsed, PRODUCT_FIELDS))
    if stored.base_price == 0 and parsed.base_price is None and find_lowest_price(parsed) is None:
        record.active = record.active and stored.active
    return record


def set_stock(plan: Plan, variation: VariationRecord, reason: MovementReason, stock: int) -> None:
    """Record the difference in the ledger, as `apply_movement` does for one variation."""
    quantity = stock - (variation.stock or 0)
    plan.changes.movements.append(MovementRecord(variation.id, reason, quantity, stock))
    variation.stock = None if reason == "untrack" else stock


def build_new_variation(
    plan: Plan, parsed: ParsedVariation, product: ProductRecord, position: int
) -> VariationRecord:
    variation_id = uuid4() if parsed.label else product.id
    record = VariationRecord(
        variation_id, product.id, position, parsed.label, parsed.price, parsed.sku, parsed.barcode
    )
    if parsed.stock is not None:
        set_stock(plan, record, "opening", parsed.stock)
    return record


def build_updated_variation(
    plan: Plan, parsed: ParsedVariation, stored: VariationRecord, product: ProductRecord
) -> VariationRecord:
    record = replace(stored, **get_given_values(parsed, VARIATION_FIELDS))
    if stored.price is None and parsed.price == product.base_price:
        record.price = None
    if plan.options.update_stock and parsed.stock is not None and parsed.stock != stored.stock:
        set_stock(plan, record, "count", parsed.stock)
        record.counted_at = plan.options.now
        plan.stock_change_count += 1
    return record


def remove_default_variation(plan: Plan, stored: VariationRecord) -> None:
    record = replace(stored, is_deleted=True)
    if record.stock is not None:
        set_stock(plan, record, "untrack", 0)
    plan.changes.variations.append(record)


def add_sample_row(
    plan: Plan,
    row_number: int,
    action: ImportAction,
    product: ProductRecord,
    variation: VariationRecord,
) -> None:
    if len(plan.sample_rows) < SAMPLE_ROW_COUNT:
        plan.sample_rows.append(
            SampleRow(
                row=row_number,
                action=action,
                name=product.name,
                variation_label=variation.label or None,
                sku=variation.sku if variation.label else product.sku,
                price=product.base_price if variation.price is None else variation.price,
                currency=product.currency,
                stock=variation.stock,
                active=product.active,
            )
        )


def plan_variations(
    plan: Plan, parsed: ParsedProduct, product: ProductRecord, stored: StoredProduct | None
) -> None:
    """Add and update variations. Those that the file omits are kept."""
    existing = stored.variations if stored else []
    if existing and not existing[0].label and parsed.has_options:
        parsed.row.add_warning("variations_added", "name", value=parsed.name)
        remove_default_variation(plan, existing[0])
        existing = []
    variation_count = len(existing)
    is_product_changed = stored is not None and product != stored.record
    matches = match_variations(parsed.variations, existing)
    for variation, match in zip(parsed.variations, matches, strict=True):
        if variation.row.dollar_field_name and product.currency == "MYR":
            variation.row.add_error("ambiguous_currency", variation.row.dollar_field_name)
        if match:
            record = build_updated_variation(plan, variation, match, product)
        else:
            record = build_new_variation(plan, variation, product, variation_count)
            variation_count += 1
            if variation.label and variation.price is None and parsed.base_price is None:
                variation.row.add_warning("base_price_used", "price", value=variation.label)
        action = get_action(record, match)
        if action != "unchanged":
            plan.changes.variations.append(record)
        if variation.label:
            plan.variation_actions[action] += 1
        row_action = "updated" if action == "unchanged" and is_product_changed else action
        add_sample_row(plan, variation.row.number, row_action, product, record)
    if variation_count > MAX_VARIATION_COUNT:
        parsed.row.add_error("too_many_variations", "name", max=MAX_VARIATION_COUNT)


def plan_new_product(plan: Plan, parsed: ParsedProduct, product_id: UUID) -> None:
    record = build_new_product(parsed, product_id, plan.options)
    plan_variations(plan, parsed, record, None)
    plan.changes.products.append(record)
    plan.product_actions["new"] += 1


def plan_existing_product(plan: Plan, parsed: ParsedProduct, stored: StoredProduct) -> None:
    if not parsed.has_options and any(variation.label for variation in stored.variations):
        parsed.row.add_error("variation_missing", "name", value=stored.record.name)
        return
    record = build_updated_product(parsed, stored.record, plan.options)
    previous_change_count = len(plan.changes.variations)
    plan_variations(plan, parsed, record, stored)
    # A changed variation stamps its product, which puts it in the change feed.
    if record != stored.record or len(plan.changes.variations) > previous_change_count:
        plan.changes.products.append(record)
        plan.product_actions["updated"] += 1
    else:
        plan.product_actions["unchanged"] += 1


def build_plan(
    products: list[ParsedProduct], catalogue: dict[UUID, StoredProduct], options: PlanOptions
) -> Plan:
    plan = Plan(options)
    stored_products = [stored for stored in catalogue.values() if not stored.record.is_deleted]
    stored_names = {normalize_key(stored.record.name) for stored in stored_products}
    for parsed, stored in zip(products, match_products(products, stored_products), strict=True):
        if stored:
            plan_existing_product(plan, parsed, stored)
            continue
        if normalize_key(parsed.name) in stored_names:
            parsed.row.add_warning("same_name", "name")
        # A deleted product keeps its id.
        product_id = parsed.id if parsed.id and parsed.id not in catalogue else uuid4()
        plan_new_product(plan, parsed, product_id)
    return plan
