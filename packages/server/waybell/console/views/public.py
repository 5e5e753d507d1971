"""Pages that need no sign-in: accepting an invitation and resetting a password."""

from typing import Any

from django.conf import settings
from django.contrib import admin
from django.contrib.auth import login
from django.contrib.auth import views as auth_views
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import reverse_lazy
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters

from waybell.accounts.models import Role, User
from waybell.console.forms.access import NewAccountForm, NewPasswordForm, PasswordResetRequestForm
from waybell.console.invitations import accept_invitation, lock_invitation
from waybell.console.scoping import SESSION_KEY
from waybell.console.views.base import ConsolePageMixin


@never_cache
@sensitive_post_parameters()
@transaction.atomic
def handle_invitation(request: HttpRequest, token: str) -> HttpResponse:
    """Only a POST accepts, because mail scanners open links."""
    invitation = lock_invitation(token)
    context = {**admin.site.each_context(request), "title": "Invitation", "invitation": invitation}
    if invitation is None:
        return TemplateResponse(request, "console/public/invitation_invalid.html", context, status=404)

    is_submitted = request.method == "POST"
    existing_user = User.objects.filter(email=invitation.email).first()
    form = None if existing_user else NewAccountForm(request.POST if is_submitted else None, email=invitation.email)
    user = form.save() if form and form.is_valid() else existing_user
    if not is_submitted or user is None:
        return TemplateResponse(request, "console/public/invitation.html", {**context, "form": form})

    accept_invitation(invitation=invitation, user=user)
    if invitation.role != Role.ADMIN:
        return TemplateResponse(request, "console/public/invitation_accepted.html", context)
    # An existing account still needs its password.
    if existing_user is None:
        login(request, user)
    request.session[SESSION_KEY] = str(invitation.organization_id)
    return redirect("admin:index")


class PasswordResetView(ConsolePageMixin, auth_views.PasswordResetView):
    title = "Reset your password"
    form_class = PasswordResetRequestForm
    template_name = "console/public/password_reset.html"
    subject_template_name = "console/mail/password_reset_subject.txt"
    email_template_name = "console/mail/password_reset.txt"
    success_url = reverse_lazy("console-password-reset-sent")

    def form_valid(self, form: Any) -> HttpResponse:
        hour_count = settings.PASSWORD_RESET_TIMEOUT // 3600
        self.extra_email_context = {"public_url": settings.PUBLIC_URL, "hour_count": str(hour_count)}
        return super().form_valid(form)


class PasswordResetSentView(ConsolePageMixin, auth_views.PasswordResetDoneView):
    title = "Check your e-mail"
    template_name = "console/public/password_reset_sent.html"


class NewPasswordView(ConsolePageMixin, auth_views.PasswordResetConfirmView):
    title = "Choose a new password"
    form_class = NewPasswordForm
    template_name = "console/public/new_password.html"
    success_url = reverse_lazy("console-password-reset-complete")


class PasswordResetCompleteView(ConsolePageMixin, auth_views.PasswordResetCompleteView):
    title = "Password changed"
    template_name = "console/public/password_reset_complete.html"
