from datetime import timedelta

from dev.simulators.shopee.catalogue import Listing
from tests.support.factories import create_product, generate_id, get_stock, read_json
from tests.support.shopee import get_status
from tests.support.spreadsheets import list_products

TOTE_LISTING_ID = "shopee-24100001-88100011"


def find_product(owner, name):
    [product] = [product for product in list_products(owner) if product["name"] == name]
    return product


def list_unmatched(owner):
    return read_json(owner.get("/channels/shopee/unmatched-listings"))["items"]


def link_listing(owner, product, listing_id=TOTE_LISTING_ID):
    path = f"/channels/shopee/listings/{listing_id}/link"
    return owner.put(path, json={"productId": product["id"]})


def build_variations(*labels):
    return [{"id": generate_id(), "label": label, "stock": 5} for label in labels]


def test_import_creates_products_with_variations(shop):
    result = shop.import_products()

    variations = find_product(shop.owner, "Kurta Cotton")["variations"]
    assert (result["status"], result["createdCount"]) == ("finished", 8)
    assert [(row["label"], row["sku"], row["price"], row["stock"]) for row in variations] == [
        ("Navy / M", "KRT-NVY-M", 5900, 18),
        ("Navy / L", "KRT-NVY-L", 5900, 22),
        ("Sage / L", "KRT-SGE-L", 6200, 12),
    ]


def test_second_import_duplicates_nothing(shop):
    shop.import_products()
    products = list_products(shop.owner)

    result = shop.import_products()

    assert (result["createdCount"], result["matchedCount"]) == (0, 8)
    assert list_products(shop.owner) == products


def test_second_import_adds_a_new_model(shop):
    shop.import_products()
    shop.state.listings.append(Listing(24100001, "Batik Tote Bag", "BTK", 3690, 7, 99, "Teal"))

    shop.import_products()

    variation = find_product(shop.owner, "Batik Tote Bag")["variations"][-1]
    assert (variation["label"], variation["stock"]) == ("Teal", 7)


def test_import_matches_an_existing_sku_and_keeps_its_stock(shop):
    product = create_product(shop.owner, sku="sbg-200", stock=4)
    assert shop.import_products()["matchedCount"] == 1
    assert get_stock(shop.owner, product) == 4


def test_import_resumes_after_a_rate_limit(shop, run_worker):
    shop.send_control("failures", kind="rate_limit", path="get_model_list")
    assert shop.import_products()["status"] == "running"

    run_worker(minutes_later=2)

    assert get_status(shop.owner)["productImport"]["status"] == "finished"
    assert len(list_products(shop.owner)) == 8


def test_refused_import_fails(shop):
    shop.send_control("failures", kind="permission", path="get_item_list")
    result = shop.import_products()
    assert (result["status"], result["errorCode"]) == ("failed", "shopee_refused")


def test_imported_stock_is_not_deducted_again_for_an_earlier_order(shop, clock):
    order_sn = shop.place_order()
    clock.shift(timedelta(minutes=1))

    shop.import_products()

    product = find_product(shop.owner, "Batik Tote Bag")
    assert shop.get_order(order_sn)["items"][0]["productId"] == product["id"]
    assert get_stock(shop.owner, product) == 39
    shop.update_order(order_sn, "status", status="CANCELLED")
    assert get_stock(shop.owner, product) == 40


def test_listing_without_a_sku_is_matched_by_item_id(shop):
    shop.import_products()
    shop.place_order(lines=[{"sku": ""}])
    assert get_stock(shop.owner, find_product(shop.owner, "Mengkuang Coaster Set")) == 49


def test_item_sku_and_label_match_a_variation(shop):
    product = create_product(shop.owner, sku="BTK", variations=build_variations("Maroon", "indigo"))
    shop.place_order()
    assert get_stock(shop.owner, product, variation_index=1) == 4


def test_model_sku_takes_precedence_over_item_sku(shop, tote_bag):
    create_product(shop.owner, sku="BTK", variations=build_variations("Indigo"))

    assert shop.get_order(shop.place_order())["items"][0]["productId"] == tote_bag["id"]


def test_item_sku_without_a_matching_label_is_not_matched(shop):
    create_product(shop.owner, sku="BTK", variations=build_variations("Maroon"))

    assert shop.get_order(shop.place_order())["items"][0]["productId"] is None


def test_ambiguous_sku_is_not_matched(shop, tote_bag):
    create_product(shop.owner, sku=tote_bag["sku"])
    assert shop.get_order(shop.place_order())["items"][0]["productId"] is None


def test_unmatched_listing_is_listed(shop):
    shop.place_order()
    shop.place_order()

    assert get_status(shop.owner)["unmatchedListingCount"] == 1
    assert list_unmatched(shop.owner) == [
        {
            "id": TOTE_LISTING_ID,
            "name": "Batik Tote Bag",
            "variationLabel": "Indigo",
            "sku": "BTK-IND",
            "lineCount": 2,
        }
    ]


def test_link_moves_stock_once_for_existing_lines(shop):
    product = create_product(shop.owner, stock=10)
    order_sn = shop.place_order()
    shop.update_order(shop.place_order(), "status", status="CANCELLED")

    for _ in range(2):
        assert link_listing(shop.owner, product).status_code == 204
    shop.sync_orders()

    assert shop.get_order(order_sn)["items"][0]["productId"] == product["id"]
    assert get_stock(shop.owner, product) == 9


def test_link_moves_stock_for_each_existing_order(shop):
    product = create_product(shop.owner, stock=10)
    shop.place_order()
    shop.place_order()

    link_listing(shop.owner, product).raise_for_status()

    assert get_stock(shop.owner, product) == 8


def test_link_applies_to_later_orders(shop):
    product = create_product(shop.owner, stock=10)
    shop.place_order()
    link_listing(shop.owner, product).raise_for_status()

    shop.place_order()

    assert get_stock(shop.owner, product) == 8
    assert list_unmatched(shop.owner) == []


def test_linked_listing_cannot_be_linked_to_another_product(shop, tote_bag):
    shop.place_order()
    response = link_listing(shop.owner, create_product(shop.owner))
    assert response.json()["code"] == "listing_already_linked"


def test_link_requires_a_variation_of_a_product_with_options(shop):
    shop.place_order()
    product = create_product(shop.owner, variations=build_variations("Red"))
    assert "variationId" in link_listing(shop.owner, product).json()["fields"]


def test_another_business_cannot_see_or_link_the_listing(shop, other_owner):
    shop.place_order()
    assert list_unmatched(other_owner) == []
    assert link_listing(other_owner, create_product(other_owner)).status_code == 404


def test_deleting_the_product_unlinks_the_listing_but_not_past_lines(shop, tote_bag):
    order_sn = shop.place_order()
    shop.owner.delete(f"/products/{tote_bag['id']}")

    shop.advance_order(order_sn)

    assert shop.get_order(order_sn)["items"][0]["productId"] == tote_bag["id"]
    assert [listing["id"] for listing in list_unmatched(shop.owner)] == [TOTE_LISTING_ID]
