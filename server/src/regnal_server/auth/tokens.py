"""Bearer tokens: JWTs that name a row, and stop working when that row is deleted or revoked."""

from enum import StrEnum, auto
from uuid import UUID

import jwt

from regnal_server.settings import Settings

ALGORITHM = "HS256"


class TokenType(StrEnum):
    SESSION = auto()
    DEVICE = auto()


def encode_token(settings: Settings, token_type: TokenType, token_id: UUID) -> str:
    claims = {"type": token_type, "jti": str(token_id)}
    return jwt.encode(claims, settings.session_secret.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str) -> tuple[TokenType, UUID] | None:
    """Return None unless this server signed `token`."""
    try:
        claims = jwt.decode(token, settings.session_secret.get_secret_value(), [ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return TokenType(claims["type"]), UUID(claims["jti"])
