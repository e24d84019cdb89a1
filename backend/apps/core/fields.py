import unicodedata
from typing import Any

from rest_framework import serializers


class TextField(serializers.CharField):
    """Text that a user typed. CharField trims it, counts code points, and rejects NUL and lone surrogates."""

    default_error_messages = {
        "blank": "Fill this in.",
        "max_length": "Use at most {max_length} characters.",
        "min_length": "Use at least {min_length} characters.",
    }


class CodeField(TextField):
    """A typed or pasted code. Case, full-width forms, spaces and every kind of dash are ignored."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFKC", super().to_internal_value(data))
        return "".join(filter(str.isalnum, text)).upper()
