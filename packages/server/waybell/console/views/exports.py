from datetime import date, datetime, time, timedelta
from itertools import chain
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from unfold.widgets import UnfoldAdminRadioSelectWidget

from waybell.console.exports import EXPORTERS, MAX_EXPORT_ROW_COUNT, format_cell
from waybell.console.forms.widgets import DateInput
from waybell.console.scoping import scope_queryset
from waybell.console.views.base import ConsoleFormView
from waybell.console.views.downloads import build_csv_download

DEFAULT_DAY_COUNT = 7
DATE_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


class ExportForm(forms.Form):
    kind = forms.ChoiceField(
        label="Records",
        choices=[(kind, exporter.title) for kind, exporter in EXPORTERS.items()],
        initial="trips",
        widget=UnfoldAdminRadioSelectWidget,
    )
    first_date = forms.DateField(label="From", widget=DateInput, validators=DATE_VALIDATORS)
    last_date = forms.DateField(label="To", widget=DateInput, validators=DATE_VALIDATORS)

    def __init__(self, *args: Any, request: HttpRequest, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.request = request

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        first_date, last_date = self.cleaned_data["first_date"], self.cleaned_data["last_date"]
        if last_date < first_date:
            raise ValidationError({"last_date": "This cannot be before the From date."})
        exporter = EXPORTERS[self.cleaned_data["kind"]]
        zone = timezone.get_current_timezone()
        time_range = (datetime.combine(first_date, time.min, zone), datetime.combine(last_date, time.max, zone))
        records = scope_queryset(exporter.records, self.request).filter(
            **{f"{exporter.time_field_name}__range": time_range}
        )
        row_count = records.aggregate(row_count=exporter.row_count)["row_count"]
        if row_count == 0:
            raise ValidationError("Nothing was recorded on these dates.")
        if row_count > MAX_EXPORT_ROW_COUNT:
            raise ValidationError(
                f"These dates have {row_count:,} rows, and one file holds {MAX_EXPORT_ROW_COUNT:,}. Choose fewer days."
            )
        return {**self.cleaned_data, "records": records.order_by(exporter.time_field_name)}


class ExportView(ConsoleFormView):
    title = "Exports"
    introduction = "Download your records as a CSV file for Excel or Google Sheets. Times are in your time zone."
    submit_label = "Download CSV"
    form_class = ExportForm

    def get_initial(self) -> dict[str, Any]:
        today = timezone.localdate()
        return {"first_date": today - timedelta(days=DEFAULT_DAY_COUNT - 1), "last_date": today}

    def form_valid(self, form: ExportForm) -> HttpResponse:
        exporter, zone = EXPORTERS[form.cleaned_data["kind"]], timezone.get_current_timezone()
        rows = ([format_cell(cell, zone) for cell in row] for row in exporter.build_rows(form.cleaned_data["records"]))
        file_name = "{kind}-{first_date}-to-{last_date}.csv".format(**form.cleaned_data)
        return build_csv_download(chain([exporter.header], rows), file_name=file_name)
