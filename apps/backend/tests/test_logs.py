import logging
import sys

from meantime.logs import RedactingFormatter


def test_exception_is_logged_with_its_stack_but_without_its_message():
    capture_text = "feed the axolotl"
    try:
        raise RuntimeError(capture_text) from KeyError(capture_text)
    except RuntimeError:
        record = logging.makeLogRecord({"msg": "Failed", "exc_info": sys.exc_info()})

    output = RedactingFormatter().format(record)

    assert all(text in output for text in ("RuntimeError", "KeyError", "test_logs.py"))
    assert capture_text not in output
