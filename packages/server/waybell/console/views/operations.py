"""Pages for single tasks: switching organization, a spare vehicle, a new key, and the first step of a new run."""

from typing import Any

import segno
from django import forms
from django.conf import settings
from django.contrib import admin, messages
from django.contrib.admin.widgets import AutocompleteSelect
from django.db.models import F
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils import timezone
from django.views.decorators.http import require_POST
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextInputWidget

from waybell.console.forms.widgets import build_vehicle_field
from waybell.console.scoping import get_organization, get_records, get_user, scope_queryset
from waybell.console.spare_vehicles import ReplacementError, replace_vehicle
from waybell.console.views.base import ConsoleFormView
from waybell.fleet.models import Route, RunAssignment, ScheduledRun, Vehicle
from waybell.ingest.models import SpeedUnit
from waybell.ingest.services import create_ingest_key


@require_POST
def switch_organization(request: HttpRequest) -> HttpResponse:
    """ConsoleSite has already selected the posted organization, as it does for every form."""
    return redirect("admin:index")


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


class KeyForm(forms.Form):
    name = forms.CharField(
        max_length=80, widget=UnfoldAdminTextInputWidget, help_text="To recognize it later, such as Drivers' phones."
    )
    speed_unit = forms.ChoiceField(
        choices=SpeedUnit.choices,
        widget=UnfoldAdminSelectWidget,
        help_text="The unit in which the tracker sends its speed. Keep it as it is for Traccar.",
    )

    def __init__(self, *args: Any, request: HttpRequest, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["vehicle"] = build_vehicle_field(
            get_records(Vehicle, request),
            label="Only for this vehicle",
            required=False,
            help_text="Leave this empty for a key that all your vehicles share.",
        )
        self.order_fields(["name", "vehicle"])


class CreateKeyView(ConsoleFormView):
    title = "Create key"
    introduction = "A key lets trackers send positions to your organization. The next page shows it once."
    submit_label = "Create key"
    form_class = KeyForm

    def form_valid(self, form: KeyForm) -> HttpResponse:
        """The secret is in this response only. A redirect would need to store it."""
        key, secret = create_ingest_key(
            organization=get_organization(self.request), created_by=get_user(self.request), **form.cleaned_data
        )
        tracker_url = settings.PUBLIC_URL + reverse("ingest-osmand", kwargs={"key": secret})
        context = self.get_context_data(
            title=key.name,
            key=key,
            secret=secret,
            tracker_url=tracker_url,
            public_url=settings.PUBLIC_URL,
            qr_code_uri=segno.make(tracker_url).svg_data_uri(scale=4, light="white"),
        )
        return TemplateResponse(self.request, "console/key_created.html", context)


class ChooseRouteForm(forms.Form):
    def __init__(self, *args: Any, request: HttpRequest, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["route"] = forms.ModelChoiceField(
            get_records(Route, request),
            widget=AutocompleteSelect(ScheduledRun._meta.get_field("route"), admin.site),
        )


class ChooseRouteView(ConsoleFormView):
    title = "Add run"
    introduction = "Choose the route first. Then enter a time for each of its stops."
    submit_label = "Continue"
    form_class = ChooseRouteForm

    def form_valid(self, form: ChooseRouteForm) -> HttpResponse:
        return redirect(reverse("admin:fleet_scheduledrun_add", query={"route": form.cleaned_data["route"].pk}))
