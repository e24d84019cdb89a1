import string
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string

from apps.accounts.models import EmailCode
from apps.core.credentials import hash_code, hash_token
from apps.core.errors import CodeExpiredError
from apps.core.rate_limits import RateLimit

CODE_LENGTH = 6
MAX_FAILED_ATTEMPT_COUNT = 5

EMAILS_PER_RECIPIENT = RateLimit(
    name="emails_per_recipient",
    limit=10,
    window=timedelta(hours=1),
    message="We send at most {limit} emails an hour to one address.",
)
# Each new code allows five more guesses, so the total over all codes needs its own limit.
WRONG_CODES_PER_EMAIL = RateLimit(
    name="wrong_codes_per_email",
    limit=20,
    window=timedelta(days=1),
    message="A wrong code was entered {limit} times.",
)


def issue_email_code(*, email: str, purpose: EmailCode.Purpose, lifetime: timedelta, token: str | None = None) -> str:
    """Return a new code, which replaces the previous one for `email` and `purpose`."""
    EMAILS_PER_RECIPIENT.record_attempt(f"{purpose}:{email}")
    now = timezone.now()
    code = get_random_string(CODE_LENGTH, string.digits)
    EmailCode.objects.filter(expires_at__lte=now).delete()
    EmailCode.objects.update_or_create(
        email=email,
        purpose=purpose,
        defaults={
            "code_digest": hash_code(code),
            "token_digest": hash_token(token) if token else None,
            "failed_attempt_count": 0,
            "expires_at": now + lifetime,
        },
    )
    return code


def consume_email_code(*, email: str, purpose: EmailCode.Purpose, code: str) -> None:
    """Use up `code`, or raise CodeExpiredError. Call it outside a transaction, so that failures stay counted."""
    with WRONG_CODES_PER_EMAIL.count_failure(f"{purpose}:{email}"):
        if not _attempt_email_code(email=email, purpose=purpose, code=code):
            raise CodeExpiredError


@transaction.atomic
def consume_email_token(*, token: str) -> str:
    """Use up a magic link's token, and its code with it. Return the address that it was sent to."""
    email_code = (
        EmailCode.objects.select_for_update()
        .filter(token_digest=hash_token(token), expires_at__gt=timezone.now())
        .first()
    )
    if email_code is None:
        raise CodeExpiredError
    email_code.delete()
    return email_code.email


@transaction.atomic
def _attempt_email_code(*, email: str, purpose: EmailCode.Purpose, code: str) -> bool:
    email_code = (
        EmailCode.objects.select_for_update()
        .filter(email=email, purpose=purpose, expires_at__gt=timezone.now())
        .first()
    )
    if email_code is None or email_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        return False
    if not constant_time_compare(email_code.code_digest, hash_code(code)):
        email_code.failed_attempt_count += 1
        email_code.save(update_fields=["failed_attempt_count"])
        return False
    email_code.delete()
    return True
