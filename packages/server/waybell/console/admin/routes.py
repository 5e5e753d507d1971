"""Routes, with their ordered stops and line."""

from math import inf
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.html import format_html

from waybell.console.admin.base import ScopedInline, ScopedModelAdmin, build_import_link
from waybell.console.admin.columns import build_natural_order
from waybell.console.drawing import build_drawing
from waybell.console.forms.routes import RouteForm
from waybell.console.imports.cells import format_days
from waybell.console.scoping import get_records
from waybell.fleet.models import ROUTE_COLORS, Route, RouteStop, ScheduledRun
from waybell.fleet.services import set_route_stops
from waybell.fleet.stop_times import format_stop_time

MAX_LISTED_RUN_COUNT = 5


def count_route_rows(rows: QuerySet[Any]) -> QuerySet[Any]:
    """A subquery, which PostgreSQL evaluates only for the routes on the page."""
    return (
        rows.filter(route=OuterRef("pk"))
        .order_by()
        .values(count=Func("pk", function="COUNT", output_field=IntegerField()))
    )


class RouteStopForm(forms.ModelForm[RouteStop]):
    # Dragging a row numbers all rows. A row that was added since then has no index, and belongs at the end.
    index = forms.IntegerField(required=False, min_value=0)


class RouteStopFormSet(forms.BaseInlineFormSet[RouteStop, Route, RouteStopForm]):
    default_error_messages = {"too_few_forms": "A route needs at least two stops."}


class RouteStopInline(ScopedInline):
    model = RouteStop
    form = RouteStopForm
    fields = ["stop", "index"]
    autocomplete_fields = ["stop"]
    ordering_field = "index"
    hide_ordering_field = True
    min_num = 2
    verbose_name = "stop"
    verbose_name_plural = "Stops, in driving order"

    class Media:
        js = ["console/route_stops.js"]

    def get_formset(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> Any:
        return super().get_formset(request, obj, formset=RouteStopFormSet, validate_min=True, **kwargs)


@admin.register(Route)
class RouteAdmin(ScopedModelAdmin):
    icon = "route"
    empty_text = "A route is a list of stops in driving order. Importing a timetable creates routes and their runs."
    deletion_note = (
        "Its runs are deleted too, and so are service changes for no other route. "
        "Stops, past trips, attendance and alerts are kept."
    )
    list_links = [build_import_link("timetable", "Import timetable")]
    change_form_before_template = "console/route_summary.html"
    form = RouteForm
    fields = ["name", "short_name", "color", "mode", "scans_boarding_only", "line_source", "line_file", "line_trip"]
    conditional_fields = {"line_file": "line_source == 'file'", "line_trip": "line_source == 'trip'"}
    inlines = [RouteStopInline]
    list_display = ["get_name", "get_stop_count", "get_run_count", "get_line", "mode"]
    list_filter = ["mode"]
    search_fields = ["name", "short_name"]
    search_help_text = "Route name"
    ordering = [build_natural_order("name")]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return (
            super()
            .get_queryset(request)
            .defer("polyline")
            .annotate(
                stop_count=count_route_rows(RouteStop.objects.all()),
                run_count=count_route_rows(ScheduledRun.objects.all()),
                follows_roads=~Q(polyline=[]),
            )
        )

    @admin.display(description="Name", ordering=build_natural_order("name"))
    def get_name(self, route: Route) -> str:
        badge_template = '<span class="route-badge" style="background: {}">{}</span>{}'
        return format_html(badge_template, route.color, route.short_name, route.name)

    @admin.display(description="Stops", ordering="stop_count")
    def get_stop_count(self, route: Any) -> int:
        return int(route.stop_count)

    @admin.display(description="Runs", ordering="run_count")
    def get_run_count(self, route: Any) -> int:
        return int(route.run_count)

    @admin.display(description="Line")
    def get_line(self, route: Any) -> str:
        return "Follows the roads" if route.follows_roads else "Straight between stops"

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        color = ROUTE_COLORS[get_records(Route, request).count() % len(ROUTE_COLORS)]
        return {"color": color, **super().get_changeform_initial_data(request)}

    def get_form(self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any) -> Any:
        form_class = super().get_form(request, obj, change, **kwargs)
        # get_form builds a new class on every call, so the attribute is not shared between requests.
        form_class.request = request
        return form_class

    def render_change_form(self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any) -> Any:
        if route := context["original"]:
            stops = route.route_stops.values_list("stop__name", "stop__lat", "stop__lng")
            context["drawing"] = build_drawing(line=route.get_line(), stops=stops)
            context["runs"] = [
                (run, format_stop_time(run.stop_times[0]), format_days(run.days))
                for run in route.runs.select_related("vehicle").order_by("stop_times")[:MAX_LISTED_RUN_COUNT]
            ]
        return super().render_change_form(request, context, *args, **kwargs)

    def save_formset(self, request: HttpRequest, form: Any, formset: Any, change: bool) -> None:
        route_stops = [row.instance for row in formset if row.cleaned_data and not row.cleaned_data["DELETE"]]
        route_stops.sort(key=lambda route_stop: inf if route_stop.index is None else route_stop.index)
        for index, route_stop in enumerate(route_stops):
            route_stop.index = index
        # This saves nothing. It collects the changes for the history page.
        formset.save(commit=False)
        if formset.has_changed():
            set_route_stops(route=form.instance, stops=[route_stop.stop for route_stop in route_stops])

    def response_post_save_add(self, request: HttpRequest, obj: Route) -> HttpResponse:
        """Stay on the route's page, whose drawing shows the result."""
        return redirect("admin:fleet_route_change", obj.pk)

    response_post_save_change = response_post_save_add
