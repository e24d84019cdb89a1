"""What invite codes and pairing codes share. Each function needs an open transaction."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar

from django.db.models import Q
from django.utils import timezone

from apps.core.credentials import generate_code, hash_code
from apps.core.errors import CodeExpiredError
from apps.core.rate_limits import RateLimit
from apps.learners.models import DeviceLink, Invite, Learner, Membership

AccessCodeT = TypeVar("AccessCodeT", Invite, DeviceLink)

WRONG_CODES_PER_CLIENT = RateLimit(
    name="wrong_codes_per_client",
    limit=50,
    window=timedelta(minutes=15),
    message="A wrong code was entered {limit} times on this network.",
)


@dataclass(frozen=True, kw_only=True)
class IssuedCode:
    code: str
    expires_at: datetime
    expires_in_seconds: int


def issue_code(model: type[AccessCodeT], *, membership: Membership, length: int, lifetime: timedelta) -> IssuedCode:
    now = timezone.now()
    model.objects.filter(model.IS_UNUSED, learner=membership.learner, expires_at__lte=now).delete()
    values = {"learner": membership.learner, "created_by_id": membership.user_id, "expires_at": now + lifetime}
    is_created = False
    # A short code can collide with an earlier one.
    while not is_created:
        code = generate_code(length)
        _, is_created = model.objects.get_or_create(code_digest=hash_code(code), defaults=values)
    return IssuedCode(code=code, expires_at=now + lifetime, expires_in_seconds=int(lifetime.total_seconds()))


def lock_code(model: type[AccessCodeT], *, code: str, is_retry: Q) -> AccessCodeT:
    """Lock the learner of `code`, then the code. An unknown, used or expired one raises CodeExpiredError.

    A used code that matches `is_retry` is returned, because its user may not have received the response.
    """
    codes = model.objects.filter(model.IS_UNUSED | is_retry, code_digest=hash_code(code), expires_at__gt=timezone.now())
    learner = Learner.objects.select_for_update(no_key=True).filter(id__in=codes.values("learner_id")).first()
    # Read after the learner lock is granted, so that a concurrent use of the code is visible.
    access_code = codes.select_for_update().first()
    if learner is None or access_code is None:
        raise CodeExpiredError
    access_code.learner = learner
    return access_code


def revoke_open_codes(*, membership: Membership) -> None:
    """Delete the unused invite and pairing codes that this member created for this learner."""
    for model in (Invite, DeviceLink):
        model.objects.filter(
            model.IS_UNUSED, learner_id=membership.learner_id, created_by_id=membership.user_id
        ).delete()
