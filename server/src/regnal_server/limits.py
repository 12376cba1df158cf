"""Input size limits. docs/server.md lists them."""

MAX_BODY_BYTES = 16 * 1024 * 1024
MAX_BODY_JSON_VALUES = 2_000_000
MAX_TEXT_LENGTH = 1_000
MAX_REIGN_SONG_COUNT = 250_000
# Songs that join or return to a running reign add events beyond the size of its base order.
MAX_REIGN_EVENT_COUNT = 2 * MAX_REIGN_SONG_COUNT
MAX_PAST_REIGN_COUNT = 1_000
MAX_SIGNED_PAYLOAD_LENGTH = 65_536
