"""Decides from the surrounding words whether a match of the grammar is meant as a date."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise

from meantime.sorting.dates.reading import Evidence, LeadIn, Reading
from meantime.sorting.dates.tokens import NUMBER, OPAQUE, ORDINAL, Token
from meantime.sorting.dates.vocabulary import TERMS, WORD_SETS

SENTENCE_BREAKS = frozenset("\n.;!?")
CLAUSE_BREAKS = SENTENCE_BREAKS | {",", "and", "then", "also", "but", "so"}
SEGMENT_STARTS = SENTENCE_BREAKS | {"", ":", "-", "(", ",", "*", "•", "#"}
DURATION_UNITS = frozenset({"minute", "hour", "week", "month", "year"})
NEARBY_TOKEN_COUNT = 8
MAX_VERB_DISTANCE = 3
MIN_HORIZON_YEAR_COUNT = 5


@dataclass(frozen=True)
class Candidate:
    """A reading of `tokens[start_index:end_index]`."""

    tokens: Sequence[Token]
    start_index: int
    end_index: int
    reading: Reading

    @property
    def own_tokens(self) -> Sequence[Token]:
        return self.tokens[self.start_index : self.end_index]

    @property
    def first_key(self) -> str:
        return self.tokens[self.start_index].key

    @property
    def previous_key(self) -> str:
        return self.get_key(self.start_index - 1)

    @property
    def next_key(self) -> str:
        return self.get_key(self.end_index)

    def get_key(self, index: int) -> str:
        return self.tokens[index].key if 0 <= index < len(self.tokens) else ""

    @cached_property
    def preceding_keys(self) -> list[str]:
        """The nearby words before the candidate in its clause, nearest first."""
        return self._list_keys(range(self.start_index - 1, -1, -1))

    def list_nearby_keys(self) -> list[str]:
        following_keys = self._list_keys(range(self.end_index, len(self.tokens)))
        return self.preceding_keys + following_keys[:3]

    def _list_keys(self, indexes: range) -> list[str]:
        keys = []
        for index in indexes[:NEARBY_TOKEN_COUNT]:
            if self.tokens[index].key in CLAUSE_BREAKS:
                break
            keys.append(self.tokens[index].key)
        return keys


def is_plausible(candidate: Candidate) -> bool:
    """Whether the tokens are a date or time at all."""
    return _has_required_evidence(candidate) and not (
        _is_part_of_name(candidate)
        or _is_title_of_work(candidate)
        or _is_distant_future(candidate)
        or _is_quantity(candidate)
        or _is_introduced_amount(candidate)
        or _is_ordinary_word(candidate)
        or _takes_particle_from_verb(candidate)
    )


def is_about_another_time(candidate: Candidate) -> bool:
    """Whether a real date is the task's subject, not its deadline: "notes from Monday"."""
    preceding_keys = candidate.preceding_keys
    is_from = candidate.first_key == "from"
    is_moved = (is_from or candidate.previous_key == "to") and _includes(
        preceding_keys, "rescheduling_verbs"
    )
    is_origin = is_from and not candidate.reading.clock and _includes(preceding_keys[:1], "records")
    is_history = candidate.reading.lead_in is LeadIn.HISTORY
    return (
        is_moved
        or is_origin
        or is_history
        or _is_narrated(candidate)
        or _is_label(candidate)
        or _is_reported(candidate)
    )


def _is_reported(candidate: Candidate) -> bool:
    """Recognize "ask Jo if Tuesday works" and "tell Bo the party is on Friday"."""
    if candidate.reading.lead_in in (LeadIn.DUE, LeadIn.OVERDUE):
        return False
    keys = candidate.preceding_keys
    if keys[:1] in (["is"], ["are"]) and "tell" in keys:
        return True
    return any(
        key in WORD_SETS["reported_clause_openers"]
        and _includes(keys[index + 1 : index + 1 + MAX_VERB_DISTANCE], "reporting_verbs")
        for index, key in enumerate(keys)
    )


