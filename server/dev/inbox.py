"""A local SMTP server that keeps what it receives."""

import re
from collections import deque
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.servers import LOOPBACK, WAIT_TIMEOUT_SECONDS
from regnal_server.clock import get_system_time
from regnal_server.schemas import Schema, Timestamp
from regnal_server.settings import SmtpSettings

MAX_MESSAGE_COUNT = 10_000


class ReceivedMail(Schema):
    to: str
    subject: str
    link: str
    html: str
    received_at: Timestamp

    @property
    def token(self) -> str:
        return self.link.partition("#token=")[2]


class Inbox:
    def __init__(self, port: int, on_mail: Callable[[ReceivedMail], None] | None = None) -> None:
        self.smtp_settings = SmtpSettings(
            smtp_host=LOOPBACK,
            smtp_port=port,
            smtp_security="none",
            smtp_username="",
            mail_from="regnal@example.com",
        )
        self._on_mail = on_mail
        self._messages: deque[ReceivedMail] = deque(maxlen=MAX_MESSAGE_COUNT)

    @contextmanager
    def serve(self) -> Iterator["Inbox"]:
        controller = Controller(
            self,
            hostname=LOOPBACK,
            port=self.smtp_settings.smtp_port,
            server_hostname="localhost",
            ready_timeout=WAIT_TIMEOUT_SECONDS,
        )
        controller.start()
        try:
            yield self
        finally:
            controller.stop()

    def list_messages(self, recipient: str | None = None) -> list[ReceivedMail]:
        """Return the newest first."""
        return [mail for mail in self._messages.copy() if recipient in (None, mail.to)]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        bodies = {
            part.get_content_subtype(): part.get_content()
            for part in message.walk()
            if not part.is_multipart()
        }
        mail = ReceivedMail(
            to=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            link=re.findall(r"\S+#token=\S+", bodies["plain"])[0],
            html=bodies["html"],
            received_at=get_system_time(),
        )
        self._messages.appendleft(mail)
        if self._on_mail:
            self._on_mail(mail)
        return "250 OK"
