from functools import partial

import pytest

from tests.support import generate_id, read_error, read_json, run_concurrently

RACE_COUNT = 15


@pytest.fixture
def sentence_id(phone):
    return phone.create_sentence()


@pytest.fixture
def warrant(phone, sentence_id):
    return phone.submit_warrant(sentence_id)


def submit_new_warrant(phone, sentence_count):
    return phone.submit_warrant(
        *(phone.create_sentence(f"i.{index}") for index in range(sentence_count))
    )


def test_submitted_warrant_is_pending_for_the_device(phone, mac):
    warrant = submit_new_warrant(phone, 3)

    assert (warrant["status"], len(warrant["sentenceIds"])) == ("pending", 3)
    assert mac.list_pending_sentence_ids() == warrant["sentenceIds"]


def test_warrant_takes_only_awaiting_unsent_sentences(phone, sentence_id, warrant):
    spared_id, unsent_id = phone.create_sentence("i.b"), phone.create_sentence("i.c")
    phone.revoke_sentence(spared_id)

    second = phone.submit_warrant(sentence_id, spared_id, unsent_id, unsent_id, generate_id())

    assert second["sentenceIds"] == [unsent_id]


def test_warrant_with_nothing_new_is_not_created(phone, sentence_id, warrant):
    assert phone.submit_warrant(sentence_id) is None


def test_retry_returns_the_stored_warrant(phone, sentence_id, warrant):
    assert phone.submit_warrant(sentence_id, warrant_id=warrant["id"]) == warrant


def test_warrant_accepts_the_submitted_id_of_a_merged_sentence(phone, sentence_id):
    alias_id = generate_id()
    phone.create_sentence(id=alias_id)

    assert phone.submit_warrant(alias_id)["sentenceIds"] == [sentence_id]


def test_warrant_accepts_more_ids_than_a_statement_has_parameters(phone, sentence_id):
    unknown_ids = [generate_id() for _ in range(70_000)]

    assert phone.submit_warrant(sentence_id, *unknown_ids)["sentenceIds"] == [sentence_id]


@pytest.mark.parametrize("outcome", ["deleted", "not_found"])
def test_successful_result_strikes_the_sentence(phone, mac, sentence_id, warrant, outcome):
    mac.claim_sentence(warrant, sentence_id)
    cursor = phone.get_state()["cursor"]

    mac.report_results(warrant, {sentence_id: outcome})

    [sentence] = phone.get_state(cursor=cursor)["sentences"]
    assert (sentence["state"], sentence["claimedAt"]) == ("struck", None)


def test_failed_sentence_can_be_sent_again(phone, mac, sentence_id, warrant):
    mac.claim_sentence(warrant, sentence_id)

    mac.report_results(warrant, {sentence_id: "failed"})

    assert mac.list_pending_sentence_ids() == []
    assert phone.submit_warrant(sentence_id)["sentenceIds"] == [sentence_id]


@pytest.mark.parametrize(
    ("outcomes", "expected_status"),
    [
        ([], "pending"),
        (["deleted"], "partial"),
        (["deleted", "failed"], "partial"),
        (["deleted", "not_found"], "served"),
    ],
)
def test_status_follows_the_results(phone, mac, outcomes, expected_status):
    warrant = submit_new_warrant(phone, 2)

    reported = mac.report_results(
        warrant, dict(zip(warrant["sentenceIds"], outcomes, strict=False))
    )

    assert reported["status"] == expected_status
    assert phone.get_state()["warrants"] == [reported]


def test_repeated_failure_does_not_affect_the_next_warrant(phone, mac, sentence_id, warrant):
    mac.report_results(warrant, {sentence_id: "failed"})
    phone.submit_warrant(sentence_id)

    mac.report_results(warrant, {sentence_id: "failed"})

    assert phone.get_sentence(sentence_id)["sentInWarrantAt"] is not None


def test_first_result_wins(phone, mac, sentence_id, warrant):
    mac.report_results(warrant, {sentence_id: "failed"})

    mac.report_results(warrant, {sentence_id: "deleted"})

    assert phone.get_sentence(sentence_id)["state"] == "awaiting"


def test_spared_sentence_leaves_the_queue_and_cannot_be_claimed(phone, mac, sentence_id, warrant):
    phone.revoke_sentence(sentence_id)

    assert mac.list_pending_sentence_ids() == []
    assert read_error(mac.claim_sentence(warrant, sentence_id)) == (409, "sentence_not_awaiting")


