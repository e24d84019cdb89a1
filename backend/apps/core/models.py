from django.db import models


class RateLimitCounter(models.Model):
    key_digest = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
