"""Chooses the production implementation of each service.

scikit-learn and openai each take about a second to import, so the implementations that need them
are imported only once they are chosen.
"""

from typing import TYPE_CHECKING

from meantime.mail.smtp import SmtpMailer
from meantime.planning.built_in import BuiltInPlanner
from meantime.planning.contract import Planner
from meantime.services import Services
from meantime.settings import Settings
from meantime.sorting.contract import Sorter
from meantime.transcription.built_in import BuiltInTranscriber
from meantime.transcription.pipeline import Transcriber

if TYPE_CHECKING:
    from meantime.language_model.client import LanguageModelClient


def create_services(settings: Settings) -> Services:
    return Services(
        sorter=create_sorter(settings),
        planner=create_planner(settings),
        transcriber=create_transcriber(settings),
        mailer=SmtpMailer(settings),
    )


def create_sorter(settings: Settings) -> Sorter:
    if client := _create_language_model_client(settings):
        from meantime.sorting.language_model import LanguageModelSorter

        return LanguageModelSorter(client)
    from meantime.sorting.builtin import BuiltinSorter

    return BuiltinSorter()


def create_planner(settings: Settings) -> Planner:
    if client := _create_language_model_client(settings):
        from meantime.planning.language_model import LanguageModelPlanner

        return LanguageModelPlanner(client)
    return BuiltInPlanner()


def create_transcriber(settings: Settings) -> Transcriber:
    if settings.transcription_base_url is None:
        return BuiltInTranscriber(
            settings.transcription_process_count, settings.transcription_max_concurrency
        )
    from meantime.transcription.speech_server import SpeechServerTranscriber

    return SpeechServerTranscriber(
        base_url=settings.transcription_base_url,
        model=settings.transcription_model,
        api_key=settings.transcription_api_key.get_secret_value(),
        timeout_seconds=settings.transcription_timeout_seconds,
        max_concurrency=settings.transcription_max_concurrency,
    )


def _create_language_model_client(settings: Settings) -> "LanguageModelClient | None":
    if settings.llm_base_url is None:
        return None
    from meantime.language_model.client import LanguageModelClient

    return LanguageModelClient(
        base_url=settings.llm_base_url,
        model=settings.llm_model,
        api_key=settings.llm_api_key.get_secret_value(),
        timeout_seconds=settings.llm_timeout_seconds,
    )
