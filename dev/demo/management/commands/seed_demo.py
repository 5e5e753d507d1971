from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from dev.demo.seeding import seed_demo
from waybell.accounts.models import Organization, User


class Command(BaseCommand):
    help = "Fill an empty database with the demo. A database that has an organization or a user is left as it is."

    def handle(self, *args: Any, **options: Any) -> None:
        if Organization.objects.exists() or User.objects.exists():
            self.stdout.write("The database is not empty, so the demo was not seeded.")
            return
        self.stdout.write("Seeding the demo...")
        seed_demo(timezone.now())
