from uuid import UUID

from regnal_server.schemas import Schema, Timestamp


class Account(Schema):
    id: UUID
    email: str | None
    has_apple_sign_in: bool
    is_unlocked: bool
    unlocked_at: Timestamp | None
    created_at: Timestamp
    first_reign_started_at: Timestamp | None


class AccountStatus(Schema):
    is_deleted: bool
