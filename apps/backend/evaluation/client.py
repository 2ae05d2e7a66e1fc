"""A Pro account with the default categories and the places Home and Work."""

from datetime import UTC, datetime
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

import httpx2

from meantime.captures.schemas import SortResponse
from meantime.records.schemas import Proposal

PLACE_NAMES_BY_ID = {uuid4(): "Home", uuid4(): "Work"}


class SortingClient:
    def __init__(self, http_client: httpx2.Client) -> None:
        self._http_client = http_client
        token = self._post_json("/auth/anonymous", {"timezone": "UTC"}).json()["token"]
        http_client.headers["Authorization"] = f"Bearer {token}"
        self._post_json("/dev/entitlement", {"pro": True, "plan": "annual"})
        now = datetime.now(UTC).isoformat()
        common_fields = {"lat": 0, "lng": 0, "radiusM": 100, "createdAt": now, "updatedAt": now}
        places = [
            {"id": str(place_id), "name": name, **common_fields}
            for place_id, name in PLACE_NAMES_BY_ID.items()
        ]
        if rejected := self._post_json("/sync/push", {"places": places}).json()["rejectedRecords"]:
            raise SystemExit(f"The server rejected the evaluation's places: {rejected}")

    def sort_text(
        self, text: str, local_time: datetime, timezone: str, locale: str, gap_minutes: int
    ) -> list[Proposal]:
        request = {
            "text": text,
            "timezone": timezone,
            "locale": locale,
            "usualGapMinutes": gap_minutes,
            "capturedAt": local_time.replace(tzinfo=ZoneInfo(timezone)).isoformat(),
        }
        return SortResponse.model_validate_json(self._post_json("/ai/sort", request).content).items

    def _post_json(self, path: str, body: dict[str, Any]) -> httpx2.Response:
        return self._http_client.post(path, json=body).raise_for_status()
