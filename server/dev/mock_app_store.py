"""Signs transactions and notifications as the App Store does, under a root of its own."""

import base64
from datetime import UTC, datetime
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from regnal_server.apple.store import INTERMEDIATE_OID, LEAF_OID

BUNDLE_ID = "com.example.regnal"
PRODUCT_ID = "com.example.regnal.unlock"
VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2090, 1, 1, tzinfo=UTC)
# A restored transaction keeps its purchase date, however often it is signed.
PURCHASE_DATE = datetime(2025, 1, 1, tzinfo=UTC)
ASN1_NULL = b"\x05\x00"


def generate_ec_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256R1())


def to_milliseconds(timestamp: datetime) -> int:
    return round(timestamp.timestamp() * 1000)


def issue_certificate(
    subject: tuple[str, ec.EllipticCurvePrivateKey],
    issuer: tuple[str, ec.EllipticCurvePrivateKey],
    marker_oid: x509.ObjectIdentifier | None,
    *,
    is_authority: bool,
) -> x509.Certificate:
    (subject_name, subject_key), (issuer_name, issuer_key) = subject, issuer
    builder = x509.CertificateBuilder(
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer_name}"),
        subject_name=x509.Name.from_rfc4514_string(f"CN={subject_name}"),
        public_key=subject_key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=VALID_FROM,
        not_valid_after=VALID_UNTIL,
    ).add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
    if marker_oid is not None:
        marker = x509.UnrecognizedExtension(marker_oid, ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256())


class MockAppStore:
    def __init__(
        self,
        root_key: ec.EllipticCurvePrivateKey,
        *,
        leaf_oid: x509.ObjectIdentifier | None = LEAF_OID,
        intermediate_oid: x509.ObjectIdentifier | None = INTERMEDIATE_OID,
        is_intermediate_authority: bool = True,
    ) -> None:
        self.root_key = root_key
        self.leaf_key = generate_ec_key()
        root = ("Regnal Dev Root", root_key)
        intermediate = ("Regnal Dev Intermediate", generate_ec_key())
        leaf = ("Regnal Dev Store", self.leaf_key)
        self.root_certificate = issue_certificate(root, root, None, is_authority=True)
        self.chain = [
            issue_certificate(leaf, intermediate, leaf_oid, is_authority=False),
            issue_certificate(
                intermediate, root, intermediate_oid, is_authority=is_intermediate_authority
            ),
            self.root_certificate,
        ]

    def sign_transaction(self, transaction_id: str, now: datetime, **overrides: object) -> str:
        return self._sign_payload(
            {
                "transactionId": transaction_id,
                "originalTransactionId": transaction_id,
                "bundleId": BUNDLE_ID,
                "productId": PRODUCT_ID,
                "type": "Non-Consumable",
                "environment": "Sandbox",
                "purchaseDate": to_milliseconds(PURCHASE_DATE),
                "signedDate": to_milliseconds(now),
                **overrides,
            }
        )

    def sign_notification(self, notification_type: str, transaction_id: str, now: datetime) -> str:
        is_revoked = notification_type in ("REFUND", "REVOKE")
        revocation = {"revocationDate": to_milliseconds(now)} if is_revoked else {}
        signed_transaction = self.sign_transaction(transaction_id, now, **revocation)
        return self._sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid4()),
                "version": "2.0",
                "signedDate": to_milliseconds(now),
                "data": {
                    "bundleId": BUNDLE_ID,
                    "environment": "Sandbox",
                    "signedTransactionInfo": signed_transaction,
                },
            }
        )

    def _sign_payload(self, payload: dict[str, object]) -> str:
        x5c = [
            base64.b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in self.chain
        ]
        return jwt.encode(payload, jwt.Key.load(self.leaf_key, "ES256"), headers={"x5c": x5c})
