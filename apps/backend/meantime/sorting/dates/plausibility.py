"""Decides from the surrounding words whether a match of the grammar is meant as a date."""

from itertools import pairwise

from meantime.sorting.dates.candidate import (
    SENTENCE_BREAKS,
    Candidate,
    includes_word,
    is_at_boundary,
)
from meantime.sorting.dates.reading import Evidence, LeadIn
from meantime.sorting.dates.tokens import NUMBER, OPAQUE, ORDINAL
from meantime.sorting.dates.vocabulary import TERMS, WORD_SETS

SEGMENT_STARTS = SENTENCE_BREAKS | {"", ":", "-", "(", ",", "*", "•", "#"}
DURATION_UNITS = frozenset({"minute", "hour", "week", "month", "year"})
MIN_HORIZON_YEAR_COUNT = 5


def is_plausible(candidate: Candidate) -> bool:
    """Whether the tokens are a date or time at all."""
    return _has_required_evidence(candidate) and not (
        _is_part_of_name(candidate)
        or _is_given_name(candidate)
        or _is_title_of_work(candidate)
        or _ends_capitalized_title(candidate)
        or _is_distant_future(candidate)
        or _is_quantity(candidate)
        or _is_introduced_amount(candidate)
        or _is_ordinary_word(candidate)
        or _takes_particle_from_verb(candidate)
    )


def _is_hour_before_word(candidate: Candidate) -> bool:
    """Recognize unpunctuated "at 3 laundry after", but not "at 3 shops" or "at 3 Mill Lane"."""
    if candidate.reading.clock is None or candidate.own_tokens[-2:][0].key != "at":
        return False
    word = candidate.next_key
    following_keys = [candidate.get_key(candidate.end_index + offset) for offset in range(3)]
    is_counted = word.endswith("s") or word in WORD_SETS["measures"]
    is_article = candidate.own_tokens[-1].text.lower() == "one"
    return word.isalpha() and not (
        is_counted or is_article or includes_word(following_keys, "street_words")
    )


def _has_required_evidence(candidate: Candidate) -> bool:
    reading = candidate.reading
    if reading.evidence is Evidence.NONE:
        return True
    ends_with_day = reading.clock and reading.day and not candidate.own_tokens[-1].numbers
    if not (ends_with_day or is_at_boundary(candidate) or _is_hour_before_word(candidate)):
        return False
    if reading.evidence is Evidence.BOUNDARY:
        return True
    if reading.evidence is Evidence.LEAD_IN:
        return reading.is_due or reading.lead_in is (LeadIn.CLOCK if reading.clock else LeadIn.SET)
    if reading.lead_in is not None:
        return reading.lead_in is not LeadIn.TOPIC or reading.clock is not None
    is_followed_by_word = candidate.next_key[:1].isalpha()
    return candidate.previous_key in SEGMENT_STARTS and not is_followed_by_word


def _is_part_of_name(candidate: Candidate) -> bool:
    """Recognize "Black Friday", "USA Today", "Sunday roast" and "a Sunday walk"."""
    day_words = (*TERMS["weekday"], "today", "tonight", "tomorrow")
    last_key = candidate.own_tokens[-1].key
    if candidate.first_key in day_words and candidate.previous_key in WORD_SETS["name_prefixes"]:
        return True
    is_bare_day = candidate.reading.day and candidate.reading.lead_in is None
    if is_bare_day and candidate.previous_key == "a":
        return True
    is_introduced = candidate.first_key in ("by", "this", "next", "before", "due") or (
        candidate.first_key == "on" and not candidate.preceding_keys
    )
    is_day_name = last_key in day_words or last_key == "night"
    suffix_index = candidate.end_index + (1 if candidate.next_key == "night" else 0)
    has_suffix = candidate.get_key(suffix_index) in WORD_SETS["name_suffixes"]
    return is_day_name and has_suffix and not is_introduced


def _is_given_name(candidate: Candidate) -> bool:
    """Recognize "ask May 3 questions", but not "call May 3"."""
    return (
        candidate.own_tokens[0].text.lower() in WORD_SETS["given_names"]
        and candidate.previous_key in WORD_SETS["personal_verbs"]
        and not is_at_boundary(candidate)
    )


def _is_title_of_work(candidate: Candidate) -> bool:
    """Recognize "watch Friday Night Lights", but not "watch tonight" or "watch tonight's match"."""
    is_object = candidate.previous_key in WORD_SETS["media_verbs"]
    is_continued = candidate.next_key != "'s" and not is_at_boundary(candidate)
    is_narrative = candidate.own_tokens[-1].key == "later"
    return is_object and (is_continued or is_narrative) and candidate.reading.lead_in is None


