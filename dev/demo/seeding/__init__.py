"""Fills an empty database with the demo."""

from collections.abc import Sequence
from datetime import datetime

from django.db import transaction

from dev.demo.credentials import CREDENTIALS
from dev.demo.scenario.courier import COURIER
from dev.demo.scenario.district import DISTRICT
from dev.demo.seeding import alerts, incidents
from dev.demo.seeding.history import create_history
from dev.demo.seeding.live import start_current_trips
from dev.demo.seeding.organizations import SeededOrganization, create_organization
from dev.demo.seeding.users import create_users
from waybell.accounts.models import Organization, User
from waybell.alerts.models import AlertEmail, AlertSettings, AlertStatus
from waybell.fleet.models import Vehicle
from waybell.ingest.services import create_ingest_key


@transaction.atomic
def seed_demo(now: datetime) -> None:
    district, courier = create_organization(DISTRICT), create_organization(COURIER)
    users = create_users(district=district.organization, courier=courier.organization)
    _create_spare_tracker_key(district.organization)
    district_staff = (users["member"], users["admin"])
    _create_activity(district, incidents.DISTRICT_INCIDENTS, district_staff, now)
    _create_activity(courier, incidents.COURIER_INCIDENTS, (users["otherOrganization"],), now)

    alerts.store_alert(alerts.build_offline_alert(district, "Bus 31"), AlertStatus.OPEN, district_staff)
    alerts.store_alert(alerts.build_missed_run_alert(district, "Bus 28", now), AlertStatus.RESOLVED, district_staff)
    alerts.store_alert(
        alerts.build_lockout_alert(district, users["member"], now), AlertStatus.RESOLVED, district_staff[1:]
    )
    # The mail for past alerts counts as sent.
    AlertEmail.objects.all().delete()


def _create_spare_tracker_key(organization: Organization) -> None:
    spare_tracker = CREDENTIALS["spareTracker"]
    vehicle = Vehicle.objects.get(organization=organization, device_id=spare_tracker["deviceId"])
    create_ingest_key(organization=organization, name="Spare tracker", vehicle=vehicle, secret=spare_tracker["key"])


def _create_activity(
    seeded: SeededOrganization,
    past_incidents: Sequence[incidents.PastIncident],
    responders: Sequence[User],
    now: datetime,
) -> None:
    AlertSettings.objects.create(organization=seeded.organization, speed_limit_kmh=incidents.SPEED_LIMIT_KMH)
    incidents_by_departure = incidents.schedule_incidents(seeded, past_incidents, now)
    disruptions = {departure: incident.disruption for departure, incident in incidents_by_departure.items()}
    past_trips = create_history(seeded, disruptions, now)
    for departure, incident in incidents_by_departure.items():
        alert = incidents.build_incident_alert(seeded.vehicles[departure.vehicle], past_trips[departure])
        alerts.store_alert(alert, incident.status, responders)
    alerts.create_documents(seeded, responders, now)
    start_current_trips(seeded, now)
