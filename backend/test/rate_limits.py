from apps.core.models import RateLimitCounter


def exhaust_rate_limit(rate_limit, key):
    """Fill the counter of `key`, which must be the test's first counter."""
    rate_limit.record_attempt(key)
    assert RateLimitCounter.objects.update(count=rate_limit.limit) == 1
