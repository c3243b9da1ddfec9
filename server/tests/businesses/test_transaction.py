from concurrent.futures import ThreadPoolExecutor, wait

from jualan.businesses import connection_limit
from jualan.businesses.transaction import Actor, begin_business_transaction
from jualan.database import POOL_SIZE
from tests.support.factories import build_order, create_sale, get_error, list_orders


def lock_business(owner):
    return begin_business_transaction(owner.business_id, Actor("member"))


def test_sale_is_recorded_while_writers_of_another_business_wait(owner, other_owner):
    with ThreadPoolExecutor(POOL_SIZE) as executor, lock_business(owner):
        waiting_sales = [executor.submit(create_sale, owner) for _ in range(POOL_SIZE)]
        wait(waiting_sales, timeout=1)

        other_sale = create_sale(other_owner)

        assert not any(sale.done() for sale in waiting_sales)
    assert list_orders(other_owner) == [other_sale]


def test_waiting_writers_commit_once_the_lock_is_released(owner):
    with ThreadPoolExecutor(POOL_SIZE) as executor, lock_business(owner):
        waiting_sales = [executor.submit(create_sale, owner) for _ in range(POOL_SIZE)]
        wait(waiting_sales, timeout=1)

    assert len({sale.result()["number"] for sale in waiting_sales}) == POOL_SIZE


def test_mutex_timeout_returns_503(owner, monkeypatch, caplog):
    monkeypatch.setattr(connection_limit, "LOCK_TIMEOUT_SECONDS", 0)

    with lock_business(owner):
        response = owner.post("/orders", json=build_order())

    assert get_error(response) == (503, "service_unavailable")
    assert "waiting for the mutex" in caplog.text
