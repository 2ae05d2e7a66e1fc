"""Symbol `named_day`: "Christmas Eve", "Easter 2028", "Mother's Day"."""

from dataclasses import replace
from datetime import date, timedelta
from functools import cache
from typing import Literal

import holidays
from dateutil.easter import EASTER_ORTHODOX, EASTER_WESTERN, easter
from pydantic import BaseModel, TypeAdapter

from meantime.sorting.data_files import read_toml
from meantime.sorting.dates.calendar_days import get_nth_weekday, select_next_occurrence
from meantime.sorting.dates.grammar import RuleSet
from meantime.sorting.dates.reading import Context, Evidence, Reading
from meantime.sorting.dates.vocabulary import DATA_DIRECTORY

rules = RuleSet()

LUNAR_CALENDAR_YEARS = range(2001, 2036)
"""The years for which the `holidays` package has the dates of every lunar holiday in use."""


class Holiday(BaseModel, extra="forbid"):
    """An entry of `named_days.toml`, whose header describes the fields."""

    month: int = 1
    day: int = 1
    weekday: int | None = None
    position: int = 1
    easter: Literal["western", "orthodox"] | None = None
    country: str | None = None
    name: str = ""
    offset: int = 0
    regions: dict[str, "Holiday"] = {}

    def list_days(self, year: int) -> list[date]:
        if self.country:
            return _list_lunar_days(self.country, self.name, year)
        if self.easter:
            day = easter(year, EASTER_WESTERN if self.easter == "western" else EASTER_ORTHODOX)
        elif self.weekday is not None:
            day = get_nth_weekday(date(year, self.month, 1), self.weekday, self.position)
        else:
            day = date(year, self.month, self.day)
        return [day + timedelta(days=self.offset)]


def _list_lunar_days(country: str, name: str, year: int) -> list[date]:
    if year not in LUNAR_CALENDAR_YEARS:
        return []
    return _load_calendar(country, year).get_named(name, lookup="startswith")


@cache
def _load_calendar(country: str, year: int) -> holidays.HolidayBase:
    categories = holidays.country_holidays(country).supported_categories
    return holidays.country_holidays(
        country, years=year, observed=False, language="en_US", categories=categories
    )


_holiday_tables = read_toml(DATA_DIRECTORY / "named_days.toml")
rules.define_constants("holiday", TypeAdapter(dict[str, Holiday]).validate_python(_holiday_tables))


@rules.define("named_day", "this|next? {holiday} {year_suffix}?")
def read_holiday(context: Context, holiday: Holiday, year: int | None) -> Reading | None:
    local_holiday = holiday.regions.get(context.region or "", holiday)
    years = [year] if year else [context.today.year, context.today.year + 1]
    days = sorted(day for year in years for day in local_holiday.list_days(year))
    reading = select_next_occurrence(context.today, days) or Reading()
    return replace(reading, evidence=Evidence.ISOLATION, following_day=None)
