import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from regnal_server.accounts.changes import begin_change
from regnal_server.accounts.models import User
from regnal_server.accounts.schemas import Account
from regnal_server.apple.sign_in import AppleIdentity
from regnal_server.auth.models import AppleRefreshToken, SignInLink, UsedAppleNonce, UserSession
from regnal_server.auth.principals import UserPrincipal
from regnal_server.auth.schemas import AppleSignIn, ClientType, Session, SignInLinkVerification
from regnal_server.auth.tokens import TokenType, encode_token
from regnal_server.context import Context
from regnal_server.errors import ApiError, ErrorCode
from regnal_server.mail.messages import render_link_message
from regnal_server.rate_limits.service import Counter, count_attempt
from regnal_server.settings import Settings
from regnal_server.updates.listener import CHANGE_CHANNEL

LINK_LIFETIME = timedelta(minutes=15)
LINK_TOKEN_BYTES = 32


def hash_link_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def build_link(settings: Settings, client_type: ClientType, token: str) -> str:
    """The token is in the fragment, which browsers and mail scanners send to no server."""
    app_url = settings.web_app_url
    if client_type is ClientType.PHONE and settings.phone_app_url is not None:
        app_url = settings.phone_app_url
    return f"{app_url.removesuffix('/')}/sign-in#token={token}"


async def send_link(
    context: Context,
    email: str,
    client_type: ClientType,
    address: str,
    linking_user_id: UUID | None = None,
) -> None:
    await count_attempt(context, Counter.SIGN_IN_ADDRESS, address)
    await count_attempt(context, Counter.SIGN_IN_EMAIL, email)
    token = secrets.token_urlsafe(LINK_TOKEN_BYTES)
    context.db.add(
        SignInLink(
            token_hash=hash_link_token(token),
            email=email,
            user_id=linking_user_id,
            expires_at=context.now + LINK_LIFETIME,
        )
    )
    await context.db.commit()
    message = render_link_message(
        email,
        build_link(context.services.settings, client_type, token),
        LINK_LIFETIME,
        is_linking=linking_user_id is not None,
    )
    await context.services.mailer.send_message(message)


async def verify_link(
    context: Context, verification: SignInLinkVerification, principal: UserPrincipal | None
) -> Session:
    """A refusal rolls back the deletion, so only a successful request consumes the token.

    The returned session is always new, so a client that keeps its own can revoke this one.
    """
    link = await context.db.scalar(
        delete(SignInLink)
        .where(SignInLink.token_hash == hash_link_token(verification.token.strip()))
        .returning(SignInLink)
    )
    if link is None:
        raise ApiError(ErrorCode.LINK_INVALID, "The token is unknown or was already used.")
    if link.expires_at <= context.now:
        raise ApiError(ErrorCode.LINK_EXPIRED, "The token has expired.")
    if link.user_id is None:
        user = await find_or_create_email_user(context, link.email)
    elif principal is not None and principal.user_id == link.user_id:
        user = await set_email(context, link.user_id, link.email)
    else:
        raise ApiError(
            ErrorCode.LINK_REQUIRES_SIGN_IN,
            "This token requires the bearer token of the user who requested it.",
        )
    return await create_session(context, user, verification.client_type)


async def lock_identifier(context: Context, identifier: str) -> None:
    """Serialize transactions that may assign this email address or Apple subject to a user."""
    await context.db.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(identifier, 0)))
    )


async def lock_and_find_email_user(context: Context, email: str) -> User | None:
    await lock_identifier(context, email)
    return await context.db.scalar(select(User).where(User.email == email))


async def create_user(context: Context, email: str | None, apple_subject: str | None) -> User:
    user = User(email=email, apple_subject=apple_subject, created_at=context.now)
    context.db.add(user)
    await context.db.flush()
    return user


async def find_or_create_email_user(context: Context, email: str) -> User:
    user = await lock_and_find_email_user(context, email)
    return user or await create_user(context, email, apple_subject=None)


async def set_email(context: Context, user_id: UUID, email: str) -> User:
    owner = await lock_and_find_email_user(context, email)
    if owner is not None and owner.id != user_id:
        raise ApiError(ErrorCode.EMAIL_IN_USE, "Another account has this email address.")
    await begin_change(context.db, user_id)
    user = await context.db.get_one(User, user_id)
    user.email = email
    return user


async def sign_in_with_apple(context: Context, credential: AppleSignIn, address: str) -> Session:
    db, apple = context.db, context.services.apple.sign_in
    await count_attempt(context, Counter.SIGN_IN_ADDRESS, address)
    # Committing returns the connection to the pool while Apple answers.
    await db.commit()
    identity = await apple.verify_identity_token(
        credential.identity_token, credential.nonce, context.now
    )
    web_return_url = f"{context.services.settings.web_app_origin}/"
    refresh_token = await apple.exchange_code(
        identity, credential.authorization_code, web_return_url, context.now
    )
    await consume_nonce(context, identity)
    user = await find_or_create_apple_user(context, identity)
    await db.merge(
        AppleRefreshToken(user_id=user.id, client_id=identity.client_id, token=refresh_token)
    )
    return await create_session(context, user, credential.client_type)


async def consume_nonce(context: Context, identity: AppleIdentity) -> None:
    inserted_hash = await context.db.scalar(
        insert(UsedAppleNonce)
        .values(nonce_hash=identity.nonce_hash, expires_at=identity.expires_at)
        .on_conflict_do_nothing()
        .returning(UsedAppleNonce.nonce_hash)
    )
    if inserted_hash is None:
        raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, "The nonce was already used.")


async def find_or_create_apple_user(context: Context, identity: AppleIdentity) -> User:
    await lock_identifier(context, identity.subject)
    user = await context.db.scalar(select(User).where(User.apple_subject == identity.subject))
    if user is not None:
        return user
    email = identity.verified_email
    email_user = await lock_and_find_email_user(context, email) if email else None
    if email_user is None:
        return await create_user(context, email, identity.subject)
    if email_user.apple_subject is not None:
        return await create_user(context, None, identity.subject)
    await begin_change(context.db, email_user.id)
    email_user.apple_subject = identity.subject
    return email_user


async def create_session(context: Context, user: User, client_type: ClientType) -> Session:
    session = UserSession(
        user_id=user.id, client_type=client_type, created_at=context.now, last_used_at=context.now
    )
    context.db.add(session)
    await context.db.commit()
    token = encode_token(context.services.settings, TokenType.SESSION, session.id)
    return Session(token=token, account=Account.model_validate(user))


async def delete_session(context: Context, user: UserPrincipal) -> None:
    await context.db.execute(delete(UserSession).where(UserSession.id == user.session_id))
    # The notification makes the session's WebSocket check its token again, and close.
    await context.db.execute(select(func.pg_notify(CHANGE_CHANNEL, str(user.user_id))))
    await context.db.commit()
