"""Vehicles, with their documents."""

from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from waybell.console.admin.base import ScopedInline, ScopedModelAdmin, build_import_link
from waybell.console.admin.columns import build_natural_order
from waybell.core.phone_numbers import normalize_phone_number
from waybell.fleet.models import Document, Vehicle


class VehicleForm(forms.ModelForm[Vehicle]):
    class Meta:
        labels = {"label": "Name"}
        help_texts = {
            "device_id": "The identifier that the tracker sends. Traccar Client calls it “Device identifier”.",
            "routes": "A vehicle also serves the routes of its runs, without being listed here.",
        }

    def clean_driver_phone(self) -> str:
        return normalize_phone_number(self.cleaned_data["driver_phone"])


class DocumentInline(ScopedInline):
    model = Document
    fields = ["kind", "subject", "expires_on"]


@admin.register(Vehicle)
class VehicleAdmin(ScopedModelAdmin):
    icon = "directions_bus"
    empty_text = "Import your vehicles from a spreadsheet, or add them one by one."
    deletion_note = (
        "Documents and vehicle-only tracker keys are deleted too, and runs are left without a vehicle. "
        "Past trips, attendance and alerts are kept."
    )
    list_links = [build_import_link("vehicles")]
    form = VehicleForm
    fieldsets = [
        (None, {"fields": ["label", "plate", "mode", "device_id"]}),
        ("Assignment", {"fields": ["driver_name", "driver_phone", "site", "routes"]}),
    ]
    inlines = [DocumentInline]
    autocomplete_fields = ["site", "routes"]
    list_display = ["get_name", "plate", "device_id", "driver_name", "site", "mode"]
    list_select_related = ["site"]
    list_filter = ["mode", "site"]
    search_fields = ["label", "plate", "device_id", "driver_name"]
    search_help_text = "Name, plate, device ID or driver"
    ordering = [build_natural_order("label")]

    @admin.display(description="Name", ordering=build_natural_order("label"))
    def get_name(self, vehicle: Vehicle) -> str:
        return vehicle.label

    def save_formset(self, request: HttpRequest, form: Any, formset: Any, change: bool) -> None:
        for document_form in formset:
            document_form.instance.organization_id = form.instance.organization_id
        formset.save()
