from functools import partial

import pytest

from tests.support import (
    START_TIME,
    build_creation,
    build_playback,
    generate_id,
    read_error,
    read_json,
    run_concurrently,
)


@pytest.fixture
def reign(phone):
    return phone.create_reign()


def get_reign(client, **parameters):
    return client.get_state(**parameters)["reign"]


def test_new_account_has_no_reign(phone):
    assert get_reign(phone) is None


def test_another_client_receives_the_whole_reign(reign, browser):
    assert get_reign(browser) == {
        **reign,
        "startedAt": START_TIME,
        "endedAt": None,
        "baseOrder": ["i.a", "i.b", "i.c"],
        "consumedEntryIds": [],
        "insertedEntries": [],
        "unavailableLibraryIds": [],
        "playback": None,
    }


def test_consumed_entries_are_unioned_in_stored_order(phone, browser, reign):
    phone.update_reign(reign, consumed=["i.c", "i.a"])
    browser.update_reign(reign, consumed=["i.a", "i.b#1", "i.b", "i.b"])

    assert get_reign(phone)["consumedEntryIds"] == ["i.c", "i.a", "i.b#1", "i.b"]


def test_concurrent_advances_are_all_stored(phone, reign):
    entry_ids = [f"i.{index}" for index in range(10)]

    run_concurrently(*(partial(phone.update_reign, reign, consumed=[id]) for id in entry_ids))

    assert sorted(get_reign(phone)["consumedEntryIds"]) == entry_ids


def test_first_sort_key_wins(phone, browser, reign):
    phone.update_reign(reign, inserted=[{"entryId": "i.d", "sortKey": 0.1 + 0.2}])
    browser.update_reign(reign, inserted=[{"entryId": "i.d", "sortKey": 2}])

    assert get_reign(phone)["insertedEntries"] == [{"entryId": "i.d", "sortKey": 0.1 + 0.2}]


@pytest.mark.parametrize("sort_key", [-0.5, 5e-324, 1.7976931348623157e308, 99_999.00000000001])
def test_sort_key_is_stored_exactly(phone, reign, sort_key):
    phone.update_reign(reign, inserted=[{"entryId": "i.d", "sortKey": sort_key}])

    assert get_reign(phone)["insertedEntries"][0]["sortKey"] == sort_key


def test_state_after_a_cursor_holds_only_later_changes(phone, reign):
    unavailable = {"libraryIds": ["i.c"], "isReplacement": True}
    cursor = read_json(
        phone.update_reign(
            reign, consumed=["i.a"], unavailable=unavailable, playback=build_playback("i.a")
        )
    )["cursor"]
    phone.update_reign(reign, consumed=["i.b"])

    changes = get_reign(phone, cursor=cursor, reignId=reign["id"])

    assert changes["consumedEntryIds"] == ["i.b"]
    assert changes["baseOrder"] is changes["unavailableLibraryIds"] is changes["playback"] is None


def test_state_for_another_reign_id_ignores_the_cursor(phone, reign):
    cursor = read_json(phone.update_reign(reign, consumed=["i.a"]))["cursor"]

    assert get_reign(phone, cursor=cursor, reignId=generate_id()) == get_reign(phone)


def test_cursor_ahead_of_the_server_gets_the_whole_state(phone, reign):
    phone.create_sentence()

    assert phone.get_state(cursor=1000, reignId=reign["id"]) == phone.get_state()


def test_retry_does_not_move_the_cursor(phone, reign):
    send = partial(phone.update_reign, reign, creation=build_creation(), consumed=["i.a"])
    expected_cursor = read_json(send())["cursor"]

    assert read_json(send())["cursor"] == phone.get_state()["cursor"] == expected_cursor


def test_result_has_no_remote_changes_for_an_up_to_date_client(phone, reign):
    cursor = phone.get_state()["cursor"]

    result = read_json(phone.update_reign(reign, cursor=cursor, consumed=["i.a"]))

    assert result == {"reignId": reign["id"], "cursor": cursor + 1, "hasRemoteChanges": False}


def test_result_reports_another_clients_change(phone, browser, reign):
    cursor = phone.get_state()["cursor"]
    browser.create_pardon()

    assert read_json(phone.update_reign(reign, cursor=cursor, consumed=["i.a"]))["hasRemoteChanges"]


def test_first_base_order_for_a_number_wins(phone, browser, reign):
    expected = get_reign(phone)

    result = read_json(
        browser.update_reign(
            {"id": generate_id(), "number": 1},
            creation=build_creation(baseOrder=["i.z"]),
            consumed=["i.z"],
        )
    )

    assert (result["reignId"], result["hasRemoteChanges"]) == (reign["id"], True)
    assert get_reign(phone) == expected


def test_lower_number_stores_nothing(phone, reign):
    next_reign = phone.create_reign(2)

    result = read_json(phone.update_reign(reign, consumed=["i.a"]))

    assert result["reignId"] == next_reign["id"]
    assert get_reign(phone)["consumedEntryIds"] == []


def test_unknown_reign_requires_its_creation(phone):
    response = phone.update_reign({"id": generate_id(), "number": 1}, consumed=["i.a"])

    assert read_error(response) == (409, "reign_unknown")


def test_base_order_with_a_duplicate_is_refused(phone):
    response = phone.update_reign(
        {"id": generate_id(), "number": 1}, creation=build_creation(baseOrder=["i.a", "i.a"])
    )

    assert read_error(response) == (422, "invalid_request")