def _is_narrated(candidate: Candidate) -> bool:
    """Recognize "the parcel came on Friday", "Mum fell today" and "I haven't run in a week"."""
    reading = candidate.reading
    if candidate.first_key == "in" and _includes(candidate.preceding_keys, "perfect_negations"):
        return True
    can_be_past = reading.previous_day or not reading.day or candidate.first_key == "today"
    if not can_be_past or reading.lead_in not in (None, LeadIn.SET, LeadIn.CLOCK):
        return False
    if candidate.next_key in WORD_SETS["past_copulas"]:
        return True
    for key, previous_key in pairwise([*candidate.preceding_keys, ""][: MAX_VERB_DISTANCE + 1]):
        if key in WORD_SETS["intent_words"]:
            return False
        if key in WORD_SETS["past_verbs"]:
            # "When I get paid on Friday" and "to be sent on Friday" look ahead.
            return previous_key not in ("get", "be")
    return False


def _is_label(candidate: Candidate) -> bool:
    """Recognize "swap my Saturday shift", as opposed to "prepare for my Saturday shift"."""
    is_bare_weekday = len(candidate.own_tokens) == 1 and candidate.first_key in TERMS["weekday"]
    is_described_noun = (
        is_bare_weekday and candidate.next_key != "'s" and not _is_at_boundary(candidate)
    )
    is_owned = candidate.previous_key in WORD_SETS["determiners"]
    return is_described_noun and is_owned and not is_preparation(candidate)


def is_modifier(candidate: Candidate) -> bool:
    """Whether the date is the task's topic: "Friday's meeting", "keep Friday free"."""
    if candidate.next_key == "'s":
        return True
    if candidate.previous_key in WORD_SETS["topic_words"] and candidate.reading.lead_in is None:
        return True
    return candidate.previous_key in WORD_SETS["determiners"] and not _is_at_boundary(candidate)


def is_preparation(candidate: Candidate) -> bool:
    """Whether the date is that of an event which the task comes before."""
    return _includes(candidate.preceding_keys, "preparation_words")


def is_end_of_wait(candidate: Candidate) -> bool:
    """Recognize "wait until Friday" and "don't call until Monday"."""
    return candidate.first_key == "until" and _includes(candidate.preceding_keys, "waiting_words")


def _includes(keys: Sequence[str], word_set_name: str) -> bool:
    return not WORD_SETS[word_set_name].isdisjoint(keys)


def _is_at_boundary(candidate: Candidate) -> bool:
    if candidate.end_index == len(candidate.tokens):
        return True
    following = candidate.tokens[candidate.end_index]
    if following.key in ("-", "/", ",") and following.start == candidate.own_tokens[-1].end:
        # "3-bed" and "1,000" continue the number.
        remainder = candidate.tokens[candidate.end_index + 1 : candidate.end_index + 2]
        return not remainder or remainder[0].start > following.end or remainder[0].key == "\n"
    if following.key in WORD_SETS["measures"] or following.key in ('"', "'s"):
        return False
    return following.is_punctuation or following.key in WORD_SETS["continuations"]


def _is_hour_before_word(candidate: Candidate) -> bool:
    """Recognize unpunctuated "at 3 laundry after", but not "at 3 shops" or "at 3 Mill Lane"."""
    if candidate.reading.clock is None or candidate.own_tokens[-2:][0].key != "at":
        return False
    word = candidate.next_key
    following_keys = [candidate.get_key(candidate.end_index + offset) for offset in range(3)]
    is_counted = word.endswith("s") or word in WORD_SETS["measures"]
    is_article = candidate.own_tokens[-1].text.lower() == "one"
    return word.isalpha() and not (
        is_counted or is_article or _includes(following_keys, "street_words")
    )


