"""Stand-ins for the services that reach outside the process."""

from pydantic import TypeAdapter

from meantime.mail.contract import Mail
from meantime.sorting.contract import SortedItem, SortInput, StepsInput, SuggestedStep

FIXED_ITEMS_JSON = """[
  {"kind": "project", "title": "Plan the garden", "priority": 3, "energy": "medium",
   "estimated_minutes": 15, "steps": [{"text": "Sketch the beds", "minutes": 15}]},
  {"kind": "task", "title": "Buy seeds", "priority": 2, "energy": "low", "parent_index": 0,
   "estimated_minutes": 15,
   "steps": [{"text": "List the seeds", "minutes": 5}, {"text": "Order them", "minutes": 10}]}
]"""


class PrintingMailer:
    """Prints each mail and keeps it."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        print(f"\nMail to {mail.to}: {mail.subject}\n{mail.text}", flush=True)


class FixedSorter:
    """Answers with `items` whatever the text, or raises `error`, and records its inputs."""

    def __init__(self) -> None:
        self.items = TypeAdapter(list[SortedItem]).validate_json(FIXED_ITEMS_JSON)
        self.error: Exception | None = None
        self.sort_inputs: list[SortInput] = []
        self.steps_inputs: list[StepsInput] = []

    async def sort_capture(self, sort_input: SortInput) -> list[SortedItem]:
        self.sort_inputs.append(sort_input)
        if self.error is not None:
            raise self.error
        return self.items

    async def suggest_steps(self, steps_input: StepsInput) -> list[SuggestedStep]:
        self.steps_inputs.append(steps_input)
        if self.error is not None:
            raise self.error
        return list(self.items[0].steps)
