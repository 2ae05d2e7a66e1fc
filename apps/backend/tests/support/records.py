"""Builders of pushed records, as JSON."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4


def format_time_ago(**duration):
    return (datetime.now(UTC) - timedelta(**duration)).isoformat().replace("+00:00", "Z")


def build_record(**fields):
    stamp = format_time_ago(hours=1)
    return {"id": str(uuid4()), "createdAt": stamp, "updatedAt": stamp, **fields}


def edit_record(record, minutes_later=1, **changes):
    """Return a version of `record` with `changes`, stamped relative to its own `updatedAt`."""
    edited_at = datetime.fromisoformat(record["updatedAt"]) + timedelta(minutes=minutes_later)
    return {**record, "updatedAt": edited_at.isoformat(), **changes}


def build_item(**fields):
    defaults = {"kind": "task", "title": "Call the bank", "priority": 2, "energy": "low"}
    return build_record(**defaults | fields)


def build_step(item, **fields):
    return build_record(**{"itemId": item["id"], "text": "Find the number", "minutes": 5} | fields)


def build_category(**fields):
    return build_record(**{"name": "Garden", "colorHex": "#10B981"} | fields)


def build_place(**fields):
    return build_record(**{"name": "Home", "lat": 51.5, "lng": -0.1, "radiusM": 100} | fields)


def build_capture(**fields):
    return build_record(**{"rawText": "plan the garden, buy seeds", "state": "pending"} | fields)


def build_pick_event(**fields):
    defaults = {
        "itemId": str(uuid4()),
        "minutesAvail": 15,
        "energy": "low",
        "outcome": "shown",
        "at": format_time_ago(),
    }
    return build_record(**defaults | fields)
