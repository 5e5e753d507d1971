from typing import Any

from django.db import models
from rest_framework import serializers

from waybell.core.serializers import CamelCaseSerializer, RecordSerializer
from waybell.trips.models import MAX_STUDENT_REF_LENGTH, AttendanceEvent, StopState, TripState


class RunState(models.TextChoices):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    MISSED = "missed"


class ArrivalState(models.TextChoices):
    ARRIVING = "arriving"
    PASSED = "passed"
    SKIPPED = "skipped"
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class TripUpdateSerializer(RecordSerializer[Any]):
    """The fields of a trip that a position can change."""

    id = serializers.UUIDField()
    version = serializers.IntegerField()
    vehicle_id = serializers.UUIDField(allow_null=True)
    state = serializers.ChoiceField(TripState.choices)
    next_stop_id = serializers.UUIDField(allow_null=True)
    next_stop_index = serializers.IntegerField(allow_null=True)
    eta_next_stop = serializers.DateTimeField(allow_null=True)
    delay_seconds = serializers.IntegerField(allow_null=True, help_text="Negative if the vehicle is early.")


class TripSummarySerializer(TripUpdateSerializer):
    """A trip without its stops and trace."""

    vehicle_label = serializers.CharField()
    route_id = serializers.UUIDField(allow_null=True)
    route_name = serializers.CharField(allow_null=True)
    run_id = serializers.UUIDField(allow_null=True)
    run_name = serializers.CharField(allow_null=True)
    started_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField(allow_null=True)
    distance_meters = serializers.IntegerField(help_text="The length of the trace. Lists give 0 until the trip ends.")
    stop_count = serializers.IntegerField()


class StopEventSerializer(RecordSerializer[Any]):
    stop_id = serializers.UUIDField(allow_null=True)
    stop_index = serializers.IntegerField()
    stop_name = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    planned_at = serializers.DateTimeField(allow_null=True)
    actual_at = serializers.DateTimeField(allow_null=True, help_text="The departure time at the first stop.")
    estimated_at = serializers.DateTimeField(allow_null=True)
    state = serializers.ChoiceField(StopState.choices)


class TripSerializer(TripSummarySerializer):
    """A trip with its stops and trace."""

    stop_events = StopEventSerializer(many=True)
    trace = serializers.ListField(
        child=serializers.ListField(child=serializers.FloatField(), min_length=3, max_length=3),
        help_text="[lat, lng, Unix seconds] points in time order.",
    )
    progress_meters = serializers.FloatField(allow_null=True, help_text="The distance along the route's line.")


class AttendanceSerializer(RecordSerializer[Any]):
    id = serializers.UUIDField()
    trip_id = serializers.UUIDField(allow_null=True)
    vehicle_id = serializers.UUIDField(allow_null=True)
    vehicle_label = serializers.CharField()
    stop_id = serializers.UUIDField(allow_null=True)
    stop_index = serializers.IntegerField(allow_null=True)
    stop_name = serializers.CharField(allow_null=True, source="optional_stop_name")
    student_ref = serializers.CharField()
    event = serializers.ChoiceField(AttendanceEvent.choices)
    at = serializers.DateTimeField()


class StopArrivalSerializer(RecordSerializer[Any]):
    route_id = serializers.UUIDField()
    run_id = serializers.UUIDField(allow_null=True)
    run_name = serializers.CharField(allow_null=True)
    trip_id = serializers.UUIDField(allow_null=True)
    vehicle_id = serializers.UUIDField(allow_null=True)
    stop_index = serializers.IntegerField()
    state = serializers.ChoiceField(ArrivalState.choices)
    planned_at = serializers.DateTimeField(allow_null=True)
    estimated_at = serializers.DateTimeField(allow_null=True)
    actual_at = serializers.DateTimeField(allow_null=True)
    delay_seconds = serializers.IntegerField(allow_null=True)


class VehicleRunStopSerializer(RecordSerializer[Any]):
    stop_id = serializers.UUIDField()
    stop_index = serializers.IntegerField()
    planned_at = serializers.DateTimeField()


class VehicleRunSerializer(RecordSerializer[Any]):
    run_id = serializers.UUIDField()
    run_name = serializers.CharField()
    route_id = serializers.UUIDField()
    service_date = serializers.DateField()
    planned_start_at = serializers.DateTimeField()
    planned_end_at = serializers.DateTimeField()
    state = serializers.ChoiceField(RunState.choices)
    trip_id = serializers.UUIDField(allow_null=True)
    stops = VehicleRunStopSerializer(many=True)


class TripQuerySerializer(CamelCaseSerializer[None]):
    vehicle_id = serializers.UUIDField(required=False)
    state = serializers.ListField(child=serializers.ChoiceField(TripState.choices), required=False)


class AttendanceQuerySerializer(CamelCaseSerializer[None]):
    trip_id = serializers.UUIDField(required=False)
    student_ref = serializers.CharField(
        required=False, max_length=MAX_STUDENT_REF_LENGTH, help_text="The whole reference, in any letter case."
    )
    date = serializers.DateField(required=False, help_text="The date to search for studentRef. The default is today.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "trip_id" not in attrs and "student_ref" not in attrs:
            raise serializers.ValidationError({"tripId": "Either tripId or studentRef is required."})
        return attrs
