from datetime import timedelta

import httpx

from jualan.jobs import schedule_task
from jualan.shipments.polling import poll_due_shipments
from jualan.shipments.settings import get_courier_settings

REQUEST_TIMEOUT_SECONDS = 10
# Shorter than the poll interval, so that a new shipment's first fetch follows promptly.
TASK_INTERVAL_SECONDS = min(15, get_courier_settings().courier_poll_interval_seconds)


@schedule_task(timedelta(seconds=TASK_INTERVAL_SECONDS))
def poll_couriers() -> None:
    with httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS) as client:
        poll_due_shipments(client)
