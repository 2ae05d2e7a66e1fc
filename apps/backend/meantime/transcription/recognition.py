"""Recognizes one speech segment. pocketsphinx holds the GIL, so this runs in a pool process."""

import math
import multiprocessing
import os
import signal
import threading
from functools import cache
from itertools import islice

from pocketsphinx import Decoder

from meantime.transcription.todo_language_model import list_trigrams, load_todo_language_model

# A tenth of the default: a quarter faster, with no measurable loss of accuracy.
MAX_ACTIVE_HMM_COUNT = 3_000
HYPOTHESIS_COUNT = 500
# pocketsphinx shifts path scores right by 10 bits.
PATH_SCORE_SCALE = 1_024
TODO_BIAS_WEIGHT = 8.0


class Recognizer:
    def __init__(self) -> None:
        self._decoder = Decoder(loglevel="FATAL", maxhmmpf=MAX_ACTIVE_HMM_COUNT)
        self._general_model = self._decoder.get_lm()
        self._todo_model = load_todo_language_model()

    def choose_hypothesis(self, path_scores: dict[str, float]) -> str:
        """Return the hypothesis that scores best once to-do phrasing is favoured."""
        return max(
            path_scores,
            key=lambda text: path_scores[text] + TODO_BIAS_WEIGHT * self._get_todo_bias(text),
            default="",
        )

    def list_hypotheses(self, pcm: bytes) -> dict[str, float]:
        """Return the decoder's best texts, each with its natural log score."""
        # Without this, the noise estimate of one user's recording would affect the next one.
        self._decoder.reinit_feat()
        self._decoder.start_utt()
        self._decoder.process_raw(pcm, full_utt=True)
        self._decoder.end_utt()
        if self._decoder.hyp() is None:
            return {}

        path_scores: dict[str, float] = {}
        for hypothesis in islice(self._decoder.nbest(), HYPOTHESIS_COUNT):
            # A path through silence and noise alone has no hypothesis.
            if hypothesis is not None:
                score = PATH_SCORE_SCALE * math.log(hypothesis.score)
                text = hypothesis.hypstr
                path_scores[text] = max(score, path_scores.get(text, score))
        return path_scores

    def _get_todo_bias(self, text: str) -> float:
        """Return the log ratio of the probability of `text` as a to-do to that in general."""
        bias = 0.0
        for history, word in list_trigrams(text):
            general = self._decoder.logmath.exp(self._general_model.prob([word, *history[::-1]]))
            bias += math.log(self._todo_model.get_probability(word, history, general) / general)
        return bias


@cache
def get_recognizer() -> Recognizer:
    return Recognizer()


def recognize_segment(pcm: bytes) -> str:
    recognizer = get_recognizer()
    return recognizer.choose_hypothesis(recognizer.list_hypotheses(pcm))


def initialize_pool_process() -> None:
    """Yield the CPU to the API process, leave Ctrl-C to it, and never outlive it."""
    os.nice(5)
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
