from dataclasses import replace

import pytest

from meantime.transcription.audio import encode_wav
from meantime.transcription.built_in import BuiltInTranscriber
from tests.transcription.recording_builders import (
    TRANSCRIPT,
    build_silence,
    read_recording,
    upload_audio,
)


def test_format_is_read_from_the_content_and_not_the_file_name(account):
    assert upload_audio(account, read_recording("webm")).json() == {"text": TRANSCRIPT}


def test_silent_recording_gives_no_text(account):
    assert upload_audio(account, encode_wav(build_silence(2))).json() == {"text": ""}


def test_transcription_uses_no_sort(account):
    upload_audio(account, read_recording()).raise_for_status()

    assert account.pull()["usage"]["sortsUsed"] == 0


@pytest.mark.parametrize(
    ("audio", "status_code", "code"),
    [
        pytest.param(b"not audio", 422, "invalid_audio", id="corrupt"),
        pytest.param(encode_wav(build_silence(190)), 413, "audio_too_long", id="too long"),
        pytest.param(bytes(26 * 1024 * 1024), 413, "payload_too_large", id="too large"),
    ],
)
def test_unusable_audio_is_refused_with_its_cause(account, audio, status_code, code):
    response = upload_audio(account, audio)

    assert (response.status_code, response.json()["code"]) == (status_code, code)


def test_request_without_the_audio_field_is_invalid(account):
    assert account.post("/ai/transcribe").json()["code"] == "invalid_request"


class TestWithoutFreeSlots:
    @pytest.fixture
    def services(self, services):
        return replace(services, transcriber=BuiltInTranscriber(process_count=1, max_concurrency=0))

    def test_client_is_told_to_retry_later(self, account):
        response = upload_audio(account, read_recording())

        assert (response.status_code, response.headers["Retry-After"]) == (503, "10")
