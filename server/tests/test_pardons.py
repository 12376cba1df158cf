from tests.support import build_pardon, read_error, read_json


def test_repeated_pardon_keeps_the_first(phone, clock):
    phone.create_pardon()
    clock.advance(days=1)

    phone.create_pardon(pardonedAt=clock.format_time(), reignNumber=2)

    expected = {**build_pardon(), "libraryId": "i.a", "isDeleted": False}
    assert phone.get_state()["pardons"] == [expected]


def test_deleted_pardon_syncs_as_a_tombstone_without_names(phone):
    phone.create_pardon()
    cursor = phone.get_state()["cursor"]

    phone.request("DELETE", "/pardons/i.a")

    [pardon] = phone.get_state(cursor=cursor)["pardons"]
    assert (pardon["isDeleted"], pardon["title"], pardon["artist"]) == (True, "", "")


def test_deleting_a_missing_pardon_succeeds(phone):
    assert phone.request("DELETE", "/pardons/i.a").status_code == 204


def test_song_can_be_pardoned_again(phone):
    expected = read_json(phone.create_pardon())
    phone.request("DELETE", "/pardons/i.a")

    phone.create_pardon()

    assert phone.get_state()["pardons"] == [expected]


def test_sentence_deletes_the_pardon(phone):
    phone.create_pardon("i.a")

    phone.create_sentence("i.a")

    assert phone.get_state()["pardons"][0]["isDeleted"]


def test_song_with_an_awaiting_sentence_cannot_be_pardoned(phone):
    phone.create_sentence("i.a")

    assert read_error(phone.create_pardon("i.a")) == (409, "song_banished")


def test_spared_song_can_be_pardoned(phone):
    phone.revoke_sentence(phone.create_sentence("i.a"))

    assert phone.create_pardon("i.a").status_code == 200
