"""Stops, and the routes that visit them in order."""

from django.core.validators import RegexValidator
from django.db import models

from waybell.accounts.models import Mode, OrganizationScopedModel
from waybell.core.models import UuidModel
from waybell.fleet.models.limits import (
    LATITUDE_VALIDATORS,
    LONGITUDE_VALIDATORS,
    MAX_NAME_LENGTH,
    MAX_SHORT_NAME_LENGTH,
)

# Default route colors. They avoid the green, orange and gray of vehicle statuses, and carry white text.
ROUTE_COLORS = ("#0761E0", "#8A3FD1", "#0B7F86", "#C2257C", "#3F3FB5", "#8A5A44", "#0A6FA8", "#9D174D")


class StopKind(models.TextChoices):
    SCHOOL = "school"
    DEPOT = "depot"
    PICKUP = "pickup"
    OTHER = "other"


class Stop(OrganizationScopedModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    lat = models.FloatField("latitude", validators=LATITUDE_VALIDATORS)
    lng = models.FloatField("longitude", validators=LONGITUDE_VALIDATORS)
    kind = models.CharField(max_length=10, choices=StopKind, default=StopKind.PICKUP)
    external_id = models.CharField(
        "external ID",
        max_length=255,
        blank=True,
        help_text="The stop's identifier in an imported file.",
    )

    class Meta:
        ordering = ("name",)
        constraints = (
            models.UniqueConstraint(
                fields=("organization", "external_id"),
                condition=~models.Q(external_id=""),
                name="stop_unique_external_id",
                violation_error_message="Another stop already has this external ID.",
            ),
        )

    def __str__(self) -> str:
        return self.name


class Route(OrganizationScopedModel):
    """One sequence of stops. The opposite direction is another route."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    short_name = models.CharField(
        max_length=MAX_SHORT_NAME_LENGTH, blank=True, help_text="A few characters for the route's badge, such as 12."
    )
    color = models.CharField(
        max_length=7,
        default=ROUTE_COLORS[0],
        validators=(RegexValidator(r"^#[0-9A-Fa-f]{6}\Z", "Enter a color such as #0761E0."),),
    )
    mode = models.CharField(max_length=10, choices=Mode)
    # The path along the roads as [lat, lng] pairs. Empty if only the stops are known.
    polyline = models.JSONField(default=list, blank=True)
    scans_boarding_only = models.BooleanField(
        default=False,
        help_text="Students scan only when they board, so a missing exit scan raises no alert.",
    )
    # The GTFS route_id, which all stop sequences of one GTFS route share.
    external_id = models.CharField("external ID", max_length=255, blank=True)

    class Meta:
        ordering = ("name",)

    def __str__(self) -> str:
        return self.name

    @property
    def has_real_line(self) -> bool:
        return bool(self.polyline)

    def get_line(self) -> list[list[float]]:
        """Return polyline or, if it is empty, the coordinates of the stops."""
        return self.polyline or [[lat, lng] for lat, lng in self.route_stops.values_list("stop__lat", "stop__lng")]


class RouteStop(UuidModel):
    """One visit of a route to a stop. A route can visit a stop more than once.

    Change these rows through services.set_route_stops, because the stop times of runs refer to them by index.
    """

    route = models.ForeignKey(Route, on_delete=models.CASCADE, related_name="route_stops", db_index=False)
    stop = models.ForeignKey(Stop, on_delete=models.CASCADE, related_name="route_stops")
    index = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("index",)
        constraints = (
            # Deferred, so that rows can swap indexes within a transaction.
            models.UniqueConstraint(
                fields=("route", "index"),
                name="route_stop_unique_index",
                deferrable=models.Deferrable.DEFERRED,
            ),
        )

    def __str__(self) -> str:
        return f"Stop {self.index + 1}"
