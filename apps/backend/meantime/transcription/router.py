import logging

from fastapi import APIRouter, UploadFile

from meantime.dependencies import ServicesDep
from meantime.errors import ApiError, ErrorCode
from meantime.rate_limits import rules
from meantime.rate_limits.dependencies import limit_per_user
from meantime.schema_types import Schema
from meantime.transcription.errors import (
    AudioTooLongError,
    InvalidAudioError,
    RecognitionError,
    TranscriberOverloadedError,
)

logger = logging.getLogger(__name__)

router = APIRouter(prefix="/ai", tags=["ai"])

RETRY_AFTER_SECONDS = 10


class TranscriptionResponse(Schema):
    text: str


@router.post("/transcribe", dependencies=[limit_per_user(rules.TRANSCRIPTION)])
async def transcribe_audio(audio: UploadFile, services: ServicesDep) -> TranscriptionResponse:
    """Transcribe an m4a, webm or WAV recording, which is not kept. Silence gives empty `text`."""
    try:
        text = await services.transcriber.transcribe_audio(await audio.read())
    except InvalidAudioError as error:
        raise ApiError(ErrorCode.INVALID_AUDIO, str(error)) from error
    except AudioTooLongError as error:
        raise ApiError(ErrorCode.AUDIO_TOO_LONG, str(error)) from error
    except TranscriberOverloadedError as error:
        headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, str(error), headers) from error
    except RecognitionError as error:
        logger.warning("Transcription failed: %s", error)
        raise ApiError(ErrorCode.TRANSCRIPTION_FAILED, str(error)) from error
    return TranscriptionResponse(text=text)
