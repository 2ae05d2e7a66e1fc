import pytest

from tests.sorting.pipeline.captures import get_titles, sort_one

REQUEST = "Could you sign the contract?"


@pytest.mark.parametrize(
    "text",
    [
        f"Hi Sam, {REQUEST} Thanks, Ana",
        f"Dear tenants and owners,\n{REQUEST}",
        f"From: Ana Silva\nSubject: Lease\n\n{REQUEST}",
        f"{REQUEST}\n\nKind regards,\nAna Silva\nOffice Manager\n020 7946 0958",
        f"Fwd: Your lease\n{REQUEST}",
        f"{REQUEST} Cheers, Coach Ana",
        f"Ana Silva  5:41 PM\n{REQUEST}\nAna Silva  5:42 PM\nthanks",
        f"{REQUEST}\nSent from my phone",
        f"{REQUEST} Text STOP to unsubscribe.",
        f"[17:41] Ana: {REQUEST}",
        f"[08/01/2027, 5:41:09 PM] Ana Silva: {REQUEST}",
        f"08/01/2027, 17:41 - Ana: {REQUEST}",
    ],
)
def test_only_the_body_of_a_pasted_message_gives_items(text):
    assert get_titles(text) == ["Sign the contract"]


def test_time_of_a_chat_line_is_no_deadline():
    assert sort_one(f"[17:41] Ana: {REQUEST}").deadline is None


def test_headers_are_kept_as_notes():
    item = sort_one(f"From: Ana\nSubject: Lease\n{REQUEST}")

    assert item.notes == "From: Ana\nSubject: Lease"


def test_signature_is_kept_as_a_note():
    assert sort_one(f"{REQUEST}\nRegards\nAna Silva\n555-0142").notes == "Ana Silva, 555-0142"


@pytest.mark.parametrize("line", ["pay the rent", "Pay the rent", "PS: pay the rent"])
def test_request_after_a_sign_off_is_an_item(line):
    assert "Pay the rent" in get_titles(f"{REQUEST}\nThanks\n{line}")


def test_list_entry_that_resembles_a_sign_off_is_kept():
    assert "Love" in get_titles("Words to translate\nLove\nHope")
