from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from regnal_server.database import CONNECT_TIMEOUT_SECONDS, get_libpq_url
from regnal_server.settings import DatabaseSettings


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql://localhost/regnal_dev"


def execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement`, in which `{}` stands for the database, from the maintenance database."""
    name = sql.Identifier(make_url(database_url).database or "")
    with psycopg.connect(
        get_libpq_url(database_url),
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        connection.execute(sql.SQL(statement).format(name))


def create_database(database_url: str) -> None:
    """Do nothing if the database exists, even for a role that may not create databases."""
    try:
        psycopg.connect(
            get_libpq_url(database_url), connect_timeout=CONNECT_TIMEOUT_SECONDS
        ).close()
    except psycopg.OperationalError:
        # Either error means that another process created it in the meantime.
        with suppress(psycopg.errors.DuplicateDatabase, psycopg.errors.UniqueViolation):
            execute_on_server(database_url, "CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0")


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    url = make_url(DevDatabaseSettings().database_url).set(database=f"regnal_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        execute_on_server(database_url, "DROP DATABASE {} WITH (FORCE)")
