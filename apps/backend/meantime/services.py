"""Everything outside the process that the API and the worker use, apart from the database."""

from dataclasses import dataclass

from meantime.mail.contract import Mailer
from meantime.sorting.contract import Sorter


@dataclass(frozen=True)
class Services:
    sorter: Sorter
    mailer: Mailer
