"""The first step of adding a run."""

from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelect
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse

from waybell.console.scoping import get_records
from waybell.console.views.base import ConsoleFormView
from waybell.fleet.models import Route, ScheduledRun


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
