"""Chooses the production implementation of each service."""

from meantime.language_model.client import LanguageModelClient
from meantime.mail.smtp import SmtpMailer
from meantime.planning.built_in import BuiltInPlanner
from meantime.planning.contract import Planner
from meantime.planning.language_model import LanguageModelPlanner
from meantime.services import Services
from meantime.settings import Settings
from meantime.sorting.builtin import BuiltinSorter
from meantime.sorting.contract import Sorter
from meantime.sorting.language_model import LanguageModelSorter
from meantime.transcription.factory import create_transcriber


def create_services(settings: Settings) -> Services:
    return Services(
        sorter=create_sorter(settings),
        planner=create_planner(settings),
        transcriber=create_transcriber(settings),
        mailer=SmtpMailer(settings),
    )


def create_sorter(settings: Settings) -> Sorter:
    client = _create_language_model_client(settings)
    return LanguageModelSorter(client) if client else BuiltinSorter()


def create_planner(settings: Settings) -> Planner:
    client = _create_language_model_client(settings)
    return LanguageModelPlanner(client) if client else BuiltInPlanner()


def _create_language_model_client(settings: Settings) -> LanguageModelClient | None:
    if settings.llm_base_url is None:
        return None
    return LanguageModelClient(
        base_url=settings.llm_base_url,
        model=settings.llm_model,
        api_key=settings.llm_api_key.get_secret_value(),
        timeout_seconds=settings.llm_timeout_seconds,
    )
