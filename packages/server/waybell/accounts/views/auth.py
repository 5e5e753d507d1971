from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from waybell.accounts.credentials import verify_credentials
from waybell.accounts.scoping import find_membership
from waybell.accounts.serializers import LoginSerializer, RefreshTokenSerializer, TokenPairSerializer
from waybell.accounts.tokens import create_login_session, refresh_login_session, revoke_login_session


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)


class LoginView(PublicView):
    @extend_schema(request=LoginSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        serializer = LoginSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = verify_credentials(**serializer.validated_data)
        membership = find_membership(user, user.active_organization_id) or find_membership(user, None)
        user.active_organization = membership.organization if membership else None
        user.save(update_fields=["active_organization"])
        return Response(TokenPairSerializer(create_login_session(user=user)).data)


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        serializer = RefreshTokenSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(TokenPairSerializer(refresh_login_session(**serializer.validated_data)).data)


class LogoutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        serializer = RefreshTokenSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        revoke_login_session(**serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
