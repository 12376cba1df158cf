import jwt
import pytest

from dev.keys import TEAM_ID
from regnal_server.database import Base
from tests.support import (
    EMAIL,
    OTHER_EMAIL,
    build_playback,
    list_nonempty_tables,
    read_error,
    read_json,
)

# These hold only hashes that refer to no user, and the clean-up empties them.
OWNERLESS_TABLES = {"rate_limit_counters", "used_apple_nonces"}


@pytest.fixture
def populated_phone(api, phone, mac):
    """An account with a row in every table that holds user data."""
    api.sign_in_with_apple(email=EMAIL, email_verified=True)
    api.request_link(EMAIL)
    phone.request("POST", "/account/email", {"email": "new@example.com"})
    phone.update_reign(
        phone.create_reign(),
        consumed=["i.a"],
        inserted=[{"entryId": "i.d", "sortKey": 1.5}],
        unavailable={"libraryIds": ["i.c"], "isReplacement": True},
        playback=build_playback("i.b"),
    )
    phone.create_pardon("i.b")
    phone.create_sentence("i.a")
    sentence_id = phone.create_sentence("i.a")
    mac.report_results(phone.submit_warrant(sentence_id), {sentence_id: "deleted"})
    phone.create_pairing_code()
    return phone


def test_deletion_leaves_no_row_of_the_user_in_any_table(populated_phone, database):
    assert list_nonempty_tables(database) == set(Base.metadata.tables) - {"apple_token_revocations"}

    read_json(populated_phone.request("DELETE", "/account"))

    assert list_nonempty_tables(database) == OWNERLESS_TABLES


def test_database_is_empty_after_deletion_and_cleanup(
    populated_phone, database, clock, run_cleanup_job
):
    populated_phone.request("DELETE", "/account")
    clock.advance(minutes=16)

    run_cleanup_job()

    assert list_nonempty_tables(database) == set()


def test_deletion_revokes_every_token(phone, browser, mac):
    phone.request("DELETE", "/account")

    responses = [
        phone.request("GET", "/state"),
        browser.request("GET", "/state"),
        mac.request("GET", "/warrants/pending"),
    ]
    assert [read_error(response) for response in responses] == [(401, "unauthorized")] * 3


def test_status_of_a_deleted_account_is_deleted(http, phone):
    user_id = phone.get_state()["account"]["id"]

    phone.request("DELETE", "/account")

    assert read_json(http.get(f"/account/{user_id}/status")) == {"isDeleted": True}


def test_status_of_an_account_with_no_session_is_not_deleted(http, phone):
    user_id = phone.get_state()["account"]["id"]

    phone.request("DELETE", "/auth/session")

    assert read_json(http.get(f"/account/{user_id}/status")) == {"isDeleted": False}


def test_deletion_leaves_other_accounts_alone(api, populated_phone):
    expected = populated_phone.get_state()

    api.sign_in(OTHER_EMAIL).request("DELETE", "/account")

    assert populated_phone.get_state() == expected


def test_deletion_revokes_the_apple_token(api, apple_id):
    client = api.sign_in_with_apple("apple-1")
    api.sign_in_with_apple("apple-2")

    client.request("DELETE", "/account")

    assert list(apple_id.subject_by_refresh_token.values()) == ["apple-2"]


def test_apple_outage_delays_the_revocation_but_not_the_deletion(api, apple_id, run_cleanup_job):
    client = api.sign_in_with_apple()
    apple_id.is_available = False
    assert client.request("DELETE", "/account").status_code == 204
    assert apple_id.subject_by_refresh_token

    apple_id.is_available = True
    run_cleanup_job()

    assert not apple_id.subject_by_refresh_token


def test_export_holds_the_state_and_the_server_only_records(populated_phone):
    export = read_json(populated_phone.request("GET", "/account/export"))

    assert export.items() >= populated_phone.get_state().items()
    assert export["purchases"] == [{"originalTransactionId": "1000", "revokedAt": None}]
    assert [result["outcome"] for result in export["warrantResults"]] == ["deleted"]
    assert len(export["sessions"]) == 2


def test_developer_token_is_signed_with_the_music_key(browser, keys, clock):
    response = read_json(browser.request("GET", "/music/developer-token"))

    token = jwt.decode_complete(
        response["token"],
        jwt.Key.load(keys.developer_key.public_key(), "ES256"),
        issuer=TEAM_ID,
        options={"verify_exp": False, "verify_iat": False},
    )
    assert token["header"]["kid"] == keys.apple_settings.apple_music_key_id
    assert token["payload"]["exp"] - token["payload"]["iat"] == 30 * 24 * 3600
    assert response["expiresAt"] == clock.format_time(days=30)
