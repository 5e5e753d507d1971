from datetime import timedelta

from django.db import models
from django.utils import timezone

from waybell.accounts.models import OrganizationScopedModel, Role, User
from waybell.fleet.models import Vehicle

INVITATION_LIFETIME = timedelta(days=7)
IMPORT_UPLOAD_LIFETIME = timedelta(hours=2)


class Invitation(OrganizationScopedModel):
    """An offer of membership. Accepting or withdrawing it deletes the row, which invalidates its link."""

    email = models.EmailField("e-mail")
    role = models.CharField(max_length=10, choices=Role, default=Role.MEMBER)
    invited_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, editable=False, related_name="+")
    renewed_at = models.DateTimeField("sent", default=timezone.now, editable=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["organization", "email"], name="invitation_is_unique")]

    def __str__(self) -> str:
        return self.email

    @property
    def is_expired(self) -> bool:
        return timezone.now() > self.renewed_at + INVITATION_LIFETIME


class ImportUpload(OrganizationScopedModel):
    """A spreadsheet between its preview and its confirmation, which may reach another server process."""

    kind = models.CharField(max_length=20)
    file_name = models.CharField(max_length=255)
    content = models.BinaryField()
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.file_name


class Tracker(Vehicle):
    """A vehicle, as the tracker status page lists it."""

    class Meta:
        proxy = True
