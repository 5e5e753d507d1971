from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from waybell.accounts.models import User, normalize_email


class Command(BaseCommand):
    help = "Block an account in every organization, at once. Its memberships are kept."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email", help="the account's e-mail address")
        parser.add_argument("--undo", action="store_true", help="enable the account again")

    def handle(self, *, email: str, undo: bool, **options: Any) -> None:
        user = User.objects.filter(email=normalize_email(email)).first()
        if user is None:
            raise CommandError(f"No user has the e-mail address {email!r}.")
        user.is_active = undo
        user.save(update_fields=["is_active"])
        self.stdout.write(f"{'Enabled' if undo else 'Disabled'} {user.email}.")
