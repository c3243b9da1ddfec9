from datetime import timedelta

from sqlmodel import col, delete, select

from jualan.database import begin_transaction
from jualan.jobs import schedule_task
from jualan.periods import get_current_time
from jualan.rate_limits.models import RateLimitCounter


@schedule_task(timedelta(minutes=15))
def prune_rate_limit_counters() -> None:
    # Waiting for a counter that a request has locked could deadlock with that request.
    expired_keys = (
        select(RateLimitCounter.key)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    with begin_transaction() as session:
        session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key).in_(expired_keys)))
