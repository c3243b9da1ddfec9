"""Derives a shipment's status from a courier's scans."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from jualan.shipments.models import ShipmentStatus
from jualan.shipments.schemas import TrackingEvent
from jualan.shipments.timeline import Timeline

# `returning`: on its way back to the sender. `terminated`: returned, lost or cancelled.
ScanKind = ShipmentStatus | Literal["returning", "terminated"]


@dataclass(frozen=True)
class Scan:
    at: datetime
    # None for a scan that leaves the status unchanged.
    kind: ScanKind | None
    description: str
    location: str = ""


def get_latest_kind(scans: list[Scan]) -> ScanKind | None:
    """Return the parcel's state after `scans`. Scans with equal times keep their list order."""
    latest_kind: ScanKind | None = None
    for scan in sorted(scans, key=lambda scan: scan.at):
        if latest_kind == "returning":
            # Couriers reuse their delivery scans on the way back, where the sender signs.
            if scan.kind in ("delivered", "terminated"):
                latest_kind = "terminated"
        elif latest_kind == "delivered":
            if scan.kind in ("returning", "terminated"):
                latest_kind = scan.kind
        elif latest_kind != "terminated":
            latest_kind = scan.kind or latest_kind
    return latest_kind


def is_tracking_final(scans: list[Scan]) -> bool:
    return get_latest_kind(scans) in ("delivered", "terminated")


def build_timeline(scans: list[Scan]) -> Timeline:
    events = [
        TrackingEvent(at=scan.at, description=scan.description, location=scan.location or None)
        for scan in reversed(scans)
        if scan.description
    ]
    match get_latest_kind(scans):
        case "returning" | "terminated":
            return Timeline("failed", events)
        case status:
            return Timeline(status, events)
