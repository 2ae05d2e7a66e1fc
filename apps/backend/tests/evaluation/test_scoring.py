import pytest

from evaluation.cases import TitleCase, load_cases
from evaluation.matching import match_items
from evaluation.metrics import Metric, Scoreboard


def test_keyword_must_occur_as_a_whole_word():
    assert match_items([["car"]], ["Buy a card"]) == {}


def test_proposal_matches_only_one_expected_item():
    assert len(match_items([["milk"], ["bank"]], ["Buy milk and call the bank"])) == 1


def test_match_is_reassigned_when_that_pairs_more_items():
    texts = ["Post the card and the gift", "Wrap it\nthe gift"]

    assert match_items([["gift"], ["card"]], texts) == {0: 1, 1: 0}


def test_metric_with_an_upper_bound_counts_the_errors():
    scoreboard = Scoreboard()

    for is_correct in (True, True, True, False):
        scoreboard.record(Metric.INVENTED_DEADLINE, is_correct, "case")

    assert scoreboard.get_value(Metric.INVENTED_DEADLINE) == 0.25


def test_missing_file_gives_no_cases(tmp_path):
    assert load_cases(tmp_path, "public_tasks.jsonl", TitleCase) == []


def test_invalid_case_is_reported_with_its_line(tmp_path):
    (tmp_path / "public_tasks.jsonl").write_text('\n{"id": "t1"}\n')

    with pytest.raises(SystemExit, match="line 2"):
        load_cases(tmp_path, "public_tasks.jsonl", TitleCase)
