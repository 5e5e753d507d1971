"""Stores a FleetPlan. Runs in a Django process, through Cluster.call_function."""

from uuid import uuid4

from harness.fleet import (
    ROUTE_LENGTH_METERS,
    SPEED_METERS_PER_SECOND,
    STOP_SPACING_METERS,
    STOPS_PER_ROUTE,
    VEHICLES_PER_ROUTE,
    FleetPlan,
    get_device_id,
    get_route_point,
)
from waybell.accounts.models import Membership, Mode, Organization, Role, User
from waybell.accounts.tokens import create_login_session
from waybell.fleet.models import Route, RouteStop, ScheduledRun, Site, Stop, Vehicle, VehicleState
from waybell.fleet.publishing import batch_fleet_changes
from waybell.ingest.services import create_ingest_key

DAY_SECONDS = 86_400
RUNS_PER_VEHICLE = 4
LINE_POINT_SPACING_METERS = 50
VEHICLES_PER_SITE = 100


def create_fleet(plan: dict[str, int], user_count: int) -> dict[str, object]:
    """Return the fields of a Fleet, other than its plan."""
    fleet_plan = FleetPlan(**plan)
    organization = Organization.objects.create(name="Synthetic Transit")
    with batch_fleet_changes(organization.id):
        routes = create_routes(organization, fleet_plan.route_count)
        vehicles = create_vehicles(organization, fleet_plan.vehicle_count, routes)
        create_runs(fleet_plan, vehicles, routes)
    return {
        "organization_id": organization.id,
        "ingest_key": create_ingest_key(organization=organization, name="All vehicles")[1],
        "vehicle_ids": [vehicle.id for vehicle in vehicles],
        "session_tokens": [
            create_signed_in_user(organization, Role.MEMBER if index else Role.ADMIN) for index in range(user_count)
        ],
    }


def create_routes(organization: Organization, route_count: int) -> list[Route]:
    routes, stops, route_stops = [], [], []
    for route_index in range(route_count):
        line_meters = range(0, ROUTE_LENGTH_METERS + 1, LINE_POINT_SPACING_METERS)
        route = Route(
            organization=organization,
            name=f"Route {route_index}",
            mode=Mode.SCHOOL,
            polyline=[get_route_point(route_index, meters) for meters in line_meters],
        )
        routes.append(route)
        for index in range(STOPS_PER_ROUTE):
            lat, lng = get_route_point(route_index, index * STOP_SPACING_METERS)
            stops.append(
                Stop(organization=organization, name=f"Avenue {route_index} & Street {index}", lat=lat, lng=lng)
            )
            route_stops.append(RouteStop(route=route, stop=stops[-1], index=index))
    Route.objects.bulk_create(routes)
    Stop.objects.bulk_create(stops)
    RouteStop.objects.bulk_create(route_stops)
    return routes


def create_vehicles(organization: Organization, vehicle_count: int, routes: list[Route]) -> list[Vehicle]:
    sites = Site.objects.bulk_create(
        Site(organization=organization, name=f"Depot {index}") for index in range(0, vehicle_count, VEHICLES_PER_SITE)
    )
    vehicles = Vehicle.objects.bulk_create(
        Vehicle(
            organization=organization,
            label=f"Bus {index}",
            plate=f"WB {index:05}",
            mode=Mode.SCHOOL,
            device_id=get_device_id(index),
            driver_name=f"Driver {index}",
            driver_phone="+18015550100",
            site=sites[index // VEHICLES_PER_SITE],
        )
        for index in range(vehicle_count)
    )
    VehicleState.objects.bulk_create(VehicleState(vehicle=vehicle, organization=organization) for vehicle in vehicles)
    Vehicle.routes.through.objects.bulk_create(
        Vehicle.routes.through(vehicle=vehicle, route=routes[index // VEHICLES_PER_ROUTE])
        for index, vehicle in enumerate(vehicles)
    )
    return vehicles


def create_runs(plan: FleetPlan, vehicles: list[Vehicle], routes: list[Route]) -> None:
    """Give each vehicle the run that it is driving, and others spread over the day. The time zone is UTC."""
    segment_seconds = STOP_SPACING_METERS // SPEED_METERS_PER_SECOND
    runs = []
    for vehicle_index, vehicle in enumerate(vehicles):
        for run_index in range(RUNS_PER_VEHICLE):
            timestamp = plan.get_departure_timestamp(vehicle_index) + run_index * DAY_SECONDS // RUNS_PER_VEHICLE
            runs.append(
                ScheduledRun(
                    organization=vehicle.organization,
                    route=routes[vehicle_index // VEHICLES_PER_ROUTE],
                    name=f"Run {vehicle_index}-{run_index}",
                    vehicle=vehicle,
                    days=list(range(7)),
                    stop_times=[timestamp % DAY_SECONDS + index * segment_seconds for index in range(STOPS_PER_ROUTE)],
                )
            )
    ScheduledRun.objects.bulk_create(runs, batch_size=1000)


def create_signed_in_user(organization: Organization, role: Role) -> str:
    user = User.objects.create_user(email=f"{uuid4()}@example.org", name="Dispatcher", password=None)
    Membership.objects.create(organization=organization, user=user, role=role)
    return create_login_session(user=user).session_token
