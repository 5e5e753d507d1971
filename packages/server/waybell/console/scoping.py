"""Decides which organization a console request works on, and restricts querysets to it."""

from typing import TypeVar

from django.core.exceptions import ImproperlyConfigured, PermissionDenied
from django.db.models import Model, QuerySet
from django.http import HttpRequest

from waybell.accounts.models import Membership, Organization, OrganizationScopedModel, Role, User
from waybell.alerts.models import AlertSettings
from waybell.fleet.models import RouteStop, VehicleState

ModelT = TypeVar("ModelT", bound=Model)

SESSION_KEY = "console_organization_id"
# Forms post the organization that they were opened in, so a switch in another tab cannot redirect a save.
ORGANIZATION_FIELD_NAME = "organization"
ORGANIZATION_LOOKUPS: dict[type[Model], str] = {
    OrganizationScopedModel: "organization",
    Organization: "pk",
    AlertSettings: "organization",
    VehicleState: "organization",
    RouteStop: "route__organization",
}


def get_administered_organizations(request: HttpRequest) -> list[Organization]:
    if not hasattr(request, "administered_organizations"):
        memberships = Membership.objects.filter(user=request.user.pk, role=Role.ADMIN).select_related("organization")
        organizations = [membership.organization for membership in memberships.order_by("organization__name")]
        setattr(request, "administered_organizations", organizations)  # noqa: B010
    return list(getattr(request, "administered_organizations"))  # noqa: B009


def get_user(request: HttpRequest) -> User:
    if not isinstance(request.user, User):
        raise PermissionDenied
    return request.user


def select_posted_organization(request: HttpRequest) -> None:
    """Make the organization named in the form data current. Raise PermissionDenied if the user is not its admin."""
    posted_id = request.POST.get(ORGANIZATION_FIELD_NAME)
    if posted_id is None:
        return
    if posted_id not in {str(organization.id) for organization in get_administered_organizations(request)}:
        raise PermissionDenied
    request.session[SESSION_KEY] = posted_id


def get_organization(request: HttpRequest) -> Organization:
    """Return the current organization, which is always one that the user administers."""
    organizations = {str(organization.id): organization for organization in get_administered_organizations(request)}
    for organization_id in (request.session.get(SESSION_KEY), get_user(request).active_organization_id, *organizations):
        if str(organization_id) in organizations:
            return organizations[str(organization_id)]
    raise PermissionDenied


def scope_queryset(queryset: QuerySet[ModelT], request: HttpRequest) -> QuerySet[ModelT]:
    """Restrict queryset to the current organization. A model that is not in ORGANIZATION_LOOKUPS is refused."""
    for model, lookup in ORGANIZATION_LOOKUPS.items():
        if issubclass(queryset.model, model):
            return queryset.filter(**{lookup: get_organization(request).pk})
    raise ImproperlyConfigured(f"{queryset.model.__name__} has no entry in ORGANIZATION_LOOKUPS.")


def get_records(model: type[ModelT], request: HttpRequest) -> QuerySet[ModelT]:
    return scope_queryset(model._default_manager.all(), request)
