from meantime.sorting.classification.lexicon import parse_title


def test_misspelled_word_has_the_topic_of_the_correct_word():
    assert parse_title("Renew insurnace").topics == ["insurance"]


def test_english_word_is_not_corrected_to_a_similar_term():
    assert parse_title("Lesion").words == ("lesion",)


def test_object_excludes_the_topics_after_a_preposition():
    assert parse_title("Email Mum about the essay").object_topics == ["relative"]


def test_inflected_noun_is_not_the_leading_verb():
    assert parse_title("Meeting prep").action is None
