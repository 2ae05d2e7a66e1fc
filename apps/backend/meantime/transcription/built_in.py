"""The default transcriber: pocketsphinx, with a recording's segments decoded in parallel."""

import asyncio
import multiprocessing
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool

from meantime.transcription.errors import RecognitionError
from meantime.transcription.pipeline import Transcriber
from meantime.transcription.punctuation import Phrase, join_phrases
from meantime.transcription.recognition import initialize_pool_process, recognize_segment
from meantime.transcription.speech_detection import SpeechSegment


class BuiltInTranscriber(Transcriber):
    """Its processes start with the first recording that contains speech."""

    def __init__(self, process_count: int, max_concurrency: int) -> None:
        super().__init__(max_concurrency)
        self._process_count = process_count
        self._pool: ProcessPoolExecutor | None = None

    async def close(self) -> None:
        pool, self._pool = self._pool, None
        if pool is not None:
            await asyncio.to_thread(pool.shutdown, cancel_futures=True)

    async def _recognize_speech(self, pcm: bytes, segments: Sequence[SpeechSegment]) -> str:
        pool = self._get_pool()
        # Submitting few segments at a time lets a short recording pass a long one.
        submission_slots = asyncio.Semaphore(self._process_count)

        async def recognize_phrase(segment: SpeechSegment) -> Phrase:
            async with submission_slots:
                text = await asyncio.wrap_future(pool.submit(recognize_segment, segment.pcm))
            return Phrase(text, segment.preceding_pause_seconds)

        try:
            return join_phrases(await asyncio.gather(*map(recognize_phrase, segments)))
        except BrokenProcessPool as error:
            if self._pool is pool:
                await self.close()
            raise RecognitionError("A recognizer process exited unexpectedly.") from error

    def _get_pool(self) -> ProcessPoolExecutor:
        if self._pool is None:
            self._pool = ProcessPoolExecutor(
                max_workers=self._process_count,
                # A forked process would inherit the API's sockets and database connections.
                mp_context=multiprocessing.get_context("spawn"),
                initializer=initialize_pool_process,
            )
        return self._pool
