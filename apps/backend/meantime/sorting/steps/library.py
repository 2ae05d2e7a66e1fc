"""Loads the recipes and word classes in `data/`. The file format is in docs/steps.md."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import NotRequired, TypedDict

from meantime.sorting.classification.lexicon import load_topics
from meantime.sorting.data_files import read_toml
from meantime.sorting.language.spelling import SpellingIndex
from meantime.sorting.steps.inflection import build_gerund, normalize_phrase, normalize_word

DATA_DIRECTORY = Path(__file__).parent / "data"
ANY_OBJECT = "*"
NO_OBJECT = ""

_CLASS_PREFIX = "@"
_LOWER_CASE_WORD = re.compile(r"\b[a-z]+\b")


@dataclass(frozen=True)
class RecipeStep:
    text: str
    minutes: int
    stages: Sequence["RecipeStep"] = ()
    """Finer steps that replace this one when it is longer than the gap."""


@dataclass(frozen=True, eq=False)
class Recipe:
    """Step templates for one kind of item, and the titles that they apply to."""

    plans: Sequence[Sequence[RecipeStep]]
    """The recipe's `steps`, then its `alternative` if it has one."""
    verbs: frozenset[str]
    default_verb: str
    """The verb assumed for a title that has none; empty if the recipe requires a verb."""
    objects: frozenset[str]
    verb_only_objects: frozenset[str]
    """The members of `objects` that say too little for `default_verb` to be assumed."""
    context: frozenset[str]
    """If not empty, one of these phrases must occur after the title's verb."""
    heads: frozenset[str]
    """If not empty, the object must end with one of these. Any match in `objects` ranks higher."""
    exclusions: frozenset[str]
    """None of these phrases may occur after the title's verb."""
    modifier_exclusions: frozenset[str]
    """`default_verb` is not assumed if one of these words comes before the head noun."""


@dataclass(frozen=True)
class Split:
    """How a step that starts with some verb is divided when it is longer than the gap."""

    context: frozenset[str] = frozenset()
    """If not empty, one of these phrases must occur in the step."""
    stages: Sequence[str] = ()
    shortcut: str = ""
    unit: str = ""


@dataclass(frozen=True)
class Library:
    recipes: Sequence[Recipe]
    recipes_by_object: Mapping[str, Sequence[Recipe]]
    wildcard_recipes: Mapping[tuple[str, str], Sequence[Recipe]]
    """By `ANY_OBJECT` or `NO_OBJECT` and then verb. The empty verb has those with a default."""
    fallbacks: Mapping[str, Sequence[Sequence[RecipeStep]]]
    splits_by_verb: Mapping[str, Sequence[Split]]
    grammar: Mapping[str, frozenset[str]]
    """Closed word classes, in lower case and not normalized."""
    nouns: Mapping[str, frozenset[str]]
    """Noun classes, as lookup keys."""
    modifiers_by_ambiguous_head: Mapping[str, frozenset[str]]
    """The words after which a noun has the sense that its recipes assume."""
    synonyms_by_ambiguous_head: Mapping[str, Sequence[str]]
    """The nouns whose recipes apply after any other modifier."""
    words_by_domain: Mapping[str, frozenset[str]]
    """The words that select the fallback "task_DOMAIN" for a noun phrase, in order of priority."""
    verbs: frozenset[str]
    verbs_by_gerund: Mapping[str, str]
    verbs_by_action_noun: Mapping[str, str]
    indirect_object_prepositions: Mapping[str, str]
    list_verbs: Mapping[str, str]
    abbreviations: Mapping[str, str]
    phrase_spellings: Mapping[str, str]
    known_nouns: frozenset[str]
    common_words: frozenset[str]
    """Lookup keys of every word in the library that is not a proper noun."""
    spelling_index: SpellingIndex
    """The words that a typo can be corrected to."""


_StepRow = tuple[int, str] | tuple[int, str, list[tuple[int, str]]]


