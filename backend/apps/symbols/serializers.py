from typing import Any

from rest_framework import serializers

from apps.core.fields import TextField
from apps.symbols.catalog import get_symbol_ids

QUERY_MAX_LENGTH = 300


class SymbolIdField(serializers.CharField):
    default_error_messages = {"unknown": "Choose one of the built-in pictures."}

    def to_internal_value(self, data: Any) -> str:
        symbol_id = super().to_internal_value(data)
        if symbol_id not in get_symbol_ids():
            self.fail("unknown")
        return symbol_id


class SuggestSymbolsSerializer(serializers.Serializer):
    text = TextField(max_length=QUERY_MAX_LENGTH, allow_blank=True)


class SymbolSuggestionsSerializer(serializers.Serializer):
    symbol_ids = serializers.ListField(child=serializers.CharField())
