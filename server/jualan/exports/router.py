from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from jualan.auth.dependencies import CurrentOwner
from jualan.errors import InvalidFieldError
from jualan.exports.orders import stream_orders
from jualan.exports.products import stream_products
from jualan.exports.responses import CSV_RESPONSES, build_csv_response
from jualan.periods import LocalDate, get_current_time, get_local_date

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("/orders", response_class=StreamingResponse, responses=CSV_RESPONSES)
def export_orders(
    owner: CurrentOwner,
    start_date: Annotated[LocalDate, Query(alias="from")],
    end_date: Annotated[LocalDate, Query(alias="to")],
) -> StreamingResponse:
    """Stream the orders of the local dates `from` to `to`, both included."""
    if end_date < start_date:
        raise InvalidFieldError("to", f"must not precede from ({start_date})")
    chunks = stream_orders(owner.business_id, start_date, end_date)
    return build_csv_response(f"jualan-orders-{start_date}-to-{end_date}.csv", chunks)


@router.get("/products", response_class=StreamingResponse, responses=CSV_RESPONSES)
def export_products(owner: CurrentOwner) -> StreamingResponse:
    file_name = f"jualan-products-{get_local_date(get_current_time())}.csv"
    return build_csv_response(file_name, stream_products(owner.business_id))
