from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from jualan.database import open_read_session
from jualan.imports import service
from jualan.products.models import StockMovement
from tests.support.accounts import connect_account
from tests.support.factories import (
    build_item,
    create_product,
    create_sale,
    generate_id,
    get_stock,
    read_json,
)
from tests.support.spreadsheets import (
    import_file,
    list_catalogue_rows,
    list_problems,
    list_products,
    post_import,
    post_preview,
    preview_file,
)

HEADER = "Name,Variation,SKU,Price,Stock\n"
CATALOGUE = HEADER + "Tote,Red,T-R,25.00,10\nTote,Blue,T-B,27.00,\nKuih,,007,4.35,5\n"
CATALOGUE_ROWS = [
    ("Kuih", "", "007", 435, 5),
    ("Tote", "Red", "T-R", 2500, 10),
    ("Tote", "Blue", "T-B", 2700, None),
]


def list_movements():
    with open_read_session() as session:
        movements = session.exec(select(StockMovement).order_by(StockMovement.sequence_number))
        return [(entry.reason, entry.quantity, entry.stock_after) for entry in movements]


def test_import_creates_products_and_variations(owner):
    import_file(owner, CATALOGUE)
    assert list_catalogue_rows(owner) == CATALOGUE_ROWS


def test_preview_saves_nothing(owner):
    preview_file(owner, CATALOGUE)

    assert list_products(owner) == []


def test_preview_reports_the_rows_and_counts_of_the_import(owner):
    preview = preview_file(owner, CATALOGUE)

    assert [row["price"] for row in preview["sampleRows"]] == [2500, 2700, 435]
    assert preview["counts"]["products"] == {"new": 2, "updated": 0, "unchanged": 0}
    assert preview["counts"] == import_file(owner, CATALOGUE)


def test_template_imports(owner):
    counts = import_file(owner, owner.get("/imports/products/template").content)
    assert (counts["products"]["new"], counts["variations"]["new"]) == (2, 2)


def test_second_import_changes_nothing(owner):
    import_file(owner, CATALOGUE)
    products = list_products(owner)
    assert import_file(owner, CATALOGUE)["products"]["unchanged"] == 2
    assert list_products(owner) == products
    assert list_movements() == [("opening", 10, 10), ("opening", 5, 5)]


def test_stock_column_is_a_count_in_the_ledger(owner):
    product = create_product(owner, name="Kuih", stock=5)
    create_sale(owner, items=[build_item(product, qty=2)])
    assert import_file(owner, HEADER + "Kuih,,,4.35,12")["stockChangeCount"] == 1
    assert get_stock(owner, product) == 12
    assert list_movements() == [("opening", 5, 5), ("sale", -2, 3), ("count", 9, 12)]


def test_sale_between_planning_and_the_lock_keeps_the_ledger_exact(owner, monkeypatch):
    product = create_product(owner, name="Kuih", stock=5)
    prepare_import = service.prepare_import

    def prepare_import_and_sell(*arguments):
        prepared = prepare_import(*arguments)
        create_sale(owner, items=[build_item(product, qty=2)])
        return prepared

    monkeypatch.setattr(service, "prepare_import", prepare_import_and_sell)
    import_file(owner, HEADER + "Kuih,,,4.35,12")
    assert list_movements() == [("opening", 5, 5), ("sale", -2, 3), ("count", 9, 12)]


def test_offline_sale_before_an_imported_count_is_not_deducted_again(owner):
    product = create_product(owner, name="Kuih", stock=5)
    import_file(owner, HEADER + "Kuih,,,4.35,4")
    create_sale(owner, items=[build_item(product)], createdAt=product["updatedAt"])
    assert get_stock(owner, product) == 4


def test_update_stock_false_keeps_existing_stock_only(owner):
    create_product(owner, name="Kuih", stock=5)
    import_file(owner, HEADER + "Kuih,,,4.35,12\nTeh,,,2,7", updateStock="false")
    assert list_catalogue_rows(owner) == [("Kuih", "", None, 435, 5), ("Teh", "", None, 200, 7)]


def test_repeated_id_returns_the_first_result_and_keeps_later_sales(owner):
    import_id = generate_id()
    counts = import_file(owner, CATALOGUE, id=import_id)
    product = list_products(owner)[0]
    create_sale(owner, items=[build_item(product)])
    assert import_file(owner, CATALOGUE, id=import_id) == counts
    assert get_stock(owner, product) == 4