def test_next_reign_starts_without_the_previous_events(phone, reign):
    phone.update_reign(
        reign,
        consumed=["i.a"],
        inserted=[{"entryId": "i.d", "sortKey": 1.5}],
        unavailable={"libraryIds": ["i.c"], "isReplacement": True},
        playback=build_playback("i.a"),
    )
    cursor = phone.get_state()["cursor"]

    phone.update_reign(
        {"id": generate_id(), "number": 2},
        creation=build_creation(baseOrder=["i.b"]),
        cursor=cursor,
    )

    stored = get_reign(phone)
    assert (stored["baseOrder"], stored["playback"]) == (["i.b"], None)
    assert stored["consumedEntryIds"] == stored["insertedEntries"] == []
    assert stored["unavailableLibraryIds"] == []


def test_replaced_reign_leaves_a_summary(phone, reign, clock):
    phone.update_reign(reign, consumed=["i.a", "i.b"])
    clock.advance(days=3)

    phone.create_reign(2, startedAt=clock.format_time())

    assert phone.get_state()["pastReigns"] == [
        {"number": 1, "startedAt": START_TIME, "endedAt": clock.format_time(), "songCount": 2}
    ]


def test_reigns_ended_offline_keep_their_summaries(phone, reign, clock):
    clock.advance(days=3)
    summaries = [
        {"number": number, "startedAt": START_TIME, "endedAt": clock.format_time(), "songCount": 3}
        for number in (1, 2)
    ]

    phone.create_reign(3, pastReigns=summaries)

    assert phone.get_state()["pastReigns"] == summaries


def test_first_reign_start_is_the_earliest_known_start(phone, clock):
    started_at = clock.format_time(days=-9)
    summary = {"number": 1, "startedAt": started_at, "endedAt": START_TIME, "songCount": 3}

    phone.create_reign(2, pastReigns=[summary])

    assert phone.get_account()["firstReignStartedAt"] == started_at


def test_future_client_time_is_clamped(phone, clock):
    phone.create_reign(startedAt=clock.format_time(days=30))

    assert get_reign(phone)["startedAt"] == clock.format_time()


def test_end_time_is_final(phone, reign, clock):
    phone.update_reign(reign, endedAt=START_TIME)
    clock.advance(hours=1)

    phone.update_reign(reign, endedAt=clock.format_time())

    assert get_reign(phone)["endedAt"] == START_TIME


def test_free_account_plays_reign_1_and_cannot_start_reign_2(api):
    client = api.sign_in()
    client.create_reign(1)

    response = client.update_reign({"id": generate_id(), "number": 2}, creation=build_creation())

    assert read_error(response) == (403, "unlock_required")


def test_phone_continues_a_later_reign_after_a_refund(api, phone):
    reign = phone.create_reign(2)
    api.send_notification("REFUND", "1000")

    assert phone.update_reign(reign, consumed=["i.a"]).status_code == 200


@pytest.mark.parametrize(
    ("library_ids", "is_replacement", "expected"),
    [(["i.b"], False, ["i.a", "i.b"]), (["i.b"], True, ["i.b"]), ([], True, [])],
)
def test_unavailable_songs_are_added_or_replaced(
    phone, reign, library_ids, is_replacement, expected
):
    first_update = {"libraryIds": ["i.a"], "isReplacement": False}
    cursor = read_json(phone.update_reign(reign, unavailable=first_update))["cursor"]

    phone.update_reign(
        reign, unavailable={"libraryIds": library_ids, "isReplacement": is_replacement}
    )

    changes = get_reign(phone, cursor=cursor, reignId=reign["id"])
    assert changes["unavailableLibraryIds"] == expected


@pytest.mark.parametrize(("is_seen", "expected"), [(False, ["i.a"]), (True, [])])
def test_next_reign_keeps_only_unseen_unavailable_songs(phone, browser, reign, is_seen, expected):
    update = {"libraryIds": ["i.a"], "isReplacement": True}
    cursor = read_json(phone.update_reign(reign, unavailable=update))["cursor"]

    browser.update_reign(
        {"id": generate_id(), "number": 2},
        creation=build_creation(),
        cursor=cursor if is_seen else cursor - 1,
    )

    assert get_reign(phone)["unavailableLibraryIds"] == expected


def test_playback_names_the_client_that_reported_it(phone, browser, reign):
    phone.update_reign(reign, playback=build_playback("i.b"))

    expected = {**build_playback("i.b"), "clientType": "phone"}
    assert get_reign(browser)["playback"] == {**expected, "isOwnSession": False}
    assert get_reign(phone)["playback"] == {**expected, "isOwnSession": True}


def test_outdated_pause_does_not_overwrite_another_clients_playback(phone, browser, reign):
    cursor = phone.get_state()["cursor"]
    browser.update_reign(reign, playback=build_playback("i.c"))

    phone.update_reign(reign, cursor=cursor, playback=build_playback("i.a", is_playing=False))

    assert get_reign(phone)["playback"]["entryId"] == "i.c"


def test_up_to_date_pause_is_stored(phone, browser, reign):
    cursor = read_json(browser.update_reign(reign, playback=build_playback("i.c")))["cursor"]

    phone.update_reign(reign, cursor=cursor, playback=build_playback("i.a", is_playing=False))

    assert get_reign(phone)["playback"]["entryId"] == "i.a"


def test_playing_client_takes_over_whatever_its_cursor(phone, browser, reign):
    browser.update_reign(reign, playback=build_playback("i.c"))

    phone.update_reign(reign, cursor=0, playback=build_playback("i.a"))

    assert get_reign(phone)["playback"]["entryId"] == "i.a"


def test_playback_counts_as_paused_after_10_minutes(phone, reign, clock):
    phone.update_reign(reign, playback=build_playback("i.a"))
    clock.advance(minutes=10)

    assert get_reign(phone)["playback"]["isPlaying"] is False
