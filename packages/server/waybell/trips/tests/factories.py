from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from waybell.fleet.tests.factories import VehicleFactory
from waybell.trips.models import Attendance, AttendanceEvent, Trip, TripState


class TripFactory(DjangoModelFactory):
    """An active trip without live progress. With is_completed=True, it ended 30 minutes after its start."""

    class Meta:
        model = Trip

    class Params:
        is_completed = factory.Trait(
            state=TripState.COMPLETED,
            ended_at=factory.LazyAttribute(lambda trip: trip.started_at + timedelta(minutes=30)),
        )

    vehicle = factory.SubFactory(VehicleFactory)
    organization = factory.SelfAttribute("vehicle.organization")
    vehicle_label = factory.SelfAttribute("vehicle.label")
    run = None
    run_name = factory.LazyAttribute(lambda trip: trip.run.name if trip.run else "")
    route = factory.LazyAttribute(lambda trip: trip.run.route if trip.run else None)
    route_name = factory.LazyAttribute(lambda trip: trip.route.name if trip.route else "")
    started_at = factory.LazyFunction(lambda: timezone.now() - timedelta(hours=1))
    stop_count = factory.LazyAttribute(lambda trip: len(trip.stops))

    @factory.lazy_attribute
    def stops(self):
        stops = [route_stop.stop for route_stop in self.route.route_stops.all()] if self.route else []
        return [[str(stop.id), stop.name, stop.lat, stop.lng, None] for stop in stops]


class AttendanceFactory(DjangoModelFactory):
    class Meta:
        model = Attendance

    trip = factory.SubFactory(TripFactory)
    vehicle = factory.SelfAttribute("trip.vehicle")
    organization = factory.SelfAttribute("vehicle.organization")
    vehicle_label = factory.SelfAttribute("vehicle.label")
    student_ref = factory.Sequence(lambda index: f"S-{1000 + index}")
    event = AttendanceEvent.BOARDED
    at = factory.SelfAttribute("trip.started_at")
