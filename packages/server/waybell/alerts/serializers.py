from types import SimpleNamespace
from typing import Any

from rest_framework import serializers

from waybell.alerts.models import Alert, AlertCategory, AlertDetails, AlertStatus, AlertType
from waybell.core.serializers import CamelCaseSerializer, RecordSerializer


class AlertDetailsSerializer(CamelCaseSerializer[AlertDetails]):
    """Measured values. Each alert type has only its own."""

    speed_kmh = serializers.IntegerField(required=False, help_text="overspeed: the highest speed.")
    limit_kmh = serializers.IntegerField(required=False)
    distance_meters = serializers.IntegerField(required=False, help_text="off_route: the greatest distance.")
    delay_seconds = serializers.IntegerField(required=False, help_text="running_late: the greatest delay.")
    signal_count = serializers.IntegerField(required=False, help_text="sos: the number of alarms received.")
    vehicle_count = serializers.IntegerField(required=False, help_text="signal_lost: set if it stands for the fleet.")
    run_name = serializers.CharField(required=False)
    student_refs = serializers.ListField(child=serializers.CharField(), required=False)
    later_scanned_student_refs = serializers.ListField(
        child=serializers.CharField(), required=False, help_text="Those of studentRefs whose scan arrived since."
    )
    failed_attempt_count = serializers.IntegerField(required=False)
    document_name = serializers.CharField(required=False)
    expires_on = serializers.DateField(required=False)


class AlertSerializer(RecordSerializer[Alert]):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField(source="organization_id")
    version = serializers.IntegerField()
    category = serializers.ChoiceField(AlertCategory.choices)
    type = serializers.ChoiceField(AlertType.choices)
    is_urgent = serializers.BooleanField()
    is_backfilled = serializers.BooleanField(help_text="Found in positions that arrived late. Do not notify.")
    message = serializers.CharField()
    details = AlertDetailsSerializer()
    vehicle_id = serializers.UUIDField(allow_null=True)
    vehicle_label = serializers.CharField(allow_null=True)
    route_id = serializers.UUIDField(allow_null=True)
    route_name = serializers.CharField(allow_null=True)
    trip_id = serializers.UUIDField(allow_null=True)
    user_ref = serializers.CharField(allow_null=True)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    created_at = serializers.DateTimeField()
    occurred_at = serializers.DateTimeField(help_text="When the condition began.")
    ended_at = serializers.DateTimeField(allow_null=True, help_text="When the condition ended.")
    escalated_at = serializers.DateTimeField(allow_null=True)
    status = serializers.ChoiceField(AlertStatus.choices)
    acted_by = serializers.UUIDField(source="acted_by_id", allow_null=True)
    acted_at = serializers.DateTimeField(allow_null=True)
    acknowledged_by = serializers.UUIDField(source="acknowledged_by_id", allow_null=True)
    acknowledged_by_name = serializers.CharField(allow_null=True)
    acknowledged_at = serializers.DateTimeField(allow_null=True)
    resolved_by = serializers.UUIDField(source="resolved_by_id", allow_null=True)
    resolved_by_name = serializers.CharField(allow_null=True)
    resolved_at = serializers.DateTimeField(allow_null=True)

    def to_representation(self, instance: Alert) -> dict[str, Any]:
        """Blank text columns become null."""
        return {name: None if value == "" else value for name, value in super().to_representation(instance).items()}


class AlertStatusSerializer(CamelCaseSerializer[None]):
    status = serializers.ChoiceField(AlertStatus.choices)


class AlertSummarySerializer(RecordSerializer[SimpleNamespace]):
    open_count = serializers.IntegerField()
    oldest_open_at = serializers.DateTimeField(allow_null=True)
