from typing import ClassVar
from zoneinfo import ZoneInfo, available_timezones

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.core.exceptions import ValidationError
from django.db import models
from django.db.models.functions import Lower

from waybell.core.models import UuidModel
from waybell.core.phone_numbers import MAX_PHONE_LENGTH

MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 80
MAX_LOGO_TEXT_LENGTH = 4
MAX_PUSH_TOKEN_LENGTH = 255


class Mode(models.TextChoices):
    FLEET = "fleet"
    SCHOOL = "school"


class Role(models.TextChoices):
    ADMIN = "admin"
    MEMBER = "member"


def normalize_email(email: str) -> str:
    return email.strip().lower()


def validate_time_zone(name: str) -> None:
    if name not in available_timezones():
        raise ValidationError(f"{name!r} is not a time zone name such as America/Denver.")


class Organization(UuidModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    contact_phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    logo_text = models.CharField(max_length=MAX_LOGO_TEXT_LENGTH, blank=True)
    time_zone = models.CharField(max_length=64, default="UTC", validators=[validate_time_zone])
    has_fleet_mode = models.BooleanField("Fleet mode", default=True)
    has_school_mode = models.BooleanField("School mode", default=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(has_fleet_mode=True) | models.Q(has_school_mode=True),
                name="organization_has_mode",
                violation_error_message="Choose Fleet mode, School mode or both.",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def modes(self) -> list[Mode]:
        is_enabled_by_mode = {Mode.FLEET: self.has_fleet_mode, Mode.SCHOOL: self.has_school_mode}
        return [mode for mode, is_enabled in is_enabled_by_mode.items() if is_enabled]


class OrganizationScopedModel(UuidModel):
    """A record that belongs to one organization. OrganizationScopedView serves only subclasses of this model."""

    organization = models.ForeignKey(Organization, on_delete=models.CASCADE, related_name="+")

    class Meta:
        abstract = True


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_user(self, *, email: str, name: str, password: str | None) -> "User":
        user = self.model(email=normalize_email(email), name=name)
        user.set_password(password)
        user.save()
        return user


class User(UuidModel, AbstractBaseUser):
    email = models.EmailField("e-mail", unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    photo = models.FileField(upload_to="photos", blank=True)
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, blank=True)
    is_active = models.BooleanField(default=True)
    password_reset_sent_at = models.DateTimeField(null=True, editable=False)
    active_organization = models.ForeignKey(
        Organization, on_delete=models.SET_NULL, null=True, blank=True, related_name="+"
    )

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [models.CheckConstraint(condition=models.Q(email=Lower("email")), name="user_email_is_lowercase")]

    def get_full_name(self) -> str:
        """Django's admin templates call this."""
        return self.name


class Membership(OrganizationScopedModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=10, choices=Role, default=Role.MEMBER)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        verbose_name = "member"
        constraints = [models.UniqueConstraint(fields=["user", "organization"], name="membership_is_unique")]

    def __str__(self) -> str:
        return self.user.name


class LoginSession(UuidModel):
    """One sign-in on one phone. Its refresh token and session tokens are valid only while the row exists."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    # User.get_session_auth_hash() at sign-in: a password change makes it differ, which revokes the tokens.
    auth_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)


class LoginAttemptCounter(models.Model):
    """Recent failed sign-ins for an e-mail address, whether or not a user has that address."""

    email = models.EmailField(primary_key=True)
    failure_count = models.PositiveSmallIntegerField(default=0)
    # When failure_count returns to zero, which also ends a lockout.
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email
