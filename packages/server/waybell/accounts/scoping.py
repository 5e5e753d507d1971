"""Restricts API requests to one organization of which the user is a member."""

from typing import Any, TypeVar, cast
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.utils import timezone
from rest_framework.exceptions import ValidationError
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request

from waybell.accounts.errors import AccessRemovedError
from waybell.accounts.models import Membership, Organization, OrganizationScopedModel, User

ORGANIZATION_HEADER = "X-Organization-Id"

ModelT = TypeVar("ModelT", bound=OrganizationScopedModel)
OtherModelT = TypeVar("OtherModelT", bound=OrganizationScopedModel)


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed authentication."""
    return cast(User, request.user)


def get_requested_organization_id(request: Request) -> UUID | None:
    """Return the organization named by the header, otherwise the user's active one. Membership is not checked."""
    header_value = request.headers.get(ORGANIZATION_HEADER)
    if not header_value:
        return get_request_user(request).active_organization_id
    try:
        return UUID(header_value)
    except ValueError as error:
        raise ValidationError({ORGANIZATION_HEADER: "Must be a UUID."}) from error


def find_membership(user: User, organization_id: UUID | None) -> Membership | None:
    """Return the user's membership in the organization, or their oldest membership if organization_id is None."""
    memberships = user.memberships.select_related("organization").order_by("created_at")
    if organization_id is not None:
        memberships = memberships.filter(organization_id=organization_id)
    return memberships.first()


def get_membership(user: User, organization_id: UUID | None) -> Membership:
    membership = find_membership(user, organization_id)
    if membership is None:
        raise AccessRemovedError
    return membership


class OrganizationScopedView(GenericAPIView[ModelT]):
    """Base of every view of an organization's records. The organization's time zone is current during the request."""

    permission_classes = (IsAuthenticated,)
    membership: Membership

    @property
    def organization(self) -> Organization:
        return self.membership.organization

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with timezone.override(None):
            return super().dispatch(request, *args, **kwargs)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.membership = get_membership(get_request_user(request), get_requested_organization_id(request))
        timezone.activate(self.organization.zone)

    def get_queryset(self) -> QuerySet[ModelT]:
        queryset = super().get_queryset()
        # Schema generation has no request.
        return queryset.none() if getattr(self, "swagger_fake_view", False) else self.scope_queryset(queryset)

    def scope_queryset(self, queryset: QuerySet[OtherModelT]) -> QuerySet[OtherModelT]:
        return queryset.filter(organization=self.organization)
