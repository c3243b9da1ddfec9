import pytest

from jualan.shopee.client import build_package_parameters
from jualan.shopee.payloads import OrderDetail, TrackingInfo
from jualan.shopee.tracking import build_timeline, get_courier_code


def build_detail(**overrides):
    detail = {"order_sn": "270110AB", "order_status": "SHIPPED", "currency": "MYR"}
    return OrderDetail(**detail | overrides, create_time=1799500000, update_time=1799500000)


@pytest.mark.parametrize(
    ("carrier", "currency", "expected_code"),
    [
        ("Shopee Xpress (West Malaysia)", "MYR", "spx"),
        ("SPX Express", "SGD", "spx_sg"),
        ("J&T Express", "MYR", "jnt"),
        ("Pos Laju", "MYR", "pos_laju"),
        ("DHL eCommerce", "MYR", "dhl_ecommerce"),
        ("City-Link Express", "MYR", "city_link"),
        ("Standard Delivery", "MYR", "other"),
    ],
)
def test_carrier_name_maps_to_a_courier_code(carrier, currency, expected_code):
    packages = [{"shipping_carrier": "Standard Delivery"}]
    detail = build_detail(shipping_carrier=carrier, currency=currency, package_list=packages)
    assert get_courier_code(detail) == expected_code


def test_split_order_names_its_first_package():
    detail = build_detail(package_list=[{"package_number": "P1"}, {"package_number": "P2"}])
    assert build_package_parameters(detail) == {"order_sn": "270110AB", "package_number": "P1"}


def test_parcel_returned_to_the_sender_is_not_delivered():
    entry = {"update_time": 1799500000, "description": "Returned", "logistics_status": "RETURNED"}
    info = TrackingInfo(logistics_status="LOGISTICS_PICKUP_DONE", tracking_info=[entry])
    assert build_timeline(info).status == "failed"
