from argparse import ArgumentParser
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from waybell.accounts.models import Membership, Mode, Organization, Role, normalize_email
from waybell.console.invitations import get_invitation_url, send_invitation
from waybell.console.models import Invitation


class Command(BaseCommand):
    help = "Create an organization and invite its first admin. Until somebody joins, running it again invites again."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("name", help="the organization's name")
        parser.add_argument("admin_email", help="the e-mail address of its first admin")
        parser.add_argument("--time-zone", required=True, help="the time zone of its timetables, e.g. America/Denver")
        parser.add_argument("--mode", choices=Mode.values, help="offer only this mode in the app (default: both)")

    def handle(self, *, name: str, admin_email: str, time_zone: str, mode: str | None, **options: Any) -> None:
        name = name.strip()
        if Membership.objects.filter(organization__name=name).exists():
            raise CommandError(f"Organization {name!r} already exists. Its admins can invite people in the console.")
        try:
            invitation = create_organization(name=name, admin_email=admin_email, time_zone=time_zone, mode=mode)
        except ValidationError as error:
            messages = (f"{field}: {' '.join(texts)}" for field, texts in error.message_dict.items())
            raise CommandError("; ".join(messages)) from error

        self.stdout.write(f"Created {name} with id {invitation.organization_id}.")
        if send_invitation(invitation=invitation):
            self.stdout.write(f"Sent this link to {invitation.email}:")
        else:
            self.stdout.write(f"The e-mail was not sent; check EMAIL_URL. Give this link to {invitation.email}:")
        self.stdout.write(get_invitation_url(invitation))


@transaction.atomic
def create_organization(*, name: str, admin_email: str, time_zone: str, mode: str | None) -> Invitation:
    """Return the first admin's invitation, which replaces any earlier one."""
    organization = Organization.objects.filter(name=name).first() or Organization(name=name)
    organization.time_zone = time_zone
    organization.has_fleet_mode = mode != Mode.SCHOOL
    organization.has_school_mode = mode != Mode.FLEET
    organization.full_clean()
    organization.save()

    Invitation.objects.filter(organization=organization).delete()
    invitation = Invitation(organization=organization, email=normalize_email(admin_email), role=Role.ADMIN)
    invitation.full_clean(exclude=["invited_by"])
    invitation.save()
    return invitation
