import uuid
from typing import TypedDict

from django.db import models

from apps.accounts.models import Caregiver
from apps.images.models import Image
from apps.learners.models import Learner

TITLE_MAX_LENGTH = 40
SITUATION_MIN_LENGTH = 5
SITUATION_MAX_LENGTH = 300
REWARD_TEXT_MAX_LENGTH = 40
CARD_TEXT_MAX_LENGTH = 30
MAX_CARDS_PER_ROUTINE = 20


class Reward(TypedDict):
    text: str
    symbol_id: str | None
    image_id: uuid.UUID | None


class Routine(models.Model):
    class Status(models.TextChoices):
        DRAFT = "draft"
        APPROVED = "approved"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="routines")
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    situation_text = models.CharField(max_length=SITUATION_MAX_LENGTH, blank=True)
    reward_text = models.CharField(max_length=REWARD_TEXT_MAX_LENGTH, blank=True)
    reward_symbol_id = models.CharField(null=True)
    reward_image = models.ForeignKey(Image, null=True, on_delete=models.RESTRICT, related_name="reward_routines")
    status = models.CharField(choices=Status, default=Status.DRAFT)
    version = models.PositiveIntegerField(default=1)
    is_archived = models.BooleanField(default=False)
    approved_by = models.ForeignKey(Caregiver, null=True, on_delete=models.SET_NULL, related_name="+")
    approved_at = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(auto_now=True)

    @property
    def reward(self) -> Reward:
        return {"text": self.reward_text, "symbol_id": self.reward_symbol_id, "image_id": self.reward_image_id}

    @reward.setter
    def reward(self, reward: Reward) -> None:
        self.reward_text = reward["text"]
        self.reward_symbol_id = reward["symbol_id"]
        self.reward_image_id = reward["image_id"]

    @property
    def is_waiting_for_review(self) -> bool:
        return self.status == self.Status.DRAFT or any(card.status == Card.Status.PENDING for card in self.cards.all())

    def get_image_ids(self) -> set[uuid.UUID]:
        image_ids = [self.reward_image_id, *(card.image_id for card in self.cards.all())]
        return {image_id for image_id in image_ids if image_id}


class Card(models.Model):
    class Source(models.TextChoices):
        AI = "ai"
        MANUAL = "manual"

    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    routine = models.ForeignKey(Routine, on_delete=models.CASCADE, related_name="cards", db_index=False)
    order = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=CARD_TEXT_MAX_LENGTH)
    # Also the fallback when image is set but fails to load.
    symbol_id = models.CharField()
    image = models.ForeignKey(Image, null=True, on_delete=models.RESTRICT, related_name="cards")
    source = models.CharField(choices=Source)
    status = models.CharField(choices=Status, default=Status.PENDING)

    class Meta:
        ordering = ("order",)
        constraints = (models.UniqueConstraint(fields=("routine", "order"), name="unique_card_order"),)
