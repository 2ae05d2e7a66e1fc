"""Decides between the stored and the pushed version of a record."""

from meantime.records.schemas import CaptureInput, PickEventInput, SyncedRecord


def resolve_conflict(stored: SyncedRecord, pushed: SyncedRecord) -> SyncedRecord:
    """Return the version to keep: the newer one, and the stored one in a tie."""
    if isinstance(stored, PickEventInput):
        return stored
    winner = pushed if pushed.updated_at > stored.updated_at else stored
    if isinstance(stored, CaptureInput) and isinstance(pushed, CaptureInput):
        return winner.model_copy(update=_get_final_capture_fields(stored, pushed))
    return winner


def _get_final_capture_fields(stored: CaptureInput, pushed: CaptureInput) -> dict[str, object]:
    """Return the fields that no later version changes: the text, and the state once `sorted`."""
    if "sorted" in (stored.state, pushed.state):
        return {"raw_text": stored.raw_text, "state": "sorted", "error_message": None}
    return {"raw_text": stored.raw_text}
