import logging
from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from regnal_server.errors import ApiError, ErrorCode
from regnal_server.mail.messages import Message
from regnal_server.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 8


class Mailer(Protocol):
    async def send_message(self, message: Message) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Regnal",
                USE_CREDENTIALS=bool(settings.smtp_username),
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_message(self, message: Message) -> None:
        try:
            await self._client.send_message(
                MessageSchema(
                    recipients=[NameEmail("", message.recipient)],
                    subject=message.subject,
                    body=message.text,
                    subtype=MessageType.plain,
                    alternative_body=message.html,
                    multipart_subtype=MultipartSubtypeEnum.alternative,
                )
            )
        except (ConnectionErrors, SMTPException) as error:
            # The error's text can quote the recipient, so only its type is logged.
            logger.warning("SMTP delivery failed: %s", type(error.__context__ or error).__name__)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The mail could not be sent.") from error
