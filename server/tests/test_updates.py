import pytest
from sqlalchemy import text
from websockets import ConnectionClosed

from dev.environment import SERVER_COMMAND
from dev.servers import serve_in_process
from regnal_server.clock import get_system_time
from regnal_server.updates import router
from tests.support import OTHER_EMAIL, connect_updates, receive_cursor


def wait_for_cursor(socket, expected_cursor):
    """The same cursor can arrive twice, so this reads on until it is at least the expected one."""
    while (cursor := receive_cursor(socket)) < expected_cursor:
        continue
    return cursor


def wait_for_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        wait_for_cursor(socket, float("inf"))
    return closed.value.rcvd.code


def test_current_cursor_is_sent_at_once(phone):
    with phone.open_updates() as socket:
        assert receive_cursor(socket) == phone.get_state()["cursor"]


@pytest.mark.parametrize(
    "change",
    ["create_reign", "create_sentence", "create_pardon", "pair_device", "purchase_unlock"],
)
def test_change_reaches_another_client(phone, browser, change):
    with browser.open_updates() as socket:
        initial_cursor = receive_cursor(socket)

        getattr(phone, change)()

        expected_cursor = phone.get_state()["cursor"]
        assert wait_for_cursor(socket, expected_cursor) == expected_cursor > initial_cursor


def test_another_users_change_sends_nothing(api, phone):
    other = api.sign_in(OTHER_EMAIL)
    with phone.open_updates() as socket:
        initial_cursor = receive_cursor(socket)

        other.create_reign()
        phone.create_reign()

        assert receive_cursor(socket) == initial_cursor + 1


def test_change_crosses_between_two_server_processes(api, clock, production_environment):
    clock.now = get_system_time()
    phone = api.sign_in()
    with (
        serve_in_process([SERVER_COMMAND, "serve"], production_environment) as other_url,
        phone.open_updates(other_url) as socket,
    ):
        expected_cursor = receive_cursor(socket) + 1

        phone.create_reign()

        assert wait_for_cursor(socket, expected_cursor) == expected_cursor


def test_change_made_while_the_listener_is_disconnected_is_delivered(phone, database):
    with phone.open_updates() as socket:
        expected_cursor = receive_cursor(socket) + 1
        with database.connect() as connection:
            terminated = connection.scalars(
                text("""
                    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
                    WHERE datname = current_database() AND query LIKE 'LISTEN%'
                """)
            ).all()
        assert terminated == [True]

        phone.create_reign()

        assert wait_for_cursor(socket, expected_cursor) == expected_cursor


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_socket_closes_when_its_token_is_revoked(phone, path):
    with phone.open_updates() as socket:
        receive_cursor(socket)

        phone.request("DELETE", path)

        assert wait_for_close_code(socket) == 4401


def test_invalid_token_is_refused(http):
    with connect_updates(http.base_url) as socket:
        socket.send('{"token": "invalid"}')

        assert wait_for_close_code(socket) == 4401


def test_device_token_is_refused(mac):
    with mac.open_updates() as socket:
        assert wait_for_close_code(socket) == 4403


@pytest.mark.parametrize("message", ["token", "[]", '{"token": 1}', b"\x00"])
def test_malformed_first_message_is_refused(http, message):
    with connect_updates(http.base_url) as socket:
        socket.send(message)

        assert wait_for_close_code(socket) == 1008


def test_silent_client_is_disconnected(http, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with connect_updates(http.base_url) as socket:
        assert wait_for_close_code(socket) == 1008
