"""Prints the OpenAPI document: `python -m jualan.openapi > openapi.json`."""

import json

from jualan.main import app

if __name__ == "__main__":
    print(json.dumps(app.openapi(), indent=2))
