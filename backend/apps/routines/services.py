"""Creating, editing, approving and archiving routines."""

from collections.abc import Iterable, Sequence
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import Caregiver
from apps.core.errors import InvalidStateError, LimitExceededError, NotFoundError, VersionConflictError
from apps.images.models import Image
from apps.learners.changes import EventType, lock_learner, publish_learner_change
from apps.learners.models import Learner
from apps.routines.models import Card, Reward, Routine
from apps.routines.signals import routine_archived, routine_edited

MAX_ACTIVE_ROUTINES = 500


class CardInput(TypedDict):
    id: UUID
    text: str
    symbol_id: str
    image_id: UUID | None


@transaction.atomic
def create_routine(*, routine_id: UUID, learner_id: UUID, title: str, situation_text: str, reward: Reward) -> Routine:
    """Create a draft. A repeated routine_id updates the draft until it has cards."""
    learner = lock_learner(learner_id)
    routine = Routine.objects.filter(id=routine_id).first()
    if routine is None:
        _validate_routine_limit(learner)
        routine = Routine(id=routine_id, version=0)
    elif routine.learner_id != learner.id:
        raise NotFoundError
    elif routine.is_archived or routine.cards.exists():
        return routine

    _validate_image_ids(learner, [reward["image_id"]])
    routine.learner = learner
    routine.title = title
    routine.situation_text = situation_text
    routine.reward = reward
    save_next_version(routine)
    return routine


@transaction.atomic
def save_routine(
    *, routine_id: UUID, expected_version: int, title: str, reward: Reward, cards: Sequence[CardInput]
) -> Routine:
    routine = lock_routine(routine_id)
    validate_not_archived(routine)
    if routine.version != expected_version:
        raise VersionConflictError
    _validate_image_ids(routine.learner, [reward["image_id"], *(card["image_id"] for card in cards)])

    previous_image_ids = routine.get_image_ids()
    routine.title = title
    routine.reward = reward
    _replace_cards(routine, cards)
    save_next_version(routine)
    routine_edited.send(Routine, routine=routine, previous_image_ids=previous_image_ids)
    return routine


@transaction.atomic
def approve_routine(*, routine_id: UUID, approved_by: Caregiver, expected_version: int) -> Routine:
    routine = lock_routine(routine_id)
    validate_not_archived(routine)
    is_retry = routine.version == expected_version + 1 and routine.approved_by_id == approved_by.id
    if is_retry and not routine.is_waiting_for_review:
        return routine
    if routine.version != expected_version:
        raise VersionConflictError
    if not routine.cards.exists():
        raise InvalidStateError("Add at least one card before you approve.")

    routine.cards.update(status=Card.Status.APPROVED)
    routine.status = Routine.Status.APPROVED
    routine.approved_by = approved_by
    routine.approved_at = timezone.now()
    save_next_version(routine, event_type=EventType.ROUTINE_APPROVED)
    routine_edited.send(Routine, routine=routine, previous_image_ids=set())
    return routine


@transaction.atomic
def archive_routine(*, routine_id: UUID) -> None:
    routine = lock_routine(routine_id)
    if routine.is_archived:
        return
    routine.is_archived = True
    save_next_version(routine, event_type=EventType.SCHEDULE_CHANGED)
    routine_archived.send(Routine, routine=routine)


@transaction.atomic
def restore_routine(*, routine_id: UUID) -> None:
    routine = lock_routine(routine_id)
    _validate_routine_limit(routine.learner)
    routine.is_archived = False
    save_next_version(routine)


def lock_routine(routine_id: UUID) -> Routine:
    """Lock the routine's learner, then read the routine."""
    learner = lock_learner(get_object_or_404(Routine, id=routine_id).learner_id)
    return learner.routines.get(id=routine_id)


def save_next_version(routine: Routine, *, event_type: EventType = EventType.LEARNER_CHANGED) -> None:
    routine.version += 1
    routine.save()
    publish_learner_change(learner=routine.learner, event_type=event_type)


def validate_not_archived(routine: Routine) -> None:
    if routine.is_archived:
        raise InvalidStateError("This routine was archived, so it can't be changed.")


def _validate_routine_limit(learner: Learner) -> None:
    if learner.routines.filter(is_archived=False).count() >= MAX_ACTIVE_ROUTINES:
        raise LimitExceededError(f"A learner can have up to {MAX_ACTIVE_ROUTINES} routines. Archive one first.")


def _validate_image_ids(learner: Learner, image_ids: Iterable[UUID | None]) -> None:
    distinct_ids = {image_id for image_id in image_ids if image_id}
    if Image.objects.filter(learner=learner, id__in=distinct_ids).count() != len(distinct_ids):
        raise NotFoundError("One of the photos is no longer available. Choose it again.")


def _replace_cards(routine: Routine, cards: Sequence[CardInput]) -> None:
    """Known IDs keep their source and status. New IDs are manual cards, pending only in a draft."""
    if Card.objects.filter(id__in=[card["id"] for card in cards]).exclude(routine=routine).exists():
        raise NotFoundError

    is_approved = routine.status == Routine.Status.APPROVED
    manual_fields = {
        "source": Card.Source.MANUAL,
        "status": Card.Status.APPROVED if is_approved else Card.Status.PENDING,
    }
    stored_fields = {card.id: {"source": card.source, "status": card.status} for card in routine.cards.all()}
    routine.cards.all().delete()
    Card.objects.bulk_create(
        Card(routine=routine, order=index, **card, **stored_fields.get(card["id"], manual_fields))
        for index, card in enumerate(cards)
    )
