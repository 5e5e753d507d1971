"""Runs, holidays and service changes."""

from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from waybell.console.admin.base import ScopedModelAdmin, build_import_link
from waybell.console.forms.runs import RunForm
from waybell.console.imports.cells import format_days, format_time
from waybell.console.overview import describe_service_change
from waybell.console.scoping import get_records
from waybell.console.views.route_choice import ChooseRouteView
from waybell.fleet.models import Holiday, Route, ScheduledRun, ServiceException, ServiceExceptionKind


def find_requested_route(request: HttpRequest) -> Route | None:
    try:
        return get_records(Route, request).filter(pk=request.GET.get("route", "")).first()
    except ValidationError:
        return None


@admin.register(ScheduledRun)
class RunAdmin(ScopedModelAdmin):
    icon = "schedule"
    empty_text = "A run is one departure of a route, with a time at each stop. One spreadsheet can create them all."
    deletion_note = "Past trips, attendance and alerts are kept."
    list_links = [build_import_link("timetable", "Import timetable")]
    fieldsets = [
        (None, {"fields": ["get_route", "name", "vehicle", "stop_times"]}),
        ("Calendar", {"fields": ["days", "start_date", "end_date", "runs_on_holidays"]}),
    ]
    readonly_fields = ["get_route"]
    autocomplete_fields = ["vehicle"]
    list_display = ["name", "get_route", "get_times", "get_days", "vehicle"]
    list_select_related = ["route", "vehicle"]
    search_fields = ["name", "route__name", "vehicle__label"]
    search_help_text = "Run, route or vehicle"
    ordering = ["route__name", "stop_times"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).defer("route__polyline")

    @admin.display(description="Route", ordering="route__name")
    def get_route(self, run: ScheduledRun) -> str:
        return run.route.name

    @admin.display(description="Time", ordering="stop_times")
    def get_times(self, run: ScheduledRun) -> str:
        return f"{format_time(run.stop_times[0] // 60 * 60)}–{format_time(run.stop_times[-1] // 60 * 60)}"

    @admin.display(description="Days")
    def get_days(self, run: ScheduledRun) -> str:
        return format_days(run.days) or "Listed dates"

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> Any:
        """The form has a field for each stop, so the route is chosen first."""
        if find_requested_route(request) is None:
            return ChooseRouteView.as_view()(request)
        return super().add_view(request, form_url, extra_context)

    def get_form(self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any) -> Any:
        form_class = super().get_form(request, obj, change, form=RunForm, **kwargs)
        # get_form builds a new class on every call, so the attribute is not shared between requests.
        form_class.route = obj.route if obj else find_requested_route(request)
        return form_class


@admin.register(Holiday)
class HolidayAdmin(ScopedModelAdmin):
    icon = "event_busy"
    introduction = "Runs do not operate on these dates, so nobody is alerted about a trip that did not start."
    empty_text = "Add public holidays and school breaks."
    fields = ["name", "date", "end_date"]
    list_display = ["name", "date", "end_date"]


class ServiceExceptionForm(forms.ModelForm[ServiceException]):
    class Meta:
        labels = {"delay_minutes": "Minutes later"}


@admin.register(ServiceException)
class ServiceExceptionAdmin(ScopedModelAdmin):
    icon = "weather_snowy"
    introduction = "Delay, bring forward or cancel runs for one day. Planned times and alerts follow the change."
    empty_text = "Add one for a snow day or an early dismissal."
    deletion_note = "The affected runs return to their usual times."
    form = ServiceExceptionForm
    fieldsets = [
        (None, {"fields": ["date", "reason", "kind", "delay_minutes"]}),
        ("Affected runs", {"fields": ["routes", "departures_from", "departures_until"]}),
    ]
    conditional_fields = {"delay_minutes": f"kind == '{ServiceExceptionKind.DELAY}'"}
    autocomplete_fields = ["routes"]
    list_display = ["date", "reason", "get_change", "get_routes"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("routes")

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"date": timezone.localdate(), "kind": ServiceExceptionKind.DELAY}

    @admin.display(description="Change")
    def get_change(self, exception: ServiceException) -> str:
        return describe_service_change(exception)

    @admin.display(description="Routes")
    def get_routes(self, exception: ServiceException) -> str:
        return ", ".join(route.name for route in exception.routes.all()) or "All routes"
