import pytest

from tests.support.factories import (
    build_item,
    build_product,
    create_product,
    create_sale,
    generate_id,
    get_error,
    get_order,
    post_stock_adjustment,
    read_json,
)
from tests.support.images import build_files, build_image, download_image


def build_variation(label, **overrides):
    return {"id": generate_id(), "label": label, **overrides}


def put_product(owner, product, **fields):
    return owner.put(f"/products/{product['id']}", json=build_product(**fields))


def list_names(account, **parameters):
    products = read_json(account.get("/products", params=parameters))["items"]
    return [product["name"] for product in products]


def list_variation_values(product, field_name):
    return [variation[field_name] for variation in product["variations"]]


def test_variations_keep_their_sequence_and_prices(owner):
    variations = [build_variation("Red", price=2500), build_variation("Blue", price=2700)]

    product = create_product(owner, variations=variations)

    assert list_variation_values(product, "label") == ["Red", "Blue"]
    assert list_variation_values(product, "price") == [2500, 2700]


def test_product_without_options_has_default_variation(owner):
    product = create_product(owner, stock=7)

    [variation] = product["variations"]
    assert (variation["id"], variation["label"], variation["stock"]) == (product["id"], "", 7)


def test_repeated_product_id_changes_nothing(owner):
    product = create_product(owner, stock=7)

    assert create_product(owner, id=product["id"], name="Other", stock=9) == product


def test_update_adds_keeps_and_removes_variations(owner):
    red, blue = build_variation("Red", stock=1), build_variation("Blue", stock=2)
    product = create_product(owner, variations=[red, blue])
    variations = [build_variation("Green", stock=3), blue | {"label": "Navy", "stock": 99}]

    product = read_json(put_product(owner, product, variations=variations))

    assert list_variation_values(product, "label") == ["Green", "Navy"]
    assert list_variation_values(product, "stock") == [3, 2]


def test_default_variation_returns_with_its_opening_stock(owner):
    product = create_product(owner, stock=7)
    read_json(put_product(owner, product, variations=[build_variation("Red")]))

    product = read_json(put_product(owner, product, stock=2))

    assert list_variation_values(product, "stock") == [2]


def test_variation_of_another_product_is_refused(owner):
    variations = [build_variation("Red")]
    create_product(owner, variations=variations)

    response = owner.post("/products", json=build_product(variations=variations))

    assert get_error(response) == (422, "invalid_request")
    assert len(list_names(owner)) == 1


def test_product_keeps_the_currency_it_was_saved_in(owner):
    product = create_product(owner)
    owner.patch("/business", json={"defaultCountry": "SG"}).raise_for_status()

    assert read_json(put_product(owner, product, name="Bag"))["currency"] == "MYR"
    assert create_product(owner)["currency"] == "SGD"


@pytest.mark.parametrize("query", ["cafe", "MUG-1", "ungu", "9551"])
def test_search_covers_name_sku_label_and_barcode(owner, staff, query):
    create_product(owner)
    variation = build_variation("Ungu", barcode="9551234")
    create_product(owner, name="Café Mug", sku="mug-1", variations=[variation])

    assert list_names(staff, q=query) == ["Café Mug"]


def test_deleted_product_is_hidden_and_stays_on_orders(owner):
    product = create_product(owner)
    sale = create_sale(owner, items=[build_item(product)])

    tombstone = read_json(owner.delete(f"/products/{product['id']}"))

    assert tombstone["isDeleted"]
    assert list_names(owner) == []
    assert get_order(owner, sale) == sale


def test_late_write_does_not_restore_deleted_product(owner):
    product = create_product(owner)
    owner.delete(f"/products/{product['id']}")

    assert create_product(owner, id=product["id"])["isDeleted"]
    assert get_error(put_product(owner, product)) == (404, "not_found")


@pytest.mark.parametrize(
    ("account_name", "expected_error"),
    [("staff", (403, "forbidden")), ("other_owner", (404, "not_found"))],
)
def test_only_its_owner_changes_a_product(request, owner, account_name, expected_error):
    account = request.getfixturevalue(account_name)
    product = create_product(owner)
    path = f"/products/{product['id']}"

    responses = [
        put_product(account, product),
        post_stock_adjustment(account, product, "add", quantity=1),
        account.put(f"{path}/image", files=build_files()),
        account.delete(f"{path}/image"),
        account.delete(path),
    ]

    assert {get_error(response) for response in responses} == {expected_error}


def test_staff_cannot_create_product(staff):
    assert get_error(staff.post("/products", json=build_product())) == (403, "forbidden")


def test_picture_gets_a_thumbnail(owner, staff):
    path = f"/products/{create_product(owner)['id']}/image"

    product = read_json(owner.put(path, files=build_files(build_image((1600, 800)))))

    assert download_image(staff, product["imageUrl"]).size == (1600, 800)
    assert download_image(staff, product["thumbnailUrl"]).size == (360, 180)


def test_replaced_picture_is_deleted(owner):
    path = f"/products/{create_product(owner)['id']}/image"
    product = read_json(owner.put(path, files=build_files()))

    read_json(owner.put(path, files=build_files()))

    assert {owner.get(product[key]).status_code for key in ("imageUrl", "thumbnailUrl")} == {404}


def test_picture_is_removed(owner):
    path = f"/products/{create_product(owner)['id']}/image"
    read_json(owner.put(path, files=build_files()))

    assert read_json(owner.delete(path))["imageUrl"] is None
