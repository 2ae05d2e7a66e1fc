"""The stages that every transcriber shares: admission, decoding and speech detection."""

import asyncio
from abc import ABC, abstractmethod
from collections.abc import Sequence

from meantime.transcription.audio import decode_audio
from meantime.transcription.errors import TranscriberOverloadedError
from meantime.transcription.speech_detection import SpeechSegment, find_speech_segments


class Transcriber(ABC):
    def __init__(self, max_concurrency: int) -> None:
        self._slots = asyncio.Semaphore(max_concurrency)

    async def transcribe_audio(self, audio: bytes) -> str:
        """Return the words in `audio`, "" for silence, or raise an error from `errors`."""
        if self._slots.locked():
            raise TranscriberOverloadedError("Too many recordings are being transcribed.")
        async with self._slots:
            pcm = await asyncio.to_thread(decode_audio, audio)
            # Speech models invent words for silence, so it never reaches them.
            segments = await asyncio.to_thread(find_speech_segments, pcm)
            return await self._recognize_speech(pcm, segments) if segments else ""

    @abstractmethod
    async def close(self) -> None:
        """Release processes and connections."""

    @abstractmethod
    async def _recognize_speech(self, pcm: bytes, segments: Sequence[SpeechSegment]) -> str:
        """Return the text of `pcm`, in which `segments` are the stretches of speech."""
