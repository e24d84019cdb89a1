"""Snapshot content: the JSON that Learner mode shows, stored in the shape that the API returns."""

from collections.abc import Collection
from typing import TypedDict

from apps.routines.models import Routine


class RewardContent(TypedDict):
    text: str
    symbol_id: str | None
    image_id: str | None


class CardContent(TypedDict):
    id: str
    text: str
    symbol_id: str
    image_id: str | None


class SnapshotContent(TypedDict):
    title: str
    reward: RewardContent
    cards: list[CardContent]


def build_content(routine: Routine) -> SnapshotContent:
    return {
        "title": routine.title,
        "reward": {
            "text": routine.reward_text,
            "symbol_id": routine.reward_symbol_id,
            "image_id": str(routine.reward_image_id) if routine.reward_image_id else None,
        },
        "cards": [
            {
                "id": str(card.id),
                "text": card.text,
                "symbol_id": card.symbol_id,
                "image_id": str(card.image_id) if card.image_id else None,
            }
            for card in routine.cards.all()
        ],
    }


def exclude_cards(content: SnapshotContent, card_ids: Collection[str]) -> SnapshotContent:
    return {**content, "cards": [card for card in content["cards"] if card["id"] not in card_ids]}
