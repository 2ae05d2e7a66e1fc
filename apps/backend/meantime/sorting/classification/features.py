"""Turns a title into the sparse feature values that the linear models read."""

from itertools import pairwise
from math import sqrt

from meantime.sorting.classification.lexicon import ParsedTitle, load_topics

_MAX_LENGTH_BUCKET = 8

_WORD_WEIGHT = 1.25
_BIGRAM_WEIGHT = 0.9
_TOPIC_WEIGHT = 0.8
_ACTION_WEIGHT = 0.8
_HEAD_WEIGHT = 0.8
_MINOR_WEIGHT = 0.4


def extract_features(title: ParsedTitle) -> dict[str, float]:
    stems = ["0" if stem[0].isdigit() else stem for stem in title.stems]
    topics = load_topics()
    action = title.action or "none"
    domains = [topics[topic].category for topic in title.topics]
    energies = [topics[topic].energy for topic in title.topics]
    places = [topics[topic].place for topic in title.topics]
    object_topics = [topics[topic] for topic in title.object_topics]
    topic_names = [*title.topics, *(["first_name"] if title.has_unknown_name else [])]
    abbreviation_names = ["abbreviation", f"abbreviation:{action}"]
    feature_groups = [
        (_WORD_WEIGHT, [f"word:{stem}" for stem in stems]),
        (_BIGRAM_WEIGHT, [f"bigram:{left} {right}" for left, right in pairwise(["^", *stems])]),
        (_TOPIC_WEIGHT, [f"topic:{topic}" for topic in topic_names]),
        (_MINOR_WEIGHT, [f"last word:{stem}" for stem in stems[-1:]]),
        (_MINOR_WEIGHT, [f"first topic:{topic}" for topic in title.topics[:1]]),
        (_MINOR_WEIGHT, [f"object topic:{topic.name}" for topic in object_topics]),
        (_MINOR_WEIGHT, [f"object energy:{topic.energy}" for topic in object_topics]),
        (_MINOR_WEIGHT, [f"domain:{domain}" for domain in domains]),
        (_MINOR_WEIGHT, [f"place:{place}" for place in places]),
        (_MINOR_WEIGHT, [f"action energy:{action} {energy}" for energy in energies]),
        (_ACTION_WEIGHT, [f"action:{action}"]),
        (_HEAD_WEIGHT, [f"head:{title.head_stem}"] if title.head_stem else []),
        (_TOPIC_WEIGHT, abbreviation_names if title.has_abbreviation else []),
        (_MINOR_WEIGHT, [f"action topic:{action} {topic}" for topic in topic_names or ["none"]]),
        (_MINOR_WEIGHT, [f"first word topic:{stems[0]} {topic}" for topic in title.topics]),
        (_MINOR_WEIGHT, [f"later action:{later_action}" for later_action in title.later_actions]),
        # The ending tells "get the car washed" from "get fit".
        (_MINOR_WEIGHT, [f"action ending:{action} {word[-2:]}" for word in title.words[-1:]]),
        (_MINOR_WEIGHT / 2, [f"length:{min(len(stems), _MAX_LENGTH_BUCKET)}"]),
    ]
    features: dict[str, float] = {}
    for weight, names in feature_groups:
        if names:
            # Every group has the same norm in a long title as in a short one.
            features.update(dict.fromkeys(names, weight / sqrt(len(set(names)))))
    return features
