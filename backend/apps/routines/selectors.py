from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from apps.accounts.authentication import get_caregiver
from apps.learners.models import Learner
from apps.routines.models import Routine


def get_accessible_routine(request: Request, routine_id: UUID) -> Routine:
    return get_object_or_404(Routine, id=routine_id, learner__memberships__user=get_caregiver(request))


def list_routines(learner: Learner) -> QuerySet[Routine]:
    return learner.routines.filter(is_archived=False).order_by("-updated_at").prefetch_related("cards")
