"""The status page that explains why a vehicle is missing from the map."""

from datetime import datetime
from typing import Any

from django.contrib import admin
from django.db.models import Case, F, QuerySet, When
from django.http import HttpRequest
from django.urls import reverse, reverse_lazy
from django.utils import timezone
from django.utils.timesince import timesince

from waybell.console.admin.base import Link, ScopedModelAdmin
from waybell.console.admin.columns import build_natural_order, render_badge, render_link
from waybell.console.models import Tracker
from waybell.console.scoping import get_records
from waybell.console.tracker_status import TrackerStatus, annotate_tracker_status
from waybell.fleet.models.live import OFFLINE_THRESHOLD
from waybell.ingest.models import UnknownDevice
from waybell.ingest.services import exclude_provisioned_devices

STATUS_TONES = {
    TrackerStatus.REPORTING: "positive",
    TrackerStatus.REJECTED: "critical",
    TrackerStatus.NO_POSITION: "caution",
    TrackerStatus.SILENT: "caution",
}


def format_age(event_time: datetime | None) -> str:
    if event_time is None:
        return "Never"
    return "Just now" if (timezone.now() - event_time).total_seconds() < 60 else f"{timesince(event_time, depth=1)} ago"


class TrackerStatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> Any:
        return TrackerStatus.choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(status=self.value()) if self.value() else queryset


@admin.register(Tracker)
class TrackerAdmin(ScopedModelAdmin):
    icon = "sensors"
    introduction = "A vehicle missing from the map? Check when its tracker last made contact, and what went wrong."
    empty_text = "Each vehicle's tracker is listed here once you have added vehicles."
    list_links = [Link("Create key", "key", reverse_lazy("admin:ingest_ingestkey_add"))]
    list_before_template = "console/unknown_devices.html"
    fields = ["label", "device_id"]
    list_display = ["get_vehicle", "device_id", "get_status", "get_last_contact", "get_last_position", "get_problem"]
    list_display_links = None
    list_select_related = ["state", "last_rejection"]
    list_filter = [TrackerStatusFilter]
    search_fields = ["label", "plate", "device_id"]
    search_help_text = "Name, plate or device ID"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return annotate_tracker_status(super().get_queryset(request), timezone.now())

    def get_ordering(self, request: HttpRequest) -> list[Any]:
        """Vehicles that are missing from the map come first."""
        is_reporting = Case(When(state__last_update__gte=timezone.now() - OFFLINE_THRESHOLD, then=True), default=False)
        return [is_reporting, build_natural_order("label")]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        devices = exclude_provisioned_devices(get_records(UnknownDevice, request))
        unknown_devices = [
            (device.device_id, format_age(device.last_seen_at)) for device in devices.order_by("-last_seen_at")
        ]
        return super().changelist_view(request, {"unknown_devices": unknown_devices})

    @admin.display(description="Vehicle", ordering=build_natural_order("label"))
    def get_vehicle(self, tracker: Tracker) -> str:
        return render_link(tracker.label, reverse("admin:fleet_vehicle_change", args=[tracker.pk]))

    @admin.display(description="Status", ordering="status")
    def get_status(self, tracker: Any) -> str:
        return render_badge(TrackerStatus(tracker.status).label, STATUS_TONES.get(tracker.status, "neutral"))

    @admin.display(description="Last contact", ordering=F("state__last_contact_at").asc(nulls_first=True))
    def get_last_contact(self, tracker: Tracker) -> str:
        return format_age(tracker.state.last_contact_at)

    @admin.display(description="Last position", ordering=F("state__last_update").asc(nulls_first=True))
    def get_last_position(self, tracker: Tracker) -> str:
        return format_age(tracker.state.last_update)

    @admin.display(description="Last problem")
    def get_problem(self, tracker: Tracker) -> str | None:
        rejection = getattr(tracker, "last_rejection", None)
        return rejection and f"{rejection.get_code_display()} ({format_age(rejection.rejected_at).lower()})"

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    has_change_permission = has_delete_permission = has_add_permission
