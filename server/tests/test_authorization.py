"""Walks every route of the OpenAPI document with each kind of wrong credential."""

from dataclasses import dataclass

import pytest

from regnal_server.api import create_api
from tests.support import (
    OTHER_EMAIL,
    START_TIME,
    build_pardon,
    build_sentence,
    generate_id,
    read_error,
)

ROUTE_BY_OPERATION = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}
PUBLIC = {
    "getAccountStatus",
    "getHealth",
    "receivePurchaseNotification",
    "redeemPairingCode",
    "requestSignInLink",
    "signInWithApple",
    "verifySignInLink",
}
DEVICE_ONLY = {"claimSentence", "listPendingWarrants", "reportWarrantResults"}
UNLOCK_ONLY = {"createPairingCode", "createPardon", "createSentence", "submitWarrant"}
ALLOWED_ON_LOCKED_WEB = {
    "deleteAccount",
    "deleteSession",
    "exportAccount",
    "getDeveloperToken",
    "getState",
    "listDevices",
    "revokeSentence",
}
PROTECTED = ROUTE_BY_OPERATION.keys() - PUBLIC
SESSION_ONLY = PROTECTED - DEVICE_ONLY


@dataclass
class Records:
    """The IDs of one user's records, and a valid request for each route that names them."""

    reign: dict
    sentence_id: str
    warrant_id: str
    device_id: str
    signed_transaction: str

    def send_request(self, client, operation):
        method, path = ROUTE_BY_OPERATION[operation]
        record_id = {
            "sentences": self.sentence_id,
            "warrants": self.warrant_id,
            "devices": self.device_id,
        }.get(path.split("/")[1])
        body = {
            "claimSentence": {"sentenceId": self.sentence_id},
            "createPardon": build_pardon(title="Other"),
            "createPurchase": {"signedTransaction": self.signed_transaction},
            "createSentence": build_sentence(id=self.sentence_id, title="Other"),
            "linkEmail": {"email": "new@example.com"},
            "reportWarrantResults": {
                "results": [{"sentenceId": self.sentence_id, "outcome": "deleted"}]
            },
            "submitWarrant": {"id": self.warrant_id, "sentenceIds": [self.sentence_id]},
            "updateReign": {**self.reign, "cursor": 0, "consumed": ["i.a"]},
            "updateSentence": {"presence": "absent", "observedAt": START_TIME},
        }.get(operation)
        return client.request(method, path.format(id=record_id, libraryId="i.b"), body)


@pytest.fixture
def records(api, phone, mac, clock):
    sentence_id = phone.create_sentence("i.a")
    phone.create_pardon("i.b")
    return Records(
        reign=phone.create_reign(),
        sentence_id=sentence_id,
        warrant_id=phone.submit_warrant(sentence_id)["id"],
        device_id=mac.id,
        signed_transaction=api.app_store.sign_transaction("3000", clock.now),
    )


@pytest.mark.parametrize("operation", sorted(PROTECTED))
def test_route_requires_a_token(http, operation):
    method, path = ROUTE_BY_OPERATION[operation]

    response = http.request(method, path.format(id=generate_id(), libraryId="i.a"), json={})

    assert read_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("operation", sorted(SESSION_ONLY))
def test_device_token_opens_no_session_route(phone, records, operation):
    response = records.send_request(phone.pair_device(), operation)

    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize("operation", sorted(DEVICE_ONLY))
def test_session_token_opens_no_device_route(phone, records, operation):
    assert read_error(records.send_request(phone, operation)) == (403, "forbidden")


@pytest.mark.parametrize("operation", sorted(PROTECTED))
def test_another_user_neither_reads_nor_changes_anything(api, phone, records, operation):
    expected_state = phone.get_state()
    other = api.sign_in(OTHER_EMAIL)
    other.purchase_unlock("2000")

    response = records.send_request(
        other.pair_device() if operation in DEVICE_ONLY else other, operation
    )

    assert response.status_code in {200, 202, 204, 404, 409}
    assert phone.get_state() == expected_state
    for private_value in (phone.id, records.reign["id"], "Studio Mac", "Northern Line"):
        assert private_value not in response.text


@pytest.mark.parametrize("operation", sorted(SESSION_ONLY))
def test_locked_phone_is_refused_only_the_paid_features(api, phone, records, operation):
    api.send_notification("REFUND", "1000")

    response = records.send_request(phone, operation)

    if operation in UNLOCK_ONLY:
        assert read_error(response) == (403, "unlock_required")
    else:
        assert response.is_success


@pytest.mark.parametrize("operation", sorted(SESSION_ONLY))
def test_locked_web_session_is_read_only(api, browser, records, operation):
    api.send_notification("REFUND", "1000")

    response = records.send_request(browser, operation)

    if operation in ALLOWED_ON_LOCKED_WEB:
        assert response.is_success
    else:
        assert read_error(response) == (403, "unlock_required")
