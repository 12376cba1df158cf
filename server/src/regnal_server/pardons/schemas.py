from regnal_server.schemas import ReignNumber, Schema, Text, Timestamp


class PardonCreate(Schema):
    title: Text
    artist: Text
    pardoned_at: Timestamp
    reign_number: ReignNumber


class Pardon(PardonCreate):
    library_id: str
    is_deleted: bool
