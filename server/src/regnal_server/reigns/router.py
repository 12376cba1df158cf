from fastapi import APIRouter

from regnal_server.auth.dependencies import WritingUser
from regnal_server.context import RequestContext
from regnal_server.reigns import service
from regnal_server.reigns.schemas import ReignUpdate, ReignUpdateResult

router = APIRouter(tags=["reign"])


@router.put("/reign")
async def update_reign(
    body: ReignUpdate, context: RequestContext, user: WritingUser
) -> ReignUpdateResult:
    """Merge events into the stored reign, or replace it with one of a higher number."""
    return await service.update_reign(context, user, body)