def _ends_capitalized_title(candidate: Candidate) -> bool:
    """Recognize "read Gone In Sixty Minutes", where the words that make a date have capitals."""
    earlier_tokens = candidate.tokens[: candidate.start_index]
    has_lowercase_verb = any(token.text in WORD_SETS["media_verbs"] for token in earlier_tokens)
    return has_lowercase_verb and any(
        token.text.istitle() and token.key in WORD_SETS["title_words"]
        for token in (*earlier_tokens[-1:], *candidate.own_tokens)
    )


def _is_distant_future(candidate: Candidate) -> bool:
    """Recognize "in 10 years" and "in a few months", which name no particular day."""
    keys = {token.key for token in candidate.own_tokens}
    is_rough = not (keys.isdisjoint(("few", "couple")) or keys.isdisjoint(("month", "year")))
    return is_rough or any(
        amount.key == NUMBER and amount.value >= MIN_HORIZON_YEAR_COUNT and unit.key == "year"
        for amount, unit in pairwise(candidate.own_tokens)
    )


def _is_quantity(candidate: Candidate) -> bool:
    first, last = candidate.own_tokens[0], candidate.own_tokens[-1]
    if first.numbers and candidate.previous_key in WORD_SETS["labels"]:
        return True
    is_mixed_fraction = first.key == "#fraction" and candidate.previous_key == NUMBER
    is_owned = first.key == ORDINAL and candidate.previous_key in {"'s", *WORD_SETS["determiners"]}
    is_measure = bool(last.numbers) and (
        candidate.next_key in WORD_SETS["measures"] or candidate.next_key in DURATION_UNITS
    )
    return is_mixed_fraction or is_measure or (is_owned and last.key == ORDINAL)


def _is_introduced_amount(candidate: Candidate) -> bool:
    """Recognize "look at 5", "2 by 4", "raise the rent by 5" and "5k in 30 minutes"."""
    previous_key = candidate.previous_key
    if candidate.first_key == "in" and candidate.reading.clock:
        return previous_key == OPAQUE or previous_key in WORD_SETS["distances"]
    if len(candidate.own_tokens) != 2 or candidate.own_tokens[1].key not in (NUMBER, "#decimal"):
        return False
    if candidate.first_key == "by":
        return previous_key == NUMBER or includes_word(candidate.preceding_keys, "adjustment_verbs")
    return candidate.first_key in ("at", "on") and previous_key in WORD_SETS["amount_verbs"]


def _is_ordinary_word(candidate: Candidate) -> bool:
    """Recognize "sun cream", "the SAT", "corn on the cob", "I may 2" and "these 2 may help"."""
    tokens = candidate.own_tokens
    last_word = tokens[-1].text.lower()
    if last_word in WORD_SETS["ambiguous_weekdays"] and len(tokens) <= 2:
        if candidate.first_key in ("on", "by", "this", "next", "before", "due", "until", "every"):
            return tokens[-1].text == "SAT" and tokens[0].text.islower()
        if len(tokens) == 2 and tokens[0].key != "for":
            return candidate.reading.clock is None
        is_noun = (
            candidate.previous_key in {"of", "in", "to", "get", *WORD_SETS["determiners"]}
            or candidate.next_key in WORD_SETS["ambiguous_weekday_suffixes"]
        )
        is_verb = candidate.previous_key in ("i", "we", "he", "she", "they", "have", "has")
        is_acronym = tokens[-1].text == "SAT" and candidate.next_key != ":"
        return is_noun or is_verb or is_acronym or not is_at_boundary(candidate)
    if last_word == "cob":
        return candidate.previous_key in WORD_SETS["determiners"] and len(tokens) == 1
    if last_word == "may" and tokens[-1].text.islower() and candidate.reading.lead_in is None:
        is_cardinal = len(tokens) == 2 and tokens[0].key == NUMBER
        return is_cardinal and (candidate.next_key in ("be", "have", "need", "not"))
    if tokens[0].text.lower() in WORD_SETS["ambiguous_months"] and len(tokens) == 2:
        is_verb = candidate.previous_key in ("i", "we", "you", "he", "she", "they", "it")
        is_count = tokens[1].key == NUMBER and tokens[1].is_spelled
        return is_verb or (is_count and not is_at_boundary(candidate))
    return False


def _takes_particle_from_verb(candidate: Candidate) -> bool:
    """Leave "by" in "stop by tomorrow" and "on" in "put the wash on tonight"."""
    if candidate.first_key == "by":
        return candidate.previous_key in WORD_SETS["visit_verbs"]
    second_key = candidate.get_key(candidate.start_index + 1)
    return candidate.first_key == "on" and second_key in ("today", "tonight", "tomorrow")
