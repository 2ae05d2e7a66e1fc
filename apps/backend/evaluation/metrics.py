"""The metrics, their targets and their tallies."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from enum import Enum


@dataclass(frozen=True)
class Target:
    label: str
    bound: float
    is_upper_bound: bool = False

    def is_met_by(self, value: float) -> bool:
        return value <= self.bound if self.is_upper_bound else value >= self.bound


class Metric(Enum):
    ITEM_F1 = Target("Item F1", 0.92)
    DEADLINE = Target("Deadline right, where one is expected", 0.95)
    INVENTED_DEADLINE = Target("Deadline invented, where none is expected", 0.01, True)
    DATE_PHRASE = Target("Date phrases right", 0.90)
    INVENTED_TITLE_DEADLINE = Target("Deadline invented on titles", 0.004, True)
    SINGLE_ITEM = Target("Titles that yield exactly one item", 0.97)
    KIND = Target("Kind", 0.95)
    NON_TASK_KIND = Target("Kind, on items that cannot be a task", 0.80)
    PRIORITY = Target("Priority", 0.92)
    ENERGY = Target("Energy", 0.88)
    CATEGORY = Target("Category", 0.85)
    PLACE_PRECISION = Target("Place precision on titles", 0.90)
    PLACE_RECALL = Target("Place recall on titles", 0.40)
    STEPS_FIT = Target("Items with steps, none longer than the gap", 1.00)


class Scoreboard:
    """Every metric is a ratio of counted observations. Item F1 counts both sides of a match."""

    def __init__(self) -> None:
        self._numerators: Counter[Metric] = Counter()
        self._denominators: Counter[Metric] = Counter()
        self._errors: dict[Metric, list[str]] = defaultdict(list)

    def record(self, metric: Metric, is_correct: bool, description: str) -> None:
        """Count one observation. A metric with an upper bound is a rate of incorrect ones."""
        self._denominators[metric] += 1
        self._numerators[metric] += is_correct != metric.value.is_upper_bound
        if not is_correct:
            self._errors[metric].append(description)

    def get_value(self, metric: Metric) -> float | None:
        count = self._denominators[metric]
        return self._numerators[metric] / count if count else None

    def format_table(self) -> str:
        lines = [f"{'Metric':<44}{'Value':>6}{'Count':>12}  Target"]
        for metric in Metric:
            target, value = metric.value, self.get_value(metric)
            if value is None:
                continue
            count = f"{self._numerators[metric]}/{self._denominators[metric]}"
            bound = f"{'<=' if target.is_upper_bound else '>='} {target.bound:.3f}"
            verdict = "met" if target.is_met_by(value) else "MISSED"
            lines.append(f"{target.label:<44}{value:>6.3f}{count:>12}  {bound}  {verdict}")
        return "\n".join(lines)

    def format_errors(self) -> str:
        return "\n\n".join(
            "\n".join([f"## {metric.value.label}", *self._errors[metric]])
            for metric in Metric
            if self._errors[metric]
        )
