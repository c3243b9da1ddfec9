import pytest

from tests.support.spreadsheets import (
    import_file,
    list_catalogue_rows,
    list_problems,
    list_products,
    preview_file,
)

SHOPIFY = """\
Handle,Title,Published,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Tracker,\
Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src
kurung,Baju Kurung,true,Teal,S,'001,shopify,4,89.90,120,https://example.com/1.jpg
kurung,,,Teal,M,'002,shopify,-1,94.90,,
kurung,,,,,,,,,,https://example.com/2.jpg
pin,Pin,false,Default Title,,,,1,5,,
"""
SHOPIFY_NEWER = """\
Title,URL handle,Status,SKU,Option1 value,Price,Inventory tracker,Inventory quantity
Pin,pin,draft,P-1,Default Title,5,shopify,2
"""
WOOCOMMERCE_HEADER = """\
ID,Type,SKU,Name,Published,In stock?,Stock,Sale price,Date sale price ends,Regular price,Parent,\
Attribute 1 value(s)
"""
WOOCOMMERCE = f"""{WOOCOMMERCE_HEADER}\
12,variation,SAM-L,Sambal - Large,1,1,parent,,,18,id:11,Large
11,variable,SAM,Sambal,1,1,30,,,,,"Large, Small"
13,variation,SAM-S,Sambal - Small,1,1,6,9,,10,SAM,Small
14,"simple, virtual",,Voucher,'-1,1,,40,2020-01-31 23:59:59,50,,
15,grouped,,Hamper,1,1,,,,,,
"""
LOYVERSE = """\
Handle,SKU,Name,Option 1 value,Track stock,Available for sale [Ipoh],Price [Ipoh],In stock [Ipoh]
kopi,10001,Kopi,Hot,Y,Y,2.50,58.000
kopi,10002,,Iced,,Y,3.00,-11.000
kopi,,,,,,,
repair,10003,Repair,,N,Y,variable,0.000
rice,10004,Rice,,Y,Y,4.00,2.500
"""
LOYVERSE_TWO_STORES = """\
Handle,SKU,Name,Price [Ipoh],In stock [Ipoh],Price [Muar],In stock [Muar]
kopi,10001,Kopi,2.50,1.000,2.80,7.000
"""
CONTENT_BY_FORMAT = {"shopify": SHOPIFY, "woocommerce": WOOCOMMERCE, "loyverse": LOYVERSE}


def list_hidden_names(owner):
    return [product["name"] for product in list_products(owner) if not product["active"]]


@pytest.mark.parametrize("file_format", CONTENT_BY_FORMAT)
def test_format_is_detected(owner, file_format):
    assert preview_file(owner, CONTENT_BY_FORMAT[file_format])["format"] == file_format


@pytest.mark.parametrize("content", CONTENT_BY_FORMAT.values(), ids=CONTENT_BY_FORMAT)
def test_second_import_changes_nothing(owner, content):
    import_file(owner, content)
    products = list_products(owner)

    import_file(owner, content)

    assert list_products(owner) == products


def test_shopify_export(owner):
    import_file(owner, SHOPIFY)
    assert list_catalogue_rows(owner) == [
        ("Baju Kurung", "Teal / S", "001", 8990, 4),
        ("Baju Kurung", "Teal / M", "002", 9490, -1),
        ("Pin", "", None, 500, None),
    ]
    assert list_hidden_names(owner) == ["Pin"]


def test_newer_shopify_template(owner):
    import_file(owner, SHOPIFY_NEWER)
    assert list_catalogue_rows(owner) == [("Pin", "", "P-1", 500, 2)]
    assert list_hidden_names(owner) == ["Pin"]


def test_total_row_is_skipped_with_a_warning(owner):
    preview = preview_file(owner, SHOPIFY + "Total,,,,,,,4,189.80,,")
    assert list_problems(preview["errors"] + preview["warnings"]) == [("row_skipped", 6, "Handle")]


def test_handle_identifies_a_renamed_product_without_sku(owner):
    import_file(owner, SHOPIFY)
    import_file(owner, SHOPIFY.replace("Pin", "Brooch"))
    assert [product["name"] for product in list_products(owner)] == ["Baju Kurung", "Brooch"]


def test_woocommerce_export(owner):
    import_file(owner, WOOCOMMERCE)
    assert list_catalogue_rows(owner) == [
        ("Sambal", "Large", "SAM-L", 1800, None),
        ("Sambal", "Small", "SAM-S", 900, 6),
        ("Voucher", "", None, 5000, None),
    ]
    assert list_hidden_names(owner) == ["Voucher"]


def test_woocommerce_warnings(owner):
    assert list_problems(preview_file(owner, WOOCOMMERCE)["warnings"]) == [
        ("shared_stock", 2, "Stock"),
        ("sale_price_used", 4, "Sale price"),
        ("row_skipped", 6, "Name"),
    ]


def test_woocommerce_variation_without_parent_is_an_error(owner):
    preview = preview_file(owner, WOOCOMMERCE_HEADER + "1,variation,,Tea,1,1,,,,2,id:9,Hot")
    assert list_problems(preview["errors"]) == [("parent_not_found", 2, "Parent")]


def test_loyverse_export(owner):
    import_file(owner, LOYVERSE)
    assert list_catalogue_rows(owner) == [
        ("Kopi", "Hot", "10001", 250, 58),
        ("Kopi", "Iced", "10002", 300, -11),
        ("Repair", "", "10003", 0, None),
        ("Rice", "", "10004", 400, None),
    ]
    assert list_hidden_names(owner) == ["Repair"]


def test_loyverse_warnings(owner):
    assert list_problems(preview_file(owner, LOYVERSE)["warnings"]) == [
        ("hidden_without_price", 5, "Price [Ipoh]"),
        ("fractional_stock", 6, "In stock [Ipoh]"),
    ]


def test_loyverse_file_with_two_stores_requires_a_choice(owner):
    preview = preview_file(owner, LOYVERSE_TWO_STORES)
    assert preview["stores"] == ["Ipoh", "Muar"]
    assert list_problems(preview["errors"]) == [("store_required", 1, None)]


def test_loyverse_store_selects_price_and_stock(owner):
    import_file(owner, LOYVERSE_TWO_STORES, store="Muar")
    assert list_catalogue_rows(owner) == [("Kopi", "", "10001", 280, 7)]
