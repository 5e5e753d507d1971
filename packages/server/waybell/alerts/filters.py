"""The query parameters of GET /alerts. Dates are inclusive, in the current time zone."""

from datetime import date, datetime, time, timedelta
from typing import Any

import django_filters
from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db.models import QuerySet
from django.utils import timezone

from waybell.alerts.models import Alert, AlertStatus

DEFAULT_RANGE_DAYS = 7
MAX_RANGE_DAYS = 90
ORDERING_BY_SORT = {"newest": "-created_at", "oldest": "created_at"}


class AlertFilterForm(forms.Form):
    def clean(self) -> dict[str, Any]:
        values = self.cleaned_data
        if self.errors:
            return values
        values["to"] = values["to"] or timezone.localdate()
        values["from"] = values["from"] or values["to"] - timedelta(days=DEFAULT_RANGE_DAYS - 1)
        day_count = (values["to"] - values["from"]).days + 1
        if day_count < 1:
            raise forms.ValidationError({"to": "Must not be before from."})
        if day_count > MAX_RANGE_DAYS:
            raise forms.ValidationError({"from": f"The range is {day_count} days; the limit is {MAX_RANGE_DAYS}."})
        return values


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, timezone.get_current_timezone())


def build_date_filter(method: str, help_text: str) -> django_filters.DateFilter:
    # The bounds keep date arithmetic from overflowing.
    validators = [MinValueValidator(date(1970, 1, 1)), MaxValueValidator(date(2999, 12, 31))]
    return django_filters.DateFilter(
        "created_at", method=method, input_formats=["%Y-%m-%d"], validators=validators, help_text=help_text
    )


class AlertFilter(django_filters.FilterSet):  # type: ignore[misc]  # django-filter has no type information.
    # from is a keyword, so it cannot be assigned by name.
    locals()["from"] = build_date_filter("filter_from", "The first date. The default makes the range 7 days.")
    to = build_date_filter("filter_to", "The last date, at most 89 days after from. The default is today.")
    status = django_filters.ChoiceFilter(choices=AlertStatus.choices)
    sort = django_filters.ChoiceFilter(choices=[(sort, sort) for sort in ORDERING_BY_SORT], method="apply_sort")

    class Meta:
        model = Alert
        form = AlertFilterForm
        fields = ()

    def filter_from(self, queryset: QuerySet[Alert], name: str, value: date) -> QuerySet[Alert]:
        return queryset.filter(created_at__gte=get_day_start(value))

    def filter_to(self, queryset: QuerySet[Alert], name: str, value: date) -> QuerySet[Alert]:
        return queryset.filter(created_at__lt=get_day_start(value + timedelta(days=1)))

    def apply_sort(self, queryset: QuerySet[Alert], name: str, value: str) -> QuerySet[Alert]:
        return queryset.order_by(ORDERING_BY_SORT[value])
