from fastapi import APIRouter

from jualan.analytics import service
from jualan.analytics.schemas import Analytics
from jualan.auth.dependencies import CurrentOwner
from jualan.money import Currency
from jualan.periods import LocalDate, Period

router = APIRouter(prefix="/analytics", tags=["analytics"])


@router.get("")
async def get_analytics(
    owner: CurrentOwner,
    period: Period,
    date: LocalDate | None = None,
    currency: Currency | None = None,
) -> Analytics:
    """Report the period that contains `date` (default today) in `currency` (default own)."""
    return await service.fetch_analytics(owner.business_id, period, date, currency)
