import asyncio
import logging
import sys

import pytest

from meantime.logs import RedactingFormatter, is_not_cancellation


def test_exception_is_logged_with_its_stack_but_without_its_message():
    capture_text = "feed the axolotl"
    try:
        raise RuntimeError(capture_text) from KeyError(capture_text)
    except RuntimeError:
        record = logging.makeLogRecord({"msg": "Failed", "exc_info": sys.exc_info()})

    output = RedactingFormatter().format(record)

    assert all(text in output for text in ("RuntimeError", "KeyError", "test_logs.py"))
    assert capture_text not in output


@pytest.mark.parametrize(
    ("error", "is_logged"), [(asyncio.CancelledError(), False), (RuntimeError(), True)]
)
def test_job_error_is_logged_unless_it_is_a_cancellation(error, is_logged):
    record = logging.makeLogRecord({"exc_info": (type(error), error, None)})

    assert is_not_cancellation(record) == is_logged
