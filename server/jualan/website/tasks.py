from datetime import timedelta

from sqlmodel import col, select

from jualan.database import open_read_session
from jualan.jobs import schedule_task
from jualan.website.deliveries import process_delivery
from jualan.website.models import WebsiteDelivery

BATCH_SIZE = 100


@schedule_task(timedelta(seconds=30))
def import_unprocessed_deliveries() -> None:
    """Import the deliveries whose request ended between storing and importing them."""
    with open_read_session() as session:
        deliveries = session.exec(
            select(WebsiteDelivery)
            .where(col(WebsiteDelivery.failure_reason).is_(None))
            .order_by(col(WebsiteDelivery.received_at))
            .limit(BATCH_SIZE)
        ).all()
    for delivery in deliveries:
        process_delivery(delivery)
