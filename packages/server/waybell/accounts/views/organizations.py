from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from waybell.accounts.errors import AdminRequiredError
from waybell.accounts.models import Membership, Role
from waybell.accounts.scoping import OrganizationScopedView, get_request_user
from waybell.accounts.serializers import OrganizationSerializer, OrganizationUpdateSerializer


class OrganizationView(OrganizationScopedView[Membership]):
    @extend_schema(responses=OrganizationSerializer)
    def get(self, request: Request) -> Response:
        return Response(OrganizationSerializer(self.membership).data)

    @extend_schema(request=OrganizationUpdateSerializer, responses=OrganizationSerializer)
    def patch(self, request: Request) -> Response:
        if self.membership.role != Role.ADMIN:
            raise AdminRequiredError
        serializer = OrganizationUpdateSerializer(self.organization, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        serializer.save()
        return Response(OrganizationSerializer(self.membership).data)


class OrganizationListView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(responses=OrganizationSerializer(many=True))
    def get(self, request: Request) -> Response:
        memberships = get_request_user(request).memberships.select_related("organization")
        return Response(OrganizationSerializer.serialize_many(memberships.order_by("organization__name")))
