"""Bearer tokens: JWTs that name a row, and stop working when that row is deleted or revoked."""

from enum import StrEnum, auto
from uuid import UUID

import jwt

from regnal_server.settings import Settings


class TokenType(StrEnum):
    SESSION = auto()
    DEVICE = auto()


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), "HS256")


def encode_token(settings: Settings, token_type: TokenType, token_id: UUID) -> str:
    claims = {"type": token_type, "jti": str(token_id)}
    return jwt.encode(claims, get_signing_key(settings))


def decode_token(settings: Settings, token: str) -> tuple[TokenType, UUID] | None:
    """Return None unless this server signed `token`."""
    try:
        claims = jwt.decode(token, get_signing_key(settings))
    except jwt.InvalidTokenError:
        return None
    return TokenType(claims["type"]), UUID(claims["jti"])
