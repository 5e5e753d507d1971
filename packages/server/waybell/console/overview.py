"""The figures and reminders on the home page of an organization that is set up."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from django.db.models import Q
from django.http import HttpRequest
from django.template.defaultfilters import pluralize
from django.urls import reverse
from django.utils import timezone
from django.utils.formats import date_format

from waybell.alerts.models import Alert, AlertSettings, AlertStatus
from waybell.console.scoping import get_organization, get_records
from waybell.console.tracker_status import TrackerStatus, annotate_tracker_status
from waybell.fleet.models import Document, Holiday, ServiceException, ServiceExceptionKind, Vehicle
from waybell.fleet.timetable import get_timetable
from waybell.ingest.models import UnknownDevice
from waybell.ingest.services import exclude_provisioned_devices
from waybell.trips.models import Trip, TripState

MAX_LISTED_ITEM_COUNT = 5
# A silent tracker is not listed: it is normal for a vehicle that is parked.
TRACKER_PROBLEMS = {
    TrackerStatus.REJECTED: ("with refused positions", "The Trackers page gives the reason."),
    TrackerStatus.NEVER_CONNECTED: ("never connected", "Check the tracker's URL and device ID."),
    TrackerStatus.NO_DEVICE_ID: ("without a device ID", "A vehicle needs one to be tracked."),
}


@dataclass(frozen=True)
class Item:
    icon: str
    title: str
    description: str
    url: str


def build_overview(request: HttpRequest) -> dict[str, Any]:
    today = timezone.localdate()
    vehicles = annotate_tracker_status(get_records(Vehicle, request), timezone.now())
    tracker_counts = Counter(vehicles.order_by().values_list("status", flat=True))
    occurrences = get_timetable(get_organization(request).id).get_occurrences(today)
    return {
        "today": today,
        "vehicle_count": tracker_counts.total(),
        "reporting_count": tracker_counts[TrackerStatus.REPORTING],
        "active_trip_count": get_records(Trip, request).filter(state=TripState.ACTIVE).count(),
        "run_count": sum(not occurrence.is_cancelled for occurrence in occurrences),
        "open_alert_count": get_records(Alert, request).filter(status=AlertStatus.OPEN).count(),
        "attention_items": [*_list_tracker_items(request, tracker_counts), *_list_document_items(request, today)],
        "calendar_items": _list_calendar_items(request, today),
    }


def count_unknown_devices(request: HttpRequest) -> int:
    return exclude_provisioned_devices(get_records(UnknownDevice, request)).count()


def describe_service_change(change: ServiceException) -> str:
    if change.kind == ServiceExceptionKind.CANCEL:
        return "Cancelled"
    return f"{abs(change.delay_minutes)} min {'later' if change.delay_minutes > 0 else 'earlier'}"


def _list_tracker_items(request: HttpRequest, tracker_counts: Counter[str]) -> list[Item]:
    url = reverse("admin:console_tracker_changelist")
    items = [
        Item("sensors_off", f"{count:,} vehicle{pluralize(count)} {problem}", advice, f"{url}?status={status}")
        for status, (problem, advice) in TRACKER_PROBLEMS.items()
        if (count := tracker_counts[status])
    ]
    if count := count_unknown_devices(request):
        items.insert(0, Item("help", f"{count} unknown device{pluralize(count)}", "No vehicle has the device ID.", url))
    return items


def _list_document_items(request: HttpRequest, today: date) -> list[Item]:
    notice_period = timedelta(days=AlertSettings.load(get_organization(request).id).document_notice_days)
    documents = get_records(Document, request).filter(expires_on__lte=today + notice_period).select_related("vehicle")
    return [
        Item(
            "description",
            f"{document.vehicle}: {document.kind}",
            f"{'Expired' if document.expires_on < today else 'Expires'} {date_format(document.expires_on)}",
            reverse("admin:fleet_vehicle_change", args=[document.vehicle_id]),
        )
        for document in documents[:MAX_LISTED_ITEM_COUNT]
    ]


def _list_calendar_items(request: HttpRequest, today: date) -> list[Item]:
    dated_items = []
    for holiday in get_records(Holiday, request).filter(Q(date__gte=today) | Q(end_date__gte=today)):
        dates = " to ".join(date_format(day) for day in (holiday.date, holiday.end_date) if day)
        url = reverse("admin:fleet_holiday_change", args=[holiday.id])
        dated_items.append((holiday.date, Item("event_busy", holiday.name, dates, url)))
    for change in get_records(ServiceException, request).filter(date__gte=today):
        description = f"{date_format(change.date)} · {describe_service_change(change)}"
        url = reverse("admin:fleet_serviceexception_change", args=[change.id])
        dated_items.append((change.date, Item("weather_snowy", change.reason or "Service change", description, url)))
    return [item for _, item in sorted(dated_items, key=lambda pair: pair[0])[:MAX_LISTED_ITEM_COUNT]]
