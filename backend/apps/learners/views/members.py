from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_caregiver
from apps.core.views import get_client_address, validate_input
from apps.learners.access import get_accessible_learner
from apps.learners.selectors import list_members
from apps.learners.serializers import (
    IssueCodeSerializer,
    IssuedCodeSerializer,
    JoinByCodeSerializer,
    LearnerSerializer,
    MemberSerializer,
)
from apps.learners.services.members import create_invite, join_by_code, remove_member
from apps.learners.views.learners import build_learner_response


@extend_schema(tags=["Members"])
class MemberListView(APIView):
    @extend_schema(operation_id="listMembers", responses=MemberSerializer(many=True))
    def get(self, request: Request, pk: UUID) -> Response:
        memberships = list_members(learner=get_accessible_learner(request, pk))
        return Response(MemberSerializer(memberships, many=True).data)


@extend_schema(tags=["Members"])
class MemberView(APIView):
    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, pk: UUID, user_id: UUID) -> Response:
        remove_member(user=get_caregiver(request), learner_id=pk, member_user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)


@extend_schema(tags=["Members"])
class CreateInviteView(APIView):
    @extend_schema(operation_id="createInvite", request=IssueCodeSerializer, responses=IssuedCodeSerializer)
    def post(self, request: Request) -> Response:
        issued_code = create_invite(user=get_caregiver(request), **validate_input(IssueCodeSerializer, request.data))
        return Response(IssuedCodeSerializer(issued_code).data)


@extend_schema(tags=["Members"])
class JoinByCodeView(APIView):
    @extend_schema(operation_id="joinByCode", request=JoinByCodeSerializer, responses=LearnerSerializer)
    def post(self, request: Request) -> Response:
        learner = join_by_code(
            user=get_caregiver(request),
            **validate_input(JoinByCodeSerializer, request.data),
            client_address=get_client_address(request),
        )
        return build_learner_response(request, learner.id)
