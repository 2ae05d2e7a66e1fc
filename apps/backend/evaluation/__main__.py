"""Measures the sorter through `POST /ai/sort`, on a server that it starts itself."""

import argparse
import os
from collections.abc import Sequence
from datetime import datetime
from pathlib import Path

from evaluation.cases import CaptureCase, DateCase, TitleCase, load_cases
from evaluation.client import SortingClient
from evaluation.metrics import Scoreboard
from evaluation.scoring import score_capture, score_date, score_title
from evaluation.server import connect_to_dev_server
from meantime.records.schemas import Proposal

OWN_CASES_DIRECTORY = Path(__file__).parent / "rounds"
GAP_MINUTES = 30
TITLE_CAPTURE_TIME = datetime.fromisoformat("2027-01-10T10:00:00")
JUDGED_TITLE_COUNT = 100


def main() -> None:
    arguments = _parse_arguments()
    # npm changes the working directory, and passes the caller's in INIT_CWD.
    directory = Path(os.environ.get("INIT_CWD", ".")) / arguments.directory
    captures = load_cases(directory, "captures.jsonl", CaptureCase)
    dates = load_cases(directory, "public_dates.jsonl", DateCase)
    titles = load_cases(directory, "public_tasks.jsonl", TitleCase)
    if not (captures or dates or titles):
        raise SystemExit(
            f"{directory} has no cases in captures.jsonl, public_dates.jsonl or public_tasks.jsonl."
        )

    scoreboard = Scoreboard()
    with connect_to_dev_server() as http_client:
        client = SortingClient(http_client)
        _score_captures(client, scoreboard, captures)
        _score_dates(client, scoreboard, dates)
        title_proposals = _score_titles(client, scoreboard, titles)

    if arguments.errors:
        print(scoreboard.format_errors(), end="\n\n")
    if arguments.steps:
        _print_steps(title_proposals)
    print(f"{len(captures)} captures, {len(dates)} date phrases, {len(titles)} titles")
    print(scoreboard.format_table())
    print("Whether a person would follow the steps (>= 0.85) needs a reader: --steps lists them.")


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m evaluation", description=__doc__)
    parser.add_argument(
        "directory",
        nargs="?",
        type=Path,
        default=OWN_CASES_DIRECTORY,
        help="labelled cases (default: the project's own); a missing file is skipped",
    )
    parser.add_argument("--errors", action="store_true", help="list every wrong answer")
    parser.add_argument("--steps", action="store_true", help="list the steps of 100 titles")
    return parser.parse_args()


def _score_captures(
    client: SortingClient, scoreboard: Scoreboard, cases: Sequence[CaptureCase]
) -> None:
    for case in cases:
        locale = case.locale or ("en-US" if case.timezone.startswith("America/") else "en-GB")
        gap_minutes = case.usual_gap_minutes
        proposals = client.sort_text(case.text, case.now, case.timezone, locale, gap_minutes)
        score_capture(scoreboard, case, proposals)


def _score_dates(client: SortingClient, scoreboard: Scoreboard, cases: Sequence[DateCase]) -> None:
    for case in cases:
        text = f"Submit the form: {case.text}"
        proposals = client.sort_text(text, case.now, case.timezone, case.locale, GAP_MINUTES)
        score_date(scoreboard, case, proposals)


def _score_titles(
    client: SortingClient, scoreboard: Scoreboard, cases: Sequence[TitleCase]
) -> list[Proposal]:
    """Score `cases` and return all of their proposals."""
    all_proposals = []
    for case in cases:
        proposals = client.sort_text(case.text, TITLE_CAPTURE_TIME, "UTC", "en-US", GAP_MINUTES)
        score_title(scoreboard, case, proposals, GAP_MINUTES)
        all_proposals += proposals
    return all_proposals


def _print_steps(proposals: Sequence[Proposal]) -> None:
    """Print the steps of an evenly spread sample of `proposals`."""
    stride = max(1, len(proposals) // JUDGED_TITLE_COUNT)
    for proposal in proposals[::stride][:JUDGED_TITLE_COUNT]:
        print(proposal.title)
        for step in proposal.steps:
            print(f"  {step.minutes:>3} min  {step.text}")
    print()


if __name__ == "__main__":
    main()
