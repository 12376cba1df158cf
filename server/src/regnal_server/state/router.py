from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from regnal_server.auth.dependencies import CurrentUser
from regnal_server.context import RequestContext
from regnal_server.schemas import Cursor
from regnal_server.state import service
from regnal_server.state.schemas import State

router = APIRouter(tags=["state"])


@router.get("/state")
async def get_state(
    context: RequestContext,
    user: CurrentUser,
    cursor: Cursor = 0,
    reign_id: Annotated[UUID | None, Query(alias="reignId")] = None,
) -> State:
    """Return what changed after `cursor`, and the whole reign unless its ID is `reignId`."""
    return await service.get_state(context, user, cursor, reign_id)
