from fastapi import APIRouter, Response

from regnal_server.auth import service
from regnal_server.auth.dependencies import CurrentUser, OptionalUser
from regnal_server.auth.schemas import (
    AppleSignIn,
    Session,
    SignInLinkRequest,
    SignInLinkVerification,
)
from regnal_server.context import RequestContext
from regnal_server.rate_limits.dependencies import ClientAddress

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email", status_code=202, response_class=Response)
async def request_sign_in_link(
    body: SignInLinkRequest, context: RequestContext, address: ClientAddress
) -> None:
    """Mail a single-use link. The response does not reveal whether the account exists."""
    await service.send_link(context, body.email, body.client_type, address)


@router.post("/verify")
async def verify_sign_in_link(
    body: SignInLinkVerification, context: RequestContext, user: OptionalUser
) -> Session:
    """Consume a mailed token. A token from `linkEmail` needs the requester's bearer token."""
    return await service.verify_link(context, body, user)


@router.post("/apple")
async def sign_in_with_apple(
    body: AppleSignIn, context: RequestContext, address: ClientAddress
) -> Session:
    """`nonce` is the raw value whose SHA-256 hex digest the client gave to Apple."""
    return await service.sign_in_with_apple(context, body, address)


@router.delete("/session", status_code=204)
async def delete_session(context: RequestContext, user: CurrentUser) -> None:
    await service.delete_session(context, user)
