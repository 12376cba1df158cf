from datetime import timedelta

from regnal_server.context import Context
from regnal_server.music.schemas import DeveloperToken

# MusicKit JS takes its token once per page load, and a player tab stays open for days.
DEVELOPER_TOKEN_LIFETIME = timedelta(days=30)


def create_developer_token(context: Context) -> DeveloperToken:
    expires_at = context.now + DEVELOPER_TOKEN_LIFETIME
    token = context.services.apple.music_key.sign_token(context.now, expires_at)
    return DeveloperToken(token=token, expires_at=expires_at)
