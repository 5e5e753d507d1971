"""The page that creates a tracker key and shows it once."""

from typing import Any

import segno
from django import forms
from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.urls import reverse
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextInputWidget

from waybell.console.forms.widgets import build_vehicle_field
from waybell.console.scoping import get_organization, get_records, get_user
from waybell.console.views.base import ConsoleFormView
from waybell.fleet.models import Vehicle
from waybell.ingest.models import SpeedUnit
from waybell.ingest.services import create_ingest_key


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
