from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from meantime.default_categories import DEFAULT_CATEGORIES
from meantime.sorting.classification import ItemText, get_item_classifier
from meantime.sorting.contract import NamedRecord, SavedItem, SortInput

NOW = datetime(2027, 1, 10, 10, tzinfo=ZoneInfo("Europe/London"))
TODAY = NOW.date()
TOMORROW = TODAY + timedelta(days=1)
FRIDAY = TODAY + timedelta(days=5)

CATEGORIES = [NamedRecord(category.id, category.name) for category in DEFAULT_CATEGORIES]
CATEGORY_IDS = {category.name: category.id for category in CATEGORIES}


def build_record(name):
    return NamedRecord(uuid4(), name)


def build_saved_item(title, *, is_open=True, category_id=None, place_id=None, energy="medium"):
    return SavedItem(uuid4(), title, is_open, category_id, place_id, energy)


def classify_items(items, *, categories=CATEGORIES, places=(), saved_items=()):
    sort_input = SortInput(
        text="",
        captured_at=NOW,
        usual_gap_minutes=15,
        categories=categories,
        places=places,
        saved_items=saved_items,
    )
    return get_item_classifier().classify_items(items, sort_input)


def classify_title(title, *, categories=CATEGORIES, places=(), saved_items=(), **item_fields):
    items = [ItemText(title, **item_fields)]
    return classify_items(items, categories=categories, places=places, saved_items=saved_items)[0]
