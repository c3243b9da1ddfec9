import asyncio
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter, Depends, FastAPI, HTTPException
from fastapi.responses import FileResponse

from dev.simulators import stylesheet

from . import dhl, jnt, ninja_van, spx
from .state import CREDENTIALS, Failure, ParcelEvent, SimulatorState, State

control_router = APIRouter(prefix="/control")


async def show_control_page() -> FileResponse:
    return FileResponse(Path(__file__).parent / "control.html")


@control_router.get("/overview")
async def get_overview(state: State) -> dict[str, object]:
    tracking_numbers = sorted({*state.first_requested_at, *state.controlled_events})
    return {"credentials": CREDENTIALS, "trackingNumbers": tracking_numbers}


@control_router.post("/parcels/{tracking_number}/events", status_code=HTTPStatus.NO_CONTENT)
async def add_event(state: State, tracking_number: str, event: ParcelEvent) -> None:
    state.add_event(tracking_number, event)


@control_router.put("/failure", status_code=HTTPStatus.NO_CONTENT)
async def set_failure(state: State, failure: Failure) -> None:
    state.failure = failure


@control_router.post("/expire-tokens", status_code=HTTPStatus.NO_CONTENT)
async def expire_tokens(state: State) -> None:
    state.token_expiry_times.clear()


async def apply_failure(state: State) -> None:
    await asyncio.sleep(state.failure.delay_seconds)
    if state.failure.status_code:
        raise HTTPException(state.failure.status_code, "Simulated failure")


def create_app(stage_seconds: int = 60) -> FastAPI:
    """Return the simulator. A parcel advances one stage every `stage_seconds`."""
    app = FastAPI(title="Courier simulator", openapi_url=None)
    app.state.simulator = SimulatorState(timedelta(seconds=stage_seconds))
    app.add_api_route("/", show_control_page)
    app.include_router(stylesheet.router)
    app.include_router(control_router)
    for router in (jnt.router, ninja_van.router, spx.router, dhl.router):
        app.include_router(router, dependencies=[Depends(apply_failure)])
    return app


def get_environment(simulator_url: str) -> dict[str, str]:
    """Return the server's base-address settings. `simulator_url` includes any mount prefix."""
    base_url = simulator_url.rstrip("/")
    return {
        "JNT_API_URL": base_url + jnt.router.prefix,
        "NINJA_VAN_API_URL": base_url + ninja_van.router.prefix,
        "SPX_API_URL": base_url + spx.router.prefix,
        "DHL_API_URL": base_url + dhl.router.prefix,
    }
