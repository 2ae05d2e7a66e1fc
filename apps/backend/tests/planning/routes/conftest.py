import asyncio
from dataclasses import replace

import pytest

from dev.processes import TIMEOUT_SECONDS
from meantime.planning.built_in import BuiltInPlanner
from tests.planning.routes.requests import MORNING


class ControlledPlanner(BuiltInPlanner):
    """Can fail, or hold its first calls until a given number of requests are planning at once."""

    def __init__(self):
        self.error = None
        self._call_count = 0
        self._barrier = asyncio.Barrier(1)

    def overlap_next_calls(self, call_count):
        self._call_count = 0
        self._barrier = asyncio.Barrier(call_count)

    async def create_plan(self, plan_input):
        self._call_count += 1
        if self._call_count <= self._barrier.parties:
            await asyncio.wait_for(self._barrier.wait(), TIMEOUT_SECONDS)
        if self.error:
            raise self.error
        return await super().create_plan(plan_input)


@pytest.fixture(autouse=True)
def start_in_the_morning(freeze_clock, time_machine):
    time_machine.move_to(MORNING)


@pytest.fixture
def planner():
    return ControlledPlanner()


@pytest.fixture
def services(services, planner):
    return replace(services, planner=planner)


@pytest.fixture
def pro_account(account):
    account.set_entitlement()
    return account
