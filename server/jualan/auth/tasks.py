from datetime import timedelta

from sqlmodel import col, delete

from jualan.auth.models import AuthSession
from jualan.database import begin_transaction
from jualan.jobs import schedule_task
from jualan.periods import get_current_time


@schedule_task(timedelta(hours=1))
def prune_sessions() -> None:
    with begin_transaction() as session:
        session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= get_current_time()))
