"""Tracker keys, and the status page that explains why a vehicle is missing from the map."""

from datetime import datetime
from typing import Any

from django.contrib import admin, messages
from django.db.models import F, QuerySet
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.urls import reverse, reverse_lazy
from django.utils import timezone
from django.utils.html import format_html
from django.utils.timesince import timesince
from unfold.decorators import display

from waybell.console.admin.base import Link, ScopedModelAdmin
from waybell.console.models import Tracker
from waybell.console.scoping import get_records
from waybell.console.tracker_status import TrackerStatus, annotate_tracker_status
from waybell.console.views.operations import CreateKeyView
from waybell.ingest.models import IngestKey, UnknownDevice
from waybell.ingest.services import exclude_provisioned_devices, revoke_ingest_key


def format_age(moment: datetime | None) -> str:
    if moment is None:
        return "Never"
    return "Just now" if (timezone.now() - moment).total_seconds() < 60 else f"{timesince(moment, depth=1)} ago"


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
    ordering = ["label"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return annotate_tracker_status(super().get_queryset(request), timezone.now())

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        devices = exclude_provisioned_devices(get_records(UnknownDevice, request))
        unknown_devices = [
            (device.device_id, format_age(device.last_seen_at)) for device in devices.order_by("-last_seen_at")
        ]
        return super().changelist_view(request, {"unknown_devices": unknown_devices})

    @display(description="Vehicle", ordering="label")
    def get_vehicle(self, tracker: Tracker) -> str:
        url = reverse("admin:fleet_vehicle_change", args=[tracker.pk])
        return format_html('<a class="text-link" href="{}">{}</a>', url, tracker.label)

    @display(
        description="Status",
        ordering="status",
        label={TrackerStatus.REPORTING: "success", TrackerStatus.REJECTED: "danger", TrackerStatus.SILENT: "warning"},
    )
    def get_status(self, tracker: Any) -> tuple[str, str]:
        return tracker.status, TrackerStatus(tracker.status).label

    @display(description="Last contact", ordering=F("state__last_contact_at").asc(nulls_first=True))
    def get_last_contact(self, tracker: Tracker) -> str:
        return format_age(tracker.state.last_contact_at)

    @display(description="Last position", ordering=F("state__last_update").asc(nulls_first=True))
    def get_last_position(self, tracker: Tracker) -> str:
        return format_age(tracker.state.last_update)

    @display(description="Last problem")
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
    introduction = "Trackers need a key to send positions. To revoke a key, select it and choose Revoke."
    empty_text = "One key can serve all your vehicles."
    fields = ["name", "vehicle"]
    list_display = ["name", "get_prefix", "get_scope", "get_status", "created_at", "get_creator"]
    list_display_links = None
    list_select_related = ["vehicle", "created_by"]
    search_fields = ["name", "key_prefix", "vehicle__label"]
    search_help_text = "Name or vehicle"
    ordering = ["-revoked_at", "-created_at"]
    actions = ["revoke_keys"]

    @display(description="Key")
    def get_prefix(self, key: IngestKey) -> str:
        return format_html("<code>{}…</code>", key.key_prefix)

    @display(description="Works for")
    def get_scope(self, key: IngestKey) -> str:
        return key.vehicle.label if key.vehicle else "All vehicles"

    @display(description="Status", label={"Active": "success"})
    def get_status(self, key: IngestKey) -> str:
        return "Revoked" if key.revoked_at else "Active"

    @display(description="Created by")
    def get_creator(self, key: IngestKey) -> str | None:
        return key.created_by.name if key.created_by else None

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> Any:
        return CreateKeyView.as_view()(request)

    @admin.action(description="Revoke")
    def revoke_keys(self, request: HttpRequest, keys: QuerySet[IngestKey]) -> Any:
        if "post" not in request.POST:
            return self.render_confirmation(request, keys)
        for key in keys:
            revoke_ingest_key(key=key)
        messages.success(request, f"Revoked: {', '.join(key.name for key in keys)}.")
        return None

    def render_confirmation(self, request: HttpRequest, keys: QuerySet[IngestKey]) -> TemplateResponse:
        context = {
            **self.admin_site.each_context(request),
            "title": "Revoke",
            "opts": self.opts,
            "queryset": keys,
            "action_label": "Revoke",
            "action_note": "Trackers with a revoked key stop sending positions at once, until you give them a new one.",
        }
        return TemplateResponse(request, "console/confirmation.html", context)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    has_delete_permission = has_change_permission
