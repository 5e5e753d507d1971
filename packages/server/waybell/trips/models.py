from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.db import models
from django.db.models.functions import Upper

from waybell.accounts.models import Organization, OrganizationScopedModel
from waybell.fleet.models import Route, ScheduledRun, Stop, Vehicle
from waybell.fleet.plans import StopPlan
from waybell.trips.matching.state import MatcherState, TrackedTrip, decode_state

MAX_STUDENT_REF_LENGTH = 64
# Bounds searches for the trips that are under way at a given time.
MAX_TRIP_DURATION = timedelta(days=2)


class TripState(models.TextChoices):
    ACTIVE = "active"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class StopState(models.TextChoices):
    PENDING = "pending"
    VISITED = "visited"
    SKIPPED = "skipped"


class AttendanceEvent(models.TextChoices):
    BOARDED = "boarded"
    ALIGHTED = "alighted"


@dataclass(slots=True)
class StopEvent:
    stop_id: UUID | None
    stop_index: int
    stop_name: str
    lat: float
    lng: float
    state: StopState
    planned_at: datetime | None
    # The departure time at the first stop, and the arrival time at the others.
    actual_at: datetime | None
    estimated_at: datetime | None = None


def convert_to_datetime(timestamp: float | None) -> datetime | None:
    return None if timestamp is None else datetime.fromtimestamp(timestamp, UTC)


