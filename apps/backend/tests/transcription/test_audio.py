import contextlib
import random

import pytest

from meantime.transcription.audio import BYTES_PER_SECOND, decode_audio, encode_wav
from meantime.transcription.errors import AudioTooLongError, InvalidAudioError
from tests.transcription.recording_builders import build_silence, encode_audio, read_recording


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
def test_decodes_the_whole_recording(extension):
    pcm = decode_audio(read_recording(extension))

    assert len(pcm) / BYTES_PER_SECOND == pytest.approx(3.6, abs=0.1)


@pytest.mark.parametrize(
    "audio",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"buy milk", id="text"),
        pytest.param(b"#EXTM3U\n#EXTINF:1,\ntwo_tasks.wav\n", id="playlist"),
        pytest.param(encode_audio(build_silence(1), "flac", "flac"), id="flac"),
    ],
)
def test_rejects_other_file_formats(audio):
    with pytest.raises(InvalidAudioError, match="not an m4a, webm or WAV"):
        decode_audio(audio)


def test_rejects_another_codec_in_an_accepted_container():
    with pytest.raises(InvalidAudioError, match="codec"):
        decode_audio(encode_audio(build_silence(1), "wav", "adpcm_ms"))


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
def test_rejects_a_recording_with_a_truncated_header(extension):
    with pytest.raises(InvalidAudioError):
        decode_audio(read_recording(extension)[:30])


def test_keeps_the_start_of_a_webm_that_was_cut_off():
    recording = read_recording("webm")

    assert len(decode_audio(recording[: len(recording) // 2])) > BYTES_PER_SECOND


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav"])
def test_damaged_recording_raises_only_the_documented_errors(extension):
    generator = random.Random(1)
    for _ in range(30):
        audio = bytearray(read_recording(extension))
        for index in generator.sample([*range(300), *range(-900, 0)], k=12):
            audio[index] = generator.randrange(256)

        with contextlib.suppress(InvalidAudioError, AudioTooLongError):
            assert isinstance(decode_audio(bytes(audio)), bytes)


def test_accepts_a_few_seconds_over_three_minutes():
    pcm = build_silence(183)

    assert decode_audio(encode_wav(pcm)) == pcm


def test_rejects_a_long_webm_that_declares_no_duration():
    with pytest.raises(AudioTooLongError):
        decode_audio(encode_audio(build_silence(190), "webm", "libopus", live="1"))
