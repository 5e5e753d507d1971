"""The form of a route, which can take the route's line from a file or from a recorded trip."""

from typing import Any

from django import forms
from django.db.models import Q
from django.http import HttpRequest
from django.utils import timezone
from django.utils.formats import date_format
from unfold.widgets import UnfoldAdminSelectWidget

from waybell.console.forms.widgets import ColorInput, build_file_field
from waybell.console.line_files import MAX_LINE_FILE_BYTES, LineError, read_line_file, simplify_line
from waybell.console.scoping import scope_queryset
from waybell.core.geo import compute_distance_meters
from waybell.fleet.lines import Point
from waybell.fleet.models import Route
from waybell.trips.models import Trip, TripState

MAX_OFFERED_TRIP_COUNT = 25
# A line that comes no nearer than this to the first stop belongs to another route, or has swapped coordinates.
MAX_FIRST_STOP_DISTANCE_METERS = 25_000


class RouteForm(forms.ModelForm[Route]):
    line_source = forms.ChoiceField(
        label="Line on the map",
        required=False,
        widget=UnfoldAdminSelectWidget,
        help_text="A line that follows the roads gives better arrival times, and turns on off-route alerts.",
    )
    line_file = build_file_field(
        label="File",
        required=False,
        accepted_extensions=".gpx,.geojson,.json",
        help_text=f"One journey in driving order, up to {MAX_LINE_FILE_BYTES // 1024**2} MB.",
    )
    line_trip = forms.ChoiceField(
        label="Trip",
        required=False,
        widget=UnfoldAdminSelectWidget,
        help_text="Choose a trip without detours. The app shows each one under Past trips.",
    )
    request: HttpRequest

    class Meta:
        widgets = {"color": ColorInput}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.trips = scope_queryset(Trip.objects.filter(state=TripState.COMPLETED), self.request)
        source_choices = [
            ("stops", "Straight between the stops"),
            ("file", "From a GPX or GeoJSON file"),
            ("trip", "From a recorded trip"),
        ]
        if self.instance.has_real_line:
            source_choices.insert(0, ("current", "Keep the current line"))
        # Browsers submit colours in lower case, which the history would list as a change.
        self.initial["color"] = self.initial.get("color", self.instance.color).lower()
        self.initial["line_source"] = source_choices[0][0]
        self._set_choices("line_source", source_choices)
        self._set_choices("line_trip", self._get_trip_choices())

    def clean(self) -> None:
        super().clean()
        source = self.cleaned_data.get("line_source")
        if source == "stops":
            self.instance.polyline = []
        elif source in {"file", "trip"}:
            try:
                line = self._read_file_line() if source == "file" else self._read_trip_line()
                self._check_line_location(line)
            except LineError as error:
                self.add_error(f"line_{source}", str(error))
            else:
                self.instance.polyline = [list(point) for point in line]

    def _set_choices(self, field_name: str, choices: list[tuple[str, str]]) -> None:
        field = self.fields[field_name]
        assert isinstance(field, forms.ChoiceField)
        field.choices = choices

    def _get_trip_choices(self) -> list[tuple[str, str]]:
        """Offer the route's latest trips, then the latest ones that were matched to no route."""
        latest_trips = self.trips.order_by("-started_at").only("started_at", "vehicle_label", "distance_meters")
        choices = [
            (
                str(trip.id),
                f"{date_format(timezone.localtime(trip.started_at), 'DATETIME_FORMAT')} · {trip.vehicle_label} · "
                f"{trip.distance_meters / 1000:.1f} km{note}",
            )
            for condition, note in ((Q(route=self.instance.pk), ""), (Q(route=None), " · no route"))
            for trip in latest_trips.filter(condition)[:MAX_OFFERED_TRIP_COUNT]
        ]
        return [("", "Choose a trip" if choices else "No trips have been recorded yet"), *choices]

    def _read_file_line(self) -> list[Point]:
        upload = self.cleaned_data.get("line_file")
        if not upload:
            raise LineError("Choose a file.")
        return read_line_file(file_name=upload.name, content=upload.read(MAX_LINE_FILE_BYTES + 1))

    def _read_trip_line(self) -> list[Point]:
        trip_id = self.cleaned_data.get("line_trip")
        trip = self.trips.filter(pk=trip_id).first() if trip_id else None
        if trip is None:
            raise LineError("Choose a trip.")
        return simplify_line([(point[0], point[1]) for point in trip.trace])

    def _check_line_location(self, line: list[Point]) -> None:
        first_stop = self.instance.route_stops.values_list("stop__lat", "stop__lng").first()
        if first_stop is None:
            return
        distance_meters = min(compute_distance_meters(*first_stop, *point) for point in line)
        if distance_meters > MAX_FIRST_STOP_DISTANCE_METERS:
            raise LineError(
                f"This line is {distance_meters / 1000:,.0f} km from the route's first stop. "
                "It may belong to another route, or its latitudes and longitudes may be swapped."
            )
