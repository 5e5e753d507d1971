"""The home page: a set-up checklist until the first position arrives, and then today's overview."""

from dataclasses import dataclass
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.urls import reverse

from waybell.accounts.models import Membership
from waybell.console.models import Invitation
from waybell.console.overview import build_overview, count_unknown_devices
from waybell.console.scoping import get_records
from waybell.fleet.models import ScheduledRun, Stop, Vehicle, VehicleState
from waybell.ingest.models import IngestKey
from waybell.trips.models import Trip


@dataclass(frozen=True)
class Step:
    title: str
    description: str
    action_label: str
    url: str
    is_done: bool


def add_home_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    if _has_position(request):
        return {**context, "overview": build_overview(request)}
    steps = _build_steps(request)
    return {
        **context,
        "steps": steps,
        "unknown_device_count": count_unknown_devices(request),
        "done_count": sum(step.is_done for step in steps),
        "next_step": next(step for step in steps if not step.is_done),
    }


def poll_setup_status(request: HttpRequest) -> HttpResponse:
    """Tell htmx to reload the checklist once a position has arrived."""
    return HttpResponse(headers={"HX-Refresh": "true"} if _has_position(request) else {})


def _has_position(request: HttpRequest) -> bool:
    return get_records(VehicleState, request).exclude(last_update=None).exists() or get_records(Trip, request).exists()


def _build_steps(request: HttpRequest) -> list[Step]:
    return [
        Step(
            "Add your vehicles",
            "A name, a plate and a device ID for each. For a phone tracker, any ID will do.",
            "Import vehicles",
            reverse("admin:import", args=["vehicles"]),
            get_records(Vehicle, request).exists(),
        ),
        Step(
            "Add your stops",
            "Each stop needs a latitude and a longitude.",
            "Import stops",
            reverse("admin:import", args=["stops"]),
            get_records(Stop, request).exists(),
        ),
        Step(
            "Add your timetable",
            "One sheet creates routes and runs, and assigns vehicles. Skip it if you have no routes.",
            "Import timetable",
            reverse("admin:import", args=["timetable"]),
            get_records(ScheduledRun, request).exists(),
        ),
        Step(
            "Invite your team",
            "They get an e-mail, choose a password and sign in to the app.",
            "Invite someone",
            reverse("admin:console_invitation_add"),
            get_records(Invitation, request).exists() or get_records(Membership, request).count() > 1,
        ),
        Step(
            "Create a tracker key",
            "You get an address to paste into Traccar Client, a free tracker app for any phone.",
            "Create key",
            reverse("admin:ingest_ingestkey_add"),
            get_records(IngestKey, request).filter(revoked_at=None).exists(),
        ),
        Step(
            "Send the first position",
            "Start tracking on the phone. This page changes as soon as a position arrives.",
            "Check trackers",
            reverse("admin:console_tracker_changelist"),
            is_done=False,
        ),
    ]
