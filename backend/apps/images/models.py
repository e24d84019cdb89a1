import uuid

from django.db import models

from apps.learners.models import Learner


class Image(models.Model):
    """A photo for a card or reward. Deleting the row deletes the file (see receivers.py)."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    learner = models.ForeignKey(Learner, on_delete=models.CASCADE, related_name="images")
    file = models.FileField(upload_to="images")
    created_at = models.DateTimeField(auto_now_add=True)
