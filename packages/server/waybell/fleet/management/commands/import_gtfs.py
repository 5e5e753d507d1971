from pathlib import Path
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from waybell.accounts.models import Mode, Organization
from waybell.fleet.gtfs import GtfsError, read_feed, store_feed

MAX_PRINTED_WARNING_COUNT = 20


class Command(BaseCommand):
    help = "Import the stops, routes, shapes, trips and calendars of a GTFS feed. Importing again updates them."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="A GTFS zip file or directory.")
        parser.add_argument("--organization", help="The organization's name or id. Optional if there is only one.")
        parser.add_argument(
            "--mode", choices=Mode.values, help="The mode of new routes. Default: fleet, if the organization has it."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        organization = find_organization(options["organization"])
        try:
            feed = read_feed(options["path"])
            summary = store_feed(organization=organization, feed=feed, mode=options["mode"])
        except (GtfsError, OSError) as error:
            raise CommandError(f"{error} Nothing was imported.") from error

        for warning in summary.warnings[:MAX_PRINTED_WARNING_COUNT]:
            self.stderr.write(warning, self.style.WARNING)
        if len(summary.warnings) > MAX_PRINTED_WARNING_COUNT:
            self.stderr.write(f"{len(summary.warnings)} warnings in total.", self.style.WARNING)
        last_date = feed.get_last_service_date()
        if last_date is not None and last_date < timezone.localdate(timezone=organization.zone):
            self.stderr.write(f"The feed's calendar ended on {last_date}, so no run operates.", self.style.WARNING)
        self.stdout.write(
            f"Imported {summary.stop_count} stops, {summary.route_count} routes and {summary.run_count} runs "
            f"into {organization.name}."
        )
        if summary.deleted_route_count or summary.deleted_run_count:
            self.stdout.write(
                f"Deleted {summary.deleted_route_count} routes and {summary.deleted_run_count} runs "
                "that the feed no longer has."
            )


def find_organization(name_or_id: str | None) -> Organization:
    matches = Organization.objects.all()
    if name_or_id is not None:
        try:
            matches = matches.filter(id=UUID(name_or_id))
        except ValueError:
            matches = matches.filter(name__iexact=name_or_id)
    if len(matches) == 1:
        return matches[0]
    choices = "".join(f"\n  {item.id}  {item.name}" for item in Organization.objects.order_by("name"))
    if not choices:
        raise CommandError("No organization exists. Create one with create_organization.")
    raise CommandError(f"--organization must identify exactly one of these by name or id:{choices}")
