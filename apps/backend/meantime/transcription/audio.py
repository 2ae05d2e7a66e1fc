"""Converts an uploaded recording to PCM: 16 kHz, mono, signed 16-bit."""

import io
import wave
from collections.abc import Iterator
from itertools import chain

import av

from meantime.transcription.errors import AudioTooLongError, InvalidAudioError

MAX_AUDIO_SECONDS = 180
AUDIO_TOLERANCE_SECONDS = 5

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE
MAX_PCM_BYTES = (MAX_AUDIO_SECONDS + AUDIO_TOLERANCE_SECONDS) * BYTES_PER_SECOND

ALLOWED_DECODERS = (
    *("aac", "alac", "opus", "libopus", "vorbis"),
    *("pcm_u8", "pcm_s16le", "pcm_s24le", "pcm_s32le", "pcm_f32le", "pcm_alaw", "pcm_mulaw"),
)
# FFmpeg opens no other codec while probing streams, and no file or URL that the upload names.
CONTAINER_OPTIONS = {"codec_whitelist": ",".join(ALLOWED_DECODERS), "protocol_whitelist": "none"}


def decode_audio(audio: bytes) -> bytes:
    """Return PCM, or raise `InvalidAudioError` or `AudioTooLongError`."""
    pcm = bytearray()
    try:
        # A streamed webm declares no duration, and any header can be wrong: count the samples.
        for chunk in _decode_chunks(audio):
            pcm += chunk
            if len(pcm) > MAX_PCM_BYTES:
                raise AudioTooLongError(f"The audio is longer than {MAX_AUDIO_SECONDS} seconds.")
    except (av.FFmpegError, OSError, ValueError) as error:
        raise InvalidAudioError("The audio is corrupt and cannot be decoded.") from error
    return bytes(pcm)


def encode_wav(pcm: bytes) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(BYTES_PER_SAMPLE)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(pcm)
    return output.getvalue()


def _detect_container_format(audio: bytes) -> str:
    """FFmpeg's own detection would also accept playlists and hundreds of other formats."""
    if audio[:4] == b"RIFF" and audio[8:12] == b"WAVE":
        return "wav"
    if audio[4:8] == b"ftyp":
        return "mov"
    if audio[:4] == b"\x1a\x45\xdf\xa3":
        return "matroska"
    raise InvalidAudioError("The audio is not an m4a, webm or WAV file.")


def _decode_chunks(audio: bytes) -> Iterator[bytes]:
    with av.open(
        io.BytesIO(audio),
        mode="r",
        format=_detect_container_format(audio),
        container_options=CONTAINER_OPTIONS,
        metadata_errors="ignore",
    ) as container:
        if not container.streams.audio:
            raise InvalidAudioError("The file has no audio track.")
        stream = container.streams.audio[0]
        if stream.codec_context is None or stream.codec_context.name not in ALLOWED_DECODERS:
            raise InvalidAudioError("The audio codec is not AAC, ALAC, Opus, Vorbis or PCM.")

        resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
        # The final None flushes the resampler.
        for frame in chain(container.decode(stream), [None]):
            for resampled_frame in resampler.resample(frame):
                yield resampled_frame.to_ndarray().tobytes()
