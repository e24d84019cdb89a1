from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from apps.core.body_limits import MEGABYTE, BodyLimit
from apps.core.errors import NotFoundError, PayloadTooLargeError
from apps.images.models import Image
from apps.images.processing import normalize_photo
from apps.learners.changes import lock_learner
from apps.learners.models import Learner

MAX_PHOTO_BYTES = 10 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 4096
PHOTO_BODY_LIMIT = BodyLimit(
    max_bytes=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    message=f"A photo can be at most {MAX_PHOTO_BYTES // MEGABYTE} MB.",
)


def upload_image(*, learner: Learner, image_id: UUID, file: "UploadedFile[bytes]") -> Image:
    """Store the photo. Repeating `image_id` returns the existing image, whose content never changes."""
    if len(file) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(PHOTO_BODY_LIMIT.message)
    content = ContentFile(normalize_photo(file), name=f"{image_id}.jpg")
    with transaction.atomic():
        # Without the lock, a concurrent retry or learner deletion would leave a file with no row.
        lock_learner(learner.id)
        image, _ = Image.objects.get_or_create(id=image_id, defaults={"learner": learner, "file": content})
    if image.learner_id != learner.id:
        raise NotFoundError
    return image
