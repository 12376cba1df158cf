from datetime import timedelta

import pytest

from dev.mock_app_store import (
    VALID_UNTIL,
    MockAppStore,
    generate_ec_key,
    to_milliseconds,
)
from tests.support import OTHER_EMAIL, read_error, read_json

INVALID = (400, "transaction_invalid")
REFUNDED = (409, "transaction_refunded")


@pytest.fixture
def free_phone(api):
    return api.sign_in()


def is_unlocked(client):
    return client.get_account()["isUnlocked"]


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_verified_transaction_unlocks_the_account(free_phone, environment):
    assert read_json(free_phone.purchase_unlock(environment=environment))["isUnlocked"]


def test_repeated_transaction_keeps_the_unlock_time(phone, clock):
    expected = phone.get_account()
    clock.advance(days=1)

    assert read_json(phone.purchase_unlock()) == expected


def test_restoring_moves_the_unlock(api, phone):
    other = api.sign_in(OTHER_EMAIL)

    other.purchase_unlock()

    assert (is_unlocked(phone), is_unlocked(other)) == (False, True)


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "com.example.regnal.other"},
        {"type": "Consumable"},
        {"environment": "Xcode"},
        {"signedDate": to_milliseconds(VALID_UNTIL + timedelta(days=1))},
    ],
    ids=["bundle", "product", "type", "environment", "expired certificate"],
)
def test_transaction_with_a_wrong_field_unlocks_nothing(free_phone, fields):
    assert read_error(free_phone.purchase_unlock(**fields)) == INVALID
    assert not is_unlocked(free_phone)


def create_store_with_other_root(_store):
    return MockAppStore(generate_ec_key())


def create_store_that_names_the_real_root(store):
    forged = MockAppStore(generate_ec_key())
    forged.chain[2] = store.root_certificate
    return forged


def create_store_with_other_leaf(store):
    forged = MockAppStore(generate_ec_key())
    forged.chain[1:] = store.chain[1:]
    return forged


def create_store_with_copied_chain(store):
    forged = MockAppStore(generate_ec_key())
    forged.chain = store.chain
    return forged


def create_store_with_short_chain(store):
    forged = MockAppStore(store.root_key)
    forged.chain.pop()
    return forged


def create_store_without_leaf_marker(store):
    return MockAppStore(store.root_key, leaf_oid=None)


def create_store_without_intermediate_marker(store):
    return MockAppStore(store.root_key, intermediate_oid=None)


def create_store_whose_intermediate_is_no_authority(store):
    return MockAppStore(store.root_key, is_intermediate_authority=False)


@pytest.mark.parametrize(
    "create_store",
    [
        create_store_with_other_root,
        create_store_that_names_the_real_root,
        create_store_with_other_leaf,
        create_store_with_copied_chain,
        create_store_with_short_chain,
        create_store_without_leaf_marker,
        create_store_without_intermediate_marker,
        create_store_whose_intermediate_is_no_authority,
    ],
)
def test_forged_transaction_unlocks_nothing(api, free_phone, clock, create_store):
    transaction = create_store(api.app_store).sign_transaction("1000", clock.now)

    assert read_error(free_phone.send_transaction(transaction)) == INVALID
    assert not is_unlocked(free_phone)


@pytest.mark.parametrize("transaction", ["", "a.b.c", "é"])
def test_malformed_transaction_is_refused(free_phone, transaction):
    assert read_error(free_phone.send_transaction(transaction)) == INVALID


def test_transaction_with_a_revocation_date_is_refused(free_phone, clock):
    response = free_phone.purchase_unlock(revocationDate=to_milliseconds(clock.now))

    assert read_error(response) == REFUNDED


@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
def test_refund_removes_the_unlock_and_no_data(api, phone, notification_type):
    phone.create_sentence()

    read_json(api.send_notification(notification_type, "1000"))

    state = phone.get_state()
    assert (state["account"]["isUnlocked"], len(state["sentences"])) == (False, 1)


def test_refund_of_one_of_two_transactions_keeps_the_unlock(api, phone):
    phone.purchase_unlock("2000")

    api.send_notification("REFUND", "1000")

    assert is_unlocked(phone)


def test_refund_that_arrives_first_blocks_the_purchase(api, free_phone):
    api.send_notification("REFUND", "1000")

    assert read_error(free_phone.purchase_unlock("1000")) == REFUNDED


def test_refunded_transaction_cannot_be_replayed_after_account_deletion(api, phone):
    api.send_notification("REFUND", "1000")
    phone.request("DELETE", "/account")

    assert read_error(api.sign_in().purchase_unlock("1000")) == REFUNDED


def test_purchase_can_be_restored_after_account_deletion(api, phone):
    phone.request("DELETE", "/account")

    assert read_json(api.sign_in().purchase_unlock("1000"))["isUnlocked"]


def test_buying_again_after_a_refund_unlocks(api, phone, clock):
    api.send_notification("REFUND", "1000")
    clock.advance(days=1)

    phone.purchase_unlock("1000", purchaseDate=to_milliseconds(clock.now))

    assert is_unlocked(phone)


def test_reversed_refund_restores_the_unlock(api, phone, clock):
    api.send_notification("REFUND", "1000")
    clock.advance(days=1)

    api.send_notification("REFUND_REVERSED", "1000")

    assert is_unlocked(phone)


def test_refund_older_than_its_reversal_is_ignored(api, phone, clock):
    api.send_notification("REFUND_REVERSED", "1000")

    api.send_notification("REFUND", "1000", signed_at=clock.now - timedelta(days=1))

    assert is_unlocked(phone)


def test_other_notification_types_are_acknowledged(api, phone):
    assert api.send_notification("CONSUMPTION_REQUEST", "1000").status_code == 204
    assert is_unlocked(phone)


def test_forged_refund_changes_nothing(api, phone, clock):
    payload = MockAppStore(generate_ec_key()).sign_notification("REFUND", "1000", clock.now)

    response = api.http.post("/purchases/notifications", json={"signedPayload": payload})

    assert read_error(response) == INVALID
    assert is_unlocked(phone)
