import logging
import subprocess
from dataclasses import replace

import httpx
import pytest
from alembic import command
from sqlalchemy import make_url

from dev.database import create_scratch_database, execute_on_server
from dev.environment import SERVER_COMMAND, WEB_APP_URL
from dev.servers import serve_in_process, serve_in_thread, wait_until
from regnal_server.app import create_app
from regnal_server.mail.mailer import SmtpMailer
from regnal_server.migrations.upgrade import create_alembic_config, upgrade_database
from regnal_server.pardons import service as pardons_service
from regnal_server.production import create_production_app
from tests.support import EMAIL, read_error


def test_migrations_match_the_models(database_url):
    """`alembic check` raises if autogenerate finds a difference."""
    assert command.check(create_alembic_config(database_url)) is None


def test_migrations_can_be_reverted_and_applied_again():
    with create_scratch_database() as database_url:
        upgrade_database(database_url)
        command.downgrade(create_alembic_config(database_url), "base")

        upgrade_database(database_url)

        assert command.check(create_alembic_config(database_url)) is None


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SESSION_SECRET", "", "Field required"),
        ("SESSION_SECRET", "short", "must be random"),
        ("SESSION_SECRET", "a" * 64, "must be random"),
        ("SESSION_SECRET", "change-this-to-a-long-random-value-0123456789", "must be random"),
        ("DATABASE_URL", "sqlite://", "database_url"),
        ("WEB_APP_URL", "http://regnal.example.com", "must use https"),
        ("SMTP_HOST", "", "smtp_host"),
        ("APPLE_MUSIC_KEY_FILE", "missing.p8", "does not point to a file"),
        ("APPLE_SIGN_IN_KEY_FILE", __file__, "not a PEM private key"),
        ("APPLE_ROOT_CERTIFICATE_FILE", __file__, "not a DER certificate"),
    ],
)
def test_invalid_setting_is_refused_at_start(
    production_environment, monkeypatch, name, value, expected_message
):
    for variable in {**production_environment, name: value}.items():
        monkeypatch.setenv(*variable)

    with pytest.raises(ValueError, match=expected_message):
        create_production_app()


def test_command_names_a_bad_setting_without_printing_its_value(production_environment):
    environment = {**production_environment, "SESSION_SECRET": "hunter2"}

    result = subprocess.run(
        [SERVER_COMMAND, "serve"], env=environment, capture_output=True, text=True, timeout=60
    )

    assert result.returncode == 1
    assert result.stderr.startswith("SESSION_SECRET: ")
    assert "hunter2" not in result.stderr


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_status"), [("127.0.0.1", 202), ("192.0.2.200", 429)]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    api, production_environment, trusted_proxies, expected_status
):
    environment = {
        **production_environment,
        "TRUSTED_PROXIES": trusted_proxies,
        "SIGN_INS_PER_ADDRESS": "1",
    }
    with (
        serve_in_process([SERVER_COMMAND, "serve"], environment) as url,
        httpx.Client(base_url=url, timeout=60) as http,
    ):
        request_link = replace(api, http=http).request_link
        request_link(headers={"X-Forwarded-For": "192.0.2.1"})

        response = request_link(headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


def test_log_holds_no_personal_data(api, production_environment, tmp_path):
    log_path = tmp_path / "server.log"
    with (
        log_path.open("w") as log_file,
        serve_in_process([SERVER_COMMAND, "serve"], production_environment, None, log_file) as url,
        httpx.Client(base_url=url, timeout=60) as http,
    ):
        phone = replace(api, http=http).sign_in()
        phone.purchase_unlock()
        phone.create_pardon("i.private", title="Private Title")
        with phone.open_updates() as socket:
            socket.recv()

    log = log_path.read_text()
    assert "PUT create_pardon 200" in log
    link_token = api.get_latest_mail().token
    for value in (EMAIL, phone.id, phone.token, link_token, "i.private", "Private", "127.0.0.1"):
        assert value not in log


def test_unexpected_error_is_logged_without_its_message(phone, monkeypatch, caplog):
    async def raise_error(_context, _user_id, _library_id, body):
        raise RuntimeError(body.title)

    monkeypatch.setattr(pardons_service, "create_pardon", raise_error)

    with caplog.at_level(logging.ERROR):
        response = phone.create_pardon(title="Private Title")

    assert read_error(response) == (500, "internal_error")
    assert "RuntimeError" in caplog.text
    assert "Private Title" not in caplog.text


@pytest.mark.parametrize(
    ("origin", "expected"), [(WEB_APP_URL, WEB_APP_URL), ("https://other.example.com", None)]
)
def test_only_the_web_app_can_read_responses_in_a_browser(http, origin, expected):
    response = http.get("/state", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected


def test_preflight_allows_an_authorized_json_request(http):
    headers = {
        "Origin": WEB_APP_URL,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    assert http.options("/reign", headers=headers).status_code == 200


@pytest.mark.parametrize("path", ["/dev/mail", "/docs", "/unknown"])
def test_unknown_path_is_not_found(http, path):
    assert read_error(http.get(path)) == (404, "not_found")


def test_server_answers_503_during_a_database_outage_and_recovers(
    settings, clock, inbox, apple_clients
):
    with create_scratch_database() as database_url:
        app = create_app(
            settings.model_copy(update={"database_url": database_url}),
            clock.get_time,
            SmtpMailer(inbox.smtp_settings),
            apple_clients,
        )
        with serve_in_thread(app) as url, httpx.Client(base_url=url, timeout=60) as http:
            wait_until(lambda: http.get("/health").is_success)
            execute_on_server(database_url, "ALTER DATABASE {} ALLOW_CONNECTIONS false")
            execute_on_server(
                database_url,
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                f"WHERE datname = '{make_url(database_url).database}'",
            )
            during_outage = [read_error(http.get("/health")) for _ in range(2)]

            execute_on_server(database_url, "ALTER DATABASE {} ALLOW_CONNECTIONS true")

            assert during_outage == [(503, "service_unavailable")] * 2
            assert http.get("/health").status_code == 200
