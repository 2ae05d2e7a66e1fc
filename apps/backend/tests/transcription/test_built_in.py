import asyncio
import multiprocessing

import pytest

from meantime.transcription.audio import encode_wav
from meantime.transcription.built_in import BuiltInTranscriber
from meantime.transcription.errors import (
    InvalidAudioError,
    RecognitionError,
    TranscriberOverloadedError,
)
from tests.transcription.recording_builders import TRANSCRIPT, build_silence, read_recording

SILENT_RECORDING = encode_wav(build_silence(2))

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
async def transcriber():
    transcriber = BuiltInTranscriber(process_count=1, max_concurrency=1)
    yield transcriber
    await transcriber.close()


@pytest.fixture
def list_new_processes():
    existing_processes = set(multiprocessing.active_children())
    return lambda: list(set(multiprocessing.active_children()) - existing_processes)


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
async def test_transcribes_speech_with_a_sentence_per_task(transcriber, extension):
    assert await transcriber.transcribe_audio(read_recording(extension)) == TRANSCRIPT


async def test_silence_gives_no_text(transcriber):
    assert await transcriber.transcribe_audio(SILENT_RECORDING) == ""


async def test_no_process_starts_before_there_is_speech(transcriber, list_new_processes):
    await transcriber.transcribe_audio(SILENT_RECORDING)

    assert list_new_processes() == []


async def test_close_ends_the_processes(transcriber, list_new_processes):
    await transcriber.transcribe_audio(read_recording())

    await transcriber.close()

    assert list_new_processes() == []


async def test_recovers_after_a_process_is_killed(transcriber, list_new_processes):
    await transcriber.transcribe_audio(read_recording())
    list_new_processes()[0].kill()
    with pytest.raises(RecognitionError):
        await transcriber.transcribe_audio(read_recording())

    assert await transcriber.transcribe_audio(read_recording()) == TRANSCRIPT


async def test_refuses_a_recording_beyond_the_concurrency_limit(transcriber):
    requests = [transcriber.transcribe_audio(SILENT_RECORDING) for _ in range(2)]

    _, second_result = await asyncio.gather(*requests, return_exceptions=True)

    assert isinstance(second_result, TranscriberOverloadedError)


async def test_invalid_recording_releases_its_slot(transcriber):
    with pytest.raises(InvalidAudioError):
        await transcriber.transcribe_audio(b"not audio")

    assert await transcriber.transcribe_audio(SILENT_RECORDING) == ""
