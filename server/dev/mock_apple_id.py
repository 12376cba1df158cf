"""A local server with the key, token and revocation endpoints of Sign in with Apple."""

import secrets
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import parse_qsl

import jwt
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, Response
from jwt.algorithms import RSAAlgorithm

from dev.keys import TEAM_ID, DevKeys
from regnal_server.apple.sign_in import APPLE_ISSUER
from regnal_server.schemas import Schema

KEY_ID = "dev-identity-key"
IDENTITY_TOKEN_LIFETIME = timedelta(minutes=10)


class AppleCredential(Schema):
    identity_token: str
    authorization_code: str


class MockAppleId:
    def __init__(self, keys: DevKeys) -> None:
        self.is_available = True
        self.key_request_count = 0
        self.last_redirect_uri: str | None = None
        self.subject_by_refresh_token: dict[str, str] = {}
        self._keys = keys
        self._used_codes: set[str] = set()
        self.app = FastAPI(openapi_url=None)
        self.app.get("/auth/keys")(self._list_keys)
        self.app.post("/auth/token")(self._exchange_code)
        self.app.post("/auth/revoke")(self._revoke_token)

    def create_credential(
        self, subject: str, client_id: str, hashed_nonce: str, now: datetime, **overrides: object
    ) -> AppleCredential:
        claims = {
            "iss": APPLE_ISSUER,
            "aud": client_id,
            "sub": subject,
            "nonce": hashed_nonce,
            "iat": now,
            "exp": now + IDENTITY_TOKEN_LIFETIME,
            **overrides,
        }
        # The code names its subject, so that any process can exchange it.
        code = f"{secrets.token_hex(8)}:{subject}"
        return AppleCredential(identity_token=self._sign_claims(claims), authorization_code=code)

    def _sign_claims(self, claims: dict[str, Any]) -> str:
        key = jwt.Key.load(self._keys.identity_key, "RS256")
        return jwt.encode(claims, key, headers={"kid": KEY_ID})

    async def _list_keys(self) -> Response:
        self.key_request_count += 1
        key = RSAAlgorithm.to_jwk(self._keys.identity_key.public_key(), as_dict=True)
        return JSONResponse({"keys": [{**key, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]})

    async def _read_form(self, request: Request) -> dict[str, str]:
        """Raise unless the form has a client secret signed for its client ID."""
        form = dict(parse_qsl((await request.body()).decode()))
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(self._keys.developer_key.public_key(), "ES256"),
            issuer=TEAM_ID,
            audience=APPLE_ISSUER,
            subject=form["client_id"],
            options={"require": ["iat", "exp", "sub"], "verify_exp": False, "verify_iat": False},
        )
        return form

    async def _exchange_code(self, request: Request) -> Response:
        if not self.is_available:
            return Response(status_code=503)
        form = await self._read_form(request)
        self.last_redirect_uri = form.get("redirect_uri")
        code = form.get("code", "")
        subject = code.partition(":")[2]
        if not subject or code in self._used_codes:
            return JSONResponse({"error": "invalid_grant"}, 400)
        self._used_codes.add(code)
        refresh_token = secrets.token_hex(16)
        self.subject_by_refresh_token[refresh_token] = subject
        id_token = self._sign_claims({"iss": APPLE_ISSUER, "sub": subject})
        return JSONResponse({"refresh_token": refresh_token, "id_token": id_token})

    async def _revoke_token(self, request: Request) -> Response:
        if not self.is_available:
            return Response(status_code=503)
        self.subject_by_refresh_token.pop((await self._read_form(request))["token"], None)
        return Response()
