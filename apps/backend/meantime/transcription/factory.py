from meantime.settings import Settings
from meantime.transcription.built_in import BuiltInTranscriber
from meantime.transcription.pipeline import Transcriber


def create_transcriber(settings: Settings) -> Transcriber:
    if settings.transcription_base_url is None:
        return BuiltInTranscriber(
            settings.transcription_process_count, settings.transcription_max_concurrency
        )
    # Imported only when chosen, because openai takes about a second to import.
    from meantime.transcription.speech_server import SpeechServerTranscriber

    return SpeechServerTranscriber(
        base_url=settings.transcription_base_url,
        model=settings.transcription_model,
        api_key=settings.transcription_api_key.get_secret_value(),
        timeout_seconds=settings.transcription_timeout_seconds,
        max_concurrency=settings.transcription_max_concurrency,
    )
