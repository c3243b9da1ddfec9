from jualan.shipments.couriers.adapter import CourierAdapter
from jualan.shipments.couriers.dhl import DhlAdapter
from jualan.shipments.couriers.jnt import JntAdapter
from jualan.shipments.couriers.ninja_van import NinjaVanAdapter
from jualan.shipments.couriers.spx import SpxAdapter
from jualan.shipments.models import CourierProvider

ADAPTERS: dict[CourierProvider, CourierAdapter] = {
    "jnt": JntAdapter(),
    "ninja_van": NinjaVanAdapter(),
    "spx": SpxAdapter(),
    "dhl": DhlAdapter(),
}
PROVIDER_BY_COURIER = {
    courier: provider for provider, adapter in ADAPTERS.items() for courier in adapter.couriers
}
