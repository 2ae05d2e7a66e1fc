"""Synthesized speech for the transcriber's evaluation and benchmark. Requires flite."""

import subprocess
import tempfile
from pathlib import Path

from meantime.transcription.audio import decode_audio

VOICES = ("awb", "kal16", "rms", "slt")
SENTENCES_PATH = Path(__file__).with_name("speech_sentences.txt")


def read_sentences(path: Path = SENTENCES_PATH) -> list[str]:
    return path.read_text(encoding="utf-8").splitlines()


def synthesize_speech(sentence: str, voice: str) -> bytes:
    """Return `sentence` as PCM."""
    with tempfile.NamedTemporaryFile(suffix=".wav") as output:
        subprocess.run(["flite", "-voice", voice, "-t", sentence, "-o", output.name], check=True)
        return decode_audio(Path(output.name).read_bytes())
