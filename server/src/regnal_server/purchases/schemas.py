from regnal_server.schemas import Schema, SignedPayload


class PurchaseCreate(Schema):
    signed_transaction: SignedPayload


class PurchaseNotification(Schema):
    signed_payload: SignedPayload
