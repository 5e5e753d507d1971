"""The page on which a spare vehicle replaces another."""

from typing import Any

from django import forms
from django.contrib import messages
from django.db.models import F
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.utils import timezone

from waybell.console.forms.widgets import build_vehicle_field
from waybell.console.scoping import get_records, scope_queryset
from waybell.console.spare_vehicles import ReplacementError, replace_vehicle
from waybell.console.views.base import ConsoleFormView
from waybell.fleet.models import RunAssignment, Vehicle


class SpareVehicleForm(forms.Form):
    def __init__(self, *args: Any, request: HttpRequest, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        vehicles = get_records(Vehicle, request)
        self.fields["vehicle"] = build_vehicle_field(vehicles, label="Out of service")
        self.fields["spare"] = build_vehicle_field(vehicles, label="Spare that takes over")


class SpareVehicleView(ConsoleFormView):
    title = "Spare vehicle"
    introduction = (
        "The spare takes over the trip that is under way and the rest of today's runs. "
        "Tomorrow, the usual vehicle is back on them."
    )
    submit_label = "Hand over"
    form_class = SpareVehicleForm
    template_name = "console/spare_vehicle.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        assignments = scope_queryset(RunAssignment.objects.filter(date=timezone.localdate()), self.request)
        assignments = assignments.exclude(vehicle=F("run__vehicle")).order_by("run__stop_times")
        return super().get_context_data(
            assignments=assignments.select_related("vehicle", "run__route", "run__vehicle"), **kwargs
        )

    def form_valid(self, form: SpareVehicleForm) -> HttpResponse:
        vehicle, spare = form.cleaned_data["vehicle"], form.cleaned_data["spare"]
        try:
            replacement = replace_vehicle(vehicle=vehicle, spare=spare, now=timezone.now())
        except ReplacementError as error:
            form.add_error(None, str(error))
            return self.form_invalid(form)
        sentences = [f"{spare} has taken over from {vehicle}."]
        if replacement.has_moved_trip:
            sentences.append("The trip under way continues on it.")
        if replacement.run_count:
            sentences.append(f"It covers {replacement.run_count} run{pluralize(replacement.run_count)} today.")
        messages.success(self.request, " ".join(sentences))
        return redirect("admin:spare_vehicle")
