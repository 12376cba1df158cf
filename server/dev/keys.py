"""Secrets and keys in place of Apple's, generated into a directory on first use."""

import secrets
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import cast

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from dev.mock_app_store import BUNDLE_ID, PRODUCT_ID, MockAppStore, generate_ec_key
from regnal_server.settings import AppleSettings

TEAM_ID = "DEVTEAM123"
SERVICES_ID = "com.example.regnal.web"


def generate_rsa_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> bytes:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


class DevKeys:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(exist_ok=True)
        self._directory = directory
        secret_file = self._ensure_file("session-secret", lambda: secrets.token_hex(32).encode())
        self.session_secret = secret_file.read_text()
        identity_file = self._ensure_file("identity.pem", lambda: encode_key(generate_rsa_key()))
        self.identity_key = cast(
            rsa.RSAPrivateKey, serialization.load_pem_private_key(identity_file.read_bytes(), None)
        )
        self.developer_key = self._load_ec_key("developer.p8")
        self.app_store = MockAppStore(self._load_ec_key("root.pem"))
        root_certificate = self.app_store.root_certificate.public_bytes(serialization.Encoding.DER)
        self.apple_settings = AppleSettings(
            apple_team_id=TEAM_ID,
            apple_bundle_id=BUNDLE_ID,
            apple_services_id=SERVICES_ID,
            apple_product_id=PRODUCT_ID,
            apple_sign_in_key_id="DEVSIGNIN1",
            apple_sign_in_key_file=directory / "developer.p8",
            apple_music_key_id="DEVMUSIC12",
            apple_music_key_file=directory / "developer.p8",
            apple_root_certificate_file=self._ensure_file("root.cer", lambda: root_certificate),
        )

    def _load_ec_key(self, name: str) -> ec.EllipticCurvePrivateKey:
        path = self._ensure_file(name, lambda: encode_key(generate_ec_key()))
        key = serialization.load_pem_private_key(path.read_bytes(), None)
        return cast(ec.EllipticCurvePrivateKey, key)

    def _ensure_file(self, name: str, generate_content: Callable[[], bytes]) -> Path:
        """Linking is atomic, so processes that start together end up with the same content."""
        path = self._directory / name
        if not path.exists():
            with NamedTemporaryFile(dir=self._directory) as temporary_file:
                temporary_file.write(generate_content())
                temporary_file.flush()
                with suppress(FileExistsError):
                    path.hardlink_to(temporary_file.name)
        return path
