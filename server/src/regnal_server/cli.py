"""The `regnal-server` command."""

import argparse
import sys

import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from regnal_server.migrations.upgrade import upgrade_database
from regnal_server.production import create_production_app
from regnal_server.settings import DatabaseSettings, ProxySettings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10

# Uvicorn's INFO records hold client addresses and paths, so only this package logs at that level.
LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"regnal_server": {"level": "INFO"}},
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="regnal-server")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database at DATABASE_URL")
    serve = commands.add_parser("serve", help="validate the settings and serve the API")
    serve.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    serve.add_argument("--workers", type=int, default=1, help="default: %(default)s")
    return parser.parse_args()


def serve_api(host: str, port: int, worker_count: int) -> None:
    # Building the application here reports a bad setting once, before any worker starts.
    create_production_app()
    uvicorn.run(
        "regnal_server.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=ProxySettings().trusted_proxies,
        access_log=False,
        log_config=LOG_CONFIG,
        server_header=False,
        headers=[("Cache-Control", "no-store"), ("X-Content-Type-Options", "nosniff")],
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def main() -> None:
    arguments = parse_arguments()
    try:
        if arguments.command == "migrate":
            upgrade_database(DatabaseSettings().database_url)
        else:
            serve_api(arguments.host, arguments.port, arguments.workers)
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit("\n".join(problems))
    except ValueError as error:
        sys.exit(str(error))
    except OperationalError as error:
        sys.exit(f"DATABASE_URL: {error.orig}")
