from uuid import UUID

from fastapi import APIRouter

from regnal_server.auth.dependencies import CurrentDevice, UnlockedUser
from regnal_server.context import RequestContext
from regnal_server.sentences.schemas import Sentence
from regnal_server.warrants import service
from regnal_server.warrants.schemas import (
    PendingWarrant,
    SentenceClaim,
    Warrant,
    WarrantCreate,
    WarrantReport,
    WarrantSubmission,
)

router = APIRouter(prefix="/warrants", tags=["warrants"])


@router.post("")
async def submit_warrant(
    body: WarrantCreate, context: RequestContext, user: UnlockedUser
) -> WarrantSubmission:
    """Queue the listed sentences that are awaiting and unsent. With none, `warrant` is null."""
    return WarrantSubmission(warrant=await service.submit_warrant(context, user.user_id, body))


@router.get("/pending")
async def list_pending_warrants(
    context: RequestContext, device: CurrentDevice
) -> list[PendingWarrant]:
    return await service.list_pending_warrants(context, device.user_id)


@router.post("/{id}/claims")
async def claim_sentence(
    id: UUID, body: SentenceClaim, context: RequestContext, device: CurrentDevice
) -> Sentence:
    """Reserve a sentence for deletion by this device. A claimed sentence cannot be revoked."""
    return await service.claim_sentence(context, device, id, body.sentence_id)


@router.post("/{id}/results")
async def report_warrant_results(
    id: UUID, body: WarrantReport, context: RequestContext, device: CurrentDevice
) -> Warrant:
    """The first result for each sentence of a warrant wins."""
    return await service.report_warrant_results(context, device, id, body.results)
