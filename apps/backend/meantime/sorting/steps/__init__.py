"""Next steps for an item, built from a library of recipes and sized to the user's gap."""

from meantime.sorting.steps.builder import build_breakdown, build_steps
from meantime.sorting.steps.fitting import fit_steps_to_gap
from meantime.sorting.steps.library import load_library

__all__ = ["build_breakdown", "build_steps", "fit_steps_to_gap", "load_library"]
