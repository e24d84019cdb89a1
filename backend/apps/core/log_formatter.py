import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message.

    Messages can quote user data: PostgreSQL puts the whole failing row in a constraint violation.
    """

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return _format_exception_chain(exc_info[1])


def _format_exception_chain(exception: BaseException | None) -> str:
    if exception is None:
        return ""
    stack = "".join(traceback.format_tb(exception.__traceback__))
    text = f"Traceback (most recent call last):\n{stack}{type(exception).__module__}.{type(exception).__qualname__}"
    if exception.__cause__:
        text += f"\nCaused by: {_format_exception_chain(exception.__cause__)}"
    return text
