from datetime import date

import factory
from factory.django import DjangoModelFactory

from waybell.accounts.tests.factories import OrganizationFactory
from waybell.fleet.models import (
    Document,
    Holiday,
    Mode,
    Route,
    RunAssignment,
    ScheduledRun,
    ServiceException,
    ServiceExceptionKind,
    Site,
    Stop,
    Vehicle,
)
from waybell.fleet.services import set_route_stops

EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]


class OrganizationScopedFactory(DjangoModelFactory):
    class Meta:
        abstract = True
        skip_postgeneration_save = True

    organization = factory.SubFactory(OrganizationFactory)


class SiteFactory(OrganizationScopedFactory):
    class Meta:
        model = Site

    name = factory.Sequence(lambda index: f"Site {index}")
    address = "100 Main Street"
    lat = 40.76
    lng = -111.89


class VehicleFactory(OrganizationScopedFactory):
    """Accepts routes=[...], in assignment order."""

    class Meta:
        model = Vehicle

    label = factory.Sequence(lambda index: f"Bus {index}")
    plate = factory.Sequence(lambda index: f"PLATE {index}")
    device_id = factory.Sequence(lambda index: f"device-{index}")
    mode = Mode.SCHOOL

    @factory.post_generation
    def routes(self, create, routes):
        for route in routes or []:
            self.routes.add(route)


class StopFactory(OrganizationScopedFactory):
    class Meta:
        model = Stop

    name = factory.Sequence(lambda index: f"Stop {index}")
    lat = factory.Sequence(lambda index: 40.7 + index % 100 * 0.005)
    lng = -111.89


class RouteFactory(OrganizationScopedFactory):
    """Accepts stops=[...]. The default is three new stops, about 1.1 km apart from south to north."""

    class Meta:
        model = Route

    name = factory.Sequence(lambda index: f"Route {index}")
    short_name = factory.Sequence(str)
    mode = Mode.SCHOOL

    @factory.post_generation
    def stops(self, create, stops):
        if stops is None:
            stops = [StopFactory(organization=self.organization, lat=lat) for lat in (40.70, 40.71, 40.72)]
        set_route_stops(route=self, stops=stops)


class ScheduledRunFactory(OrganizationScopedFactory):
    """By default, the run departs at 08:00 every day and takes 5 minutes between stops."""

    class Meta:
        model = ScheduledRun

    class Params:
        departure_seconds = 8 * 3600

    route = factory.SubFactory(RouteFactory)
    organization = factory.SelfAttribute("route.organization")
    name = factory.Sequence(lambda index: f"Run {index}")
    days = factory.LazyFunction(EVERY_DAY.copy)

    @factory.lazy_attribute
    def stop_times(self):
        stop_count = self.route.route_stops.count()
        return [self.departure_seconds + index * 300 for index in range(stop_count)]


class HolidayFactory(OrganizationScopedFactory):
    class Meta:
        model = Holiday

    name = "Winter break"
    date = date(2027, 1, 1)


class ServiceExceptionFactory(OrganizationScopedFactory):
    """Accepts routes=[...]. The default applies to every route."""

    class Meta:
        model = ServiceException

    date = date(2027, 1, 11)
    kind = ServiceExceptionKind.CANCEL

    @factory.post_generation
    def routes(self, create, routes):
        self.routes.set(routes or [])


class RunAssignmentFactory(OrganizationScopedFactory):
    class Meta:
        model = RunAssignment

    run = factory.SubFactory(ScheduledRunFactory)
    organization = factory.SelfAttribute("run.organization")
    vehicle = factory.SubFactory(VehicleFactory, organization=factory.SelfAttribute("..organization"))
    date = date(2027, 1, 11)


class DocumentFactory(OrganizationScopedFactory):
    class Meta:
        model = Document

    vehicle = factory.SubFactory(VehicleFactory)
    organization = factory.SelfAttribute("vehicle.organization")
    kind = "Registration"
    expires_on = date(2030, 1, 1)
