from uuid import UUID

from fastapi import APIRouter

from regnal_server.auth.dependencies import CurrentUser, UnlockedUser, WritingUser
from regnal_server.context import RequestContext
from regnal_server.sentences import service
from regnal_server.sentences.schemas import Sentence, SentenceCreate, SentenceObservation

router = APIRouter(prefix="/sentences", tags=["sentences"])


@router.post("")
async def create_sentence(
    body: SentenceCreate, context: RequestContext, user: UnlockedUser
) -> Sentence:
    """If the song already has an awaiting or struck sentence, return that one."""
    return await service.create_sentence(context, user.user_id, body)


@router.post("/{id}/revocation")
async def revoke_sentence(id: UUID, context: RequestContext, user: CurrentUser) -> Sentence:
    return await service.revoke_sentence(context, user.user_id, id)


@router.patch("/{id}")
async def update_sentence(
    id: UUID, body: SentenceObservation, context: RequestContext, user: WritingUser
) -> Sentence:
    """Record what a client observed in Apple Music."""
    return await service.update_sentence(context, user.user_id, id, body)
