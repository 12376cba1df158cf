from dataclasses import dataclass
from datetime import timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

TEMPLATES = Environment(
    loader=PackageLoader("regnal_server.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)

SIGN_IN_TEXT = {
    "subject": "Sign in to Regnal",
    "heading": "Your throne awaits.",
    "instruction": "Open this link on the device where you want to listen.",
    "action": "Sign in to Regnal",
}
LINK_EMAIL_TEXT = {
    "subject": "Confirm your email for Regnal",
    "heading": "Confirm your email.",
    "instruction": "Open this link on the device where you are signed in to Regnal. "
    "You can then use this address to sign in anywhere.",
    "action": "Confirm this address",
}


@dataclass(frozen=True)
class Message:
    recipient: str
    subject: str
    text: str
    html: str


def render_link_message(
    recipient: str, link: str, lifetime: timedelta, *, is_linking: bool
) -> Message:
    text = LINK_EMAIL_TEXT if is_linking else SIGN_IN_TEXT
    values = {**text, "link": link, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    return Message(
        recipient=recipient,
        subject=text["subject"],
        text=TEMPLATES.get_template("link.txt").render(values),
        html=TEMPLATES.get_template("link.html").render(values),
    )
