import gzip
import json
import tracemalloc

import pytest

from regnal_server.errors import ApiError
from regnal_server.limits import MAX_BODY_BYTES, MAX_REIGN_SONG_COUNT
from regnal_server.middleware.body_limit import check_size, decompress_body
from regnal_server.reigns import events
from tests.support import build_creation, build_sentence, generate_id, read_error, read_json


def build_library_ids(count, start=0):
    return [f"i.{index:015}" for index in range(start, start + count)]


def send_body(client, method, path, content, **headers):
    headers = {**client.headers, "Content-Type": "application/json", **headers}
    return client.api.http.request(method, path, content=content, headers=headers)


def send_gzip_body(client, content):
    return send_body(client, "POST", "/sentences", content, **{"Content-Encoding": "gzip"})


def test_largest_reign_is_stored_and_returned(phone):
    base_order = build_library_ids(MAX_REIGN_SONG_COUNT)

    phone.create_reign(baseOrder=base_order)

    assert phone.get_state()["reign"]["baseOrder"] == base_order


def test_larger_reign_is_refused_with_the_limit(phone):
    creation = build_creation(baseOrder=build_library_ids(MAX_REIGN_SONG_COUNT + 1))

    response = phone.update_reign({"id": generate_id(), "number": 1}, creation=creation)

    assert read_error(response) == (422, "limit_exceeded")
    assert "250000" in response.json()["detail"]


def test_batch_past_the_event_limit_stores_nothing(phone, monkeypatch):
    monkeypatch.setattr(events, "MAX_REIGN_EVENT_COUNT", 300)
    reign = phone.create_reign()
    phone.update_reign(reign, consumed=build_library_ids(150))

    response = phone.update_reign(reign, consumed=build_library_ids(151, start=150))

    assert read_error(response) == (422, "limit_exceeded")
    assert len(phone.get_state()["reign"]["consumedEntryIds"]) == 150


def test_unavailable_songs_cannot_accumulate_past_the_limit(phone):
    reign = phone.create_reign()
    library_ids = build_library_ids(MAX_REIGN_SONG_COUNT)
    phone.update_reign(reign, unavailable={"libraryIds": library_ids, "isReplacement": True})

    response = phone.update_reign(reign, unavailable={"libraryIds": ["a"], "isReplacement": False})

    assert read_error(response) == (422, "limit_exceeded")


def test_text_of_1000_characters_is_accepted(phone):
    assert phone.request("POST", "/sentences", build_sentence(title="🎸" * 1000)).is_success


@pytest.mark.parametrize("field", ["title", "artist", "album"])
def test_longer_text_is_refused_with_the_field_and_the_limit(phone, field):
    response = phone.request("POST", "/sentences", build_sentence(**{field: "a" * 1001}))

    assert response.json() == {
        "code": "limit_exceeded",
        "detail": f"body.{field}: String should have at most 1000 characters",
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "a\0b"},
        {"title": "\ud83c"},
        {"libraryId": "i.a b"},
        {"libraryId": "i.a\n"},
        {"durationMs": 2**31},
        {"durationMs": -1},
        {"artworkUrl": "javascript:alert(1)"},
        {"sentencedAt": "0001-01-01T00:00:00+14:00"},
        {"sentencedAt": "2026-06-01T12:00:00"},
    ],
    ids=ascii,
)
def test_value_that_cannot_be_stored_is_refused(phone, fields):
    response = send_body(phone, "POST", "/sentences", json.dumps(build_sentence(**fields)))

    assert read_error(response) == (422, "invalid_request")


def test_sort_key_must_be_finite(phone):
    inserted = [{"entryId": "i.d", "sortKey": float("nan")}]
    body = json.dumps({**phone.create_reign(), "cursor": 0, "inserted": inserted})

    assert read_error(send_body(phone, "PUT", "/reign", body)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfa", b"[" * 100_000, b"1" * 100_000],
    ids=["truncated", "not UTF-8", "deeply nested", "long number"],
)
def test_unparsable_body_is_refused(phone, content):
    assert send_body(phone, "POST", "/sentences", content).json()["code"] == "invalid_request"


def test_body_past_16_mb_is_refused_with_the_limit(phone):
    response = send_body(phone, "PUT", "/reign", b" " * (MAX_BODY_BYTES + 1))

    assert read_error(response) == (413, "limit_exceeded")
    assert "16 MB" in response.json()["detail"]


def test_chunked_body_past_16_mb_is_refused(phone):
    chunks = (b" " * 2**20 for _ in range(17))

    assert read_error(send_body(phone, "PUT", "/reign", chunks)) == (413, "limit_exceeded")


def test_body_with_millions_of_values_is_refused(phone):
    content = b"[" + b"{}," * 5_000_000 + b"{}]"

    assert read_error(send_body(phone, "PUT", "/reign", content)) == (413, "limit_exceeded")


def test_gzip_body_is_accepted(phone):
    body = build_sentence()

    response = send_gzip_body(phone, gzip.compress(json.dumps(body).encode()))

    assert read_json(response)["id"] == body["id"]


def test_corrupt_gzip_body_is_refused(phone):
    assert read_error(send_gzip_body(phone, b"not gzip")) == (422, "invalid_request")


def test_gzip_body_past_16_mb_after_decompression_is_refused(phone):
    content = gzip.compress(b" " * (MAX_BODY_BYTES + 1))

    assert read_error(send_gzip_body(phone, content)) == (413, "limit_exceeded")


def test_decompression_stops_at_the_limit():
    content = gzip.compress(b" " * (10 * MAX_BODY_BYTES), compresslevel=1)
    tracemalloc.start()

    with pytest.raises(ApiError):
        check_size(len(decompress_body(content, "gzip")))

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 3 * MAX_BODY_BYTES
