"""Finds the stretches of speech in PCM audio, and the pauses between them."""

from dataclasses import dataclass

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from pocketsphinx import Vad

from meantime.transcription.audio import SAMPLE_RATE

FRAME_SECONDS = 0.02
FRAME_SAMPLES = round(FRAME_SECONDS * SAMPLE_RATE)

MIN_PAUSE_FRAMES = round(0.4 / FRAME_SECONDS)
MIN_SPEECH_FRAMES = round(0.16 / FRAME_SECONDS)
MAX_SEGMENT_FRAMES = round(12 / FRAME_SECONDS)
PADDING_FRAMES = MIN_PAUSE_FRAMES // 2

NOISE_FLOOR_PERCENTILE = 5
SPEECH_BAND_HZ = (250, 5_000)
SMOOTHING_FRAMES = 5
MIN_SPEECH_RMS = 8.0
MIN_SPEECH_TO_NOISE_RATIO = 1.5
NORMALIZED_PEAK = 16_000


@dataclass(frozen=True)
class SpeechSegment:
    pcm: bytes
    preceding_pause_seconds: float


def find_speech_segments(pcm: bytes) -> list[SpeechSegment]:
    """Return no segments for silence, steady noise or isolated clicks."""
    samples = np.frombuffer(pcm, dtype=np.int16)
    frame_count = len(samples) // FRAME_SAMPLES
    if frame_count < MIN_SPEECH_FRAMES:
        return []
    frames = samples[: frame_count * FRAME_SAMPLES].reshape(frame_count, FRAME_SAMPLES)
    levels = _measure_levels(frames)
    frames = _normalize_volume(frames)

    spans = [
        part
        for span in _find_speech_spans(frames, levels)
        for part in _split_long_span(span, levels)
    ]
    segments: list[SpeechSegment] = []
    for index, span in enumerate(spans):
        pause_before = span.start - (spans[index - 1].stop if index > 0 else 0)
        next_start = spans[index + 1].start if index + 1 < len(spans) else frame_count
        start = span.start - min(PADDING_FRAMES, pause_before)
        stop = min(span.stop + PADDING_FRAMES, next_start)
        segments.append(SpeechSegment(frames[start:stop].tobytes(), pause_before * FRAME_SECONDS))
    return segments


def _measure_levels(frames: NDArray[np.int16]) -> NDArray[np.float64]:
    """Return each frame's RMS within the speech band, which excludes traffic and wind rumble."""
    window = np.hanning(FRAME_SAMPLES)
    frequencies = np.fft.rfftfreq(FRAME_SAMPLES, d=1 / SAMPLE_RATE)
    is_in_band = (frequencies >= SPEECH_BAND_HZ[0]) & (frequencies <= SPEECH_BAND_HZ[1])
    power = np.abs(np.fft.rfft(frames * window)[:, is_in_band]) ** 2
    levels = np.sqrt(2 * power.sum(axis=1) / (FRAME_SAMPLES * window @ window))
    # A running median evens out noise without lengthening a click.
    padded = np.pad(levels, SMOOTHING_FRAMES // 2, mode="edge")
    smoothed: NDArray[np.float64] = np.median(sliding_window_view(padded, SMOOTHING_FRAMES), axis=1)
    return smoothed


def _normalize_volume(frames: NDArray[np.int16]) -> NDArray[np.int16]:
    """The voice activity detector has absolute thresholds, which a quiet speaker would miss."""
    samples = frames.astype(np.float32)
    peak = max(float(np.abs(samples).max()), 1.0)
    return (samples * (NORMALIZED_PEAK / peak)).astype(np.int16)


def _find_speech_spans(frames: NDArray[np.int16], levels: NDArray[np.float64]) -> list[range]:
    # The detector alone takes loud steady noise for speech, so a frame must also stand out.
    noise_floor = float(np.percentile(levels, NOISE_FLOOR_PERCENTILE))
    is_loud = levels > max(MIN_SPEECH_RMS, noise_floor * MIN_SPEECH_TO_NOISE_RATIO)
    detector = Vad(mode=Vad.MEDIUM_LOOSE, sample_rate=SAMPLE_RATE, frame_length=FRAME_SECONDS)
    is_voiced = np.array([detector.is_speech(frame.tobytes()) for frame in frames])

    speech_indexes = np.flatnonzero(is_loud & is_voiced)
    pause_positions = np.flatnonzero(np.diff(speech_indexes) > MIN_PAUSE_FRAMES) + 1
    return [
        range(int(run[0]), int(run[-1]) + 1)
        for run in np.split(speech_indexes, pause_positions)
        if len(run) >= MIN_SPEECH_FRAMES
    ]


def _split_long_span(span: range, levels: NDArray[np.float64]) -> list[range]:
    """Cut unbroken speech at its quietest points, so that the parts can be decoded in parallel."""
    if len(span) <= MAX_SEGMENT_FRAMES:
        return [span]
    margin = len(span) // 3
    window = np.ones(MIN_SPEECH_FRAMES)
    loudness = np.convolve(levels[span.start : span.stop], window, mode="same")
    cut = margin + int(np.argmin(loudness[margin:-margin]))
    return _split_long_span(span[:cut], levels) + _split_long_span(span[cut:], levels)
