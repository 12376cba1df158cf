from typing import Annotated

from fastapi import APIRouter, Path

from regnal_server.auth.dependencies import UnlockedUser, WritingUser
from regnal_server.context import RequestContext
from regnal_server.pardons import service
from regnal_server.pardons.schemas import Pardon, PardonCreate
from regnal_server.schemas import LibraryId

router = APIRouter(prefix="/pardons", tags=["pardons"])

LibraryIdParameter = Annotated[LibraryId, Path(alias="libraryId")]


@router.put("/{libraryId}")
async def create_pardon(
    library_id: LibraryIdParameter, body: PardonCreate, context: RequestContext, user: UnlockedUser
) -> Pardon:
    return await service.create_pardon(context, user.user_id, library_id, body)


@router.delete("/{libraryId}", status_code=204)
async def delete_pardon(
    library_id: LibraryIdParameter, context: RequestContext, user: WritingUser
) -> None:
    await service.delete_pardon(context, user.user_id, library_id)
