"""Arranges server data for the browser tests."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from waybell.accounts.models import LoginSession, Membership, Organization, Role, User
from waybell.fleet.models import Route, ScheduledRun, Site, Stop, Vehicle
from waybell.fleet.services import set_route_stops
from waybell.ingest.services import create_ingest_key

Json = dict[str, Any]


@transaction.atomic
def create_organization(spec: Json) -> Json:
    organization = Organization.objects.create(name=spec.get("name", "Lakeview Schools"), time_zone="America/Denver")
    sites = {site["name"]: Site.objects.create(organization=organization, **site) for site in spec.get("sites", [])}
    stops = {stop["name"]: Stop.objects.create(organization=organization, **stop) for stop in spec.get("stops", [])}
    routes = {route["name"]: _create_route(organization, route, stops) for route in spec.get("routes", [])}
    vehicles = {item["label"]: _create_vehicle(organization, item, routes, sites) for item in spec.get("vehicles", [])}
    for run in spec.get("runs", []):
        _create_run(organization, run, routes, vehicles)
    _, ingest_key = create_ingest_key(organization=organization, name="Trackers")
    return {
        "id": organization.id,
        "ingestKey": ingest_key,
        "admin": _create_user(organization, "Dana Admin", Role.ADMIN),
        "member": _create_user(organization, "Morgan Member", Role.MEMBER),
        "idsByName": {name: record.id for name, record in {**sites, **stops, **routes, **vehicles}.items()},
    }


def add_member(spec: Json) -> None:
    Membership.objects.create(user=User.objects.get(email=spec["email"]), organization_id=spec["organizationId"])


def remove_member(spec: Json) -> None:
    Membership.objects.filter(user__email=spec["email"], organization_id=spec["organizationId"]).delete()


def disable_user(spec: Json) -> None:
    user = User.objects.get(email=spec["email"])
    user.is_active = False
    user.save()


def revoke_sessions(spec: Json) -> None:
    LoginSession.objects.filter(user__email=spec["email"]).delete()


def _create_user(organization: Organization, name: str, role: Role) -> Json:
    password = uuid4().hex
    user = User.objects.create_user(email=f"{role}-{uuid4().hex[:8]}@example.org", name=name, password=password)
    Membership.objects.create(user=user, organization=organization, role=role)
    return {"email": user.email, "password": password, "name": name}


def _create_route(organization: Organization, spec: Json, stops: dict[str, Stop]) -> Route:
    route = Route.objects.create(
        organization=organization,
        name=spec["name"],
        short_name=spec.get("shortName", ""),
        mode=spec.get("mode", "fleet"),
        polyline=spec.get("polyline", []),
    )
    set_route_stops(route=route, stops=[stops[name] for name in spec["stops"]])
    return route


def _create_vehicle(
    organization: Organization, spec: Json, routes: dict[str, Route], sites: dict[str, Site]
) -> Vehicle:
    vehicle = Vehicle.objects.create(
        organization=organization,
        label=spec["label"],
        device_id=spec["label"],
        plate=spec.get("plate", "SLC 4821"),
        mode=spec.get("mode", "fleet"),
        driver_phone=spec.get("driverPhone", ""),
        site=sites[spec["site"]] if "site" in spec else None,
    )
    vehicle.routes.set(routes[name] for name in spec.get("routes", []))
    return vehicle


def _create_run(organization: Organization, spec: Json, routes: dict[str, Route], vehicles: dict[str, Vehicle]) -> None:
    departure = timezone.localtime(timezone.now() + timedelta(minutes=spec["stopMinutes"][0]), organization.zone)
    departure_minutes = departure.hour * 60 + departure.minute
    ScheduledRun.objects.create(
        organization=organization,
        name=spec["name"],
        route=routes[spec["route"]],
        vehicle=vehicles[spec["vehicle"]] if "vehicle" in spec else None,
        days=list(range(7)),
        stop_times=[(departure_minutes + minutes - spec["stopMinutes"][0]) * 60 for minutes in spec["stopMinutes"]],
    )
