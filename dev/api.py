"""The API with CORS, which only the browser preview needs: `uvicorn dev.api:app`."""

from fastapi.middleware.cors import CORSMiddleware

import jualan.main

app = CORSMiddleware(
    jualan.main.app,
    allow_origin_regex=r"http://(127\.0\.0\.1|localhost):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)
