from meantime.fields import MAX_PROPOSAL_COUNT, MAX_TITLE_LENGTH
from meantime.sorting.contract import SuggestedStep
from meantime.sorting.normalization import DraftItem, normalize_items
from tests.sorting.pipeline.captures import sort_text


def normalize_one(draft, gap_minutes=15):
    [item] = normalize_items([draft], gap_minutes)
    return item


def test_unknown_kind_becomes_task():
    assert normalize_one(DraftItem("Call Jo", kind="chore")).kind == "task"


def test_priority_is_clamped():
    drafts = [DraftItem("Call Jo", priority=0), DraftItem("Call Bo", priority=9)]

    assert [item.priority for item in normalize_items(drafts, 15)] == [1, 4]


def test_long_title_is_shortened_at_a_word():
    title = normalize_one(DraftItem("word " * 50)).title

    assert len(title) <= MAX_TITLE_LENGTH
    assert title.endswith("word…")


def test_long_title_is_kept_whole_in_the_notes():
    title = " ".join(["word"] * 50)

    assert normalize_one(DraftItem(title, notes="Soon")).notes == f"{title}\nSoon"


def test_draft_with_no_text_is_omitted():
    assert normalize_items([DraftItem(" \n")], 15) == []


def test_long_step_is_split_to_fit_the_gap():
    item = normalize_one(DraftItem("Paint the hall", steps=[SuggestedStep("Paint the walls", 45)]))

    assert [step.minutes for step in item.steps] == [15, 15, 15]


def test_draft_without_steps_gets_library_steps():
    assert normalize_one(DraftItem("Renew passport")).steps


def test_estimate_defaults_to_the_sum_of_the_steps():
    steps = [SuggestedStep("Find the form", 5), SuggestedStep("Sign it", 2)]

    assert normalize_one(DraftItem("Sign the form", steps=steps)).estimated_minutes == 7


def test_parent_index_follows_its_item_past_an_omitted_draft():
    drafts = [DraftItem(""), DraftItem("Move", kind="project"), DraftItem("Pack", parent_index=1)]

    assert normalize_items(drafts, 15)[1].parent_index == 0


def test_task_cannot_be_a_parent():
    drafts = [DraftItem("Call Jo"), DraftItem("Pack", parent_index=0)]

    assert normalize_items(drafts, 15)[1].parent_index is None


def test_parent_cycle_is_broken():
    drafts = [DraftItem("A", "project", parent_index=1), DraftItem("B", "project", parent_index=0)]

    assert [item.parent_index for item in normalize_items(drafts, 15)] == [1, None]


def test_items_beyond_the_cap_are_listed_in_the_last_item():
    items = sort_text("\n".join(f"label box {number}" for number in range(1, 121)))

    assert len(items) == MAX_PROPOSAL_COUNT
    assert items[-1].notes.lower().splitlines() == [f"label box {n}" for n in range(100, 121)]


def test_estimate_does_not_depend_on_the_gap():
    estimates = {normalize_one(DraftItem("Visit Gran"), gap).estimated_minutes for gap in (5, 120)}

    assert len(estimates) == 1
