from uuid import UUID

from regnal_server.accounts.schemas import Account
from regnal_server.auth.schemas import ClientType
from regnal_server.devices.schemas import PairedDevice
from regnal_server.pardons.schemas import Pardon
from regnal_server.reigns.schemas import ReignState, ReignSummary
from regnal_server.schemas import Schema, Timestamp
from regnal_server.sentences.schemas import Sentence
from regnal_server.warrants.schemas import Warrant, WarrantResult


class State(Schema):
    cursor: int
    account: Account
    sentences: list[Sentence]
    pardons: list[Pardon]
    warrants: list[Warrant]
    devices: list[PairedDevice]
    past_reigns: list[ReignSummary]
    reign: ReignState | None


class ExportedSession(Schema):
    client_type: ClientType
    created_at: Timestamp
    last_used_at: Timestamp


class ExportedPurchase(Schema):
    original_transaction_id: str
    revoked_at: Timestamp | None


class ExportedWarrantResult(WarrantResult):
    warrant_id: UUID


class AccountExport(State):
    format_version: int
    exported_at: Timestamp
    sessions: list[ExportedSession]
    purchases: list[ExportedPurchase]
    warrant_results: list[ExportedWarrantResult]
