from functools import partial

import pytest

from tests.support import (
    START_TIME,
    build_sentence,
    generate_id,
    read_error,
    read_json,
    run_concurrently,
)


def post_sentence(client, body):
    return read_json(client.request("POST", "/sentences", body))


def test_new_sentence_is_awaiting_and_unsent(phone):
    body = build_sentence()

    assert post_sentence(phone, body) == {
        **body,
        "state": "awaiting",
        "stateChangedAt": START_TIME,
        "sentInWarrantAt": None,
        "revokedInReignNumber": None,
        "claimedAt": None,
        "isPlaylistUpdated": False,
    }


@pytest.mark.parametrize(
    "title", ["", "  padded\n", "أغنية 🎸 e\u0301", "'); DROP TABLE users; --", "<b>%s</b> \\"]
)
def test_text_is_stored_verbatim(phone, title):
    assert phone.get_sentence(phone.create_sentence(title=title))["title"] == title


def test_retry_after_a_revocation_does_not_sentence_the_song_again(phone):
    body = build_sentence()
    post_sentence(phone, body)
    phone.revoke_sentence(body["id"])

    assert post_sentence(phone, body)["state"] == "spared"


def test_two_clients_sentencing_one_song_get_one_row(phone, browser):
    phone_id, browser_id = run_concurrently(phone.create_sentence, browser.create_sentence)

    assert [row["id"] for row in phone.get_state()["sentences"]] == [phone_id] == [browser_id]


def test_retry_of_a_merged_sentence_returns_the_row_that_was_since_spared(phone, browser):
    sentence_id = phone.create_sentence()
    body = build_sentence()
    post_sentence(browser, body)
    phone.revoke_sentence(sentence_id)

    sentence = post_sentence(browser, body)

    assert (sentence["id"], sentence["state"]) == (sentence_id, "spared")


def test_merged_sentence_can_be_revoked_by_its_submitted_id(phone):
    sentence_id, alias_id = phone.create_sentence(), generate_id()
    phone.create_sentence(id=alias_id)

    assert read_json(phone.revoke_sentence(alias_id))["id"] == sentence_id


def test_spared_song_can_be_sentenced_again(phone):
    phone.revoke_sentence(phone.create_sentence())

    phone.create_sentence()

    assert [row["state"] for row in phone.get_state()["sentences"]] == ["spared", "awaiting"]


def test_revocation_is_stamped_with_the_current_reign_once(phone):
    sentence_id = phone.create_sentence(reignNumber=1)
    phone.create_reign(2)
    phone.revoke_sentence(sentence_id)
    phone.create_reign(3)

    assert read_json(phone.revoke_sentence(sentence_id))["revokedInReignNumber"] == 2


def test_revocation_marks_the_playlist_as_outdated(phone):
    sentence_id = phone.create_sentence()
    phone.update_sentence(sentence_id, playlistUpdatedForState="awaiting")

    assert read_json(phone.revoke_sentence(sentence_id))["isPlaylistUpdated"] is False


def test_struck_sentence_cannot_be_revoked(phone):
    sentence_id = phone.create_sentence()
    phone.update_sentence(sentence_id, presence="absent")

    assert read_error(phone.revoke_sentence(sentence_id)) == (409, "sentence_struck")


def test_absent_song_is_struck_with_the_current_date(phone, clock):
    sentence_id = phone.create_sentence()
    clock.advance(days=2)

    sentence = phone.update_sentence(sentence_id, presence="absent")

    assert (sentence["state"], sentence["stateChangedAt"]) == ("struck", clock.format_time())


def test_absent_song_that_was_spared_stays_spared(phone):
    sentence_id = phone.create_sentence()
    phone.revoke_sentence(sentence_id)

    assert phone.update_sentence(sentence_id, presence="absent")["state"] == "spared"


@pytest.mark.parametrize(("hours", "expected_state"), [(23, "struck"), (24, "awaiting")])
def test_struck_song_still_present_returns_only_after_a_day(phone, clock, hours, expected_state):
    sentence_id = phone.create_sentence()
    phone.update_sentence(sentence_id, presence="absent")
    clock.advance(hours=hours)

    assert phone.update_sentence(sentence_id, presence="present")["state"] == expected_state


def test_fast_client_clock_cannot_shorten_the_day(phone, clock):
    sentence_id = phone.create_sentence()
    phone.update_sentence(sentence_id, presence="absent")

    sentence = phone.update_sentence(
        sentence_id, presence="present", observedAt=clock.format_time(days=2)
    )

    assert sentence["state"] == "struck"


def test_absence_observed_before_the_return_to_awaiting_is_ignored(phone, clock):
    sentence_id = phone.create_sentence()
    phone.update_sentence(sentence_id, presence="absent")
    clock.advance(days=1)
    phone.update_sentence(sentence_id, presence="present")

    sentence = phone.update_sentence(sentence_id, presence="absent", observedAt=START_TIME)

    assert sentence["state"] == "awaiting"


@pytest.mark.parametrize(("state", "expected"), [("awaiting", True), ("spared", False)])
def test_playlist_update_counts_only_for_the_current_state(phone, state, expected):
    sentence = phone.update_sentence(phone.create_sentence(), playlistUpdatedForState=state)

    assert sentence["isPlaylistUpdated"] is expected


def test_duplicate_check_reaches_other_clients(phone, browser):
    sentence_id = phone.create_sentence()
    cursor = browser.get_state()["cursor"]

    phone.update_sentence(sentence_id, hasDuplicate=False)

    assert [row["hasDuplicate"] for row in browser.get_state(cursor=cursor)["sentences"]] == [False]


def test_observation_that_changes_nothing_does_not_move_the_cursor(phone):
    observe = partial(phone.update_sentence, phone.create_sentence(), hasDuplicate=True)
    observe()
    expected_cursor = phone.get_state()["cursor"]

    observe(presence="present")

    assert phone.get_state()["cursor"] == expected_cursor