def _has_required_evidence(candidate: Candidate) -> bool:
    reading = candidate.reading
    if reading.evidence is Evidence.NONE:
        return True
    ends_with_day = reading.clock and reading.day and not candidate.own_tokens[-1].numbers
    if not (ends_with_day or _is_at_boundary(candidate) or _is_hour_before_word(candidate)):
        return False
    if reading.evidence is Evidence.BOUNDARY:
        return True
    if reading.evidence is Evidence.LEAD_IN:
        lead_ins = (LeadIn.CLOCK if reading.clock else LeadIn.SET, LeadIn.DUE, LeadIn.OVERDUE)
        return reading.lead_in in lead_ins
    if reading.lead_in is not None:
        return reading.lead_in is not LeadIn.TOPIC or reading.clock is not None
    is_followed_by_word = candidate.next_key[:1].isalpha()
    return candidate.previous_key in SEGMENT_STARTS and not is_followed_by_word


def _is_part_of_name(candidate: Candidate) -> bool:
    """Recognize "Black Friday", "USA Today", "Sunday roast" and "a Sunday walk"."""
    day_words = (*TERMS["weekday"], "today", "tonight", "tomorrow")
    last_key = candidate.own_tokens[-1].key
    if candidate.first_key in day_words and (
        candidate.previous_key in WORD_SETS["name_prefixes"] or candidate.previous_key == "a"
    ):
        return True
    is_introduced = candidate.first_key in ("on", "by", "this", "next", "before", "due")
    is_day_name = last_key in day_words or last_key == "night"
    suffix_index = candidate.end_index + (1 if candidate.next_key == "night" else 0)
    has_suffix = candidate.get_key(suffix_index) in WORD_SETS["name_suffixes"]
    return is_day_name and has_suffix and not is_introduced


def _is_title_of_work(candidate: Candidate) -> bool:
    """Recognize "watch Friday Night Lights", but not "watch tonight" or "watch tonight's match"."""
    is_object = candidate.previous_key in WORD_SETS["media_verbs"]
    is_continued = candidate.next_key != "'s" and not _is_at_boundary(candidate)
    return is_object and is_continued and candidate.reading.lead_in is None


def _is_distant_future(candidate: Candidate) -> bool:
    """Recognize "retire in 10 years", which names no particular day."""
    return any(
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
        return previous_key == NUMBER or _includes(candidate.preceding_keys, "adjustment_verbs")
    return candidate.first_key in ("at", "on") and previous_key in WORD_SETS["amount_verbs"]


def _is_ordinary_word(candidate: Candidate) -> bool:
    """Recognize "sun cream", "the SAT", "I may 2" and "these 2 may help"."""
    tokens = candidate.own_tokens
    last_word = tokens[-1].text.lower()
    if last_word in WORD_SETS["ambiguous_weekdays"] and len(tokens) <= 2:
        if candidate.first_key in ("on", "by", "this", "next", "before", "due", "until", "every"):
            return tokens[-1].text == "SAT" and tokens[0].text.islower()
        if len(tokens) == 2 and tokens[0].key != "for":
            return candidate.reading.clock is None
        is_noun = candidate.previous_key in {"of", "in", "to", "get", *WORD_SETS["determiners"]}
        is_verb = candidate.previous_key in ("i", "we", "he", "she", "they", "have", "has")
        is_acronym = tokens[-1].text == "SAT" and candidate.next_key != ":"
        return is_noun or is_verb or is_acronym or not _is_at_boundary(candidate)
    if last_word == "may" and tokens[-1].text.islower() and candidate.reading.lead_in is None:
        is_cardinal = len(tokens) == 2 and tokens[0].key == NUMBER
        return is_cardinal and (candidate.next_key in ("be", "have", "need", "not"))
    if tokens[0].text.lower() in WORD_SETS["ambiguous_months"] and len(tokens) == 2:
        is_verb = candidate.previous_key in ("i", "we", "you", "he", "she", "they", "it")
        is_count = tokens[1].key == NUMBER and tokens[1].is_spelled
        return is_verb or (is_count and not _is_at_boundary(candidate))
    return False


def _takes_particle_from_verb(candidate: Candidate) -> bool:
    """Leave "by" in "stop by tomorrow" and "on" in "put the wash on tonight"."""
    if candidate.first_key == "by":
        return candidate.previous_key in WORD_SETS["visit_verbs"]
    second_key = candidate.get_key(candidate.start_index + 1)
    return candidate.first_key == "on" and second_key in ("today", "tonight", "tomorrow")
