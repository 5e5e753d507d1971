from rest_framework import serializers

from waybell.core.serializers import CamelCaseSerializer, RecordSerializer
from waybell.fleet.models import Mode, StopKind, VehicleStatus
from waybell.fleet.records import RouteRecord, ScheduleRecord, SiteRecord, StopRecord, VehicleRecord


class VehicleSerializer(RecordSerializer[VehicleRecord]):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField()
    plate = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    mode = serializers.ChoiceField(Mode.choices)
    route_id = serializers.UUIDField(
        allow_null=True, help_text="The route of the current trip, else of the next run, else the first assigned route."
    )
    route_ids = serializers.ListField(child=serializers.UUIDField())
    site_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(VehicleStatus.choices)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    heading_deg = serializers.IntegerField(min_value=0, max_value=359)
    speed_kmh = serializers.FloatField(min_value=0)
    last_update = serializers.DateTimeField(allow_null=True)
    stopped_since = serializers.DateTimeField(allow_null=True)
    current_trip_id = serializers.UUIDField(allow_null=True)
    driver_name = serializers.CharField(allow_null=True)
    driver_phone = serializers.CharField(allow_null=True)
    version = serializers.IntegerField(
        help_text="Discard a record with a lower version. status, routeId and routeIds can change within a version."
    )


class RouteSerializer(RecordSerializer[RouteRecord]):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField()
    name = serializers.CharField()
    short_name = serializers.CharField(allow_blank=True)
    color = serializers.CharField(help_text="#RRGGBB")
    mode = serializers.ChoiceField(Mode.choices)
    stop_ids = serializers.ListField(child=serializers.UUIDField())
    polyline = serializers.ListField(
        child=serializers.ListField(child=serializers.FloatField(), min_length=2, max_length=2),
        help_text="[lat, lng] pairs.",
    )
    run_count = serializers.IntegerField()
    scans_boarding_only = serializers.BooleanField(help_text="Whether students scan only when they board.")


class StopSerializer(RecordSerializer[StopRecord]):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField()
    name = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    kind = serializers.ChoiceField(StopKind.choices)
    route_ids = serializers.ListField(child=serializers.UUIDField())


class SiteSerializer(RecordSerializer[SiteRecord]):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField()
    name = serializers.CharField()
    address = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    vehicle_ids = serializers.ListField(child=serializers.UUIDField())


class ScheduleSerializer(RecordSerializer[ScheduleRecord]):
    id = serializers.UUIDField()
    route_id = serializers.UUIDField()
    stop_id = serializers.UUIDField()
    planned_time = serializers.CharField(help_text="HH:mm in the organization's time zone.")
    days = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6), help_text="The run's service days, from 0 = Sunday."
    )
    run_id = serializers.UUIDField()
    stop_index = serializers.IntegerField()
    run_name = serializers.CharField()
    vehicle_id = serializers.UUIDField(allow_null=True)


class ScheduleQuerySerializer(CamelCaseSerializer[None]):
    route_id = serializers.UUIDField()
