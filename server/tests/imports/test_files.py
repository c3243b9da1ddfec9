import pytest

from jualan.imports.table import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.support.spreadsheets import (
    import_file,
    list_catalogue_rows,
    list_problems,
    post_preview,
    preview_file,
)

HEADER = "Name,SKU,Price,Stock\n"
ROW = "Café 月饼,007,1250.50,1200\n"


@pytest.mark.parametrize(
    "content",
    [
        "\ufeff" + (HEADER + ROW).replace("\n", "\r\n"),
        (HEADER + ROW).replace("\n", "\r"),
        (HEADER + ROW).replace(",", "\t"),
        "sep=;\nName;SKU;Price;Stock\nCafé 月饼;007;1.250,50;1.200\n",
        " NAME , sku,price (RM) ,STOCK,,\n" + ROW,
        "Nama,SKU,Harga,Stok\n" + ROW,
        "Price list, March\n\n" + HEADER + ",,,\n\n" + ROW + HEADER,
        HEADER + ROW + "Total,,1250.50,1200\n",
        HEADER + 'Café 月饼 ,\'007, "RM\u00a01,250.50","1,200"',
    ],
)
def test_spreadsheet_variants_give_the_same_product(owner, content):
    import_file(owner, content)
    assert list_catalogue_rows(owner) == [("Café 月饼", "", "007", 125050, 1200)]


@pytest.mark.parametrize("stock", ["-2", "(2)", "2-", "−2.00"])
def test_negative_stock_notations(owner, stock):
    import_file(owner, f"{HEADER}Teh,,1,{stock}")
    assert list_catalogue_rows(owner) == [("Teh", "", None, 100, -2)]


def test_dollar_sign_is_accepted_for_a_dollar_currency(owner):
    [row] = preview_file(owner, HEADER + "Teh,,$2.50,", currency="SGD")["sampleRows"]
    assert (row["price"], row["currency"]) == (250, "SGD")


def test_name_in_merged_cells_applies_to_the_following_variations(owner):
    import_file(owner, "Name,Variation,Price\nTote,Red,25\n,Blue,27")
    assert [row[:2] for row in list_catalogue_rows(owner)] == [("Tote", "Red"), ("Tote", "Blue")]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("Title row\n\n" + HEADER + "\nTeh,,abc,", ("invalid_number", 5, "Price")),
        (HEADER + "Teh,,1.250,", ("ambiguous_number", 2, "Price")),
        (HEADER + "Teh,,$5,", ("ambiguous_currency", 2, "Price")),
        (HEADER + "Teh,,1.2345,", ("too_many_decimals", 2, "Price")),
        (HEADER + "Teh,,-1,", ("number_out_of_range", 2, "Price")),
        (HEADER + "Teh,,1,99999999", ("number_out_of_range", 2, "Stock")),
        (HEADER + "Teh,,,", ("price_missing", 2, "Price")),
        (HEADER + ",A,1,", ("name_missing", 2, "Name")),
        (HEADER + "x" * 121 + ",,1,", ("text_too_long", 2, "Name")),
        (HEADER + "Teh,9.55612E+12,1,", ("scientific_notation", 2, "SKU")),
        (HEADER + "Teh,,1,\nTEH,,2,", ("duplicate_row", 3, "Name")),
        (HEADER + "Teh,,1,250.00,3", ("extra_cells", 2, None)),
        (HEADER + 'Teh,,1,\n"Kopi,,1,\nMilo,,2,', ("malformed_row", 3, None)),
        ("Name,Price,Harga\nTeh,1,2", ("duplicate_column", 1, "Harga")),
        ("Name,Price,Currency\nTeh,1,USD", ("invalid_currency", 2, "Currency")),
        ("Name,Price,Currency\nTeh,RM1,SGD", ("currency_mismatch", 2, "Price")),
        ("Name,Price,Visible\nTeh,1,maybe", ("invalid_flag", 2, "Visible")),
        ("Name,Price,Product ID\nTeh,1,a\nKopi,1,a", ("name_mismatch", 3, "Name")),
        (
            "Name,Variation,Price\n" + "".join(f"Teh,{size},1\n" for size in range(251)),
            ("too_many_variations", 2, "Name"),
        ),
    ],
    ids=lambda value: value[0] if isinstance(value, tuple) else "",
)
def test_error_names_its_row_and_column(owner, content, expected_error):
    assert list_problems(preview_file(owner, content)["errors"]) == [expected_error]


def test_preview_counts_every_error_and_lists_the_first_hundred(owner):
    preview = preview_file(owner, HEADER + ",A,1,\n" * 150)
    assert (preview["errorCount"], len(preview["errors"])) == (150, 100)


def test_preview_lists_ignored_columns(owner):
    assert preview_file(owner, "Name,Price,Cost\nTeh,2,1")["ignoredColumns"] == ["Cost"]


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        ("", 422, "import_header_not_found"),
        ("Teh,2.00\n", 422, "import_header_not_found"),
        (HEADER, 422, "import_no_products"),
        ((HEADER + ROW).encode("utf-16"), 422, "import_file_not_utf8"),
        ((HEADER + ROW).encode("gbk"), 422, "import_file_not_utf8"),
        (HEADER + ROW * (MAX_ROW_COUNT + 1), 413, "import_too_many_rows"),
        ("x" * (MAX_FILE_BYTES + 1), 413, "import_file_too_large"),
    ],
    ids=["empty", "no header", "header only", "UTF-16", "GBK", "row limit", "size limit"],
)
def test_unreadable_file_is_refused(owner, content, expected_status, expected_code):
    response = post_preview(owner, content)
    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_declared_size_is_refused_without_reading_the_body(owner):
    headers = {"Content-Length": str(2 * MAX_FILE_BYTES)}
    assert owner.post("/imports/products/preview", headers=headers).status_code == 413


def test_file_at_the_row_limit_imports(owner):
    rows = "".join(f"Item {number},S{number},1.50,2\n" for number in range(MAX_ROW_COUNT))
    assert import_file(owner, HEADER + rows)["products"]["new"] == MAX_ROW_COUNT
