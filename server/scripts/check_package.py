"""Builds the wheel, installs it outside the checkout, and serves a sign-in and a reign from it."""

import subprocess
import tomllib
import venv
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx

from dev.database import create_scratch_database
from dev.environment import build_environment
from dev.inbox import Inbox
from dev.keys import DevKeys
from dev.servers import find_free_port, serve_in_process
from regnal_server.clock import get_system_time

SERVER_DIRECTORY = Path(__file__).parents[1]
BASE_ORDER = ["i.b", "i.c", "i.a"]


def install_package(directory: Path) -> Path:
    """Install the wheel with the locked dependency versions, and return its command."""
    subprocess.run(
        ["poetry", "build", "--quiet", "--format", "wheel", "--output", directory],
        cwd=SERVER_DIRECTORY,
        check=True,
    )
    [wheel] = directory.glob("*.whl")
    packages = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())["package"]
    constraints = directory / "constraints.txt"
    constraints.write_text("".join(f"{item['name']}=={item['version']}\n" for item in packages))
    venv.create(directory / "venv", with_pip=True)
    bin_directory = directory / "venv" / "bin"
    subprocess.run(
        [bin_directory / "pip", "install", "-qq", "--constraint", constraints, wheel], check=True
    )
    return bin_directory / "regnal-server"


def check_sign_in_and_reign(http: httpx.Client, inbox: Inbox) -> None:
    link_request = {"email": "listener@example.com", "clientType": "phone"}
    http.post("/auth/email", json=link_request).raise_for_status()
    verification = {"token": inbox.list_messages()[0].token, "clientType": "phone"}
    session = http.post("/auth/verify", json=verification).raise_for_status().json()
    http.headers["Authorization"] = f"Bearer {session['token']}"
    creation = {"startedAt": str(get_system_time()), "baseOrder": BASE_ORDER, "pastReigns": []}
    update = {"id": str(uuid4()), "number": 1, "cursor": 0, "creation": creation}
    http.put("/reign", json=update).raise_for_status()
    base_order = http.get("/state").raise_for_status().json()["reign"]["baseOrder"]
    if base_order != BASE_ORDER:
        raise SystemExit(f"GET /state returned baseOrder {base_order}, expected {BASE_ORDER}")


def check_package() -> None:
    with (
        TemporaryDirectory() as directory_name,
        create_scratch_database() as database_url,
        Inbox(find_free_port()).serve() as inbox,
    ):
        directory = Path(directory_name)
        command = install_package(directory)
        keys = DevKeys(directory / "keys")
        environment = build_environment(database_url, keys, inbox.smtp_settings)
        subprocess.run([command, "migrate"], env=environment, cwd=directory, check=True)
        with (
            serve_in_process([command, "serve", "--workers", "2"], environment, directory) as url,
            httpx.Client(base_url=url, timeout=60) as http,
        ):
            check_sign_in_and_reign(http, inbox)
    print("The installed package migrated a database and served a sign-in and a reign.")


if __name__ == "__main__":
    check_package()