class _RecipeTable(TypedDict):
    verbs: NotRequired[list[str]]
    default_verb: NotRequired[str]
    objects: NotRequired[list[str]]
    verb_only_objects: NotRequired[list[str]]
    context: NotRequired[list[str]]
    heads: NotRequired[list[str]]
    exclusions: NotRequired[list[str]]
    modifier_exclusions: NotRequired[list[str]]
    steps: list[_StepRow]
    alternative: NotRequired[list[_StepRow]]


class _SplitTable(TypedDict):
    verbs: list[str]
    context: NotRequired[list[str]]
    stages: NotRequired[list[str]]
    shortcut: NotRequired[str]
    unit: NotRequired[str]


@cache
def load_library() -> Library:
    vocabulary = read_toml(DATA_DIRECTORY / "vocabulary.toml")
    leading_verbs = read_toml(DATA_DIRECTORY / "leading_verbs.toml")
    noun_lists = read_toml(DATA_DIRECTORY / "nouns.toml")
    fallbacks = read_toml(DATA_DIRECTORY / "fallbacks.toml")
    senses = read_toml(DATA_DIRECTORY / "senses.toml")
    split_tables = read_toml(DATA_DIRECTORY / "splits.toml")["splits"]
    noun_classes = noun_lists | _load_topic_classes()
    nouns = {name: _expand_nouns(words, noun_classes) for name, words in noun_lists.items()}
    recipes = [
        _build_recipe(table, vocabulary["verbs"], noun_classes)
        for path in sorted((DATA_DIRECTORY / "recipes").glob("*.toml"))
        for table in read_toml(path)["recipes"]
    ]
    recipes_by_object = _index_by_object(recipes)
    grammar = {name: frozenset(words) for name, words in vocabulary["grammar"].items()}
    grammar |= {name: frozenset(words.split()) for name, words in leading_verbs.items()}
    verbs = frozenset(verb for recipe in recipes for verb in recipe.verbs)
    verbs |= grammar["other_verbs"] | grammar["indivisible_verbs"]
    known_nouns = frozenset(recipes_by_object).union(*nouns.values())
    spellings = {word for phrase in known_nouns | verbs for word in phrase.split()}
    step_text = " ".join(step.text for recipe in recipes for plan in recipe.plans for step in plan)
    step_words = {normalize_word(word) for word in set(_LOWER_CASE_WORD.findall(step_text))}
    function_words = grammar["determiners"] | grammar["prepositions"] | grammar["modifiers"]
    return Library(
        recipes=recipes,
        recipes_by_object=recipes_by_object,
        wildcard_recipes=_index_wildcard_recipes(recipes_by_object),
        fallbacks={
            name: [_build_steps(table["steps"]) for table in tables]
            for name, tables in fallbacks.items()
        },
        splits_by_verb=_index_splits(split_tables, noun_classes),
        grammar=grammar,
        nouns=nouns,
        modifiers_by_ambiguous_head=_index_senses(senses["senses"], noun_classes),
        synonyms_by_ambiguous_head=senses["synonyms"],
        words_by_domain={
            name: _expand_nouns(words, noun_classes) for name, words in senses["domains"].items()
        },
        verbs=verbs,
        verbs_by_gerund={build_gerund(verb): verb for verb in verbs if " " not in verb},
        verbs_by_action_noun=vocabulary["action_nouns"],
        indirect_object_prepositions=vocabulary["indirect_object_prepositions"],
        list_verbs=vocabulary["list_verbs"],
        abbreviations=vocabulary["abbreviations"],
        phrase_spellings=vocabulary["phrase_spellings"],
        known_nouns=known_nouns,
        common_words=(function_words | spellings | step_words) - nouns["proper_noun"],
        spelling_index=SpellingIndex(spellings - nouns["first_name"]),
    )


