import pytest

from tests.sorting.pipeline.captures import get_titles, sort_one, sort_text


def test_run_on_without_punctuation_is_split_at_each_action():
    text = "ring the optician pay the gardener descale the iron return the drill to Omar"

    assert get_titles(text) == [
        "Ring the optician",
        "Pay the gardener",
        "Descale the iron",
        "Return the drill to Omar",
    ]


def test_fillers_and_venting_are_dropped():
    text = "okay so um what a week I need to uh renew my railcard ugh I'm so tired that's it"

    assert get_titles(text) == ["Renew my railcard"]


def test_comma_separated_nouns_are_separate_items():
    assert get_titles("optician, house insurance, ironing") == [
        "Optician",
        "House insurance",
        "Ironing",
    ]


@pytest.mark.parametrize(
    "text",
    [
        "buy eggs, milk and bread",
        "wash and iron the curtains",
        "print the tickets and sign them",
        "call the optician and ask about my lenses",
        "email Noor about the rent, the keys and the meter",
        "tell Priya the train is late",
        "call Dr. Okafor about the 2.5 mg dose",
        'read "Stop. Think. Act." again',
        "garden - prune the roses",
        "call the roofer and get a quote",
        "ask the agent whether the break clause still applies if the boiler is not repaired",
        "sign the lease and send back to Omar",
        "find someone to sand and paint the porch",
        "The drains are blocked again. Ask Omar to clear them.",
        "Rent a garage unit close to the new office",
        "Thank everyone who came to help load the van",
        "Sort out Ah Ma's pillbox",
        "clean up branches / tags",
        "I need to clean up branches / tags",
        "buy a socket and a can of oil",
        "Supermarket: leeks, potatoes, stock cubes",
        "dentist, make appointment",
        "lease renewal, send by April 30",
        "I need to call the orthodontist about that loose bracket",
        "Three things for the shop. Change the window display.",
        "cancel lawn service and pest control",
    ],
)
def test_one_action_stays_one_item(text):
    assert len(sort_text(text)) == 1


def test_problem_and_its_remedy_are_one_item():
    item = sort_one("the sink is leaking call the plumber")

    assert (item.title, item.notes) == ("Call the plumber", "The sink is leaking")


def test_unrelated_problem_is_an_item_of_its_own():
    assert get_titles("The sink is leaking. Book a haircut.") == ["Fix the sink", "Book a haircut"]


@pytest.mark.parametrize(
    "text",
    [
        "Ich muss morgen den Arzt anrufen und Brot kaufen",
        "明天给妈妈打电话",
        "Xqzzy",
        "Zed's",
        "🥛🍞",
    ],
)
def test_text_that_cannot_be_interpreted_is_kept_whole(text):
    assert get_titles(text) == [text]


@pytest.mark.parametrize("text", ["ugh what a day", "um, okay, that's it", "..."])
def test_capture_with_nothing_to_do_has_no_items(text):
    assert sort_text(text) == []


@pytest.mark.parametrize("text", ["dentist thursday 3pm", "take Finn to the dentist thursday 3pm"])
def test_scheduled_appointment_has_no_booking_step(text):
    assert not any("book" in step.text.lower() for step in sort_one(text).steps)


def test_lone_noun_between_actions_is_an_item():
    assert len(sort_text("pick up prescription, gym, cancel netflix")) == 3


def test_reported_request_is_an_item():
    assert get_titles("Therapy was hard. She wants me to keep a journal.") == ["Keep a journal"]


def test_it_in_capitals_is_no_pronoun():
    assert "Chase IT" in get_titles("The laptop is late. Chase IT.")


def test_spelled_out_characters_stay_one_item():
    assert len(sort_text("k x 7 w q b 2 i a m z p r 9 u c d")) == 1


@pytest.mark.parametrize("goods", ["the papers", "new wiper blades"])
def test_errand_after_a_call_is_an_item_of_its_own(goods):
    assert get_titles(f"ring Gran and get {goods}") == ["Ring Gran", f"Get {goods}"]


