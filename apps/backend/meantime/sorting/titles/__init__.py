"""Turns a clause into a short imperative title in the user's own words."""

from meantime.sorting.titles.builder import Title, build_title
from meantime.sorting.titles.casing import convert_to_sentence_case
from meantime.sorting.titles.trimming import remove_fillers

__all__ = ["Title", "build_title", "convert_to_sentence_case", "remove_fillers"]
