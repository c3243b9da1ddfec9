"""Entry point of the API: `uvicorn jualan.main:app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from jualan.account.router import router as account_router
from jualan.analytics.router import router as analytics_router
from jualan.auth.router import router as auth_router
from jualan.businesses.router import router as businesses_router
from jualan.config import get_settings
from jualan.customers.router import router as customers_router
from jualan.daily_summary.router import router as daily_summary_router
from jualan.errors import ErrorResponse, register_error_handlers
from jualan.exports.router import router as exports_router
from jualan.health.router import router as health_router
from jualan.imports.router import router as imports_router
from jualan.logs import configure_logging
from jualan.media.router import router as media_router
from jualan.middleware.body_limit import BodyLimitMiddleware
from jualan.middleware.request_log import RequestLogMiddleware
from jualan.middleware.request_rate import RequestRateMiddleware
from jualan.orders.router import router as orders_router
from jualan.product_reports.router import router as product_reports_router
from jualan.products.router import router as products_router
from jualan.proofs.router import router as proofs_router
from jualan.reads import read_pool
from jualan.shipments.router import router as shipments_router
from jualan.shopee.router import router as shopee_router
from jualan.sync.hub import event_hub
from jualan.sync.router import router as sync_router
from jualan.team.router import router as team_router
from jualan.website.router import router as website_router


@asynccontextmanager
async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    # A full collection would otherwise pause every request to scan the imported modules again.
    gc.freeze()
    async with read_pool.open():
        listener_task = asyncio.create_task(event_hub.listen(get_settings().database_url))
        yield
        listener_task.cancel()


app = FastAPI(
    title="Jualan API",
    version="0.1.0",
    lifespan=run_lifespan,
    responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
    generate_unique_id_function=lambda route: route.name,
    # The interactive pages load their scripts from a third-party host.
    docs_url=None,
    redoc_url=None,
    # Nothing consumes it, and it costs time on every request.
    telemetry={"tracing": False, "metrics": False, "logs": False},
)
register_error_handlers(app)
# The last one added runs first.
app.add_middleware(BodyLimitMiddleware)
app.add_middleware(RequestRateMiddleware)
app.add_middleware(RequestLogMiddleware)

for router in (
    orders_router,
    sync_router,
    analytics_router,
    products_router,
    product_reports_router,
    media_router,
    proofs_router,
    shipments_router,
    customers_router,
    daily_summary_router,
    imports_router,
    exports_router,
    website_router,
    shopee_router,
    auth_router,
    account_router,
    businesses_router,
    team_router,
    health_router,
):
    app.include_router(router)
