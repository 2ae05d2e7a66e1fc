"""Logging that keeps users' text out of the log."""

import asyncio
import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Prints an exception's type and stack but not its message, which may quote a request."""

    def formatException(self, exception_info: ExceptionInfo) -> str:
        error = exception_info[1]
        sections = []
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{stack}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__
        return "\nCaused by:\n".join(sections)


def is_not_cancellation(record: logging.LogRecord) -> bool:
    return not (record.exc_info and isinstance(record.exc_info[1], asyncio.CancelledError))


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    logging.basicConfig(level=level, handlers=[handler])
    # The scheduler would otherwise log every poll, and every poll skipped during a long sort.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # Shutdown cancels the running jobs, which the scheduler would log as failures.
    logging.getLogger("apscheduler.executors.default").addFilter(is_not_cancellation)
