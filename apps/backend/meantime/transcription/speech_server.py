"""A transcriber that calls a self-hosted server speaking the OpenAI transcription protocol."""

import re
from collections.abc import Sequence

from openai import APIError, AsyncOpenAI
from pydantic import BaseModel, ValidationError

from meantime.language_model.client import PLACEHOLDER_API_KEY
from meantime.transcription.audio import encode_wav
from meantime.transcription.errors import RecognitionError
from meantime.transcription.pipeline import Transcriber
from meantime.transcription.speech_detection import SpeechSegment

# Whisper models describe other sounds with annotations such as "[BLANK_AUDIO]".
_SOUND_ANNOTATION = re.compile(r"\[[^\[\]]*\]")


class TranscriptionReply(BaseModel):
    text: str


class SpeechServerTranscriber(Transcriber):
    def __init__(
        self, base_url: str, model: str, api_key: str, timeout_seconds: float, max_concurrency: int
    ) -> None:
        super().__init__(max_concurrency)
        self._model = model
        self._client = AsyncOpenAI(
            base_url=base_url,
            api_key=api_key or PLACEHOLDER_API_KEY,
            timeout=timeout_seconds,
            max_retries=0,
        )

    async def close(self) -> None:
        await self._client.close()

    async def _recognize_speech(self, pcm: bytes, segments: Sequence[SpeechSegment]) -> str:
        try:
            response = await self._client.audio.transcriptions.with_raw_response.create(
                model=self._model,
                file=("recording.wav", encode_wav(pcm), "audio/wav"),
                response_format="json",
            )
            reply = TranscriptionReply.model_validate_json(response.content)
        except (APIError, ValidationError) as error:
            # The original exception can quote the transcript, so it is not chained.
            raise RecognitionError(f"The speech server failed: {type(error).__name__}.") from None
        return " ".join(_SOUND_ANNOTATION.sub(" ", reply.text).split())
