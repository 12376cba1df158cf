"""Production settings with local values, for running the real `regnal-server` command."""

import os
import sys
from pathlib import Path

from pydantic import SecretStr

from dev.keys import DevKeys
from regnal_server.settings import Settings, SmtpSettings

SERVER_COMMAND = Path(sys.executable).with_name("regnal-server")
WEB_APP_URL = "https://regnal.example.com"


def build_settings(database_url: str, keys: DevKeys) -> Settings:
    secret = SecretStr(keys.session_secret)
    return Settings(database_url=database_url, session_secret=secret, web_app_url=WEB_APP_URL)


def build_environment(database_url: str, keys: DevKeys, smtp: SmtpSettings) -> dict[str, str]:
    settings = {
        **keys.apple_settings.model_dump(),
        **smtp.model_dump(exclude={"smtp_password"}),
        "database_url": database_url,
        "session_secret": keys.session_secret,
        "web_app_url": WEB_APP_URL,
    }
    return {**os.environ, **{name.upper(): str(value) for name, value in settings.items()}}
