"""Calls to the import and export endpoints."""

import csv
from io import StringIO

from tests.support.factories import generate_id, read_json


def upload_file(account, path, content, **fields):
    content = content.encode() if isinstance(content, str) else content
    return account.post(path, files={"file": ("products.csv", content)}, data=fields)


def post_preview(account, content, **fields):
    return upload_file(account, "/imports/products/preview", content, **fields)


def post_import(account, content, **fields):
    return upload_file(account, "/imports/products", content, **{"id": generate_id(), **fields})


def preview_file(owner, content, **fields):
    return read_json(post_preview(owner, content, **fields))


def import_file(owner, content, **fields):
    return read_json(post_import(owner, content, **fields))["counts"]


def list_products(owner):
    return read_json(owner.get("/products"))["items"]


def list_catalogue_rows(owner):
    """Return (name, label, SKU, price, stock) for each variation."""
    return [
        (
            product["name"],
            variation["label"],
            variation["sku"] if variation["label"] else product["sku"],
            product["basePrice"] if variation["price"] is None else variation["price"],
            variation["stock"],
        )
        for product in list_products(owner)
        for variation in product["variations"]
    ]


def list_problems(problems):
    return [(problem["code"], problem["row"], problem["column"]) for problem in problems]


def read_csv(response):
    assert response.is_success, response.text
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))
