import asyncio
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Depends, FastAPI, HTTPException

from . import dhl, jnt, ninja_van, spx
from .state import Failure, ParcelEvent, SimulatorState, State

control_router = APIRouter(prefix="/control")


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
