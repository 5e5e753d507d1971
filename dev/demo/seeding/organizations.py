"""Stores a demo organization's sites, stops, routes, vehicles and runs."""

from collections import Counter
from dataclasses import dataclass
from itertools import cycle

from dev.demo.scenario.definitions import ZONE, DemoOrganization, DemoRoute, DemoVehicle
from waybell.accounts.models import Mode, Organization
from waybell.fleet.models import ROUTE_COLORS, Route, ScheduledRun, Site, Stop, Vehicle, Weekday
from waybell.fleet.publishing import batch_fleet_changes
from waybell.fleet.services import set_route_stops
from waybell.ingest.services import create_ingest_key

# The name of each part of the day, by its first hour.
PERIOD_NAMES = {0: "Night", 5: "Morning", 11: "Midday", 14: "Afternoon", 18: "Evening"}
# 555-0100 to 555-0199 are reserved for fiction.
FIRST_DRIVER_PHONE = 18015550121


@dataclass
class SeededOrganization:
    definition: DemoOrganization
    organization: Organization
    vehicles: dict[DemoVehicle, Vehicle]
    # By vehicle and departure index.
    runs: dict[tuple[DemoVehicle, int], ScheduledRun]

    def get_vehicle_definition(self, label: str) -> DemoVehicle:
        return next(vehicle for vehicle in self.definition.vehicles if vehicle.label == label)


def create_organization(definition: DemoOrganization) -> SeededOrganization:
    modes = {vehicle.mode for vehicle in definition.vehicles}
    organization = Organization.objects.create(
        name=definition.name,
        logo_text=definition.logo_text,
        contact_phone=definition.contact_phone,
        time_zone=ZONE.key,
        has_fleet_mode=Mode.FLEET in modes,
        has_school_mode=Mode.SCHOOL in modes,
    )
    create_ingest_key(organization=organization, name="Fleet simulator", secret=definition.ingest_key)
    with batch_fleet_changes(organization.id):
        routes = _create_routes(organization, definition)
        vehicles = _create_vehicles(organization, definition, routes)
        runs = _create_runs(organization, routes, vehicles)
    return SeededOrganization(definition, organization, vehicles, runs)


def _create_routes(organization: Organization, definition: DemoOrganization) -> dict[DemoRoute, Route]:
    stops = {
        stop: Stop(organization=organization, name=stop.name, lat=stop.point.lat, lng=stop.point.lng, kind=stop.kind)
        for route in definition.routes
        for stop in route.stops
    }
    Stop.objects.bulk_create(stops.values())
    routes = {}
    for route, color in zip(definition.routes, cycle(ROUTE_COLORS)):
        routes[route] = Route.objects.create(
            organization=organization,
            name=route.name,
            short_name=route.short_name,
            color=color,
            mode=route.mode,
            polyline=route.line,
            scans_boarding_only=route.scans_boarding_only,
        )
        set_route_stops(route=routes[route], stops=[stops[stop] for stop in route.stops])
    return routes


def _create_vehicles(
    organization: Organization, definition: DemoOrganization, routes: dict[DemoRoute, Route]
) -> dict[DemoVehicle, Vehicle]:
    sites = {
        site: Site.objects.create(
            organization=organization, name=site.name, address=site.address, lat=site.point.lat, lng=site.point.lng
        )
        for site in definition.sites
    }
    vehicles = {}
    for index, vehicle in enumerate(definition.vehicles):
        vehicles[vehicle] = Vehicle.objects.create(
            organization=organization,
            label=vehicle.label,
            plate=vehicle.plate,
            mode=vehicle.mode,
            device_id=vehicle.device_id,
            driver_name=vehicle.driver_name,
            driver_phone=f"+{FIRST_DRIVER_PHONE + index}" if vehicle.driver_name else "",
            site=sites[vehicle.site],
        )
        if vehicle.duty is not None and vehicle.duty.is_scheduled:
            for route in vehicle.duty.routes:
                vehicles[vehicle].routes.add(routes[route])
    return vehicles


def _create_runs(
    organization: Organization, routes: dict[DemoRoute, Route], vehicles: dict[DemoVehicle, Vehicle]
) -> dict[tuple[DemoVehicle, int], ScheduledRun]:
    runs = {}
    for vehicle in vehicles:
        duty = vehicle.duty
        if duty is None or not duty.is_scheduled:
            continue
        for departure_index in range(duty.departure_count):
            route, departure_seconds = duty.get_route(departure_index), duty.get_departure_seconds(departure_index)
            runs[vehicle, departure_index] = ScheduledRun(
                organization=organization,
                route=routes[route],
                vehicle=vehicles[vehicle],
                stop_times=[departure_seconds + offset for offset in route.stop_offsets_seconds],
                days=Weekday.values,
            )
    _name_runs(list(runs.values()))
    ScheduledRun.objects.bulk_create(runs.values())
    return runs


def _name_runs(runs: list[ScheduledRun]) -> None:
    """Number each route's runs within their part of the day: Morning run 1, Morning run 2."""
    run_counts: Counter[tuple[Route, str]] = Counter()
    for run in sorted(runs, key=lambda run: run.stop_times[0]):
        period_name = PERIOD_NAMES[max(hour for hour in PERIOD_NAMES if hour * 3600 <= run.stop_times[0])]
        run_counts[run.route, period_name] += 1
        run.name = f"{period_name} run {run_counts[run.route, period_name]}"
