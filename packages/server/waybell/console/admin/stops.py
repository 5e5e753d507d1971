"""Stops."""

from django.contrib import admin

from waybell.console.admin.base import ScopedModelAdmin, build_import_link
from waybell.console.forms.coordinates import CoordinatesForm
from waybell.fleet.models import Stop


class StopForm(CoordinatesForm):
    class Meta:
        labels = {"external_id": "Stop ID"}
        help_texts = {"external_id": "Optional. It tells stops with the same name apart in spreadsheets."}


@admin.register(Stop)
class StopAdmin(ScopedModelAdmin):
    icon = "location_on"
    empty_text = "Each stop needs a name, a latitude and a longitude. Import them, or add them one by one."
    deletion_note = (
        "Routes and runs no longer call there, and a route that loses all its stops loses its runs. "
        "Past trips, attendance and alerts are kept."
    )
    list_links = [build_import_link("stops")]
    form = StopForm
    fields = ["name", "kind", "lat", "lng", "external_id"]
    list_display = ["name", "kind", "lat", "lng", "get_stop_id"]
    list_filter = ["kind"]
    search_fields = ["name", "external_id"]
    search_help_text = "Name or stop ID"
    ordering = ["name"]

    @admin.display(description="Stop ID", ordering="external_id")
    def get_stop_id(self, stop: Stop) -> str | None:
        return stop.external_id or None
