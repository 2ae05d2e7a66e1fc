"""Builds the test logins' records from `sample_week.toml`, with dates relative to today."""

import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from meantime.default_categories import DEFAULT_CATEGORIES
from meantime.sync.schemas import PushRequest

SAMPLE_PATH = Path(__file__).with_suffix(".toml")
END_OF_DAY = time(23, 59)

Fields = dict[str, Any]


def build_sample_week(start_of_today: datetime) -> PushRequest:
    """Stamp everything with `start_of_today`: dates move on daily, and today's edits stay."""
    sample = tomllib.loads(SAMPLE_PATH.read_text(encoding="utf-8"))
    items = sample["items"]
    records: dict[str, list[Fields]] = {
        "places": [{**place, "id": _derive_id(place["name"])} for place in sample["places"]],
        "captures": [_build_capture(capture, start_of_today) for capture in sample["captures"]],
        "items": [_build_item(item, start_of_today) for item in items],
        "steps": [step for item in items for step in _build_steps(item)],
        "pick_events": [
            _build_pick_event(item, start_of_today - timedelta(hours=12 * index + 6))
            for index, item in enumerate(item for item in items if "done_step_count" in item)
        ],
    }
    stamps = {"created_at": start_of_today - timedelta(days=6), "updated_at": start_of_today}
    return PushRequest.model_validate(
        {name: [stamps | record for record in group] for name, group in records.items()}
        | {"user": {"usual_gap_minutes": 30, "updated_at": start_of_today}}
    )


def _derive_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"meantime:sample:{name}")


def _build_capture(capture: Fields, start_of_today: datetime) -> Fields:
    return {
        "id": _derive_id(capture["text"]),
        "raw_text": capture["text"],
        "source": capture["source"],
        "state": "sorted",
        "created_at": start_of_today + timedelta(days=capture["day"], hours=9),
    }


def _build_item(item: Fields, start_of_today: datetime) -> Fields:
    category_ids = {category.name: category.id for category in DEFAULT_CATEGORIES}
    record = item | {
        "id": _derive_id(item["title"]),
        "category_id": category_ids[item["category"]],
        "place_id": _derive_id(item["place"]) if "place" in item else None,
        "parent_id": _derive_id(item["parent"]) if "parent" in item else None,
        "estimated_minutes": sum(minutes for _, minutes in item["steps"]),
    }
    today = start_of_today.date()
    if "due_day" in item:
        due_date = today + timedelta(days=item["due_day"])
        due_time = item.get("due_time", END_OF_DAY)
        record["deadline"] = datetime.combine(due_date, due_time, start_of_today.tzinfo)
        record["deadline_date"] = None if "due_time" in item else due_date
    if "start_day" in item:
        record["postponed_until"] = today + timedelta(days=item["start_day"])
    return record


def _build_steps(item: Fields) -> list[Fields]:
    return [
        {
            "id": _derive_id(f"{item['title']}:{index}"),
            "item_id": _derive_id(item["title"]),
            "text": text,
            "minutes": minutes,
            "order": index,
            "done": index < item.get("done_step_count", 0),
            "ai_generated": True,
        }
        for index, (text, minutes) in enumerate(item["steps"])
    ]


def _build_pick_event(item: Fields, shown_at: datetime) -> Fields:
    return {
        "id": _derive_id(f"{item['title']}:{shown_at:%Y-%m}"),
        "item_id": _derive_id(item["title"]),
        "minutes_avail": 30,
        "energy": item["energy"],
        "outcome": "shown",
        "at": shown_at,
    }
