import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from jualan.database import get_engine
from jualan.exports import products
from jualan.exports.spreadsheet import escape_text, unescape_text
from jualan.text import clean_text
from tests.support.accounts import create_owner
from tests.support.factories import create_product, generate_id
from tests.support.spreadsheets import import_file, list_products, read_csv

TEXTS = (st.text(min_size=1, max_size=20) | st.text("'\"=+-0 1.E,;\r\n", min_size=1)).filter(
    lambda text: 0 < len(clean_text(text)) <= 64
)


def create_catalogue(owner):
    for name in ("=1+1", "'=1+1", "'Twas", '"Best", 月饼\nbox', "Total", "Twin", "Twin"):
        create_product(owner, name=name)
    create_product(owner, name="Hidden", active=False, currency="SGD", basePrice=0, stock=0)
    create_product(owner, name="Coded", sku="007", barcode="9556001234567", lowStockThreshold=0)
    variations = [
        {"id": generate_id(), "label": "1/2", "sku": "1E+5", "stock": -2},
        {"id": generate_id(), "label": "Red", "price": 2500, "barcode": "0012"},
        {"id": generate_id(), "label": "Red", "price": 0},
    ]
    create_product(owner, name="Varied", sku="-V", barcode="01", variations=variations)


def list_comparable_products(owner):
    return [
        product
        | {"revision": None, "updatedAt": None}
        | {"variations": [variation | {"id": None} for variation in product["variations"]]}
        for product in list_products(owner)
    ]


def test_export_imports_back_unchanged(owner):
    create_catalogue(owner)
    expected_products = list_products(owner)
    import_file(owner, owner.get("/exports/products").content)
    assert list_products(owner) == expected_products


def test_export_recreates_the_catalogue_in_another_business(owner, other_owner):
    create_catalogue(owner)
    import_file(other_owner, owner.get("/exports/products").content)
    assert list_comparable_products(other_owner) == list_comparable_products(owner)


@settings(max_examples=30, suppress_health_check=list(HealthCheck))
@given(TEXTS, TEXTS, TEXTS)
def test_any_text_imports_back_unchanged(client, name, label, sku):
    owner = create_owner(client)
    variations = [{"id": generate_id(), "label": label, "sku": sku}]
    product = create_product(owner, name=name, variations=variations)
    import_file(owner, owner.get("/exports/products").content)
    assert list_products(owner) == [product]


@pytest.mark.parametrize(
    "text", ["=1+1", "+60 12", "-x", "@a", "007", "955600123456", "1/2", "1E5", "MAR-1", "TRUE"]
)
def test_text_that_a_spreadsheet_converts_is_escaped(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["Tote Bag", "10001", "100 Plus", "'Twas"])
def test_other_text_is_not_escaped(text):
    assert escape_text(text) == text


@given(TEXTS)
def test_escaping_is_reversible(text):
    assert unescape_text(escape_text(text)) == text


def test_pages_cover_every_product_that_is_not_deleted(owner, monkeypatch):
    monkeypatch.setattr(products, "PAGE_SIZE", 2)
    created_products = [create_product(owner, name=name) for name in "cBbBAd"]
    owner.delete(f"/products/{created_products[-1]['id']}")
    rows = read_csv(owner.get("/exports/products"))
    assert "".join(row["Name"] for row in rows).lower() == "abbbc"


def test_no_connection_is_held_between_chunks(owner):
    create_product(owner)
    chunks = products.stream_products(owner.business_id)
    assert {get_engine().pool.checkedout() for _ in chunks} == {0}


def test_staff_are_refused(staff):
    assert staff.get("/exports/products").status_code == 403
