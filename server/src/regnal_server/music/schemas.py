from regnal_server.schemas import Schema, Timestamp


class DeveloperToken(Schema):
    token: str
    expires_at: Timestamp
