from fastapi import APIRouter
from sqlmodel import select

from jualan.database import open_read_session
from jualan.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: str


@router.get("/health")
def get_health() -> Health:
    with open_read_session() as session:
        session.exec(select(1))
    return Health(status="ok")
