"""The production entry point: builds the real adapters from the environment."""

from urllib.parse import urlsplit

from fastapi import FastAPI

from regnal_server.app import create_app
from regnal_server.apple.clients import create_apple_clients
from regnal_server.clock import get_system_time
from regnal_server.mail.mailer import SmtpMailer
from regnal_server.settings import AppleSettings, Settings, SmtpSettings


def create_production_app() -> FastAPI:
    settings = Settings()
    for app_url in (settings.web_app_url, settings.phone_app_url):
        if app_url is not None and urlsplit(app_url).scheme == "http":
            raise ValueError(f"{app_url} must use https, because sign-in links point to it")
    return create_app(
        settings, get_system_time, SmtpMailer(SmtpSettings()), create_apple_clients(AppleSettings())
    )
