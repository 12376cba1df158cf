import pytest

from tests.support import list_nonempty_tables, read_error


@pytest.mark.parametrize(("hours", "expected_code"), [(24, "code_expired"), (25, "code_invalid")])
def test_expired_pairing_code_is_kept_for_a_day(
    api, phone, clock, run_cleanup_job, hours, expected_code
):
    code = phone.create_pairing_code()
    clock.advance(hours=hours)

    run_cleanup_job()

    assert api.redeem_code(code).json()["code"] == expected_code


def test_unused_link_and_its_email_are_deleted(api, database, clock, run_cleanup_job):
    api.request_link()
    clock.advance(hours=25)

    run_cleanup_job()

    assert list_nonempty_tables(database) == set()


def test_idle_session_is_deleted(phone, database, clock, run_cleanup_job):
    clock.advance(days=366)

    run_cleanup_job()

    assert "sessions" not in list_nonempty_tables(database)


def test_current_rate_limit_is_kept(api, run_cleanup_job):
    for _ in range(5):
        api.request_link()

    run_cleanup_job()

    assert read_error(api.request_link()) == (429, "rate_limited")
