from hypothesis import given
from hypothesis import strategies as st

from tests.sorting.classification.builders import (
    CATEGORIES,
    CATEGORY_IDS,
    build_record,
    build_saved_item,
    classify_items,
    classify_title,
)


def test_no_items_give_no_classifications():
    assert classify_items([]) == []


def test_capitals_accents_and_curly_quotes_do_not_change_the_result():
    assert classify_title("BOOK MUM’S CAFÉ LUNCH") == classify_title("book mum's cafe lunch")


@given(title=st.text(), heading=st.none() | st.text(), name=st.text())
def test_any_text_gets_valid_fields(title, heading, name):
    record = build_record(name)

    result = classify_title(
        title,
        heading=heading,
        categories=[*CATEGORIES, record],
        places=[record],
        saved_items=[build_saved_item(name)],
    )

    assert result.priority in (1, 2, 3, 4)
    assert result.category_id in (*CATEGORY_IDS.values(), record.id)
    assert result.place_id in (None, record.id)