class Trip(OrganizationScopedModel):
    """One journey of a vehicle. It keeps copies of names, stops and planned times, so it outlives its route.

    While the trip is active, everything that changes with each position is in the vehicle's MatcherRecord.
    arrival_times, delay_seconds, distance_meters and trace are written when it ends.
    """

    vehicle = models.ForeignKey(Vehicle, models.SET_NULL, null=True, related_name="trips", db_index=False)
    vehicle_label = models.CharField(max_length=60)
    route = models.ForeignKey(Route, models.SET_NULL, null=True, related_name="trips", db_index=False)
    route_name = models.CharField(max_length=120, blank=True)
    run = models.ForeignKey(ScheduledRun, models.SET_NULL, null=True, related_name="trips", db_index=False)
    run_name = models.CharField(max_length=120, blank=True)
    service_date = models.DateField(null=True)
    state = models.CharField(max_length=10, choices=TripState, default=TripState.ACTIVE)
    # False while the vehicle waits at the first stop.
    has_departed = models.BooleanField(default=True)
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True)
    delay_seconds = models.IntegerField(null=True)
    distance_meters = models.PositiveIntegerField(default=0)
    stop_count = models.PositiveIntegerField(default=0)
    # [stop id, name, lat, lng, planned Unix time or null] for each stop.
    stops = models.JSONField(default=list)
    # A Unix time for each stop that the vehicle has passed, or null if it skipped the stop.
    arrival_times = models.JSONField(default=list)
    # [lat, lng, Unix time] points. On an active trip, only those of a vehicle that has been replaced.
    trace = models.JSONField(default=list)
    # Set if a spare vehicle took over the trip.
    transferred_at = models.DateTimeField(null=True)
    replaced_vehicle_id = models.UUIDField(null=True)
    version = models.PositiveBigIntegerField(default=1)

    class Meta:
        indexes = [
            models.Index(fields=["organization", "-started_at"], name="trip_organization_start"),
            models.Index(fields=["organization", "state", "-started_at"], name="trip_state_start"),
            models.Index(fields=["vehicle", "-started_at"], name="trip_vehicle_start"),
            models.Index(fields=["route", "-started_at"], name="trip_route_start"),
            models.Index(fields=["run", "service_date"], name="trip_run_date"),
            models.Index(fields=["ended_at"], name="trip_end"),
            models.Index(
                fields=["replaced_vehicle_id"],
                condition=models.Q(replaced_vehicle_id__isnull=False),
                name="trip_replaced_vehicle",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.vehicle_label}, {self.route_name or 'no route'}, {self.started_at:%Y-%m-%d}"

    def get_matcher_state(self) -> MatcherState | None:
        """Return the live state of an active trip. For lists, use select_related("vehicle__matcher_record")."""
        if self.state != TripState.ACTIVE:
            return None
        record = getattr(self.vehicle, "matcher_record", None)
        state = decode_state(record.data) if record else None
        return state if state and state.get_trip(self.id) else None

    def get_tracked_trip(self) -> TrackedTrip | None:
        state = self.get_matcher_state()
        return state.trip if state else None

    def get_stops(self) -> list[StopPlan]:
        return [StopPlan(UUID(stop_id), name, lat, lng) for stop_id, name, lat, lng, _ in self.stops]

    def get_stop_events(self) -> list[StopEvent]:
        tracked_trip = self.get_tracked_trip()
        arrival_times = tracked_trip.arrival_times if tracked_trip else self.arrival_times
        events = []
        for index, (stop_id, name, lat, lng, planned_time) in enumerate(self.stops):
            is_passed = index < len(arrival_times)
            actual_at = convert_to_datetime(arrival_times[index]) if is_passed else None
            if actual_at is not None:
                state = StopState.VISITED
            elif is_passed or self.state != TripState.ACTIVE:
                state = StopState.SKIPPED
            else:
                state = StopState.PENDING
            planned_at = convert_to_datetime(planned_time)
            events.append(StopEvent(UUID(stop_id), index, name, lat, lng, state, planned_at, actual_at))
        return events


class MatcherRecord(models.Model):
    """A vehicle's encoded MatcherState. The lock on the vehicle's VehicleState also protects this row.

    It has one column because every position rewrites it, and the cost of a bulk write grows with the column count.
    """

    vehicle = models.OneToOneField(Vehicle, models.CASCADE, primary_key=True, related_name="matcher_record")
    data = models.TextField()

    def __str__(self) -> str:
        return f"Matcher state of vehicle {self.vehicle_id}"


class SegmentHistory(models.Model):
    """The latest travel times between two consecutive stops, shared by all routes that connect them."""

    pk = models.CompositePrimaryKey("from_stop_id", "to_stop_id")
    # Not foreign keys, so that deleting a stop cannot fail a concurrent batch of positions.
    from_stop_id = models.UUIDField()
    to_stop_id = models.UUIDField()
    organization = models.ForeignKey(Organization, models.CASCADE, related_name="+")
    # [Unix time of the arrival, travel time in seconds] pairs, oldest first.
    samples = models.JSONField()

    def __str__(self) -> str:
        return f"Travel times from stop {self.from_stop_id} to stop {self.to_stop_id}"


class Attendance(OrganizationScopedModel):
    """One scan of a student's card. trip and stop are derived from the time of the scan."""

    vehicle = models.ForeignKey(Vehicle, models.SET_NULL, null=True, related_name="attendance", db_index=False)
    vehicle_label = models.CharField(max_length=60)
    trip = models.ForeignKey(Trip, models.SET_NULL, null=True, related_name="attendance")
    stop = models.ForeignKey(Stop, models.SET_NULL, null=True, related_name="+")
    stop_index = models.PositiveIntegerField(null=True)
    stop_name = models.CharField(max_length=120, blank=True)
    student_ref = models.CharField("student reference", max_length=MAX_STUDENT_REF_LENGTH)
    event = models.CharField(max_length=10, choices=AttendanceEvent)
    at = models.DateTimeField()

    class Meta:
        verbose_name_plural = "attendance"
        constraints = [
            models.UniqueConstraint(fields=["vehicle", "at", "student_ref", "event"], name="attendance_unique_scan"),
        ]
        indexes = [
            models.Index(fields=["organization", "student_ref", "at"], name="attendance_student_time"),
            # For the case-insensitive search.
            models.Index("organization", Upper("student_ref"), name="attendance_student_upper"),
            models.Index(fields=["organization", "at"], name="attendance_organization_time"),
        ]

    def __str__(self) -> str:
        return f"Scan on {self.vehicle_label} at {self.at.isoformat()}"

    @property
    def optional_stop_name(self) -> str | None:
        return self.stop_name or None
