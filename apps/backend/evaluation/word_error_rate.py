"""Measures the built-in recognizer's word error rate, with and without its to-do bias.

Usage: python -m evaluation.word_error_rate [SENTENCES_FILE]
"""

import argparse
import re
from pathlib import Path

from rapidfuzz.distance import Levenshtein

from evaluation.speech_synthesis import SENTENCES_PATH, VOICES, read_sentences, synthesize_speech
from meantime.transcription.recognition import Recognizer
from meantime.transcription.speech_detection import find_speech_segments


def split_words(text: str) -> list[str]:
    return re.findall(r"[a-z0-9']+", text.lower())


def count_errors(sentence: str, phrases: list[str]) -> int:
    return Levenshtein.distance(split_words(sentence), split_words(" ".join(phrases)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("sentences_file", nargs="?", type=Path, default=SENTENCES_PATH)
    sentences = read_sentences(parser.parse_args().sentences_file)
    word_count = sum(len(split_words(sentence)) for sentence in sentences)
    recognizer = Recognizer()

    print(f"{len(sentences)} sentences, {word_count} words per voice")
    print(f"{'voice':<8}{'unbiased':>10}{'biased':>10}")
    for voice in VOICES:
        unbiased_errors = biased_errors = 0
        for sentence in sentences:
            segments = find_speech_segments(synthesize_speech(sentence, voice))
            hypotheses = [recognizer.list_hypotheses(segment.pcm) for segment in segments]
            unbiased = [max(scores, key=scores.__getitem__, default="") for scores in hypotheses]
            biased = [recognizer.choose_hypothesis(scores) for scores in hypotheses]
            unbiased_errors += count_errors(sentence, unbiased)
            biased_errors += count_errors(sentence, biased)
        print(f"{voice:<8}{unbiased_errors / word_count:>10.1%}{biased_errors / word_count:>10.1%}")


if __name__ == "__main__":
    main()
