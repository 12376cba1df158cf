"""Clients and factories for the tests."""

import hashlib
import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from threading import Barrier
from uuid import uuid4

import httpx
from sqlalchemy import func, select
from websockets.sync.client import connect

from dev.inbox import Inbox
from dev.mock_app_store import BUNDLE_ID, MockAppStore
from dev.mock_apple_id import MockAppleId
from regnal_server.database import Base
from regnal_server.schemas import format_timestamp

EMAIL = "listener@example.com"
OTHER_EMAIL = "other@example.com"
START_TIME = "2026-06-01T12:00:00.000Z"
RECEIVE_TIMEOUT_SECONDS = 30


class FakeClock:
    def __init__(self):
        self.reset()

    def reset(self):
        self.now = datetime(2026, 6, 1, 12, tzinfo=UTC)

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def format_time(self, **offset):
        return format_timestamp(self.now + timedelta(**offset))


def generate_id():
    return str(uuid4())


def read_json(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def read_error(response):
    return response.status_code, response.json().get("code")


def run_concurrently(*actions):
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


def list_nonempty_tables(database):
    with database.connect() as connection:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            if connection.scalar(select(func.count()).select_from(table))
        }


def connect_updates(base_url):
    return connect(str(httpx.URL(base_url).copy_with(scheme="ws", path="/updates")))


def receive_cursor(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))["cursor"]


def build_creation(**overrides):
    return {
        "startedAt": START_TIME,
        "baseOrder": ["i.a", "i.b", "i.c"],
        "pastReigns": [],
        **overrides,
    }


def build_playback(entry_id, is_playing=True):
    return {"entryId": entry_id, "offsetMs": 1500, "isPlaying": is_playing}


def build_sentence(library_id="i.a", **overrides):
    return {
        "id": generate_id(),
        "libraryId": library_id,
        "title": "Northern Line",
        "artist": "The Commuters",
        "album": "Rush Hour",
        "durationMs": 201_000,
        "trackNumber": 3,
        "discNumber": 1,
        "artworkUrl": "https://example.com/{w}x{h}.jpg",
        "sentencedAt": START_TIME,
        "reignNumber": 1,
        "hasDuplicate": None,
        **overrides,
    }


def build_pardon(**overrides):
    return {
        "title": "Northern Line",
        "artist": "The Commuters",
        "pardonedAt": START_TIME,
        "reignNumber": 1,
        **overrides,
    }


@dataclass
class Api:
    """The routes that need no bearer token."""

    http: httpx.Client
    inbox: Inbox
    app_store: MockAppStore
    apple_id: MockAppleId
    clock: FakeClock

    def request_link(self, email=EMAIL, client_type="phone", **options):
        body = {"email": email, "clientType": client_type}
        return self.http.post("/auth/email", json=body, **options)

    def get_latest_mail(self):
        return self.inbox.list_messages()[0]

    def verify_latest_link(self, client_type="phone", **options):
        body = {"token": self.get_latest_mail().token, "clientType": client_type}
        return self.http.post("/auth/verify", json=body, **options)

    def sign_in(self, email=EMAIL, client_type="phone"):
        read_json(self.request_link(email, client_type))
        return self.open_session(self.verify_latest_link(client_type))

    def open_session(self, response):
        session = read_json(response)
        return UserClient(self, session["token"], session["account"]["id"])

    def build_apple_sign_in(self, subject="apple-1", client_id=BUNDLE_ID, **claims):
        nonce = generate_id()
        hashed_nonce = hashlib.sha256(nonce.encode()).hexdigest()
        credential = self.apple_id.create_credential(
            subject, client_id, hashed_nonce, self.clock.now, **claims
        )
        return {**credential.model_dump(by_alias=True), "nonce": nonce, "clientType": "phone"}

    def sign_in_with_apple(self, subject="apple-1", **claims):
        body = self.build_apple_sign_in(subject, **claims)
        return self.open_session(self.http.post("/auth/apple", json=body))

    def redeem_code(self, code, installation_id=None):
        body = {
            "code": code,
            "deviceName": "Studio Mac",
            "installationId": installation_id or generate_id(),
        }
        return self.http.post("/pairing/redeem", json=body)

    def send_notification(self, notification_type, transaction_id, signed_at=None):
        payload = self.app_store.sign_notification(
            notification_type, transaction_id, signed_at or self.clock.now
        )
        return self.http.post("/purchases/notifications", json={"signedPayload": payload})


@dataclass
class Client:
    api: Api
    token: str
    id: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, body=None, **options):
        return self.api.http.request(method, path, json=body, headers=self.headers, **options)

    @contextmanager
    def open_updates(self, base_url=None):
        with connect_updates(base_url or self.api.http.base_url) as socket:
            socket.send(json.dumps({"token": self.token}))
            yield socket


class UserClient(Client):
    def get_state(self, **parameters):
        return read_json(self.request("GET", "/state", params=parameters))

    def get_account(self):
        return self.get_state()["account"]

    def get_sentence(self, sentence_id):
        [sentence] = [row for row in self.get_state()["sentences"] if row["id"] == sentence_id]
        return sentence

    def send_transaction(self, signed_transaction):
        return self.request("POST", "/purchases", {"signedTransaction": signed_transaction})

    def purchase_unlock(self, transaction_id="1000", **fields):
        store, clock = self.api.app_store, self.api.clock
        return self.send_transaction(store.sign_transaction(transaction_id, clock.now, **fields))

    def update_reign(self, reign, **fields):
        return self.request("PUT", "/reign", {"cursor": 0, **reign, **fields})

    def create_reign(self, number=1, **creation):
        reign = {"id": generate_id(), "number": number}
        read_json(self.update_reign(reign, creation=build_creation(**creation)))
        return reign

    def create_sentence(self, library_id="i.a", **overrides):
        body = build_sentence(library_id, **overrides)
        return read_json(self.request("POST", "/sentences", body))["id"]

    def revoke_sentence(self, sentence_id):
        return self.request("POST", f"/sentences/{sentence_id}/revocation")

    def update_sentence(self, sentence_id, **observation):
        body = {"observedAt": self.api.clock.format_time(), **observation}
        return read_json(self.request("PATCH", f"/sentences/{sentence_id}", body))

    def create_pardon(self, library_id="i.a", **overrides):
        return self.request("PUT", f"/pardons/{library_id}", build_pardon(**overrides))

    def submit_warrant(self, *sentence_ids, warrant_id=None):
        body = {"id": warrant_id or generate_id(), "sentenceIds": sentence_ids}
        return read_json(self.request("POST", "/warrants", body))["warrant"]

    def create_pairing_code(self):
        return read_json(self.request("POST", "/pairing"))["code"]

    def pair_device(self, installation_id=None):
        session = read_json(self.api.redeem_code(self.create_pairing_code(), installation_id))
        return DeviceClient(self.api, session["token"], session["deviceId"])


class DeviceClient(Client):
    def list_pending_sentence_ids(self):
        warrants = read_json(self.request("GET", "/warrants/pending"))
        return [sentence["id"] for warrant in warrants for sentence in warrant["sentences"]]

    def claim_sentence(self, warrant, sentence_id):
        path = f"/warrants/{warrant['id']}/claims"
        return self.request("POST", path, {"sentenceId": sentence_id})

    def report_results(self, warrant, outcome_by_sentence_id):
        results = [
            {"sentenceId": sentence_id, "outcome": outcome, "message": None}
            for sentence_id, outcome in outcome_by_sentence_id.items()
        ]
        path = f"/warrants/{warrant['id']}/results"
        return read_json(self.request("POST", path, {"results": results}))
