from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import IsAuthenticated
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from waybell.accounts.models import User
from waybell.accounts.photos import replace_profile_photo
from waybell.accounts.scoping import find_membership, get_membership, get_request_user, get_requested_organization_id
from waybell.accounts.serializers import MeSerializer, MeUpdateSerializer, PhotoUploadSerializer, Profile
from waybell.core.renderers import OrjsonRenderer


class MeView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return _build_profile_response(request, get_request_user(request), get_requested_organization_id(request))

    @extend_schema(request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        organization_id = get_requested_organization_id(request)
        serializer = MeUpdateSerializer(user, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        if "active_organization_id" in serializer.validated_data:
            organization_id = get_membership(user, serializer.validated_data["active_organization_id"]).organization_id
        return _build_profile_response(request, serializer.save(), organization_id)


class PhotoView(APIView):
    permission_classes = (IsAuthenticated,)
    parser_classes = (MultiPartParser,)

    def perform_content_negotiation(self, request: Request, force: bool = False) -> tuple[BaseRenderer, str]:
        # Image loaders accept only image types, which would otherwise be refused with 406.
        return OrjsonRenderer(), OrjsonRenderer.media_type

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> HttpResponse:
        photo = get_request_user(request).photo
        if not photo:
            raise NotFound("The user has no photo.")
        with photo.open("rb") as file:
            return HttpResponse(file.read(), content_type="image/jpeg")

    @extend_schema(request=PhotoUploadSerializer, responses=MeSerializer)
    def post(self, request: Request) -> Response:
        organization_id = get_requested_organization_id(request)
        serializer = PhotoUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = replace_profile_photo(user=get_request_user(request), upload=serializer.validated_data["photo"])
        return _build_profile_response(request, user, organization_id)


def _build_profile_response(request: Request, user: User, organization_id: UUID | None) -> Response:
    membership = find_membership(user, organization_id)
    profile = Profile(
        user=user,
        active_organization_id=membership.organization_id if membership else None,
        role=membership.role if membership else None,
    )
    return Response(MeSerializer(profile, context={"request": request}).data)
