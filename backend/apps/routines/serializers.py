from typing import Any

from rest_framework import serializers

from apps.core.fields import TextField
from apps.routines.models import (
    CARD_TEXT_MAX_LENGTH,
    MAX_CARDS_PER_ROUTINE,
    REWARD_TEXT_MAX_LENGTH,
    SITUATION_MAX_LENGTH,
    SITUATION_MIN_LENGTH,
    TITLE_MAX_LENGTH,
    Card,
    Routine,
)
from apps.symbols.serializers import SymbolIdField


class RewardInputSerializer(serializers.Serializer):
    text = TextField(max_length=REWARD_TEXT_MAX_LENGTH, allow_blank=True)
    symbol_id = SymbolIdField(allow_null=True, default=None)
    image_id = serializers.UUIDField(allow_null=True, default=None)


class CardInputSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    text = TextField(max_length=CARD_TEXT_MAX_LENGTH)
    symbol_id = SymbolIdField()
    image_id = serializers.UUIDField(allow_null=True, default=None)


class CreateRoutineSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="routine_id")
    learner_id = serializers.UUIDField()
    title = TextField(max_length=TITLE_MAX_LENGTH)
    situation_text = TextField(max_length=SITUATION_MAX_LENGTH, allow_blank=True)
    reward = RewardInputSerializer()

    def validate_situation_text(self, situation_text: str) -> str:
        # Not min_length, which would make the OpenAPI schema forbid the empty text.
        if 0 < len(situation_text) < SITUATION_MIN_LENGTH:
            self.fields["situation_text"].fail("min_length", min_length=SITUATION_MIN_LENGTH)
        return situation_text


class SaveRoutineSerializer(serializers.Serializer):
    expected_version = serializers.IntegerField()
    title = TextField(max_length=TITLE_MAX_LENGTH)
    reward = RewardInputSerializer()
    cards = serializers.ListField(
        child=CardInputSerializer(),
        min_length=1,
        max_length=MAX_CARDS_PER_ROUTINE,
        error_messages={
            "min_length": "Add at least one card.",
            "max_length": "A routine can have up to {max_length} cards.",
        },
    )

    def validate_cards(self, cards: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({card["id"] for card in cards}) < len(cards):
            raise serializers.ValidationError("The same card is in the list twice.")
        return cards


class ApproveRoutineSerializer(serializers.Serializer):
    expected_version = serializers.IntegerField()


class SuggestStepSerializer(serializers.Serializer):
    card_id = serializers.UUIDField()
    # The editor's unsaved texts, which can still be empty or too long for a card.
    card_texts = serializers.ListField(
        child=TextField(max_length=SITUATION_MAX_LENGTH, allow_blank=True), max_length=MAX_CARDS_PER_ROUTINE
    )


class RewardSerializer(serializers.Serializer):
    text = serializers.CharField()
    symbol_id = serializers.CharField(allow_null=True)
    image_id = serializers.UUIDField(allow_null=True)


class CardSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    symbol_id = serializers.CharField()
    image_id = serializers.UUIDField(allow_null=True)
    # The serializer metaclass removes declared fields from the class, so this does not shadow Field.source.
    source = serializers.ChoiceField(Card.Source.choices)  # type: ignore[assignment]
    status = serializers.ChoiceField(Card.Status.choices)


class RoutineSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    learner_id = serializers.UUIDField()
    title = serializers.CharField()
    situation_text = serializers.CharField()
    reward = RewardSerializer()
    status = serializers.ChoiceField(Routine.Status.choices)
    is_waiting_for_review = serializers.BooleanField()
    is_archived = serializers.BooleanField()
    version = serializers.IntegerField()
    approved_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()
    cards = CardSerializer(many=True)
