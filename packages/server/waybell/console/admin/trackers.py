"""Tracker keys, and the status page that explains why a vehicle is missing from the map."""

from datetime import datetime
from typing import Any

from django.contrib import admin, messages
from django.db.models import Case, F, QuerySet, When
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse, reverse_lazy
from django.utils import timezone
from django.utils.html import format_html
from django.utils.timesince import timesince

from waybell.console.admin.base import Link, ScopedModelAdmin
from waybell.console.admin.columns import build_natural_order, render_badge, render_link
from waybell.console.models import Tracker
from waybell.console.scoping import get_records
from waybell.console.tracker_status import TrackerStatus, annotate_tracker_status
from waybell.console.views.operations import CreateKeyView
from waybell.fleet.models.live import OFFLINE_THRESHOLD
from waybell.ingest.models import IngestKey, UnknownDevice
from waybell.ingest.services import exclude_provisioned_devices, revoke_ingest_key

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


@admin.register(IngestKey)
class IngestKeyAdmin(ScopedModelAdmin):
    icon = "key"
    add_label = "Create key"
    delete_label = "Revoke"
    deletion_note = "Trackers that use this key are refused at once, until you give them a new one."
    introduction = "Trackers need a key to send positions. Revoke a key when a phone is lost or a supplier leaves."
    empty_text = "One key can serve all your vehicles."
    fields = ["name", "vehicle"]
    list_display = ["name", "get_prefix", "get_scope", "get_status", "created_at", "get_creator", "get_revoke_link"]
    list_display_links = None
    list_select_related = ["vehicle", "created_by"]
    search_fields = ["name", "key_prefix", "vehicle__label"]
    search_help_text = "Name or vehicle"
    ordering = ["-revoked_at", "-created_at"]
    actions = None

    @admin.display(description="Key")
    def get_prefix(self, key: IngestKey) -> str:
        return format_html("<code>{}…</code>", key.key_prefix)

    @admin.display(description="Works for")
    def get_scope(self, key: IngestKey) -> str:
        return key.vehicle.label if key.vehicle else "All vehicles"

    @admin.display(description="Status")
    def get_status(self, key: IngestKey) -> str:
        return render_badge("Revoked") if key.revoked_at else render_badge("Active", "positive")

    @admin.display(description="Created by")
    def get_creator(self, key: IngestKey) -> str | None:
        return key.created_by.name if key.created_by else None

    @admin.display(description="")
    def get_revoke_link(self, key: IngestKey) -> str:
        return "" if key.revoked_at else render_link("Revoke", reverse("admin:ingest_ingestkey_delete", args=[key.pk]))

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> Any:
        return CreateKeyView.as_view()(request)

    def delete_model(self, request: HttpRequest, obj: IngestKey) -> None:
        """The deletion page revokes the key, which stays in the list."""
        revoke_ingest_key(key=obj)

    def response_delete(self, request: HttpRequest, obj_display: str, obj_id: Any) -> HttpResponse:
        messages.success(request, f"The key “{obj_display}” is revoked.")
        return redirect("admin:ingest_ingestkey_changelist")

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
