from dataclasses import dataclass

from cryptography import x509

from regnal_server.apple.sign_in import APPLE_ISSUER, AppleSignInClient
from regnal_server.apple.signing_key import SigningKey, load_signing_key
from regnal_server.apple.store import StoreVerifier
from regnal_server.settings import AppleSettings


@dataclass(frozen=True)
class AppleClients:
    sign_in: AppleSignInClient
    store: StoreVerifier
    music_key: SigningKey


def create_apple_clients(settings: AppleSettings, sign_in_url: str = APPLE_ISSUER) -> AppleClients:
    team_id, root_file = settings.apple_team_id, settings.apple_root_certificate_file
    try:
        root_certificate = x509.load_der_x509_certificate(root_file.read_bytes())
    except ValueError as error:
        raise ValueError(f"{root_file} is not a DER certificate (.cer)") from error
    return AppleClients(
        sign_in=AppleSignInClient(
            sign_in_url,
            settings.apple_bundle_id,
            settings.apple_services_id,
            load_signing_key(
                team_id, settings.apple_sign_in_key_id, settings.apple_sign_in_key_file
            ),
        ),
        store=StoreVerifier(root_certificate, settings.apple_bundle_id, settings.apple_product_id),
        music_key=load_signing_key(
            team_id, settings.apple_music_key_id, settings.apple_music_key_file
        ),
    )
