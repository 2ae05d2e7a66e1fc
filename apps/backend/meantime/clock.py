from datetime import UTC, datetime

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
"""The `updated_at` of records that the server creates, so that any edit of them is newer."""


def get_current_time() -> datetime:
    return datetime.now(UTC)
