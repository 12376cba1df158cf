"""Verifies the transactions and notifications that the App Store signs."""

import base64
from datetime import datetime
from typing import Annotated, Literal, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, Field

from regnal_server.errors import ApiError, ErrorCode
from regnal_server.schemas import Schema

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class SignedHeader(Schema):
    x5c: Annotated[list[str], Field(alias="x5c", min_length=3, max_length=3)]


class SignedData(Schema):
    signed_date: AwareDatetime


class StoreTransaction(SignedData):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    type: Literal["Non-Consumable"]
    # App Review buys in the sandbox against the production server.
    environment: Literal["Production", "Sandbox"]
    purchase_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class NotificationData(Schema):
    signed_transaction_info: str = ""


class StoreNotification(SignedData):
    notification_type: str
    data: NotificationData | None = None


SignedDataT = TypeVar("SignedDataT", bound=SignedData)


class StoreVerifier:
    def __init__(self, root_certificate: x509.Certificate, bundle_id: str, product_id: str) -> None:
        self._root_certificate = root_certificate
        self._bundle_id = bundle_id
        self._product_id = product_id

    def verify_transaction(self, signed_transaction: str) -> StoreTransaction:
        transaction = self._decode_payload(signed_transaction, StoreTransaction)
        if (transaction.bundle_id, transaction.product_id) != (self._bundle_id, self._product_id):
            raise ApiError(
                ErrorCode.TRANSACTION_INVALID, "The transaction is for another app or product."
            )
        return transaction

    def verify_notification(self, signed_payload: str) -> StoreNotification:
        return self._decode_payload(signed_payload, StoreNotification)

    def _decode_payload(self, token: str, schema: type[SignedDataT]) -> SignedDataT:
        try:
            header = SignedHeader.model_validate(jwt.get_unverified_header(token))
            # The third certificate is the sender's own claim of a root, and is never used.
            leaf, intermediate = (
                x509.load_der_x509_certificate(base64.b64decode(encoded))
                for encoded in header.x5c[:2]
            )
            public_key = leaf.public_key()
            if not isinstance(public_key, EllipticCurvePublicKey):
                raise ValueError("The leaf certificate has no elliptic curve key.")
            payload = schema.model_validate(jwt.decode(token, jwt.Key.load(public_key, "ES256")))
            self._verify_chain(leaf, intermediate, payload.signed_date)
        except VERIFICATION_ERRORS as error:
            detail = f"The signed payload failed verification: {type(error).__name__}."
            raise ApiError(ErrorCode.TRANSACTION_INVALID, detail) from error
        return payload

    def _verify_chain(
        self, leaf: x509.Certificate, intermediate: x509.Certificate, signed_at: datetime
    ) -> None:
        intermediate.verify_directly_issued_by(self._root_certificate)
        leaf.verify_directly_issued_by(intermediate)
        # Apple's root also issues certificates to developers; these extensions mark the store's.
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        leaf.extensions.get_extension_for_oid(LEAF_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise ValueError("The intermediate certificate is not a certificate authority.")
        for certificate in (leaf, intermediate, self._root_certificate):
            if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
                raise ValueError("A certificate was not valid at signedDate.")
