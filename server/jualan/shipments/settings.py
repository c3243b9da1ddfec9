from functools import cache

from pydantic import PositiveInt

from jualan.config import EnvironmentSettings


class CourierSettings(EnvironmentSettings):
    jnt_api_url: str = "https://ylopenapi.jtexpress.my/webopenplatformapi"
    # Without the country segment.
    ninja_van_api_url: str = "https://api.ninjavan.co"
    spx_api_url: str = "https://spx.com.my"
    dhl_api_url: str = "https://api-eu.dhl.com"
    courier_poll_interval_seconds: PositiveInt = 30 * 60
    # DHL allows 10 requests a day for each shipment.
    dhl_poll_interval_seconds: PositiveInt = 3 * 60 * 60


@cache
def get_courier_settings() -> CourierSettings:
    return CourierSettings()
