"""Both simulators in one application: `uvicorn dev.simulators.main:app`.

`python -m dev.simulators.main URL` prints, as JSON, the settings that point the server at them.
"""

import json
import sys

from fastapi import FastAPI

from dev.simulators import couriers, shopee

POLL_INTERVAL_SECONDS = "3"

app = FastAPI(openapi_url=None)
app.mount("/shopee", shopee.create_app())
app.mount("/couriers", couriers.create_app())


def get_environment(simulator_url: str) -> dict[str, str]:
    return {
        **shopee.get_environment(f"{simulator_url}/shopee"),
        **couriers.get_environment(f"{simulator_url}/couriers"),
        "COURIER_POLL_INTERVAL_SECONDS": POLL_INTERVAL_SECONDS,
        "DHL_POLL_INTERVAL_SECONDS": POLL_INTERVAL_SECONDS,
    }


if __name__ == "__main__":
    print(json.dumps(get_environment(sys.argv[1])))