def _load_topic_classes() -> dict[str, list[str]]:
    """Return each topic of the classifier as a noun class named "topic.NAME"."""
    return {
        f"topic.{name}": [term.replace("-", " ") for term in topic.terms]
        for name, topic in load_topics().items()
    }


def _expand_classes(entries: Iterable[str], classes: Mapping[str, Iterable[str]]) -> list[str]:
    """Return `entries` with each "@name" replaced by the members of that class."""
    phrases = []
    for entry in entries:
        if entry.startswith(_CLASS_PREFIX):
            phrases += _expand_classes(classes[entry.removeprefix(_CLASS_PREFIX)], classes)
        else:
            phrases.append(entry)
    return phrases


def _expand_nouns(entries: Iterable[str], classes: Mapping[str, Iterable[str]]) -> frozenset[str]:
    return frozenset(map(normalize_phrase, _expand_classes(entries, classes)))


def _build_steps(rows: Iterable[_StepRow]) -> list[RecipeStep]:
    return [
        RecipeStep(row[1], row[0], _build_steps(row[2]) if len(row) == 3 else ()) for row in rows
    ]


def _build_recipe(
    table: _RecipeTable,
    verb_classes: Mapping[str, Iterable[str]],
    noun_classes: Mapping[str, Iterable[str]],
) -> Recipe:
    default_verb = table.get("default_verb", "")
    verb_only_objects = _expand_nouns(table.get("verb_only_objects", []), noun_classes)
    return Recipe(
        plans=[_build_steps(rows) for rows in (table["steps"], table.get("alternative")) if rows],
        verbs=frozenset(_expand_classes([default_verb, *table.get("verbs", [])], verb_classes))
        - {""},
        default_verb=default_verb,
        objects=_expand_nouns(table.get("objects", [NO_OBJECT]), noun_classes) | verb_only_objects,
        verb_only_objects=verb_only_objects,
        exclusions=_expand_nouns(table.get("exclusions", []), noun_classes),
        modifier_exclusions=_expand_nouns(table.get("modifier_exclusions", []), noun_classes),
        context=_expand_nouns(table.get("context", []), noun_classes),
        heads=_expand_nouns(table.get("heads", []), noun_classes),
    )


def _index_senses(
    tables: Iterable[Mapping[str, list[str]]], noun_classes: Mapping[str, Iterable[str]]
) -> dict[str, frozenset[str]]:
    index: dict[str, frozenset[str]] = {}
    for table in tables:
        modifiers = _expand_nouns(table["modifiers"], noun_classes)
        index |= dict.fromkeys(_expand_nouns(table["heads"], noun_classes), modifiers)
    return index


def _index_splits(
    tables: Iterable[_SplitTable], noun_classes: Mapping[str, Iterable[str]]
) -> dict[str, list[Split]]:
    index = defaultdict(list)
    for table in tables:
        split = Split(
            context=_expand_nouns(table.get("context", []), noun_classes),
            stages=table.get("stages", []),
            shortcut=table.get("shortcut", ""),
            unit=table.get("unit", ""),
        )
        for verb in table["verbs"]:
            index[verb].append(split)
    return dict(index)


def _index_by_object(recipes: Iterable[Recipe]) -> dict[str, list[Recipe]]:
    """Group `recipes` by object. In each group, a recipe with fewer objects comes first."""
    index = defaultdict(list)
    for recipe in sorted(recipes, key=lambda recipe: len(recipe.objects)):
        for object_key in recipe.objects:
            index[object_key].append(recipe)
    return dict(index)


def _index_wildcard_recipes(
    recipes_by_object: Mapping[str, Sequence[Recipe]],
) -> dict[tuple[str, str], list[Recipe]]:
    index = defaultdict(list)
    for wildcard in (ANY_OBJECT, NO_OBJECT):
        for recipe in recipes_by_object[wildcard]:
            for verb in recipe.verbs | {""} if recipe.default_verb else recipe.verbs:
                index[wildcard, verb].append(recipe)
    return dict(index)
