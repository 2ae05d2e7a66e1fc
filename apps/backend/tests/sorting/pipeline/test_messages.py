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
        f"Subject: Re: Lease\n\nSam,\n\n{REQUEST}\n\nAna Silva | Lettings",
        f"Hi Sam,\n{REQUEST}\nAna Silva\nHead of Lettings",
        f"On Fri, 8 Jan 2027 at 17:41, Ana Silva wrote:\n> {REQUEST}",
        f"Hope you're well. {REQUEST} Let me know if anything is unclear. Thanks in advance!",
        f"Hi Sam,\nThe new lease is ready. {REQUEST}",
        f"{REQUEST} I'm out of the office on Friday.",
        f"{REQUEST}\nThis message is confidential.",
        f"{REQUEST}\n\n^ do that",
        f"Hi Sam,\n{REQUEST} I'll post the keys.",
        f"Dad: {REQUEST}\nDad: thanks",
        f"Ana: {REQUEST}\nMe: sure\nAna: thanks",
        "Anneke 5:41 PM\n@sam please sign the contract",
        "You'll also need to sign the contract when you get a chance.",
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


def test_appointment_above_a_question_is_kept():
    assert "Dentist" in get_titles("Dentist 2:30 PM\nsell the bike?")


def test_names_in_a_family_list_are_kept():
    assert "Ana: new shoes" in get_titles("Me: haircut\nAna: new shoes\nAna: flu jab")


@pytest.mark.parametrize("text", ["Have a good look at the lease", "Good morning routine"])
def test_task_that_starts_like_a_courtesy_is_kept(text):
    assert get_titles(text) == [text]


def test_capitalized_list_after_a_sentence_is_no_signature():
    assert "Dentist" in get_titles("Subject: jobs\nI have a few things to do.\nDentist\nCar Tax")


def test_source_of_a_quoted_message_is_no_item():
    assert get_titles("Message from Budi: please check the customs codes") == [
        "Check the customs codes"
    ]


def test_sender_after_from_is_no_item():
    assert get_titles("From the school: Dear parents, please sign the form") == ["Sign the form"]
