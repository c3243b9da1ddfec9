"""A business connected to a simulated Shopee shop."""

from dataclasses import dataclass

from fastapi.testclient import TestClient

from tests.support.accounts import Account
from tests.support.factories import list_orders, read_json

SIMULATOR_URL = "http://simulator.test/shopee"
API_URL = "http://jualan.test"


def get_status(owner):
    return read_json(owner.get("/channels/shopee"))


def authorize_shop(simulator, owner, **form):
    """Submit the authorisation page and return the callback address that it redirects to."""
    url = read_json(owner.post("/channels/shopee/authorization"))["url"]
    response = simulator.post(url, data={"shop": "empty"} | form, follow_redirects=False)
    return response.headers["location"]


def connect_shop(simulator, owner, **form):
    owner.client.get(authorize_shop(simulator, owner, **form)).raise_for_status()
    return ConnectedShop(simulator, owner, int(get_status(owner)["shopId"]))


@dataclass
class ConnectedShop:
    simulator: TestClient
    owner: Account
    id: int

    @property
    def state(self):
        """The simulator's `Shop` object."""
        return self.simulator.app.state.platform.shops[self.id]

    def send_control(self, path, /, **body):
        response = self.simulator.post(f"{SIMULATOR_URL}/control/shops/{self.id}/{path}", json=body)
        assert response.is_success, response.text
        return response

    def place_order(self, **body):
        return self.send_control("orders", **body).json()["orderSn"]

    def update_order(self, order_sn, action, **body):
        return self.send_control(f"orders/{order_sn}/{action}", **body).json()

    def advance_order(self, order_sn, step_count=1, **body):
        for _ in range(step_count):
            self.update_order(order_sn, "advance", **body)

    def get_order(self, order_sn):
        [order] = list_orders(self.owner, q=order_sn)
        return order

    def sync_orders(self):
        read_json(self.owner.post("/channels/shopee/sync"))

    def import_products(self):
        read_json(self.owner.post("/channels/shopee/product-import"))
        return get_status(self.owner)["productImport"]
