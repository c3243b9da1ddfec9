import csv
from io import StringIO

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.spreadsheets import list_products, post_import, post_preview

HEADERS = [
    "Name,Price,Variation,SKU,Stock,Currency,Product ID,Variation ID,Base price",
    "Handle,Title,Variant Price,Option1 Value,Variant SKU,Variant Inventory Qty",
    "Type,Name,Regular price,SKU,Parent,Stock,Sale price,Date sale price ends",
    "Handle,Name,Price [A],SKU,Option 1 value,In stock [A],Low stock [A]",
]
CELLS = st.sampled_from(["", "", "1", "2", "2.50", "variation", "variable"]) | st.text(max_size=4)
# Examples share one business on purpose, so that later files update earlier products.
API_SETTINGS = settings(suppress_health_check=list(HealthCheck))


@st.composite
def generate_file(draw):
    header = draw(st.sampled_from(HEADERS)).split(",")
    cells = draw(st.sampled_from([CELLS, st.sampled_from(["", "1", "2"])]))
    rows = draw(st.lists(st.lists(cells, min_size=3, max_size=len(header)), max_size=4))
    output = StringIO()
    csv.writer(output).writerows([header, *rows])
    return output.getvalue()


@API_SETTINGS
@given(st.sampled_from(["", *HEADERS]), st.binary() | st.text('a1,;"\r\n\0').map(str.encode))
def test_any_bytes_give_a_preview_or_an_error_code(owner, header, body):
    response = post_preview(owner, f"{header}\n".encode() + body)
    assert response.status_code == 200 or response.json()["code"].startswith("import_")


@API_SETTINGS
@given(generate_file())
def test_import_agrees_with_its_preview_and_a_repeat_adds_nothing(owner, content):
    preview = post_preview(owner, content).json()
    response = post_import(owner, content)
    assert response.status_code == (200 if preview.get("errorCount") == 0 else 422)
    if response.is_success:
        assert response.json()["counts"] == preview["counts"]
        product_count = len(list_products(owner))
        post_import(owner, content)
        assert len(list_products(owner)) == product_count
