from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import AwareDatetime, BaseModel, Field

# The only credentials that the simulator accepts, by provider and credential field.
CREDENTIALS = {
    "jnt": {
        "apiAccount": "100200300",
        "privateKey": "jnt-demo-key",
        "customerCode": "KEDAIDEMO",
        "password": "jnt-demo-password",
    },
    "ninja_van": {"clientId": "ninja-demo", "clientSecret": "ninja-demo-secret"},
    "spx": {
        "appId": "100000",
        "appSecret": "spx-demo-secret",
        "userId": "200000",
        "userSecret": "spx-demo-user-secret",
    },
    "dhl": {"apiKey": "dhl-demo-key"},
}

Stage = Literal[
    "picked_up", "in_transit", "out_for_delivery", "delivered", "returning", "returned", "exception"
]

DESCRIPTIONS: dict[Stage, str] = {
    "picked_up": "Parcel picked up",
    "in_transit": "Parcel arrived at the sorting hub",
    "out_for_delivery": "Parcel is out for delivery",
    "delivered": "Parcel delivered",
    "returning": "Parcel is returning to sender",
    "returned": "Parcel returned to sender",
    "exception": "Recipient was not available",
}
AUTOMATIC_STAGES: list[tuple[Stage, str]] = [
    ("picked_up", "Ipoh"),
    ("in_transit", "Shah Alam Hub"),
    ("out_for_delivery", "Petaling Jaya"),
    ("delivered", "Petaling Jaya"),
]
UNKNOWN_PARCEL_PREFIX = "UNKNOWN"


def get_current_time() -> datetime:
    return datetime.now(UTC).replace(microsecond=0)


class ParcelEvent(BaseModel):
    stage: Stage
    description: str | None = None
    location: str = "Shah Alam Hub"
    at: AwareDatetime = Field(default_factory=get_current_time)

    def get_description(self) -> str:
        return self.description or DESCRIPTIONS[self.stage]


class Failure(BaseModel):
    status_code: int | None = Field(None, alias="statusCode", ge=400, le=599)
    delay_seconds: float = Field(0, alias="delaySeconds", ge=0)


@dataclass
class SimulatorState:
    stage_duration: timedelta
    first_requested_at: dict[str, datetime] = field(default_factory=dict)
    # A parcel in here no longer moves with time.
    controlled_events: dict[str, list[ParcelEvent]] = field(default_factory=dict)
    token_expiry_times: dict[str, datetime] = field(default_factory=dict)
    failure: Failure = field(default_factory=lambda: Failure.model_validate({}))

    def get_events(self, tracking_number: str) -> list[ParcelEvent]:
        """Return the parcel's events, oldest first. Its first request starts it moving."""
        if tracking_number in self.controlled_events:
            return self.controlled_events[tracking_number]
        if tracking_number.startswith(UNKNOWN_PARCEL_PREFIX):
            return []
        now = get_current_time()
        started_at = self.first_requested_at.setdefault(tracking_number, now)
        events = [
            ParcelEvent(stage=stage, location=location, at=started_at + index * self.stage_duration)
            for index, (stage, location) in enumerate(AUTOMATIC_STAGES)
        ]
        return [event for event in events if event.at <= now]

    def add_event(self, tracking_number: str, event: ParcelEvent) -> None:
        is_known = tracking_number in self.first_requested_at
        earlier_events = self.get_events(tracking_number) if is_known else []
        self.controlled_events.setdefault(tracking_number, earlier_events).append(event)


def get_state(request: Request) -> SimulatorState:
    state: SimulatorState = request.app.state.simulator
    return state


State = Annotated[SimulatorState, Depends(get_state)]
