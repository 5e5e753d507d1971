"""Forms for signing in, resetting a password and accepting an invitation."""

from datetime import timedelta
from math import ceil
from typing import Any

from django import forms
from django.contrib.auth import forms as auth_forms
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.utils import timezone
from unfold.widgets import UnfoldAdminEmailInputWidget, UnfoldAdminPasswordToggleWidget, UnfoldAdminTextInputWidget

from waybell.accounts.credentials import clear_lockout, verify_credentials
from waybell.accounts.errors import AccountDisabledError, BadCredentialsError, LoginLockedError
from waybell.accounts.models import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, Role, User, normalize_email
from waybell.console.forms.widgets import build_new_password_field

PASSWORD_HELP_TEXT = "At least 10 characters. The same password opens the app and the console."
# The minimum time between two reset e-mails to one user, which anybody can request.
RESET_EMAIL_INTERVAL = timedelta(minutes=5)


def build_email_field() -> forms.EmailField:
    widget = UnfoldAdminEmailInputWidget(attrs={"autocomplete": "username", "autofocus": True})
    return forms.EmailField(label="E-mail", max_length=MAX_EMAIL_LENGTH, widget=widget)


class LoginForm(auth_forms.AuthenticationForm):
    username = build_email_field()
    password = forms.CharField(
        strip=False, widget=UnfoldAdminPasswordToggleWidget(attrs={"autocomplete": "current-password"})
    )

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            user = self._verify_credentials()
            if not user.memberships.filter(role=Role.ADMIN).exists():
                raise ValidationError("The console is for admins. Sign in to the Waybell app on your phone instead.")
            self.user_cache = user
        return self.cleaned_data

    def _verify_credentials(self) -> User:
        try:
            return verify_credentials(email=self.cleaned_data["username"], password=self.cleaned_data["password"])
        except BadCredentialsError as error:
            raise ValidationError("The e-mail or password is incorrect.") from error
        except AccountDisabledError as error:
            raise ValidationError("This account is disabled.") from error
        except LoginLockedError as error:
            raise ValidationError(
                f"Too many failed attempts. Try again in {ceil(error.wait / 60)} min, or reset your password."
            ) from error


class PasswordResetRequestForm(auth_forms.PasswordResetForm):
    email = build_email_field()

    def get_users(self, email: str) -> list[User]:
        users = User.objects.filter(email=normalize_email(email), is_active=True)
        now = timezone.now()
        # One conditional update, so that only one of several simultaneous requests sends an e-mail.
        due_users = users.exclude(password_reset_sent_at__gt=now - RESET_EMAIL_INTERVAL)
        return list(users) if due_users.update(password_reset_sent_at=now) else []


class NewPasswordForm(auth_forms.SetPasswordForm):  # type: ignore[type-arg]  # Generic only in the stubs.
    new_password1 = build_new_password_field("New password", PASSWORD_HELP_TEXT)
    new_password2 = build_new_password_field("New password again")

    def save(self, commit: bool = True) -> User:
        """Saving the password revokes the user's app tokens, sockets and console sessions."""
        self.user.push_token = ""
        self.user.password_reset_sent_at = None
        clear_lockout(user=self.user)
        return super().save(commit)


class NewAccountForm(forms.Form):
    name = forms.CharField(
        label="Your name",
        max_length=MAX_NAME_LENGTH,
        widget=UnfoldAdminTextInputWidget(attrs={"autocomplete": "name", "autofocus": True}),
    )
    password = build_new_password_field("Choose a password", PASSWORD_HELP_TEXT)

    def __init__(self, *args: Any, email: str, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.email = email

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        validate_password(password, User(email=self.email))
        return password

    def save(self) -> User:
        return User.objects.create_user(email=self.email, **self.cleaned_data)
