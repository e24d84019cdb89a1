"""Fixed-window rate limits, counted in the database so that they hold across processes and restarts.

Call them outside transaction.atomic(): a rollback would undo the count.
"""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.timesince import timeuntil

from apps.core.credentials import hash_code
from apps.core.errors import RateLimitedError
from apps.core.models import RateLimitCounter


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    """`message` names the limit; "{limit}" in it is replaced, and the remaining time is appended."""

    name: str
    limit: int
    window: timedelta
    message: str

    def record_attempt(self, key: object) -> None:
        """Count one attempt for `key`, or raise RateLimitedError if its window already holds `limit`."""
        now = timezone.now()
        counters = RateLimitCounter.objects
        counters.filter(expires_at__lte=now).delete()
        counter, _ = counters.get_or_create(pk=self._hash_key(key), defaults={"expires_at": now + self.window})
        if not counters.filter(pk=counter.pk, count__lt=self.limit).update(count=F("count") + 1):
            remaining_minutes = math.ceil((counter.expires_at - now) / timedelta(minutes=1))
            remaining_time = timeuntil(now + timedelta(minutes=remaining_minutes), now).replace("\xa0", " ")
            raise RateLimitedError(f"{self.message.format(limit=self.limit)} Try again in {remaining_time}.")

    @contextmanager
    def count_failure(self, key: object) -> Iterator[None]:
        """Count the block only if it raises.

        The attempt is recorded first and refunded on success, so parallel guesses cannot exceed `limit`.
        """
        self.record_attempt(key)
        yield
        RateLimitCounter.objects.filter(pk=self._hash_key(key), count__gt=0).update(count=F("count") - 1)

    def reset_count(self, key: object) -> None:
        RateLimitCounter.objects.filter(pk=self._hash_key(key)).delete()

    def _hash_key(self, key: object) -> str:
        return hash_code(f"{self.name}:{key}")
