import pytest

from meantime.sorting.titles import Title, build_title


@pytest.mark.parametrize(
    "clause",
    [
        "I really need to call the bank",
        "um, don't forget to call the bank",
        "remind me to, like, call the the bank",
        "I think we should probably call the bank at some point",
        "idk maybe call the bank",
        "URGENT call the bank",
        "urgent: call the bank asap",
        "I've been thinking about calling the bank",
        "what if we called the bank",
        "better call the bank",
        "CALL THE BANK",
    ],
)
def test_words_around_the_action_are_removed(clause):
    assert build_title(clause) == Title("Call the bank")


@pytest.mark.parametrize(
    ("clause", "expected_title"),
    [
        ("the gutters need clearing", "Clear the gutters"),
        ("The invoices have to be sent", "Send the invoices"),
        ("invites have to go out", "Send out invites"),
        ("the car needs a wash", "Wash the car"),
        ("Finn needs new boots", "Get new boots for Finn"),
        ("we're running low on coffee", "Buy coffee"),
        ("I owe Noor a call", "Call Noor"),
        ("I still haven't replied to Jo", "Reply to Jo"),
        ("I've got a job interview", "Job interview"),
        ("rent is due", "Pay rent"),
        ("eggs, milk and bread", "Buy eggs, milk and bread"),
        ("after work I need to post the parcel", "Post the parcel after work"),
        ("I must not miss the bus", "Don't miss the bus"),
    ],
)
def test_statement_becomes_an_imperative(clause, expected_title):
    assert build_title(clause).text == expected_title


@pytest.mark.parametrize(
    "clause",
    [
        "Check if the boiler needs servicing",
        "Tell Jo the rent is due",
        "Email the landlord the heating is broken",
        "Book MOT",
        "iPhone backup",
        "First aid course",
        "Read https://example.org/guide",
        "Call 555-0142 about the results",
    ],
)
def test_good_title_is_unchanged(clause):
    assert build_title(clause) == Title(clause)


@pytest.mark.parametrize(
    ("statement", "clause", "expected_title"),
    [
        ("we still haven't got a photographer", "need to book one", "Book a photographer"),
        ("The car is filthy", "I need to wash it", "Wash the car"),
        ("the bike light is broken", "buy a new one", "Buy a new bike light"),
        ("got the forms", "fill them in", "Fill the forms in"),
        ("ordered the cake", "pick up", "Pick up the cake"),
        ("we're out of stamps", "get more", "Get more stamps"),
        ("Mum's birthday is", "get her a present", "Get Mum a present"),
        ("my passport expires soon", "need to renew", "Renew my passport"),
    ],
)
def test_pronoun_is_resolved_from_the_statement_before(statement, clause, expected_title):
    assert build_title(clause, statement).text == expected_title


@pytest.mark.parametrize(
    ("clause", "expected_note"),
    [
        ("call the bank on 020 7946 0958", "020 7946 0958"),
        ("call the bank https://example.org/help?a=1", "https://example.org/help?a=1"),
        ("call the bank (ask for Jo)", "Ask for Jo"),
        ("call the bank because the card was declined", "Because the card was declined"),
        ("#money call the bank", "#money"),
    ],
)
def test_detail_moves_to_the_notes(clause, expected_note):
    assert build_title(clause) == Title("Call the bank", [expected_note])


def test_rewrite_that_drops_meaning_keeps_the_statement_as_a_note():
    assert build_title("the tap is dripping") == Title("Fix the tap", ["The tap is dripping"])


def test_comparative_better_is_not_a_lead_in():
    assert build_title("better sleep habits") == Title("Better sleep habits")


@pytest.mark.parametrize("text", ["P3 - oil the mower", "oil the mower - important"])
def test_priority_label_leaves_the_title(text):
    assert build_title(text).text == "Oil the mower"


def test_label_before_a_colon_is_no_subject_of_a_rewrite():
    assert build_title("Bug: login expires too early").text == "Bug: login expires too early"


@pytest.mark.parametrize("text", ["Second dress fitting", "Well pump"])
def test_opening_word_that_modifies_a_noun_stays_in_the_title(text):
    assert build_title(text).text == text


def test_rewritten_statement_in_capitals_gets_sentence_case():
    assert build_title("PROPERTY TAX DUE").text == "Pay property tax"


def test_unclosed_quotation_mark_is_removed():
    assert build_title('"sign the waiver').text == "Sign the waiver"


@pytest.mark.parametrize("text", ["Long term care forms", "I'm down to two nappies"])
def test_opening_phrase_that_is_no_lead_in_stays_in_the_title(text):
    assert build_title(text).text == text
