"""Adding generated cards to a routine.

A StepMaker can block for its whole timeout, so it is called outside any transaction, and each precondition is
checked again under the lock.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction

from apps.accounts.models import Caregiver
from apps.core.database import release_database_connection
from apps.core.errors import (
    InvalidStateError,
    LimitExceededError,
    NotFoundError,
    StepGenerationFailedError,
    VersionConflictError,
)
from apps.core.rate_limits import RateLimit
from apps.routines.models import MAX_CARDS_PER_ROUTINE, Card, Routine
from apps.routines.services import lock_routine, save_next_version, validate_not_archived
from apps.step_generation.step_maker import Step, StepGenerationError, StepMaker, get_step_maker

GENERATIONS_PER_USER = RateLimit(
    name="generations_per_user",
    limit=60,
    window=timedelta(hours=1),
    message="You can make steps up to {limit} times an hour.",
)


def generate_steps(*, routine: Routine, requested_by: Caregiver) -> Routine:
    """Fill an empty draft with pending cards. A routine that has cards is returned unchanged."""
    if routine.cards.exists():
        return routine
    validate_not_archived(routine)
    situation = routine.situation_text
    if not situation:
        raise InvalidStateError("Describe what needs doing first, or add cards yourself.")

    with _use_step_maker(requested_by) as step_maker:
        steps = step_maker.make_steps(situation=situation)

    with transaction.atomic():
        routine = lock_routine(routine.id)
        if routine.situation_text != situation:
            raise VersionConflictError
        if not routine.cards.exists():
            _append_pending_cards(routine, {uuid4(): step for step in steps})
    return routine


def suggest_step(*, routine: Routine, requested_by: Caregiver, card_id: UUID, card_texts: Sequence[str]) -> Routine:
    """Append one pending card. A repeated card_id returns the routine unchanged."""
    if routine.cards.filter(id=card_id).exists():
        return routine
    _validate_can_append(routine)

    with _use_step_maker(requested_by) as step_maker:
        step = step_maker.suggest_step(situation=routine.situation_text, existing_texts=card_texts)

    with transaction.atomic():
        routine = lock_routine(routine.id)
        existing_card = Card.objects.filter(id=card_id).first()
        if existing_card is None:
            _append_pending_cards(routine, {card_id: step})
        elif existing_card.routine_id != routine.id:
            raise NotFoundError
    return routine


@contextmanager
def _use_step_maker(requested_by: Caregiver) -> Iterator[StepMaker]:
    """Count one generation against the rate limit, and map StepGenerationError to the API's 502."""
    GENERATIONS_PER_USER.record_attempt(requested_by.id)
    release_database_connection()
    try:
        yield get_step_maker()
    except StepGenerationError as error:
        raise StepGenerationFailedError(reason=error.reason) from error


def _validate_can_append(routine: Routine) -> None:
    validate_not_archived(routine)
    if routine.cards.count() >= MAX_CARDS_PER_ROUTINE:
        raise LimitExceededError(f"A routine can have up to {MAX_CARDS_PER_ROUTINE} cards.")


def _append_pending_cards(routine: Routine, steps_by_card_id: dict[UUID, Step]) -> None:
    _validate_can_append(routine)
    Card.objects.bulk_create(
        Card(id=card_id, routine=routine, order=index, text=step.text, symbol_id=step.symbol_id, source=Card.Source.AI)
        for index, (card_id, step) in enumerate(steps_by_card_id.items(), start=routine.cards.count())
    )
    save_next_version(routine)
