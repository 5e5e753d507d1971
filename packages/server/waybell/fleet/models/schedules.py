"""Scheduled runs, and the records that change them on particular dates."""

import uuid

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from waybell.accounts.models import OrganizationScopedModel
from waybell.fleet.models.limits import MAX_NAME_LENGTH
from waybell.fleet.models.routes import Route
from waybell.fleet.models.vehicles import Vehicle

MAX_DELAY_MINUTES = 12 * 60


class Weekday(models.IntegerChoices):
    SUNDAY = 0
    MONDAY = 1
    TUESDAY = 2
    WEDNESDAY = 3
    THURSDAY = 4
    FRIDAY = 5
    SATURDAY = 6


class ScheduledRun(OrganizationScopedModel):
    """One departure of a route, and the dates on which it operates."""

    route = models.ForeignKey(Route, on_delete=models.CASCADE, related_name="runs")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    vehicle = models.ForeignKey(Vehicle, on_delete=models.SET_NULL, null=True, blank=True, related_name="runs")
    # One value for each RouteStop. As in GTFS, values are seconds from 12 hours before noon of the
    # service date, so they pass 24 hours if the run crosses midnight.
    stop_times = ArrayField(models.PositiveIntegerField())
    days = ArrayField(models.PositiveSmallIntegerField(choices=Weekday), default=list, blank=True)
    start_date = models.DateField("first date", null=True, blank=True)
    end_date = models.DateField("last date", null=True, blank=True)
    # These two take precedence over days, the date range and holidays.
    added_dates = ArrayField(models.DateField(), default=list, blank=True)
    removed_dates = ArrayField(models.DateField(), default=list, blank=True)
    runs_on_holidays = models.BooleanField(default=False)
    external_id = models.CharField("external ID", max_length=300, blank=True)

    class Meta:
        verbose_name = "run"
        constraints = (
            models.UniqueConstraint(
                fields=("organization", "external_id"),
                condition=~models.Q(external_id=""),
                name="run_unique_external_id",
            ),
            models.CheckConstraint(
                condition=models.Q(end_date__gte=models.F("start_date")),
                name="run_ordered_dates",
                violation_error_message="The last date cannot be before the first date.",
            ),
        )

    def __str__(self) -> str:
        return self.name


class Holiday(OrganizationScopedModel):
    """A date, or a range of dates, on which only runs with runs_on_holidays operate."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    date = models.DateField()
    end_date = models.DateField("last date", null=True, blank=True, help_text="For a break of several days.")

    class Meta:
        ordering = ("date",)
        constraints = (
            models.CheckConstraint(
                condition=models.Q(end_date__gte=models.F("date")),
                name="holiday_ordered_dates",
                violation_error_message="The last date cannot be before the first date.",
            ),
        )

    def __str__(self) -> str:
        return self.name


class ServiceExceptionKind(models.TextChoices):
    DELAY = "delay", "Shift times"
    CANCEL = "cancel", "Cancel runs"


class ServiceException(OrganizationScopedModel):
    """Delays or cancels runs on one service date."""

    date = models.DateField()
    reason = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, help_text="For example: Snow day.")
    kind = models.CharField("change", max_length=10, choices=ServiceExceptionKind)
    delay_minutes = models.SmallIntegerField(
        default=0,
        validators=(MinValueValidator(-MAX_DELAY_MINUTES), MaxValueValidator(MAX_DELAY_MINUTES)),
        help_text="Use a negative number for an early dismissal.",
    )
    routes = models.ManyToManyField(
        Route,
        blank=True,
        related_name="service_exceptions",
        help_text="Leave empty to change every route.",
    )
    departures_from = models.TimeField(
        null=True, blank=True, help_text="Change only runs that depart at or after this time."
    )
    departures_until = models.TimeField(
        null=True, blank=True, help_text="Change only runs that depart at or before this time."
    )

    class Meta:
        verbose_name = "service change"
        ordering = ("-date",)
        constraints = (
            models.CheckConstraint(
                condition=models.Q(departures_until__gte=models.F("departures_from")),
                name="service_exception_ordered_times",
                violation_error_message="“Departures until” cannot be before “Departures from”.",
            ),
        )

    def __str__(self) -> str:
        return f"{self.reason or self.get_kind_display()} on {self.date.isoformat()}"

    def clean(self) -> None:
        if self.kind == ServiceExceptionKind.DELAY and self.delay_minutes == 0:
            raise ValidationError({"delay_minutes": "Enter the number of minutes."})


class RunAssignment(OrganizationScopedModel):
    """Replaces a run's vehicle on one service date."""

    run = models.ForeignKey(ScheduledRun, on_delete=models.CASCADE, related_name="assignments", db_index=False)
    date = models.DateField()
    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, related_name="run_assignments")

    class Meta:
        constraints = (models.UniqueConstraint(fields=("run", "date"), name="run_assignment_unique_date"),)

    def __str__(self) -> str:
        return f"{self.run} on {self.date.isoformat()}"


class TimetableVersion(models.Model):
    """Identifies the current state of an organization's routes, stops, runs and calendars.

    Every change replaces version in the same transaction, which invalidates the cached timetable
    of every process. It is random, because a counter would repeat a value after a rollback.
    """

    organization = models.OneToOneField(
        "accounts.Organization", on_delete=models.CASCADE, primary_key=True, related_name="+"
    )
    version = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return str(self.version)
