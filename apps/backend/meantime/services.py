"""Everything outside the process that the API and the worker use, apart from the database."""

from dataclasses import dataclass

from meantime.mail.contract import Mailer
from meantime.planning.contract import Planner
from meantime.sorting.contract import Sorter
from meantime.transcription.pipeline import Transcriber


@dataclass(frozen=True)
class Services:
    sorter: Sorter
    planner: Planner
    transcriber: Transcriber
    mailer: Mailer
