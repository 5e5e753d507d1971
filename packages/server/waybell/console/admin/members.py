"""Members. An admin edits memberships only: users are not registered with the site."""

from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.db import transaction
from django.http import HttpRequest
from django.urls import reverse_lazy
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from waybell.accounts.models import Membership, Role
from waybell.alerts.models import AlertType, EmailSubscription, get_default_email_types
from waybell.console.admin.base import Link, ScopedModelAdmin

ROLE_HELP_TEXT = "Members use the app. Admins also use this console."
LAST_ADMIN_MESSAGE = "This is the only admin. Make another member an admin first."


@transaction.atomic
def is_last_admin(membership: Membership) -> bool:
    """Locks the admins' rows until the request's transaction ends, so two admins cannot remove each other at once."""
    admins = Membership.objects.filter(organization=membership.organization_id, role=Role.ADMIN, user__is_active=True)
    return list(admins.select_for_update(of=["self"]).order_by("id").values_list("id", flat=True)) == [membership.id]


def get_email_types(membership: Membership) -> list[str]:
    subscription = getattr(membership, "email_subscription", None)
    return subscription.alert_types if subscription else get_default_email_types(membership.role)


class MembershipForm(forms.ModelForm[Membership]):
    alert_types = forms.MultipleChoiceField(
        label="Alerts by e-mail",
        choices=AlertType.choices,
        required=False,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
        help_text="Every member sees all alerts in the app. E-mail also reaches them while the app is closed.",
    )

    class Meta:
        help_texts = {"role": ROLE_HELP_TEXT}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["alert_types"] = get_email_types(self.instance)

    def clean_role(self) -> str:
        role: str = self.cleaned_data["role"]
        if role != Role.ADMIN and is_last_admin(self.instance):
            raise ValidationError(LAST_ADMIN_MESSAGE)
        return role


@admin.register(Membership)
class MembershipAdmin(ScopedModelAdmin):
    icon = "group"
    delete_label = "Remove"
    deletion_note = "They lose access to this organization at once, also in an app that is open. Their account remains."
    list_links = [Link("Invite someone", "person_add", reverse_lazy("admin:console_invitation_add"))]
    form = MembershipForm
    fields = ["get_name", "get_email", "role", "alert_types"]
    readonly_fields = ["get_name", "get_email"]
    list_display = ["get_name", "get_email", "role", "get_email_alerts"]
    list_select_related = ["user", "email_subscription"]
    search_fields = ["user__name", "user__email"]
    search_help_text = "Name or e-mail"
    ordering = ["user__name"]
    actions = None

    @admin.display(description="Name", ordering="user__name")
    def get_name(self, membership: Membership) -> str:
        return membership.user.name if membership.user.is_active else f"{membership.user.name} (disabled)"

    @admin.display(description="E-mail", ordering="user__email")
    def get_email(self, membership: Membership) -> str:
        return membership.user.email

    @admin.display(description="Alerts by e-mail")
    def get_email_alerts(self, membership: Membership) -> str:
        return ", ".join(AlertType(value).label for value in get_email_types(membership)) or "None"

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_deletion_refusals(self, records: Any) -> list[str]:
        return [LAST_ADMIN_MESSAGE for membership in records if is_last_admin(membership)]

    def save_model(self, request: HttpRequest, obj: Membership, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        # Without a subscription, the e-mailed types follow the role.
        if "alert_types" in form.changed_data:
            EmailSubscription(membership=obj, alert_types=form.cleaned_data["alert_types"]).save()
