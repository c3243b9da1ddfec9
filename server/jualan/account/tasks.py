from datetime import timedelta

from sqlmodel import col, delete

from jualan.account.models import PasswordReset
from jualan.database import begin_transaction
from jualan.jobs import schedule_task
from jualan.periods import get_current_time


@schedule_task(timedelta(hours=1))
def prune_reset_codes() -> None:
    now = get_current_time()
    with begin_transaction() as session:
        session.exec(delete(PasswordReset).where(col(PasswordReset.expires_at) <= now))
