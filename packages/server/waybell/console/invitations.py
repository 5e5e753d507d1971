"""Sending and accepting invitations."""

import logging
from contextlib import suppress

from django.conf import settings
from django.core.mail import send_mail
from django.core.signing import BadSignature, Signer
from django.db import transaction
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone

from waybell.accounts.models import Membership, User
from waybell.console.models import INVITATION_LIFETIME, Invitation

logger = logging.getLogger(__name__)

TOKEN_SALT = "waybell.console.invitation"


def get_invitation_url(invitation: Invitation) -> str:
    """The link proves ownership of the e-mail address, so the console never shows it to the inviting admin."""
    token = _get_signer().sign(invitation.id.hex)
    return settings.PUBLIC_URL + reverse("console-invitation", args=[token])


def lock_invitation(token: str) -> Invitation | None:
    """Return the invitation, unless token is forged or the invitation is expired, accepted or withdrawn.

    The row lock makes the second request of a double click wait, and then find the invitation accepted.
    """
    with suppress(BadSignature, Invitation.DoesNotExist):
        invitation = Invitation.objects.select_for_update().get(id=_get_signer().unsign(token))
        if not invitation.is_expired:
            return invitation
    return None


def send_invitation(*, invitation: Invitation) -> bool:
    """Restart the invitation's lifetime and e-mail its link. Return whether the mail server took the message."""
    invitation.renewed_at = timezone.now()
    invitation.save()
    context = {"invitation": invitation, "url": get_invitation_url(invitation), "day_count": INVITATION_LIFETIME.days}
    subject = " ".join(f"Join {invitation.organization.name} on Waybell".split())
    try:
        send_mail(subject, render_to_string("console/mail/invitation.txt", context), None, [invitation.email])
    # UnicodeError means that the address's domain has no ASCII form.
    except (OSError, UnicodeError) as error:
        logger.warning("Cannot send invitation %s: %s", invitation.id, error)
        return False
    return True


@transaction.atomic
def accept_invitation(*, invitation: Invitation, user: User) -> None:
    Membership.objects.get_or_create(
        organization=invitation.organization, user=user, defaults={"role": invitation.role}
    )
    if user.memberships.count() == 1:
        user.active_organization = invitation.organization
        user.save(update_fields=["active_organization"])
    invitation.delete()


def _get_signer() -> Signer:
    return Signer(salt=TOKEN_SALT, sep=".")
