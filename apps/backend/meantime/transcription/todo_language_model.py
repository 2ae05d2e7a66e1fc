"""A small trigram model of to-do phrasing, layered over a general English model."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from importlib.resources import files

SENTENCE_START = "<s>"
SENTENCE_END = "</s>"
MAX_HISTORY_LENGTH = 2
TODO_WEIGHT = 0.6
DISCOUNT = 0.8


class TodoLanguageModel:
    def __init__(self, sentences: Iterable[str]) -> None:
        self._counts: dict[tuple[str, ...], Counter[str]] = defaultdict(Counter)
        for sentence in sentences:
            for history, word in list_trigrams(sentence):
                for index in range(len(history) + 1):
                    self._counts[history[index:]][word] += 1

    def get_probability(
        self, word: str, history: tuple[str, ...], general_probability: float
    ) -> float:
        """Interpolate with absolute discounting. An unseen word falls back on the general model."""
        probability = general_probability
        for index in reversed(range(len(history) + 1)):
            counts = self._counts.get(history[index:])
            if counts:
                discounted_count = max(counts[word] - DISCOUNT, 0)
                backoff_count = DISCOUNT * len(counts)
                probability = (discounted_count + backoff_count * probability) / counts.total()
        return TODO_WEIGHT * probability + (1 - TODO_WEIGHT) * general_probability


def list_trigrams(sentence: str) -> Sequence[tuple[tuple[str, ...], str]]:
    """Return each word, and the sentence end, with the words that precede it."""
    words = (SENTENCE_START, *sentence.split(), SENTENCE_END)
    return [
        (words[max(0, index - MAX_HISTORY_LENGTH) : index], words[index])
        for index in range(1, len(words))
    ]


def load_todo_language_model() -> TodoLanguageModel:
    corpus = files("meantime.transcription").joinpath("todo_sentences.txt")
    return TodoLanguageModel(corpus.read_text(encoding="utf-8").splitlines())