def test_result_does_not_change_a_spared_sentence(phone, mac, sentence_id, warrant):
    phone.revoke_sentence(sentence_id)

    mac.report_results(warrant, {sentence_id: "not_found"})

    assert phone.get_sentence(sentence_id)["state"] == "spared"


def test_revoking_the_last_sentence_serves_the_warrant(phone, clock, sentence_id, warrant):
    phone.revoke_sentence(sentence_id)

    [stored] = phone.get_state()["warrants"]
    assert (stored["status"], stored["servedAt"]) == ("served", clock.format_time())


def test_claimed_sentence_cannot_be_revoked(phone, mac, sentence_id, warrant):
    mac.claim_sentence(warrant, sentence_id)

    assert read_error(phone.revoke_sentence(sentence_id)) == (409, "sentence_claimed")


def test_unsent_sentence_cannot_be_claimed(phone, mac, warrant):
    response = mac.claim_sentence(warrant, phone.create_sentence("i.b"))

    assert read_error(response) == (409, "sentence_not_awaiting")


def test_device_can_repeat_its_claim(mac, sentence_id, warrant):
    expected = read_json(mac.claim_sentence(warrant, sentence_id))

    assert read_json(mac.claim_sentence(warrant, sentence_id)) == expected


def test_exactly_one_of_a_racing_revocation_and_claim_succeeds(phone, mac):
    warrant = submit_new_warrant(phone, RACE_COUNT)
    for sentence_id in warrant["sentenceIds"]:
        revocation, claim = run_concurrently(
            partial(phone.revoke_sentence, sentence_id),
            partial(mac.claim_sentence, warrant, sentence_id),
        )

        state = phone.get_sentence(sentence_id)["state"]
        outcome = (revocation.status_code, claim.status_code, state)
        assert outcome in {(200, 409, "spared"), (409, 200, "awaiting")}


def test_exactly_one_of_two_racing_devices_claims_each_sentence(phone):
    devices = [phone.pair_device(), phone.pair_device()]
    warrant = submit_new_warrant(phone, RACE_COUNT)
    for sentence_id in warrant["sentenceIds"]:
        claims = run_concurrently(
            *(partial(device.claim_sentence, warrant, sentence_id) for device in devices)
        )

        assert {read_error(claim) for claim in claims} == {(200, None), (409, "sentence_claimed")}


def test_only_the_claiming_device_decides_the_result(phone, mac, sentence_id, warrant):
    mac.claim_sentence(warrant, sentence_id)

    phone.pair_device().report_results(warrant, {sentence_id: "failed"})
    mac.report_results(warrant, {sentence_id: "deleted"})

    assert phone.get_sentence(sentence_id)["state"] == "struck"


def test_device_that_pairs_again_can_report_its_earlier_claim(phone, sentence_id, warrant):
    installation_id = generate_id()
    device = phone.pair_device(installation_id)
    device.claim_sentence(warrant, sentence_id)
    phone.request("DELETE", f"/devices/{device.id}")

    phone.pair_device(installation_id).report_results(warrant, {sentence_id: "deleted"})

    assert phone.get_sentence(sentence_id)["state"] == "struck"


def test_absence_settles_an_unreported_claim(phone, mac, sentence_id, warrant):
    mac.claim_sentence(warrant, sentence_id)

    sentence = phone.update_sentence(sentence_id, presence="absent")

    assert (sentence["state"], sentence["claimedAt"]) == ("struck", None)
    assert phone.get_state()["warrants"][0]["status"] == "served"


def test_presence_a_day_later_releases_an_unreported_claim(phone, mac, clock, sentence_id, warrant):
    mac.claim_sentence(warrant, sentence_id)
    clock.advance(hours=24)

    sentence = phone.update_sentence(sentence_id, presence="present")

    assert sentence["claimedAt"] is sentence["sentInWarrantAt"] is None
    assert mac.list_pending_sentence_ids() == []


def test_presence_within_a_day_keeps_the_claim(phone, mac, clock, sentence_id, warrant):
    mac.claim_sentence(warrant, sentence_id)
    clock.advance(hours=23)

    assert phone.update_sentence(sentence_id, presence="present")["claimedAt"] is not None


def test_reverted_deletion_can_be_sent_again(phone, mac, clock, sentence_id, warrant):
    mac.report_results(warrant, {sentence_id: "deleted"})
    clock.advance(days=1)

    phone.update_sentence(sentence_id, presence="present")

    assert phone.submit_warrant(sentence_id)["sentenceIds"] == [sentence_id]