def test_concurrent_imports_create_each_product_once(owner, api_url):
    with connect_account(owner, api_url) as remote_owner, ThreadPoolExecutor(4) as executor:
        list(executor.map(import_file, [remote_owner] * 4, [CATALOGUE] * 4))

    assert list_catalogue_rows(owner) == CATALOGUE_ROWS


@pytest.mark.parametrize("invalid_row", ["Teh,,,free,", "Teh,,,,"])
def test_one_invalid_row_imports_nothing(owner, invalid_row):
    response = post_import(owner, CATALOGUE + invalid_row)
    assert (response.status_code, response.json()["code"]) == (422, "import_invalid_rows")
    assert list_products(owner) == []


def test_sku_identifies_a_renamed_product(owner):
    create_product(owner, name="Kuih", sku="k-1")
    import_file(owner, HEADER + "Kuih Lapis,,K-1,5,")
    assert list_catalogue_rows(owner) == [("Kuih Lapis", "", "K-1", 500, None)]


def test_same_name_with_another_sku_is_a_new_product_with_a_warning(owner):
    create_product(owner, name="Kuih", sku="007")
    preview = preview_file(owner, HEADER + "Kuih,,7,5,")
    assert preview["counts"]["products"]["new"] == 1
    assert list_problems(preview["warnings"]) == [("same_name", 2, "Name")]


def test_empty_cells_and_omitted_variations_keep_their_values(owner):
    import_file(owner, CATALOGUE)
    import_file(owner, HEADER + "Kuih,,,,\nTote,Green,,30,1")
    assert list_catalogue_rows(owner) == [*CATALOGUE_ROWS, ("Tote", "Green", None, 3000, 1)]


def test_adding_variations_closes_the_ledger_of_the_default_variation(owner):
    create_product(owner, name="Tote", stock=4)
    import_file(owner, HEADER + "Tote,Red,,25,3")
    assert list_catalogue_rows(owner) == [("Tote", "Red", None, 2500, 3)]
    assert list_movements() == [("opening", 4, 4), ("untrack", -4, 0), ("opening", 3, 3)]


def test_row_without_variation_cannot_update_a_product_with_variations(owner):
    import_file(owner, CATALOGUE)
    errors = preview_file(owner, HEADER + "Tote,,,9,1")["errors"]
    assert list_problems(errors) == [("variation_missing", 2, "Name")]


def test_import_never_changes_the_currency_of_a_product(owner):
    create_product(owner, name="Kuih", currency="SGD")
    [error] = preview_file(owner, HEADER + "Kuih,,,RM 5,")["errors"]
    assert error["code"] == "currency_mismatch"
    assert (error["parameters"]["actual"], error["parameters"]["expected"]) == ("MYR", "SGD")


def test_currency_field_applies_to_prices_without_a_symbol(owner):
    import_file(owner, HEADER + "Kuih,,,5,\nTeh,,,RM2,", currency="BND")
    assert [product["currency"] for product in list_products(owner)] == ["BND", "MYR"]


def test_deleted_product_is_imported_as_a_new_one(owner):
    product = create_product(owner, stock=3)
    content = owner.get("/exports/products").content
    owner.delete(f"/products/{product['id']}")
    import_file(owner, content)
    import_file(owner, content)
    assert list_catalogue_rows(owner) == [("Tote Bag", "", None, 2500, 3)]


def test_changed_variation_puts_only_its_product_in_the_change_feed(owner):
    import_file(owner, CATALOGUE)
    cursor = read_json(owner.get("/changes"))["nextCursor"]
    import_file(owner, CATALOGUE.replace("25.00,10", "25.00,11"))
    changes = read_json(owner.get("/changes", params={"cursor": cursor}))
    assert [product["name"] for product in changes["products"]] == ["Tote"]


def test_import_publishes_one_event(owner, monkeypatch):
    events = []
    monkeypatch.setattr("jualan.businesses.transaction.publish_events", events.extend)
    import_file(owner, CATALOGUE)
    assert [event.type for event in events] == ["product.updated"]


def test_import_leaves_another_business_unchanged(owner, other_owner):
    product = create_product(owner)
    content = owner.get("/exports/products").content.replace(b"25.00", b"1.00")
    import_file(other_owner, content)
    assert list_products(owner) == [product]


def test_staff_are_refused(staff):
    assert post_preview(staff, CATALOGUE).status_code == 403
    assert post_import(staff, CATALOGUE).status_code == 403
    assert staff.get("/imports/products/template").status_code == 403
