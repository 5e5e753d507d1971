from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from waybell.core.serializers import RecordSerializer
from waybell.fleet.models.live import VehicleState, VehicleStatus, get_vehicle_status


class VehicleUpdateSerializer(RecordSerializer[VehicleState]):
    """The fields of a Vehicle that a position changes."""

    id = serializers.UUIDField(source="vehicle_id")
    version = serializers.IntegerField()
    status = serializers.SerializerMethodField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    heading_deg = serializers.IntegerField(min_value=0, max_value=359)
    speed_kmh = serializers.SerializerMethodField()
    last_update = serializers.DateTimeField()
    stopped_since = serializers.DateTimeField(allow_null=True)
    route_id = serializers.UUIDField(allow_null=True)
    current_trip_id = serializers.UUIDField(allow_null=True)

    @extend_schema_field(serializers.ChoiceField(VehicleStatus.choices))
    def get_status(self, state: VehicleState) -> VehicleStatus:
        return get_vehicle_status(state.last_update, state.speed_kmh, self.context["now"])

    def get_speed_kmh(self, state: VehicleState) -> float:
        return 0 if self.get_status(state) is VehicleStatus.OFFLINE else state.speed_kmh
