"""Settings read from the environment. docs/server.md describes each variable."""

from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import AfterValidator, EmailStr, Field, FilePath, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "placeholder", "replace", "secret")


def reject_placeholder(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(word in value.lower() for word in PLACEHOLDER_WORDS)
    ):
        raise ValueError("must be random; generate it with `openssl rand -hex 32`")
    return secret


RequiredText = Annotated[str, Field(min_length=1)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    session_secret: Annotated[SecretStr, AfterValidator(reject_placeholder)]
    web_app_url: Annotated[str, Field(pattern=r"^https?://[^/?#\s]+[^?#\s]*$")]
    phone_app_url: Annotated[str, Field(pattern=r"^[a-z][a-z0-9+.-]*://[^?#\s]*$")] | None = None
    cors_origins: list[str] | None = None
    sign_in_links_per_email: PositiveInt = 5
    sign_ins_per_address: PositiveInt = 60
    pairing_failures_per_address: PositiveInt = 20

    @property
    def web_app_origin(self) -> str:
        web_app_url = urlsplit(self.web_app_url)
        return f"{web_app_url.scheme}://{web_app_url.netloc}"

    @property
    def allowed_origins(self) -> list[str]:
        return self.cors_origins or [self.web_app_origin]


class SmtpSettings(EnvironmentSettings):
    smtp_host: RequiredText
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr


class AppleSettings(EnvironmentSettings):
    apple_team_id: RequiredText
    apple_bundle_id: RequiredText
    apple_services_id: RequiredText
    apple_product_id: RequiredText
    apple_sign_in_key_id: RequiredText
    apple_sign_in_key_file: FilePath
    apple_music_key_id: RequiredText
    apple_music_key_file: FilePath
    apple_root_certificate_file: FilePath


class ProxySettings(EnvironmentSettings):
    trusted_proxies: str = "127.0.0.1,::1"
