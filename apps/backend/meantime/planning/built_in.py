"""The default planner. It needs no model or network."""

from collections.abc import Sequence
from uuid import UUID

from meantime.fields import Energy
from meantime.planning.candidates import Candidate, Urgency, rank_candidates
from meantime.planning.composition import compose_plan, get_capacity, get_target_count
from meantime.planning.contract import Plan, PlanInput

ENERGY_ORDER: dict[Energy, int] = {"high": 0, "medium": 1, "low": 2}


class BuiltInPlanner:
    async def create_plan(self, plan_input: PlanInput) -> Plan:
        target_count = get_target_count(plan_input)
        ranked = rank_candidates(plan_input)
        appointments = [candidate for candidate in ranked if candidate.is_appointment]
        due = [c for c in ranked if c.is_due and not c.is_appointment]
        optional = [candidate for candidate in ranked if not candidate.is_due]

        due_slot_count = get_capacity(plan_input) - len(appointments)
        optional_slot_count = target_count - len(appointments) - len(due)
        preferred = [
            *appointments,
            *_rotate_candidates(due, due_slot_count, plan_input.regeneration_number),
            *_rotate_candidates(optional, optional_slot_count, plan_input.regeneration_number),
        ]
        return compose_plan(plan_input, preferred, _order_candidates, target_count)


def _rotate_candidates(
    ranked: list[Candidate], slot_count: int, regeneration_number: int
) -> list[Candidate]:
    """Keep the better half of the slots; each regeneration offers the rest to the next in rank."""
    if not 0 < slot_count < len(ranked):
        return ranked
    kept_count = slot_count // 2
    rotating = ranked[kept_count:]
    offset = regeneration_number * (slot_count - kept_count) % len(rotating)
    return ranked[:kept_count] + rotating[offset:] + rotating[:offset]


def _order_candidates(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Due items precede the others. Demanding work goes early, and places stay together."""
    by_demand = sorted(
        candidates, key=lambda c: (c.urgency is not Urgency.OVERDUE, ENERGY_ORDER[c.item.energy])
    )
    due_groups = _group_by_place([candidate for candidate in by_demand if candidate.is_due])
    other_groups = _group_by_place([candidate for candidate in by_demand if not candidate.is_due])

    # A place with both due and other items can stay together at the boundary between the two.
    shared_key = next((key for key in reversed(due_groups) if key in other_groups), None)
    shared_group = due_groups.pop(shared_key) + other_groups.pop(shared_key) if shared_key else []
    groups = [*due_groups.values(), shared_group, *other_groups.values()]
    return [candidate for group in groups for candidate in group]


def _group_by_place(candidates: Sequence[Candidate]) -> dict[UUID, list[Candidate]]:
    """An item without a place is a group of its own."""
    groups: dict[UUID, list[Candidate]] = {}
    for candidate in candidates:
        groups.setdefault(candidate.item.place_id or candidate.item.id, []).append(candidate)
    return groups
