from dataclasses import dataclass

from django.db.models import Q

from apps.learners.models import Learner
from apps.schedules.cursors import Cursor
from apps.schedules.models import PastRoutine
from apps.schedules.services.repeats import materialize_window

PAGE_SIZE = 20


@dataclass(frozen=True)
class PastRoutinePage:
    results: list[PastRoutine]
    next_cursor: Cursor | None


def get_history_page(learner: Learner, cursor: Cursor | None) -> PastRoutinePage:
    materialize_window([learner])
    past_routines = learner.past_routines.select_related("snapshot").order_by("-last_date", "-snapshot_id")
    if cursor:
        past_routines = past_routines.filter(
            Q(last_date__lt=cursor.date) | Q(last_date=cursor.date, snapshot__id__lt=cursor.sequence_number)
        )

    rows = list(past_routines[: PAGE_SIZE + 1])
    results = rows[:PAGE_SIZE]
    has_next_page = len(rows) > PAGE_SIZE
    return PastRoutinePage(results, Cursor(results[-1].last_date, results[-1].snapshot_id) if has_next_page else None)
