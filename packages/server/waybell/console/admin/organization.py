"""The organization's own settings and its alert thresholds."""

from typing import Any
from zoneinfo import available_timezones

from django import forms
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from unfold.widgets import UnfoldAdminSelect2Widget

from waybell.accounts.models import Organization
from waybell.alerts.models import AlertSettings
from waybell.console.admin.base import SingleRecordAdmin
from waybell.console.scoping import get_organization
from waybell.core.phone_numbers import normalize_phone_number


def get_time_zone_choices() -> list[tuple[str, str]]:
    return [(name, name.replace("_", " ")) for name in sorted(available_timezones())]


class OrganizationForm(forms.ModelForm[Organization]):
    time_zone = forms.ChoiceField(
        choices=get_time_zone_choices,
        widget=UnfoldAdminSelect2Widget,
        help_text="Timetables and reports use this time zone.",
    )

    class Meta:
        help_texts = {
            "logo_text": "Up to four letters, shown as your badge in the app.",
            "has_fleet_mode": "For vans, trucks and other vehicles.",
            "has_school_mode": "For school buses, with student attendance.",
        }

    def clean_contact_phone(self) -> str:
        return normalize_phone_number(self.cleaned_data["contact_phone"])


@admin.register(Organization)
class OrganizationAdmin(SingleRecordAdmin):
    page_title = "Settings"
    form = OrganizationForm
    fieldsets = [
        ("Organization", {"fields": ["name", "logo_text", "contact_phone", "time_zone"]}),
        ("Modes in the app", {"fields": ["has_fleet_mode", "has_school_mode"]}),
    ]


@admin.register(AlertSettings)
class AlertSettingsAdmin(SingleRecordAdmin):
    page_title = "Alert thresholds"
    fieldsets = [
        ("Driving", {"fields": ["speed_limit_kmh", "overspeed_seconds", "off_route_meters", "off_route_seconds"]}),
        ("Punctuality", {"fields": ["running_late_minutes", "trip_not_started_minutes", "signal_lost_minutes"]}),
        ("Safety", {"fields": ["exit_scan_minutes", "escalation_minutes", "document_notice_days"]}),
    ]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        AlertSettings.objects.get_or_create(organization=get_organization(request))
        return super().changelist_view(request, extra_context)
