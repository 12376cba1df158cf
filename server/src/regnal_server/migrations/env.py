from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

import regnal_server.api  # noqa: F401  (the routes import every feature's models)
from regnal_server.database import CONNECT_TIMEOUT_SECONDS, Base, get_engine_url
from regnal_server.settings import DatabaseSettings

MIGRATION_LOCK_ID = 1

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    get_engine_url(database_url),
    poolclass=NullPool,
    connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
)
with engine.begin() as connection:
    # Hosts that deploy at the same time migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
