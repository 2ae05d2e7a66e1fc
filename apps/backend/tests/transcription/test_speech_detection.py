import numpy as np
import pytest

from meantime.transcription.audio import BYTES_PER_SECOND
from meantime.transcription.speech_detection import find_speech_segments
from tests.transcription.recording_builders import (
    add_rumble,
    build_noise,
    build_silence,
    read_speech_pcm,
)


@pytest.mark.parametrize(
    "pcm",
    [
        pytest.param(b"", id="no samples"),
        pytest.param(build_silence(3), id="digital silence"),
        pytest.param(build_noise(3, level=20), id="quiet room"),
        pytest.param(build_noise(3, level=3_000), id="loud fan"),
        pytest.param(build_silence(1) + build_noise(0.05, 8_000) + build_silence(1), id="click"),
    ],
)
def test_finds_no_speech_in(pcm):
    assert find_speech_segments(pcm) == []


def test_splits_at_a_pause_and_reports_its_length():
    _, second = find_speech_segments(read_speech_pcm())

    assert second.preceding_pause_seconds == pytest.approx(1.1, abs=0.2)


def test_finds_a_quiet_speaker():
    quiet_samples = np.frombuffer(read_speech_pcm(), dtype=np.int16) // 30

    assert len(find_speech_segments(quiet_samples.tobytes())) == 2


def test_finds_speech_under_a_louder_rumble():
    assert len(find_speech_segments(add_rumble(read_speech_pcm()))) == 2


def test_cuts_unbroken_speech_into_segments_of_at_most_twelve_seconds():
    sentence = read_speech_pcm()[-round(1.5 * BYTES_PER_SECOND) :]

    segments = find_speech_segments(sentence * 20)

    assert max(len(segment.pcm) for segment in segments) <= 12.4 * BYTES_PER_SECOND
