from string import Formatter

from meantime.fields import MAX_STEP_MINUTES, MIN_STEP_MINUTES
from meantime.sorting.steps import load_library

VERB_SLOTS = {"action", "title", "verb"}
SLOTS = VERB_SLOTS | {
    *("object", "full_object", "noun", "complement", "person", "full_person"),
    *("topic", "recipient", "destination", "question", "particle", "purchase", "it", "is", "s"),
}
LIBRARY = load_library()
PLANS = [plan for recipe in LIBRARY.recipes for plan in recipe.plans]
RECIPE_STEPS = [step for plan in PLANS for step in plan]
FALLBACK_STEPS = [step for lists in LIBRARY.fallbacks.values() for steps in lists for step in steps]
STAGES = [stage for step in RECIPE_STEPS for stage in step.stages]
ALL_STEPS = RECIPE_STEPS + FALLBACK_STEPS + STAGES
SPLITS = [split for splits in LIBRARY.splits_by_verb.values() for split in splits]
SPLIT_TEXTS = [text for split in SPLITS for text in (*split.stages, split.shortcut)]


def get_slot_names(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


def starts_with_verb(text):
    words = text.lower().replace(",", "").split()
    return (
        words[0].strip("{}") in LIBRARY.verbs | VERB_SLOTS or " ".join(words[:2]) in LIBRARY.verbs
    )


def test_every_step_starts_with_a_verb():
    assert [step.text for step in ALL_STEPS if not starts_with_verb(step.text)] == []


def test_every_step_uses_only_defined_slots():
    assert [step.text for step in ALL_STEPS if not get_slot_names(step.text) <= SLOTS] == []


def test_every_split_uses_only_defined_slots():
    slots = {"verb", "object", "full_object", "it"}

    assert [text for text in SPLIT_TEXTS if not get_slot_names(text) <= slots] == []


def test_every_duration_is_within_bounds():
    assert all(MIN_STEP_MINUTES <= step.minutes <= MAX_STEP_MINUTES for step in ALL_STEPS)


def test_stages_add_up_to_their_step():
    staged_steps = [step for step in RECIPE_STEPS if step.stages]

    assert all(sum(stage.minutes for stage in step.stages) == step.minutes for step in staged_steps)


def test_no_recipe_repeats_a_step():
    assert all(len({step.text for step in plan}) == len(plan) for plan in PLANS)


def test_no_two_recipes_have_the_same_conditions_and_slots():
    signatures = {
        (
            recipe.verbs,
            recipe.objects,
            recipe.context,
            recipe.heads,
            frozenset(get_slot_names(" ".join(step.text for step in recipe.plans[0]))),
        )
        for recipe in LIBRARY.recipes
    }

    assert len(signatures) == len(LIBRARY.recipes)


def test_every_recipe_has_a_verb():
    assert all(recipe.verbs for recipe in LIBRARY.recipes)


def test_every_domain_has_a_fallback():
    assert {f"task_{domain}" for domain in LIBRARY.words_by_domain} <= LIBRARY.fallbacks.keys()
