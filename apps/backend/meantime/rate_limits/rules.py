"""How often each costly or guessable action is allowed. `RATE_LIMIT_MULTIPLIER` scales them all."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


_QUARTER_HOUR = timedelta(minutes=15)
_HOUR = timedelta(hours=1)

ACCOUNT_CREATION = RateLimit("account_creation", 30, _HOUR)
SIGN_IN_FROM_ADDRESS = RateLimit("sign_in_from_address", 50, _QUARTER_HOUR)
SIGN_IN_FOR_EMAIL = RateLimit("sign_in_for_email", 10, _QUARTER_HOUR)
CODE_REQUESTS_FROM_ADDRESS = RateLimit("code_requests_from_address", 20, _HOUR)
CODE_REQUESTS_FOR_EMAIL = RateLimit("code_requests_for_email", 5, _HOUR)
CODE_ENTRY = RateLimit("code_entry", 30, _QUARTER_HOUR)

SORTING = RateLimit("sorting", 100, _QUARTER_HOUR)
STEPS = RateLimit("steps", 100, _QUARTER_HOUR)
PLANNING = RateLimit("planning", 60, _QUARTER_HOUR)
TRANSCRIPTION = RateLimit("transcription", 30, _QUARTER_HOUR)
