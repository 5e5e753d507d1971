from datetime import timedelta

from django.utils import timezone

from waybell.accounts.tests.factories import MembershipFactory
from waybell.alerts.models import AlertSettings
from waybell.alerts.tests.factories import AlertFactory
from waybell.console.models import Invitation, Tracker
from waybell.fleet.tests import factories
from waybell.ingest.models import UnknownDevice
from waybell.ingest.services import create_ingest_key
from waybell.trips.tests.factories import AttendanceFactory, TripFactory


def create_records(organization, name):
    """Return one record of each registered model, by model. Every text in them contains name."""
    scope, now = {"organization": organization}, timezone.now()
    today = now.astimezone(organization.zone).date()
    site = factories.SiteFactory(name=f"{name} site", **scope)
    factories.SiteFactory(name=f"{name} second site", **scope)
    stops = [factories.StopFactory(name=f"{name} stop {index}", **scope) for index in range(2)]
    route = factories.RouteFactory(name=f"{name} route", stops=stops, **scope)
    vehicle = factories.VehicleFactory(label=f"{name} bus", plate=name, site=site, routes=[route], **scope)
    run = factories.ScheduledRunFactory(name=f"{name} run", route=route, vehicle=vehicle)
    spare = factories.VehicleFactory(label=f"{name} spare", **scope)
    factories.RunAssignmentFactory(run=run, vehicle=spare, date=today)
    factories.DocumentFactory(vehicle=vehicle, kind=f"{name} permit", expires_on=today)
    TripFactory(vehicle=vehicle, is_completed=True)
    AttendanceFactory(trip=TripFactory(vehicle=vehicle, run=run, is_completed=True), student_ref=name)
    AlertFactory(vehicle=vehicle, **scope)
    UnknownDevice.objects.create(device_id=f"{name}-device", first_seen_at=now, last_seen_at=now, **scope)
    records = [
        *(organization, site, stops[0], route, vehicle, run, Tracker.objects.get(pk=vehicle.pk)),
        factories.HolidayFactory(name=f"{name} holiday", date=today + timedelta(days=1), **scope),
        factories.ServiceExceptionFactory(reason=f"{name} snow", date=today, routes=[route], **scope),
        MembershipFactory(user__name=f"{name} member", **scope),
        Invitation.objects.create(email=f"{name.lower()}@example.org", **scope),
        AlertSettings.objects.get_or_create(**scope)[0],
        create_ingest_key(name=f"{name} key", vehicle=vehicle, **scope)[0],
    ]
    return {type(record): record for record in records}
