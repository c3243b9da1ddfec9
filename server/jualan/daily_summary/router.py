from fastapi import APIRouter

from jualan.auth.dependencies import CurrentOwner
from jualan.businesses.transaction import begin_business_transaction
from jualan.daily_summary import service
from jualan.daily_summary.schemas import CashDrawerUpdate, DailySummary
from jualan.database import open_read_session
from jualan.money import Currency
from jualan.periods import LocalDate, get_current_time, get_local_date

router = APIRouter(prefix="/daily-summary", tags=["daily_summary"])


@router.get("")
def get_daily_summary(owner: CurrentOwner, date: LocalDate | None = None) -> DailySummary:
    """Report the takings, refunds and cash drawers of `date` (default today)."""
    day = date or get_local_date(get_current_time())
    with open_read_session() as session:
        return service.get_daily_summary(session, owner.business_id, day)


@router.patch("/{date}/cash-drawers/{currency}")
def update_cash_drawer(
    owner: CurrentOwner, date: LocalDate, currency: Currency, request: CashDrawerUpdate
) -> DailySummary:
    with begin_business_transaction(owner.business_id, owner.actor) as transaction:
        service.update_cash_drawer(transaction, date, currency, request)
        return service.get_daily_summary(transaction.session, owner.business_id, date)
