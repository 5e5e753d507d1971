"""Invitations that are not yet accepted."""

from typing import Any

from django import forms
from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.html import format_html

from waybell.accounts.models import Membership, normalize_email
from waybell.console.admin.base import ScopedModelAdmin
from waybell.console.admin.columns import render_badge, render_link
from waybell.console.admin.members import ROLE_HELP_TEXT
from waybell.console.invitations import send_invitation
from waybell.console.models import Invitation
from waybell.console.scoping import get_user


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
