from fastapi import APIRouter

router = APIRouter(tags=["daily_summary"])
