"""Chooses the production implementation of each service."""

from meantime.mail.smtp import SmtpMailer
from meantime.planning.built_in import BuiltInPlanner
from meantime.services import Services
from meantime.settings import Settings
from meantime.sorting.builtin import BuiltinSorter
from meantime.sorting.contract import Sorter
from meantime.transcription.factory import create_transcriber


def create_services(settings: Settings) -> Services:
    return Services(
        sorter=create_sorter(settings),
        planner=BuiltInPlanner(),
        transcriber=create_transcriber(settings),
        mailer=SmtpMailer(settings),
    )


def create_sorter(settings: Settings) -> Sorter:
    return BuiltinSorter()
