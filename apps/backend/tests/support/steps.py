from meantime.sorting.contract import StepsInput
from meantime.sorting.steps import build_steps


def build_step_texts(title, kind="task", gap_minutes=60, **fields):
    return [step.text for step in build_steps(StepsInput(title, kind, gap_minutes, **fields))]
