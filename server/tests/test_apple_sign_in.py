import jwt
import pytest

from dev.environment import WEB_APP_URL
from dev.keys import SERVICES_ID, generate_rsa_key
from dev.mock_apple_id import KEY_ID
from tests.support import EMAIL, list_nonempty_tables, read_error

INVALID = (400, "apple_token_invalid")


def post_sign_in(api, body, **overrides):
    return api.http.post("/auth/apple", json={**body, **overrides})


def test_phone_and_web_sign_in_to_one_account(api):
    assert api.sign_in_with_apple().id == api.sign_in_with_apple(client_id=SERVICES_ID).id


def test_web_code_is_exchanged_with_the_return_url(api, apple_id):
    api.sign_in_with_apple(client_id=SERVICES_ID)

    assert apple_id.last_redirect_uri == f"{WEB_APP_URL}/"


def test_phone_code_is_exchanged_without_a_return_url(api, apple_id):
    api.sign_in_with_apple()

    assert apple_id.last_redirect_uri is None


def test_account_needs_no_email(api):
    account = api.sign_in_with_apple().get_account()

    assert (account["email"], account["hasAppleSignIn"]) == (None, True)


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_joins_the_existing_account(api, email_verified):
    existing = api.sign_in(EMAIL)

    client = api.sign_in_with_apple(email=EMAIL.upper(), email_verified=email_verified)

    assert client.id == existing.id


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_does_not_open_the_existing_account(api, email_verified):
    existing = api.sign_in(EMAIL)

    assert api.sign_in_with_apple(email=EMAIL, email_verified=email_verified).id != existing.id


def test_second_apple_id_with_the_same_email_gets_its_own_account(api):
    first = api.sign_in_with_apple("apple-1", email=EMAIL, email_verified=True)

    assert api.sign_in_with_apple("apple-2", email=EMAIL, email_verified=True).id != first.id


@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://example.com"}, {"aud": "com.example.other"}, {"nonce": None}, {"exp": 1}],
    ids=["issuer", "audience", "no nonce", "expired"],
)
def test_token_with_a_wrong_claim_creates_no_account(api, database, claims):
    response = post_sign_in(api, api.build_apple_sign_in(**claims))

    assert read_error(response) == INVALID
    assert "users" not in list_nonempty_tables(database)


@pytest.mark.parametrize(
    ("key", "algorithm", "key_id"),
    [
        (jwt.Key.load(generate_rsa_key(), "RS256"), "RS256", KEY_ID),
        (jwt.Key.load(generate_rsa_key(), "RS256"), "RS256", "unknown"),
        (jwt.Key.from_secret("k" * 32), "HS256", KEY_ID),
        (None, "none", KEY_ID),
    ],
    ids=["other key", "unknown key ID", "symmetric", "unsigned"],
)
def test_forged_token_is_refused(api, key, algorithm, key_id):
    body = api.build_apple_sign_in()
    claims = jwt.decode(body["identityToken"], options={"verify_signature": False})
    forged_token = jwt.encode(claims, key, algorithm, headers={"kid": key_id})

    assert read_error(post_sign_in(api, body, identityToken=forged_token)) == INVALID


def test_wrong_nonce_is_refused(api):
    assert read_error(post_sign_in(api, api.build_apple_sign_in(), nonce="other")) == INVALID


def test_token_cannot_be_replayed_with_a_new_code(api):
    body = api.build_apple_sign_in()
    post_sign_in(api, body)
    new_code = api.build_apple_sign_in()["authorizationCode"]

    assert read_error(post_sign_in(api, body, authorizationCode=new_code)) == INVALID


def test_code_of_another_subject_is_refused(api):
    other_code = api.build_apple_sign_in("apple-2")["authorizationCode"]

    response = post_sign_in(api, api.build_apple_sign_in(), authorizationCode=other_code)

    assert read_error(response) == INVALID


def test_sign_in_can_be_retried_after_an_apple_outage(api, apple_id):
    body = api.build_apple_sign_in()
    apple_id.is_available = False
    assert read_error(post_sign_in(api, body)) == (503, "service_unavailable")

    apple_id.is_available = True

    assert post_sign_in(api, body).status_code == 200


def test_published_keys_are_cached(api, apple_id):
    api.sign_in_with_apple()
    request_count = apple_id.key_request_count

    api.sign_in_with_apple()

    assert apple_id.key_request_count == request_count
