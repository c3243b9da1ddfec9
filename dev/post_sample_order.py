"""Post a sample order to the website webhook."""

import argparse
import secrets
import sys
from typing import Any

import httpx


def build_sample_order(external_ref: str) -> dict[str, Any]:
    return {
        "externalRef": external_ref,
        "country": "MY",
        "customerName": "Nurul Huda",
        "customerPhone": "012-345 6789",
        "address": "12 Jalan Melati 3, 43000 Kajang, Selangor",
        "items": [{"sku": "TOT-RED", "name": "Tote Bag", "unitPrice": 2500, "qty": 2}],
        "shippingFee": 800,
        "paymentMethod": "online",
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("key", help="the website key from Menu > Channels")
    parser.add_argument("--url", default="http://127.0.0.1:8000", help="the API's address")
    parser.add_argument("--external-ref", default=f"WEB-{secrets.token_hex(3).upper()}")
    arguments = parser.parse_args()
    try:
        response = httpx.post(
            f"{arguments.url.rstrip('/')}/webhooks/website",
            headers={"X-Business-Key": arguments.key.strip()},
            json=build_sample_order(arguments.external_ref),
        )
    except httpx.TransportError as error:
        sys.exit(f"Request to {arguments.url} failed: {error}")
    if not response.is_success:
        sys.exit(f"HTTP {response.status_code}: {response.text}")
    order = response.json()
    print(f"Order #{order['number']} has externalRef {order['externalRef']}")


if __name__ == "__main__":
    main()
