import re
from dataclasses import replace

import httpx
import jwt
import pytest
from sqlalchemy import select

from dev.environment import WEB_APP_URL
from dev.inbox import Inbox
from dev.servers import find_free_port, serve_in_thread
from regnal_server.app import create_app
from regnal_server.auth.models import SignInLink
from regnal_server.mail.mailer import SmtpMailer
from regnal_server.rate_limits.dependencies import group_address
from tests.support import EMAIL, OTHER_EMAIL, read_error, read_json, run_concurrently


def test_first_sign_in_creates_a_locked_account(api):
    account = api.sign_in().get_account()

    assert (account["email"], account["isUnlocked"]) == (EMAIL, False)


def test_address_ignores_case_and_outer_spaces(api):
    assert api.sign_in("  Listener@Example.COM ").id == api.sign_in(EMAIL).id


@pytest.mark.parametrize("email", ["", "listener", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_address_is_refused(api, email):
    assert read_error(api.request_link(email)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("client_type", "expected_url"),
    [("web", f"{WEB_APP_URL}/sign-in"), ("phone", "regnal://sign-in")],
)
def test_link_opens_the_requesting_client_with_the_token_in_the_fragment(
    api, client_type, expected_url
):
    api.request_link(client_type=client_type)

    assert re.fullmatch(rf"{expected_url}#token=[\w-]{{43}}", api.get_latest_mail().link)


def test_html_part_has_the_same_link_as_the_text_part(api):
    api.request_link()

    mail = api.get_latest_mail()
    assert f'href="{mail.link}"' in mail.html


def test_response_is_the_same_for_known_and_unknown_addresses(api):
    api.sign_in(EMAIL)

    responses = [api.request_link(email) for email in (EMAIL, OTHER_EMAIL)]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


def test_token_is_stored_only_as_a_hash(api, database):
    api.request_link()

    with database.connect() as connection:
        row = connection.execute(select(SignInLink.__table__)).one()
    assert api.get_latest_mail().token not in repr(row)


def test_link_works_once(api):
    api.sign_in()

    assert read_error(api.verify_latest_link()) == (400, "link_invalid")


def test_one_of_several_concurrent_verifications_succeeds(api):
    api.request_link()

    responses = run_concurrently(*[api.verify_latest_link] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


def test_link_expires_after_15_minutes(api, clock):
    api.request_link()
    clock.advance(minutes=15)

    assert read_error(api.verify_latest_link()) == (410, "link_expired")


def test_invalid_bearer_token_does_not_block_a_sign_in(api):
    api.request_link()

    assert api.verify_latest_link(headers={"Authorization": "Bearer revoked"}).status_code == 200


def test_sixth_link_for_one_email_is_rate_limited(api):
    responses = [api.request_link() for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert responses[-1].headers["Retry-After"] == "900"


def test_rate_limit_ends_with_its_window(api, clock):
    for _ in range(6):
        api.request_link()
    clock.advance(minutes=15)

    assert api.request_link().status_code == 202


def test_one_network_address_is_rate_limited_across_emails(api, settings):
    for index in range(settings.sign_ins_per_address):
        read_json(api.request_link(f"listener{index}@example.com"))

    assert read_error(api.request_link()) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_network_addresses_are_grouped_by_subscriber(host, expected):
    assert group_address(host) == expected


def test_stopped_smtp_server_is_reported_as_unavailable(settings, clock, apple_clients):
    mailer = SmtpMailer(Inbox(find_free_port()).smtp_settings)
    with serve_in_thread(create_app(settings, clock.get_time, mailer, apple_clients)) as url:
        response = httpx.post(f"{url}/auth/email", json={"email": EMAIL, "clientType": "web"})

    assert read_error(response) == (503, "service_unavailable")


def test_sign_out_revokes_only_that_session(phone, browser):
    read_json(phone.request("DELETE", "/auth/session"))

    assert read_error(phone.request("GET", "/state")) == (401, "unauthorized")
    assert browser.request("GET", "/state").status_code == 200


def test_session_token_signed_with_another_secret_is_refused(phone):
    claims = jwt.decode(phone.token, options={"verify_signature": False})
    forged = replace(phone, token=jwt.encode(claims, jwt.Key.from_secret("k" * 32)))

    assert read_error(forged.request("GET", "/state")) == (401, "unauthorized")


def test_session_expires_after_a_year_without_use(phone, clock):
    clock.advance(days=365)

    assert read_error(phone.request("GET", "/state")) == (401, "unauthorized")


def test_use_extends_a_session(phone, clock):
    clock.advance(days=300)
    phone.get_state()
    clock.advance(days=300)

    assert phone.request("GET", "/state").status_code == 200


def request_email_link(client, email=EMAIL):
    read_json(client.request("POST", "/account/email", {"email": email}))


def test_linked_email_signs_in_to_the_apple_account(api):
    client = api.sign_in_with_apple()
    request_email_link(client)

    read_json(api.verify_latest_link(headers=client.headers))

    assert api.sign_in(EMAIL).id == client.id


def test_revoking_the_session_of_a_linking_token_keeps_the_requester_signed_in(api):
    client = api.sign_in_with_apple()
    request_email_link(client)
    session = read_json(api.verify_latest_link(headers=client.headers))

    api.http.delete("/auth/session", headers={"Authorization": f"Bearer {session['token']}"})

    assert client.request("GET", "/state").status_code == 200


def test_linking_token_is_refused_for_anyone_but_the_requester(api):
    other = api.sign_in(OTHER_EMAIL)
    request_email_link(api.sign_in_with_apple())

    responses = [api.verify_latest_link(), api.verify_latest_link(headers=other.headers)]

    assert [read_error(response) for response in responses] == [(403, "link_requires_sign_in")] * 2


def test_linking_token_survives_a_refusal(api):
    client = api.sign_in_with_apple()
    request_email_link(client)
    api.verify_latest_link()

    session = read_json(api.verify_latest_link(headers=client.headers))

    assert session["account"]["email"] == EMAIL


def test_email_of_another_account_cannot_be_linked(api):
    api.sign_in(EMAIL)
    client = api.sign_in_with_apple()
    request_email_link(client)

    assert read_error(api.verify_latest_link(headers=client.headers)) == (409, "email_in_use")
