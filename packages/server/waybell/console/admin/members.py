"""Members and invitations. An admin edits memberships only: users are not registered with the site."""

from typing import Any

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import ValidationError
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse, reverse_lazy
from django.utils.html import format_html
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from waybell.accounts.models import Membership, Role, normalize_email
from waybell.alerts.models import AlertType, EmailSubscription, get_default_email_types
from waybell.console.admin.base import Link, ScopedModelAdmin
from waybell.console.admin.columns import render_badge, render_link
from waybell.console.invitations import send_invitation
from waybell.console.models import Invitation
from waybell.console.scoping import get_user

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


class InvitationForm(forms.ModelForm[Invitation]):
    class Meta:
        help_texts = {"email": "We e-mail them a link. They join when they accept it.", "role": ROLE_HELP_TEXT}

    def clean_email(self) -> str:
        return normalize_email(self.cleaned_data["email"])

    def clean(self) -> None:
        super().clean()
        organization, email = self.cleaned_data.get("organization"), self.cleaned_data.get("email")
        if Membership.objects.filter(organization=organization, user__email=email).exists():
            self.add_error("email", "This person is already a member.")
        elif Invitation.objects.filter(organization=organization, email=email).exists():
            self.add_error("email", "This person is already invited. You can send it again from the Invitations tab.")


@admin.register(Invitation)
class InvitationAdmin(ScopedModelAdmin):
    icon = "mail"
    add_label = "Invite someone"
    save_label = "Send"
    delete_label = "Withdraw"
    empty_text = "People you invite are listed here until they accept."
    deletion_note = "The link in the e-mail stops working."
    form = InvitationForm
    fields = ["email", "role"]
    list_display = ["email", "role", "renewed_at", "get_status", "get_buttons"]
    list_display_links = None
    ordering = ["-renewed_at"]
    actions = None

    @admin.display(description="Status")
    def get_status(self, invitation: Invitation) -> str:
        return render_badge("Expired", "caution") if invitation.is_expired else render_badge("Waiting", "accent")

    @admin.display(description="")
    def get_buttons(self, invitation: Invitation) -> str:
        """The button submits the list's own form, which holds the CSRF token."""
        return format_html(
            '<span class="row-buttons"><button class="text-link" name="resend" value="{}">Send again</button>{}</span>',
            invitation.pk,
            render_link("Withdraw", reverse("admin:console_invitation_delete", args=[invitation.pk])),
        )

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        if "resend" not in request.POST:
            return super().changelist_view(request, extra_context)
        if invitation := self.get_object(request, request.POST["resend"]):
            self._send_invitation(request, invitation)
        return redirect(request.get_full_path())

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def response_add(self, request: HttpRequest, obj: Invitation, post_url_continue: Any = None) -> HttpResponse:
        self._send_invitation(request, obj)
        return redirect(request.path if "_addanother" in request.POST else "admin:console_invitation_changelist")

    def _send_invitation(self, request: HttpRequest, invitation: Invitation) -> None:
        invitation.invited_by = get_user(request)
        if send_invitation(invitation=invitation):
            messages.success(request, f"Invitation sent to {invitation.email}.")
        else:
            messages.error(request, f"The e-mail to {invitation.email} was not sent. Try Send again in a moment.")
