from fastapi import APIRouter

from regnal_server.auth.dependencies import CurrentUser
from regnal_server.context import RequestContext
from regnal_server.music import service
from regnal_server.music.schemas import DeveloperToken

router = APIRouter(prefix="/music", tags=["music"])


@router.get("/developer-token")
async def get_developer_token(context: RequestContext, _user: CurrentUser) -> DeveloperToken:
    """Return the token that configures MusicKit JS."""
    return service.create_developer_token(context)
