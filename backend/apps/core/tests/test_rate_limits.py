from contextlib import suppress
from datetime import timedelta

import pytest

from apps.core.errors import RateLimitedError
from apps.core.models import RateLimitCounter
from apps.core.rate_limits import RateLimit
from test.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

RATE_LIMIT = RateLimit(name="example", limit=2, window=timedelta(minutes=10), message="At most {limit} tries.")


def record_failure(key="key"):
    """Return whether the limit let the failing block run."""
    try:
        with suppress(ValueError), RATE_LIMIT.count_failure(key):
            raise ValueError
    except RateLimitedError:
        return False
    return True


def test_each_key_has_its_own_limit():
    assert [record_failure(key) for key in "aaab"] == [True, True, False, True]


def test_success_is_not_counted():
    with RATE_LIMIT.count_failure("key"):
        pass

    assert [record_failure() for _ in range(3)] == [True, True, False]


def test_error_names_the_limit_and_the_remaining_time(advance_clock):
    RATE_LIMIT.record_attempt("key")
    RATE_LIMIT.record_attempt("key")
    advance_clock(timedelta(minutes=9, seconds=30))

    with pytest.raises(RateLimitedError, match=r"^At most 2 tries\. Try again in 1 minute\.$"):
        RATE_LIMIT.record_attempt("key")


def test_expired_counters_of_other_keys_are_deleted(advance_clock):
    RATE_LIMIT.record_attempt("old")
    advance_clock(timedelta(minutes=10))

    RATE_LIMIT.record_attempt("new")

    assert RateLimitCounter.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_cannot_exceed_the_limit():
    assert run_concurrently(*[record_failure] * 6).count(True) == 2
