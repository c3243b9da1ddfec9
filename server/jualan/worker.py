"""Entry point of the worker and the scheduler: `celery --app jualan.worker worker|beat`."""

from celery.signals import setup_logging

import jualan.auth.models  # noqa: F401  Member rows reference this table.
from jualan.config import get_settings
from jualan.jobs import celery_app
from jualan.logs import configure_logging

# With a receiver connected, Celery leaves logging alone.
setup_logging.connect(lambda **_: configure_logging(), weak=False)

celery_app.conf.update(
    broker_url=get_settings().redis_url,
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    # With emulation, kombu 5.7 ends a worker that holds prefetched messages when Redis disconnects.
    # A lost message loses no work.
    broker_transport_options={"ack_emulation": False},
    task_ignore_result=True,
    # Unset, it logs a deprecation warning whenever Redis disconnects.
    worker_cancel_long_running_tasks_on_connection_loss=True,
    include=[
        "jualan.account.tasks",
        "jualan.auth.tasks",
        "jualan.mail.tasks",
        "jualan.rate_limits.tasks",
        "jualan.shipments.tasks",
        "jualan.shopee.tasks",
        "jualan.website.tasks",
    ],
)
