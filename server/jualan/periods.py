"""Calendar periods in the time zone that Malaysia, Singapore and Brunei share."""

from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Annotated, Literal

from pydantic import Field

Period = Literal["day", "week", "month", "year"]

LOCAL_TIME_ZONE = timezone(timedelta(hours=8))
EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=LOCAL_TIME_ZONE)
LocalDate = Annotated[date, Field(ge=EARLIEST_TIME.date(), le=date(2999, 12, 31))]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def clamp_client_time(client_time: datetime | None, now: datetime) -> datetime:
    """Return `client_time`, or `now` if it is missing or comes from a clock that must be wrong."""
    if client_time and EARLIEST_TIME <= client_time <= now:
        return client_time.astimezone(UTC)
    return now


def get_local_date(moment: datetime) -> date:
    return moment.astimezone(LOCAL_TIME_ZONE).date()


def get_day_start_time(day: date) -> datetime:
    return datetime.combine(day, time.min, LOCAL_TIME_ZONE)


def get_period_start(period: Period, day: date) -> date:
    match period:
        case "day":
            return day
        case "week":
            return day - timedelta(days=day.weekday())
        case "month":
            return day.replace(day=1)
        case "year":
            return day.replace(month=1, day=1)


def get_next_period_start(period: Period, day: date) -> date:
    max_day_count = {"day": 1, "week": 7, "month": 31, "year": 366}[period]
    return get_period_start(period, get_period_start(period, day) + timedelta(days=max_day_count))


def get_previous_period_start(period: Period, day: date) -> date:
    return get_period_start(period, get_period_start(period, day) - timedelta(days=1))
