"""Routes with which the dev app and the end-to-end tests play the part of mail and Apple."""

from datetime import timedelta

import httpx
from fastapi import APIRouter, Request

from dev import users
from dev.inbox import Inbox, ReceivedMail
from dev.keys import SERVICES_ID
from dev.mock_app_store import BUNDLE_ID, MockAppStore
from dev.mock_apple_id import AppleCredential, MockAppleId
from regnal_server.auth.schemas import ClientType, EmailAddress, Session
from regnal_server.auth.service import create_session
from regnal_server.context import RequestContext
from regnal_server.purchases.schemas import PurchaseCreate
from regnal_server.schemas import Count, Schema


class UserReference(Schema):
    email: EmailAddress


class UserUpdate(UserReference):
    is_unlocked: bool
    client_type: ClientType = ClientType.PHONE


class AgeUpdate(UserReference):
    seconds: Count


class CredentialRequest(Schema):
    subject: str
    email: str | None = None
    hashed_nonce: str
    client_type: ClientType


class TransactionReference(Schema):
    transaction_id: str
    app_account_token: str | None = None


def create_dev_router(inbox: Inbox, apple_id: MockAppleId, app_store: MockAppStore) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mail(email: str = "") -> list[ReceivedMail]:
        return inbox.list_messages(email.strip().lower() or None)

    @router.post("/users")
    async def save_user(body: UserUpdate, context: RequestContext) -> Session:
        user = await users.save_user(context, body.email, is_unlocked=body.is_unlocked)
        return await create_session(context, user, body.client_type)

    @router.post("/users/expire-sessions", status_code=204)
    async def expire_sessions(body: UserReference, context: RequestContext) -> None:
        await users.expire_sessions(context, body.email)

    @router.post("/users/age", status_code=204)
    async def age_user_data(body: AgeUpdate, context: RequestContext) -> None:
        await users.age_user_data(context, body.email, timedelta(seconds=body.seconds))

    @router.post("/apple/credential")
    async def create_credential(
        body: CredentialRequest, context: RequestContext
    ) -> AppleCredential:
        client_id = BUNDLE_ID if body.client_type is ClientType.PHONE else SERVICES_ID
        email_claims = {"email": body.email, "email_verified": "true"} if body.email else {}
        return apple_id.create_credential(
            body.subject, client_id, body.hashed_nonce, context.now, **email_claims
        )

    @router.post("/store/transaction")
    async def sign_transaction(
        body: TransactionReference, context: RequestContext
    ) -> PurchaseCreate:
        signed_transaction = app_store.sign_transaction(
            body.transaction_id, context.now, appAccountToken=body.app_account_token
        )
        return PurchaseCreate(signed_transaction=signed_transaction)

    @router.post("/store/refund", status_code=204)
    async def refund_transaction(
        body: TransactionReference, context: RequestContext, request: Request
    ) -> None:
        signed_payload = app_store.sign_notification("REFUND", body.transaction_id, context.now)
        async with httpx.AsyncClient(transport=httpx.ASGITransport(request.app)) as client:
            response = await client.post(
                "http://localhost/purchases/notifications", json={"signedPayload": signed_payload}
            )
        response.raise_for_status()

    return router
