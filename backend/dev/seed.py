"""Sample accounts, learners and history, created through the same services as real data."""

import hashlib
import secrets
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

import time_machine
from django.contrib.auth.hashers import make_password
from django.db import transaction

from apps.accounts.models import Caregiver
from apps.learners.models import Learner, Role
from apps.learners.services.learners import create_learner, create_membership, update_learner
from apps.notifications.models import Notification
from apps.routines.models import Reward, Routine
from apps.routines.services import approve_routine, create_routine, save_routine
from apps.schedules.services.completions import CompletionInput, record_completions
from apps.schedules.services.repeats import materialize_window
from apps.schedules.services.scheduling import schedule_routine
from apps.symbols.catalog import load_symbols
from dev.sample_routines import AFTER_SCHOOL, BEDTIME, GOOD_MORNING, MAKE_BREAKFAST, TIDY_UP, SampleRoutine

OWNER_EMAIL = "caregiver@pictostep.test"
CO_CAREGIVER_EMAIL = "teacher@pictostep.test"
PASSWORD = "pictostep-dev"
PIN = "1234"
HISTORY_DAY_COUNT = 30
FINISH_PROBABILITY = 0.7


@transaction.atomic
def create_sample_data(*, time_zone: str) -> None:
    owner = _get_or_create_caregiver(email=OWNER_EMAIL, display_name="Sam")
    bean = create_learner_with_pin(owner=owner, nickname="Bean", avatar="fox", time_zone=time_zone)
    comet = create_learner_with_pin(owner=owner, nickname="Comet", avatar="rocket", time_zone=time_zone)
    co_caregiver = _get_or_create_caregiver(email=CO_CAREGIVER_EMAIL, display_name="Ms. Rivera")
    create_membership(user=co_caregiver, learner=bean, role=Role.CO)

    _create_history(bean, [GOOD_MORNING, BEDTIME])
    _create_history(comet, [MAKE_BREAKFAST, AFTER_SCHOOL])
    _schedule_today(_create_draft(bean, TIDY_UP), TIDY_UP)
    Notification.objects.filter(membership__learner__owner=owner).delete()


def _get_or_create_caregiver(*, email: str, display_name: str) -> Caregiver:
    defaults = {"display_name": display_name, "password": make_password(PASSWORD), "is_email_verified": True}
    return Caregiver.objects.get_or_create(email=email, defaults=defaults)[0]


def create_learner_with_pin(*, owner: Caregiver, nickname: str, avatar: str, time_zone: str) -> Learner:
    learner = create_learner(owner=owner, learner_id=uuid4(), nickname=nickname, avatar=avatar, time_zone=time_zone)
    # Must match frontend/utils/pin.ts.
    salt = secrets.token_hex(16)
    digest = hashlib.sha256(f"{salt}{PIN}".encode()).hexdigest()
    update_learner(user=owner, learner_id=learner.id, changes={"pin_hash": f"sha256${salt}${digest}"})
    return learner


def create_repeating_routines(
    learner: Learner, samples: Sequence[SampleRoutine], *, day_count: int
) -> dict[SampleRoutine, Routine]:
    """Create approved routines that have repeated since `day_count` days ago, with no card checked."""
    routines = {sample: _create_draft(learner, sample) for sample in samples}
    with time_machine.travel(-timedelta(days=day_count)):
        for sample, routine in routines.items():
            approve_routine(routine_id=routine.id, approved_by=learner.owner, expected_version=routine.version)
            _schedule_today(routine, sample, repeat_days=sample.repeat_days)
    materialize_window([learner])
    return routines


def _create_history(learner: Learner, samples: Sequence[SampleRoutine]) -> None:
    for sample, routine in create_repeating_routines(learner, samples, day_count=HISTORY_DAY_COUNT).items():
        # A weekday routine is also added on a weekend, so that today always shows every sample.
        if learner.get_today().isoweekday() not in sample.repeat_days:
            _schedule_today(routine, sample)
        record_completions(
            learner_id=learner.id, items_by_index=dict(enumerate(_generate_completions(routine, sample)))
        )


def _create_draft(learner: Learner, sample: SampleRoutine) -> Routine:
    labels = {symbol.id: symbol.label for symbol in load_symbols()}
    reward = Reward(text=sample.reward_text, symbol_id=sample.reward_symbol_id, image_id=None)
    routine = create_routine(
        routine_id=uuid4(),
        learner_id=learner.id,
        title=sample.title,
        situation_text=sample.situation_text,
        reward=reward,
    )
    return save_routine(
        routine_id=routine.id,
        expected_version=routine.version,
        title=sample.title,
        reward=reward,
        cards=[
            {"id": uuid4(), "text": labels[symbol_id], "symbol_id": symbol_id, "image_id": None}
            for symbol_id in sample.symbol_ids
        ],
    )


def _schedule_today(routine: Routine, sample: SampleRoutine, *, repeat_days: Sequence[int] = ()) -> None:
    schedule_routine(
        entry_id=uuid4(),
        routine_id=routine.id,
        entry_date=routine.learner.get_today(),
        start_time=sample.start_time,
        repeat_days=repeat_days,
    )


def _generate_completions(routine: Routine, sample: SampleRoutine) -> Iterator[CompletionInput]:
    random = Random(sample.title)
    cards = list(routine.cards.all())
    today = routine.learner.get_today()
    for entry in routine.entries.filter(date__lte=today).order_by("date"):
        is_finished = random.random() < FINISH_PROBABILITY or entry.date == today - timedelta(days=1)
        past_done_count = len(cards) if is_finished else random.randrange(len(cards))
        done_count = sample.done_count_today if entry.date == today else past_done_count
        checked_at = datetime.combine(entry.date, sample.start_time, ZoneInfo(routine.learner.time_zone))
        for card in cards[:done_count]:
            checked_at += timedelta(seconds=random.randint(60, 300))
            yield {
                "id": uuid4(),
                "scheduled_id": entry.id,
                "card_id": card.id,
                "checked_at": checked_at,
                "undone": False,
            }
