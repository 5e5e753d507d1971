"""Sites."""

from typing import Any

from django.contrib import admin
from django.db.models import Count, QuerySet
from django.http import HttpRequest

from waybell.console.admin.base import ScopedModelAdmin, build_import_link
from waybell.console.forms.coordinates import CoordinatesForm
from waybell.fleet.models import Site


@admin.register(Site)
class SiteAdmin(ScopedModelAdmin):
    icon = "warehouse"
    empty_text = "Sites are the depots and yards where vehicles are based."
    deletion_note = "Vehicles based there are kept, without a site."
    list_links = [build_import_link("sites")]
    form = CoordinatesForm
    fields = ["name", "address", "lat", "lng"]
    list_display = ["name", "address", "get_vehicle_count"]
    search_fields = ["name", "address"]
    search_help_text = "Name or address"
    ordering = ["name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).annotate(vehicle_count=Count("vehicles"))

    @admin.display(description="Vehicles", ordering="vehicle_count")
    def get_vehicle_count(self, site: Any) -> int:
        return int(site.vehicle_count)
