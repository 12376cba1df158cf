from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

import jwt
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key


@dataclass(frozen=True)
class SigningKey:
    """A private key from the Apple developer account."""

    team_id: str
    key_id: str
    private_key: jwt.Key

    def sign_token(self, issued_at: datetime, expires_at: datetime, **claims: str) -> str:
        payload = {"iss": self.team_id, "iat": issued_at, "exp": expires_at, **claims}
        return jwt.encode(payload, self.private_key, headers={"kid": self.key_id})


def load_signing_key(team_id: str, key_id: str, path: Path) -> SigningKey:
    try:
        private_key = load_pem_private_key(path.read_bytes(), password=None)
    except ValueError as error:
        raise ValueError(f"{path} is not a PEM private key (.p8)") from error
    if not isinstance(private_key, EllipticCurvePrivateKey):
        raise ValueError(f"{path} is not an elliptic curve private key")
    return SigningKey(team_id, key_id, jwt.Key.load(private_key, "ES256"))
