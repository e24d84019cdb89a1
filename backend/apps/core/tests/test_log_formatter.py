import logging

import pytest

from apps.core.log_formatter import RedactingFormatter

SITUATION_TEXT = "wash face at 12 Elm Street"


def raise_chained_exception():
    raise RuntimeError(SITUATION_TEXT) from ValueError(SITUATION_TEXT)


@pytest.fixture
def log_text():
    with pytest.raises(RuntimeError) as exception_info:
        raise_chained_exception()
    record = logging.makeLogRecord({"exc_info": (exception_info.type, exception_info.value, exception_info.tb)})
    return RedactingFormatter().format(record)


def test_exception_messages_are_omitted(log_text):
    assert SITUATION_TEXT not in log_text


@pytest.mark.parametrize(
    "expected_text", ["in raise_chained_exception", "builtins.RuntimeError", "builtins.ValueError"]
)
def test_stack_and_exception_types_are_kept(log_text, expected_text):
    assert expected_text in log_text
