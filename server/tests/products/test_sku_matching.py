from uuid import UUID

from jualan.database import open_read_session
from jualan.products.sku_matching import SkuMatch, match_skus
from tests.support.factories import create_product, generate_id


def find_match(owner, sku):
    with open_read_session() as session:
        return match_skus(session, owner.business_id, [sku, None]).get(sku)


def create_product_with_options(owner):
    variations = [
        {"id": generate_id(), "label": label, "sku": f"TOTE-{label}"} for label in ("RED", "BLUE")
    ]
    return create_product(owner, sku="TOTE", variations=variations)


def test_variation_sku_matches_in_any_case(owner):
    product = create_product_with_options(owner)

    assert find_match(owner, "tote-Blue").variation_id == UUID(product["variations"][1]["id"])


def test_product_sku_matches_default_variation(owner):
    product_id = UUID(create_product(owner, sku="MUG")["id"])

    assert find_match(owner, "MUG") == SkuMatch(product_id, product_id)


def test_sku_of_product_with_options_matches_no_variation(owner):
    product = create_product_with_options(owner)

    assert find_match(owner, "TOTE") == SkuMatch(UUID(product["id"]), None)


def test_ambiguous_sku_matches_nothing(owner):
    create_product(owner, sku="MUG")
    create_product(owner, sku="mug")

    assert find_match(owner, "MUG") is None


def test_deleted_product_matches_nothing(owner):
    product = create_product(owner, sku="MUG")
    owner.delete(f"/products/{product['id']}").raise_for_status()

    assert find_match(owner, "MUG") is None


def test_product_of_other_business_matches_nothing(owner, other_owner):
    create_product(other_owner, sku="MUG")

    assert find_match(owner, "MUG") is None
