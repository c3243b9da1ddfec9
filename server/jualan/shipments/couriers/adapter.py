"""The interface that every courier adapter implements."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated, Any, ClassVar, TypeVar

import httpx
from pydantic import AfterValidator, BaseModel, BeforeValidator

from jualan.money import Country
from jualan.periods import LOCAL_TIME_ZONE
from jualan.shipments.couriers.scans import Scan
from jualan.shipments.models import CourierErrorCode
from jualan.shipments.settings import get_courier_settings
from jualan.text import clean_text

Model = TypeVar("Model", bound=BaseModel)


class CourierError(Exception):
    def __init__(self, code: CourierErrorCode) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True)
class CredentialField:
    name: str
    is_secret: bool = False
    is_numeric: bool = False


class AccessToken(BaseModel):
    value: str
    expires_at: datetime


@dataclass
class TrackingRequest:
    courier: str
    tracking_number: str
    business_country: Country
    credentials: dict[str, str]
    # An adapter that uses tokens replaces this, and the caller stores the replacement.
    access_token: AccessToken | None = None


class CourierAdapter(ABC):
    couriers: ClassVar[tuple[str, ...]]
    credential_fields: ClassVar[tuple[CredentialField, ...]]
    # The shortest time between two requests with the same credentials.
    request_interval: ClassVar[timedelta] = timedelta(0)

    def get_poll_interval(self) -> timedelta:
        return timedelta(seconds=get_courier_settings().courier_poll_interval_seconds)

    @abstractmethod
    def fetch_scans(self, client: httpx.Client, request: TrackingRequest) -> list[Scan]:
        """Return the parcel's scans; none if the courier does not know the tracking number.

        Raises `CourierError`, `httpx.HTTPError`, or `ValidationError` for a malformed response.
        """


def convert_to_text(value: Any) -> str:
    return "" if value is None else clean_text(str(value))


def assume_local_time_zone(time: datetime) -> datetime:
    return time if time.tzinfo else time.replace(tzinfo=LOCAL_TIME_ZONE)


# Couriers send codes as strings or numbers, and absent text as null.
CourierText = Annotated[str, BeforeValidator(convert_to_text)]
LocalTime = Annotated[datetime, AfterValidator(assume_local_time_zone)]


def parse_response(response: httpx.Response, model: type[Model]) -> Model:
    if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        raise CourierError("credentials_rejected")
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise CourierError("rate_limited")
    return model.model_validate_json(response.raise_for_status().content)
