"""Word statistics from the English trigram model that ships with the speech recognizer.

They cover about 72,000 words, so the splitter can judge words that no list here contains.
"""

from functools import cache, lru_cache

from pocketsphinx import LogMath, NGramModel, get_model_path

SENTENCE_START = "<s>"
SENTENCE_END = "</s>"
MIN_COMMON_WORD_LOG_PROBABILITY = -5.5
UNKNOWN_WORD_LOG_PROBABILITY = -20.0


@cache
def _load_model() -> tuple[NGramModel, float]:
    """Return the model and the factor that converts its scores to base-10 logarithms."""
    return NGramModel.readfile(get_model_path("en-us/en-us.lm.bin")), LogMath().log_to_log10(1)


@lru_cache(maxsize=100_000)
def get_log_probability(*words: str) -> float:
    """Return log10 of the probability of the last of `words`, given those before it."""
    model, scale = _load_model()
    return float(model.prob(words[::-1]) * scale)


@lru_cache(maxsize=100_000)
def is_english_word(word: str) -> bool:
    return (
        word.isascii() and bool(word) and get_log_probability(word) > UNKNOWN_WORD_LOG_PROBABILITY
    )


def is_common_word(word: str) -> bool:
    """Return whether the model has seen `word` often enough to know what may follow it."""
    return word.isascii() and get_log_probability(word) > MIN_COMMON_WORD_LOG_PROBABILITY


@lru_cache(maxsize=100_000)
def get_association(*words: str) -> float:
    """Return log10 of how much likelier the last of `words` is after the others than anywhere."""
    return get_log_probability(*words) - get_log_probability(words[-1])
