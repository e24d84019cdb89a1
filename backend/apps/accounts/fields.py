import unicodedata
from typing import Any

from rest_framework import serializers

from apps.core.fields import TextField


class EmailField(serializers.EmailField, TextField):
    """Lowercases the whole address; Django's normalize_email lowercases only the domain."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(TextField):
    """Keeps spaces, and normalizes Unicode because keyboards encode the same accented letter differently."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=256, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFKC", super().to_internal_value(data))
