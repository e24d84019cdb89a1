from uuid import UUID

from rest_framework.request import Request

from apps.accounts.authentication import get_caregiver
from apps.core.errors import NotFoundError
from apps.images.models import Image
from apps.learners.authentication import get_device_link


def get_accessible_image(request: Request, image_id: UUID) -> Image:
    """A member reads all of a learner's photos; the linked phone reads only those in an approved snapshot."""
    if device_link := get_device_link(request):
        images = Image.objects.filter(learner_id=device_link.learner_id, snapshots__isnull=False)
    else:
        images = Image.objects.filter(learner__memberships__user=get_caregiver(request))
    image = images.filter(id=image_id).first()
    if image is None:
        raise NotFoundError
    return image
