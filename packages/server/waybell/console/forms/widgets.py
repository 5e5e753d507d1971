"""Styled form fields for pages that are not a model admin's own."""

from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelect
from django.db.models import QuerySet
from unfold.widgets import UnfoldAdminFileFieldWidget, UnfoldAdminPasswordToggleWidget, UnfoldAdminTextInputWidget

from waybell.fleet.models import RunAssignment, Vehicle


class DateInput(UnfoldAdminTextInputWidget):
    """The browser's own date picker, which shows the date in the user's order and posts it year first."""

    input_type = "date"


class TimeInput(UnfoldAdminTextInputWidget):
    input_type = "time"


class ColorInput(forms.ColorInput):
    def __init__(self) -> None:
        super().__init__(attrs={"class": "color-input"})


def build_new_password_field(label: str, help_text: str = "") -> forms.CharField:
    widget = UnfoldAdminPasswordToggleWidget(attrs={"autocomplete": "new-password"})
    return forms.CharField(label=label, help_text=help_text, strip=False, widget=widget)


def build_file_field(*, accepted_extensions: str, **options: Any) -> forms.FileField:
    widget = UnfoldAdminFileFieldWidget(attrs={"accept": accepted_extensions})
    return forms.FileField(widget=widget, max_length=255, **options)


def build_vehicle_field(vehicles: QuerySet[Vehicle], **options: Any) -> forms.ModelChoiceField[Vehicle]:
    # The admin's autocomplete view identifies its target through any foreign key to Vehicle.
    widget = AutocompleteSelect(RunAssignment._meta.get_field("vehicle"), admin.site)
    return forms.ModelChoiceField(vehicles, widget=widget, **options)
