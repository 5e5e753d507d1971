"""The form of a run, with one time field for each stop of its route."""

from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget, UnfoldAdminTextInputWidget

from waybell.console.forms.coordinates import ParsedField
from waybell.console.imports.cells import format_time, parse_time
from waybell.console.run_times import TimeOrderError, complete_stop_times
from waybell.fleet.models import Route, ScheduledRun, Stop, Weekday

MONDAY_FIRST_DAYS = [*Weekday.choices[1:], Weekday.choices[0]]


class StopTimesWidget(forms.MultiWidget):
    template_name = "console/widgets/stop_times.html"

    def __init__(self, stops: list[Stop]) -> None:
        super().__init__([UnfoldAdminTextInputWidget(attrs={"aria-label": stop.name}) for stop in stops])
        self.stop_names = [stop.name for stop in stops]

    def decompress(self, value: Any) -> list[str]:
        return []

    def get_context(self, name: str, value: Any, attrs: Any) -> dict[str, Any]:
        texts = [format_time(item) if isinstance(item, int) else item for item in value or []]
        context = super().get_context(name, texts, attrs)
        return {**context, "rows": zip(self.stop_names, context["widget"]["subwidgets"], strict=True)}


class StopTimesField(forms.MultiValueField):
    def __init__(self, stops: list[Stop]) -> None:
        super().__init__(
            [ParsedField(parse_time, required=False) for _ in stops],
            require_all_fields=False,
            widget=StopTimesWidget(stops),
            label="Times",
            help_text="Such as 7:05 AM or 15:10. Stops that you leave empty get an estimated time.",
        )
        self.stops = stops

    def compress(self, data_list: list[int | None]) -> list[int]:
        try:
            return complete_stop_times(data_list, self.stops)
        except TimeOrderError as error:
            raise ValidationError(str(error)) from error

    def has_changed(self, initial: Any, data: Any) -> bool:
        return [format_time(seconds) for seconds in initial or []] != list(data)


class RunForm(forms.ModelForm[ScheduledRun]):
    days = forms.TypedMultipleChoiceField(
        choices=MONDAY_FIRST_DAYS,
        coerce=int,
        required=False,
        initial=[1, 2, 3, 4, 5],
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
    )
    route: Route

    class Meta:
        help_texts = {
            "name": "Such as Morning pickup.",
            "vehicle": "If you leave this empty, any vehicle assigned to the route can make the run.",
            "start_date": "Optional, such as the first day of term.",
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.instance.route = self.route
        stops = [route_stop.stop for route_stop in self.route.route_stops.select_related("stop")]
        self.fields["stop_times"] = StopTimesField(stops)

    def clean_days(self) -> list[int]:
        if not self.cleaned_data["days"] and not self.instance.added_dates:
            raise ValidationError("Choose at least one day.")
        return sorted(self.cleaned_data["days"])
