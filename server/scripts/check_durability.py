"""Kills the server and crashes a scratch PostgreSQL cluster while clients write, then checks
that each acknowledged write is stored. It needs `pg_config` on PATH to find PostgreSQL."""

import os
import shutil
import subprocess
import threading
from collections import Counter
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx

from dev.environment import SERVER_COMMAND, build_environment, build_settings
from dev.inbox import Inbox
from dev.keys import DevKeys
from dev.servers import LOOPBACK, find_free_port, wait_until
from dev.sessions import create_signed_in_user
from regnal_server.clock import get_system_time
from regnal_server.migrations.upgrade import upgrade_database

CLIENT_COUNT = 10
FAULT_ROUND_COUNT = 3
WRITES_BETWEEN_FAULTS = 20
RETRY_DELAY_SECONDS = 0.1
# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "postgres" if os.geteuid() == 0 else None


class Cluster:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._port = find_free_port()
        self.database_url = f"postgresql://regnal@{LOOPBACK}:{self._port}/postgres"

    def run_pg_ctl(self, *arguments: str) -> None:
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [f"{bin_directory}/pg_ctl", "--silent", "--pgdata=data", "--log=log", *arguments]
        subprocess.run(command, cwd=self._directory, user=CLUSTER_OWNER, check=True)

    def start(self) -> None:
        self.run_pg_ctl("start", f"--options=-p {self._port} -h {LOOPBACK} -k ''")

    def crash(self) -> None:
        self.run_pg_ctl("stop", "--mode=immediate")


@contextmanager
def run_cluster() -> Iterator[Cluster]:
    with TemporaryDirectory() as directory:
        if CLUSTER_OWNER:
            shutil.chown(directory, CLUSTER_OWNER)
        cluster = Cluster(Path(directory))
        cluster.run_pg_ctl("init", "--options=--username=regnal --auth=trust --encoding=UTF8")
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()


class Server:
    def __init__(self, environment: dict[str, str]) -> None:
        port = find_free_port()
        self.url = f"http://{LOOPBACK}:{port}"
        self._spawn_process = partial(
            subprocess.Popen,
            [SERVER_COMMAND, "serve", "--port", str(port)],
            env=environment,
            stderr=subprocess.DEVNULL,
        )
        self._process = self._spawn_process()

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def restart(self) -> None:
        self.kill()
        self._process = self._spawn_process()


class Writer:
    """Never retries an entry, so that a lost write cannot be hidden by a second attempt."""

    def __init__(self, url: str, token: str) -> None:
        self.acknowledged_ids: list[str] = []
        self.outcomes: Counter[str] = Counter()
        self._http = httpx.Client(
            base_url=url, headers={"Authorization": f"Bearer {token}"}, timeout=30
        )

    def write_until(self, stop: threading.Event) -> None:
        creation = {"startedAt": str(get_system_time()), "baseOrder": ["i.0"], "pastReigns": []}
        reign = {"id": str(uuid4()), "number": 1, "cursor": 0, "creation": creation}
        for index in count():
            try:
                response = self._http.put("/reign", json={**reign, "consumed": [f"i.{index}"]})
                outcome = str(response.status_code)
            except httpx.TransportError:
                outcome = "disconnected"
            self.outcomes[outcome] += 1
            if outcome == "200":
                self.acknowledged_ids.append(f"i.{index}")
            if stop.wait(0 if outcome == "200" else RETRY_DELAY_SECONDS):
                return

    def count_lost_writes(self) -> int:
        reign = self._http.get("/state").raise_for_status().json()["reign"]
        return len(set(self.acknowledged_ids) - set(reign["consumedEntryIds"]))


def wait_for_writes(writers: list[Writer]) -> None:
    """Return once every client has made progress, which shows that all of them recovered."""
    goals = {writer: len(writer.acknowledged_ids) + WRITES_BETWEEN_FAULTS for writer in writers}
    wait_until(lambda: all(len(writer.acknowledged_ids) >= goals[writer] for writer in writers))


def inject_faults(writers: list[Writer], server: Server, cluster: Cluster) -> None:
    stop = threading.Event()
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(writer.write_until, stop) for writer in writers]
        try:
            for _ in range(FAULT_ROUND_COUNT):
                wait_for_writes(writers)
                server.restart()
                wait_for_writes(writers)
                cluster.crash()
                cluster.start()
            wait_for_writes(writers)
        finally:
            stop.set()
        for future in futures:
            future.result()


def check_durability() -> None:
    with run_cluster() as cluster, TemporaryDirectory() as key_directory:
        database_url, keys = cluster.database_url, DevKeys(Path(key_directory))
        upgrade_database(database_url)
        settings = build_settings(database_url, keys)
        smtp_settings = Inbox(find_free_port()).smtp_settings
        server = Server(build_environment(database_url, keys, smtp_settings))
        try:
            tokens = [create_signed_in_user(settings)[1] for _ in range(CLIENT_COUNT)]
            writers = [Writer(server.url, token) for token in tokens]
            inject_faults(writers, server, cluster)
            lost_count = sum(writer.count_lost_writes() for writer in writers)
        finally:
            server.kill()
    outcomes = sum((writer.outcomes for writer in writers), Counter[str]())
    print(f"Responses: {dict(outcomes)}. Acknowledged writes lost: {lost_count}.")
    if lost_count or outcomes.keys() - {"200", "503", "disconnected"}:
        raise SystemExit("Expected no lost write, and no status other than 200 and 503.")


if __name__ == "__main__":
    check_durability()
