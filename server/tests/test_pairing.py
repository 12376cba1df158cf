import re
from functools import partial

from regnal_server.devices import service
from tests.support import generate_id, read_error, read_json, run_concurrently

# No code has these characters.
WRONG_CODE = "O0I1O"


def test_codes_have_five_unambiguous_characters():
    codes = [service.generate_pairing_code() for _ in range(500)]

    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{5}", code) for code in codes)


def test_colliding_code_is_generated_again(phone, monkeypatch):
    codes = iter(["AAAAA", "AAAAA", "BBBBB"])
    monkeypatch.setattr(service, "generate_pairing_code", lambda: next(codes))

    assert [phone.create_pairing_code(), phone.create_pairing_code()] == ["AAAAA", "BBBBB"]


def test_paired_device_is_listed(phone, mac, clock):
    now = clock.format_time()
    expected = [{"id": mac.id, "name": "Studio Mac", "pairedAt": now, "lastSeenAt": now}]

    assert read_json(phone.request("GET", "/devices")) == phone.get_state()["devices"] == expected


def test_request_updates_the_last_seen_time(phone, mac, clock):
    clock.advance(hours=1)

    mac.list_pending_sentence_ids()

    assert phone.get_state()["devices"][0]["lastSeenAt"] == clock.format_time()


def test_code_ignores_case_spaces_and_hyphens(api, phone):
    code = phone.create_pairing_code()

    assert api.redeem_code(f" {code[:2].lower()}-{code[2:]} ").status_code == 200


def test_one_of_several_racing_redemptions_succeeds(api, phone):
    code = phone.create_pairing_code()

    responses = run_concurrently(*[partial(api.redeem_code, code)] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7
    assert len(phone.get_state()["devices"]) == 1


def test_code_expires_after_10_minutes(api, phone, clock):
    code = phone.create_pairing_code()
    clock.advance(minutes=10)

    assert api.redeem_code(code).json() == {"code": "code_expired", "detail": "Code expired."}


def test_new_code_expires_the_previous_one(api, phone):
    previous_code = phone.create_pairing_code()
    phone.create_pairing_code()

    assert read_error(api.redeem_code(previous_code)) == (410, "code_expired")


def test_correct_code_is_refused_after_five_failures(api, phone):
    installation_id = generate_id()
    for _ in range(5):
        api.redeem_code(WRONG_CODE, installation_id)

    response = api.redeem_code(phone.create_pairing_code(), installation_id)

    assert read_error(response) == (429, "rate_limited")


def test_parallel_guesses_share_the_limit(api):
    responses = run_concurrently(*[partial(api.redeem_code, WRONG_CODE, generate_id())] * 9)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 4


def test_device_may_try_again_after_a_minute(api, phone, clock):
    installation_id = generate_id()
    for _ in range(6):
        api.redeem_code(WRONG_CODE, installation_id)
    clock.advance(minutes=1)

    assert api.redeem_code(phone.create_pairing_code(), installation_id).status_code == 200


def test_successful_redemptions_do_not_count_as_failures(phone):
    installation_id = generate_id()

    assert len({phone.pair_device(installation_id).id for _ in range(7)}) == 1


def test_new_installation_ids_do_not_evade_the_address_limit(api, settings):
    for _ in range(settings.pairing_failures_per_address):
        api.redeem_code(WRONG_CODE)

    assert read_error(api.redeem_code(WRONG_CODE)) == (429, "rate_limited")


def test_browser_cannot_create_a_code(browser):
    assert read_error(browser.request("POST", "/pairing")) == (403, "forbidden")


def test_unpairing_revokes_the_device_token(phone, mac):
    phone.request("DELETE", f"/devices/{mac.id}")

    assert read_error(mac.request("GET", "/warrants/pending")) == (401, "unauthorized")


def test_pairing_again_does_not_revive_the_old_token(phone):
    installation_id = generate_id()
    old_device = phone.pair_device(installation_id)

    phone.pair_device(installation_id)

    assert read_error(old_device.request("GET", "/warrants/pending")) == (401, "unauthorized")


def test_device_can_unpair_itself(phone, mac):
    mac.request("DELETE", f"/devices/{mac.id}")

    assert phone.get_state()["devices"] == []
