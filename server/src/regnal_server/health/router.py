from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from regnal_server.context import RequestContext
from regnal_server.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: RequestContext) -> Health:
    """Succeed only while the database answers."""
    await context.db.execute(select(1))
    return Health(status="ok")
