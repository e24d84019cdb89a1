from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.views import validate_input
from apps.images.selectors import get_accessible_image
from apps.images.serializers import UploadedImageSerializer, UploadImageSerializer
from apps.images.services import upload_image
from apps.learners.access import get_accessible_learner
from apps.learners.permissions import IsCaregiverOrLinkedDevice

CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}


@extend_schema(tags=["Images"])
class UploadImageView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(operation_id="uploadImage", request=UploadImageSerializer, responses={201: UploadedImageSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(UploadImageSerializer, request.data)
        learner = get_accessible_learner(request, values["learner_id"])
        image = upload_image(learner=learner, image_id=values["id"], file=values["file"])
        return Response(UploadedImageSerializer(image).data, status=HTTPStatus.CREATED)


@extend_schema(tags=["Images"])
class ImageView(APIView):
    permission_classes = (IsCaregiverOrLinkedDevice,)

    @extend_schema(operation_id="getImage", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        # Not FileResponse: under ASGI, Django buffers a synchronous stream anyway, and warns about it.
        with get_accessible_image(request, pk).file.open("rb") as file:
            return HttpResponse(file.read(), content_type="image/jpeg", headers=CACHE_HEADERS)
