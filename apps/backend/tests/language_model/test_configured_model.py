import pytest

from meantime.planning.language_model import LanguageModelPlanner
from meantime.production import create_planner, create_sorter
from tests.language_model.replies import build_item_reply


@pytest.fixture
def settings(settings, language_model_stub):
    return settings.model_copy(update={"llm_base_url": language_model_stub.base_url})


@pytest.fixture
def sorter(settings):
    return create_sorter(settings)


def test_sort_route_uses_the_configured_model(account, language_model_stub):
    language_model_stub.queue_json({"items": [build_item_reply(title="Measure the garden")]})

    response = account.sort()

    assert [item["title"] for item in response.json()["items"]] == ["Measure the garden"]


def test_sort_route_reports_a_reply_that_is_malformed_twice(account, language_model_stub):
    language_model_stub.queue_text("{")
    language_model_stub.queue_text("{")

    response = account.sort()

    assert (response.status_code, response.json()["code"]) == (502, "sorting_failed")


def test_planner_uses_the_configured_model(settings):
    assert isinstance(create_planner(settings), LanguageModelPlanner)
