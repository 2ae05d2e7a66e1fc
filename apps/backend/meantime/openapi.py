"""Writes `openapi.json`, from which the app's client is generated: `python -m meantime.openapi`."""

import json
from pathlib import Path

from fastapi import FastAPI

from meantime.app import API_TITLE, API_VERSION, add_routes

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    add_routes(app)
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