def test_adverb_after_and_opens_the_next_item():
    text = "descale the iron and eventually I'd like to learn Welsh"

    assert get_titles(text) == ["Descale the iron", "Learn Welsh"]


def test_lone_possessive_is_an_item():
    assert get_titles("gino's") == ["Gino's"]


def test_action_after_a_destination_is_an_item_of_its_own():
    assert len(sort_text("bring the charger to work and call the bank")) == 2


def test_possessive_date_stays_with_its_noun():
    text = "finish the deck for monday's board meeting"

    assert get_titles(text) == ["Finish the deck for monday's board meeting"]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("pay the nanny on Friday and the cleaner on Monday", "Pay the cleaner"),
        ("call the school about the trip and the vet about my cat", "Call the vet about my cat"),
        ("clean the bathroom then the kitchen", "Clean the kitchen"),
    ],
)
def test_second_object_takes_the_verb_of_the_first(text, expected_title):
    assert get_titles(text)[1] == expected_title


def test_event_named_after_its_day_is_an_item():
    assert "Prize giving" in get_titles("Buy stamps. Tuesday is prize giving.")


def test_bare_remedy_belongs_to_the_entry_before_it():
    assert get_titles("Sam's bday on Saturday - get present") == ["Get present"]


def test_ellipses_separate_entries():
    assert len(sort_text("check the shutters... call Omar... pay the gardener")) == 3


def test_intention_after_an_adverb_is_no_chatter():
    assert "Sleep more" in get_titles("Honestly I just need to sleep more and stop scrolling")


def test_spoken_announcement_of_a_list_is_no_item():
    assert get_titles("okay things for today call the vet and pay the gardener") == [
        "Call the vet",
        "Pay the gardener",
    ]


@pytest.mark.parametrize(
    "text",
    [
        "sell the camping stove we never used",
        "ask Noor if she can water the garden while we're away",
        "tell the tenants the lift is broken",
        "order ink, we ran out",
        "go to the pharmacy and collect Bo's tablets",
        "roof repair - crucial",
        "how to complain politely",
        "lidl stuff",
    ],
)
def test_short_capture_with_one_task_is_one_item(text):
    assert len(get_titles(text)) == 1


def test_action_after_the_purpose_of_a_call_is_another_item():
    titles = get_titles("ring the council about the bins and make the costume")

    assert titles == ["Ring the council about the bins", "Make the costume"]


def test_headings_in_capitals_need_no_blank_line_after_the_first():
    assert get_titles("SHED\noil the mower\nBOAT\npatch the sail") == [
        "Oil the mower",
        "Patch the sail",
    ]


@pytest.mark.parametrize(
    ("commitment", "expected_title"),
    [
        ("I'm determined to ski again", "Ski again"),
        ("I'm in charge of organizing the gala", "Organize the gala"),
        ("I've been meaning to go through Bo's things", "Go through Bo's things"),
    ],
)
def test_commitment_is_an_item(commitment, expected_title):
    assert get_titles(f"{commitment}. Pay the gardener.") == [expected_title, "Pay the gardener"]


def test_action_for_a_person_not_yet_named_is_another_item():
    titles = get_titles("order more formula and add her to the insurance")

    assert titles == ["Order more formula", "Add her to the insurance"]


def test_two_verbs_with_one_object_are_one_item():
    assert get_titles("Interview and book a makeup artist") == [
        "Interview and book a makeup artist"
    ]


def test_name_that_resembles_an_abbreviation_ends_its_sentence():
    assert get_titles("call Al. pay rent") == ["Call Al", "Pay rent"]


def test_list_that_ends_with_a_summary_is_one_item():
    assert len(sort_text("Restore the van, engine, bodywork, the lot")) == 1


def test_thing_that_needs_work_is_an_item():
    assert len(sort_text("The microphone is crackling and needs replacing. Pay the gardener.")) == 2


@pytest.mark.parametrize(
    "text",
    [
        "tree down from loft, post the parcel",
        "Take the cardboard down. I can put the shelves up whenever.",
    ],
)
def test_task_without_a_command_is_an_item(text):
    assert len(sort_text(text)) == 2
