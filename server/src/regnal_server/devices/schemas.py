from uuid import UUID

from regnal_server.schemas import Schema, Text, Timestamp


class PairedDevice(Schema):
    id: UUID
    name: str
    paired_at: Timestamp
    last_seen_at: Timestamp


class PairingCode(Schema):
    code: str
    expires_at: Timestamp
    expires_in_seconds: int


class PairingRedemption(Schema):
    code: Text
    device_name: Text
    installation_id: UUID


class DeviceSession(Schema):
    token: str
    device_id: UUID
