from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, EmailStr

from regnal_server.accounts.schemas import Account
from regnal_server.schemas import Schema, SignedPayload, Text

# EmailStr also strips outer spaces.
EmailAddress = Annotated[EmailStr, AfterValidator(lambda email: email.lower())]


class ClientType(StrEnum):
    PHONE = auto()
    WEB = auto()


class SignInLinkRequest(Schema):
    email: EmailAddress
    client_type: ClientType


class EmailLinkRequest(Schema):
    email: EmailAddress


class SignInLinkVerification(Schema):
    token: Text
    client_type: ClientType


class AppleSignIn(Schema):
    identity_token: SignedPayload
    authorization_code: Text
    nonce: Text
    client_type: ClientType


class Session(Schema):
    token: str
    account: Account
