import datetime
from typing import NamedTuple


class Cursor(NamedTuple):
    """A position that clients treat as an opaque string. sequence_number is a revision or a row ID."""

    date: datetime.date
    sequence_number: int

    def __str__(self) -> str:
        return f"{self.date}_{self.sequence_number}"


def parse_cursor(text: str) -> Cursor | None:
    """Return None if text is empty or malformed."""
    date_text, _, number_text = text.partition("_")
    try:
        return Cursor(datetime.date.fromisoformat(date_text), int(number_text))
    except ValueError:
        return None
