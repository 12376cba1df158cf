"""The client of Apple's Sign in with Apple REST API."""

import asyncio
import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx
import jwt

from regnal_server.apple.signing_key import SigningKey
from regnal_server.errors import ApiError, ErrorCode

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
KEY_CACHE_SECONDS = 3600
TIMEOUT_SECONDS = 4


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    client_id: str
    verified_email: str | None
    nonce_hash: str
    expires_at: datetime


class AppleSignInClient:
    def __init__(
        self, base_url: str, bundle_id: str, services_id: str, signing_key: SigningKey
    ) -> None:
        self._base_url = base_url
        self._bundle_id = bundle_id
        self._services_id = services_id
        self._signing_key = signing_key
        self._key_client = jwt.PyJWKClient(
            f"{base_url}/auth/keys", lifespan=KEY_CACHE_SECONDS, timeout=TIMEOUT_SECONDS
        )

    async def verify_identity_token(self, token: str, nonce: str, now: datetime) -> AppleIdentity:
        try:
            key = await asyncio.to_thread(self._key_client.get_signing_key_from_jwt, token)
            claims = jwt.decode(
                token,
                key,
                algorithms=["RS256"],
                issuer=APPLE_ISSUER,
                audience=[self._bundle_id, self._services_id],
                # Expiry is checked below, against the application's clock.
                options={
                    "require": ["sub", "exp", "nonce"],
                    "verify_exp": False,
                    "verify_iat": False,
                },
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Apple is unreachable.") from error
        except jwt.PyJWTError as error:
            detail = f"The identity token is invalid: {type(error).__name__}."
            raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, detail) from error
        expires_at = datetime.fromtimestamp(claims["exp"], UTC)
        if expires_at <= now:
            raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, "The identity token has expired.")
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, "The nonce does not match the token.")
        has_verified_email = "email" in claims and claims.get("email_verified") in (True, "true")
        return AppleIdentity(
            subject=claims["sub"],
            client_id=claims["aud"],
            verified_email=claims["email"].lower() if has_verified_email else None,
            nonce_hash=claims["nonce"],
            expires_at=expires_at,
        )

    async def exchange_code(
        self, identity: AppleIdentity, code: str, web_return_url: str, now: datetime
    ) -> str:
        """Return the refresh token for the single-use authorization code."""
        form = {"grant_type": "authorization_code", "code": code}
        # Apple requires `redirect_uri` if the authorization had one, which is only on the web.
        if identity.client_id == self._services_id:
            form["redirect_uri"] = web_return_url
        tokens = (await self._post_form("/auth/token", identity.client_id, form, now)).json()
        # This token came straight from Apple over TLS, so its signature adds nothing.
        claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
        if claims["sub"] != identity.subject:
            raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, "The code belongs to another subject.")
        return str(tokens["refresh_token"])

    async def revoke_token(self, client_id: str, refresh_token: str, now: datetime) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        await self._post_form("/auth/revoke", client_id, form, now)

    async def _post_form(
        self, path: str, client_id: str, form: dict[str, str], now: datetime
    ) -> httpx.Response:
        client_secret = self._signing_key.sign_token(
            now, now + CLIENT_SECRET_LIFETIME, sub=client_id, aud=APPLE_ISSUER
        )
        try:
            async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS) as client:
                response = await client.post(
                    self._base_url + path,
                    data={**form, "client_id": client_id, "client_secret": client_secret},
                )
        except httpx.TransportError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Apple is unreachable.") from error
        if response.status_code == 400:
            detail = f"Apple refused {path}: {response.text[:200]}"
            raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, detail)
        if not response.is_success:
            detail = f"Apple answered {path} with status {response.status_code}."
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, detail)
        return response
