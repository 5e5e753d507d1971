"""Describes the ingest endpoints to drf-spectacular, which inspects only DRF views. These views serve no request."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiParameter, extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.authentication import BaseAuthentication
from rest_framework.parsers import FormParser, JSONParser
from rest_framework.views import APIView

from waybell.core.serializers import CamelCaseSerializer
from waybell.ingest.models import MAX_DEVICE_ID_LENGTH, RejectionCode
from waybell.ingest.views import MAX_BATCH_RECORD_COUNT
from waybell.trips.models import MAX_STUDENT_REF_LENGTH, AttendanceEvent

Endpoint = tuple[str, str, str, Any]  # path, path pattern, method and view

TIMESTAMP_HELP = "ISO 8601 (in UTC if it has no offset), Unix seconds or Unix milliseconds."


class IngestKeyAuthentication(BaseAuthentication):
    pass


class IngestKeyScheme(OpenApiAuthenticationExtension):
    target_class = IngestKeyAuthentication
    name = "ingestKey"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "description": "A tracker key from the web console."}


class IngestRejectionSerializer(CamelCaseSerializer[None]):
    index = serializers.IntegerField(min_value=0)
    code = serializers.ChoiceField(RejectionCode.choices)


class IngestResultSerializer(CamelCaseSerializer[None]):
    accepted_count = serializers.IntegerField(min_value=0, help_text="Includes duplicates and heartbeats.")
    rejections = IngestRejectionSerializer(many=True)


class PositionSerializer(CamelCaseSerializer[None]):
    device_id = serializers.CharField(max_length=MAX_DEVICE_ID_LENGTH)
    timestamp = serializers.DateTimeField(help_text=TIMESTAMP_HELP)
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
    speed_kmh = serializers.FloatField(min_value=0, required=False, allow_null=True)
    heading_deg = serializers.FloatField(min_value=0, max_value=360, required=False, allow_null=True)


class PositionBatchSerializer(CamelCaseSerializer[None]):
    positions = serializers.ListField(child=PositionSerializer(), max_length=MAX_BATCH_RECORD_COUNT)


class ScanSerializer(CamelCaseSerializer[None]):
    device_id = serializers.CharField(max_length=MAX_DEVICE_ID_LENGTH)
    student_ref = serializers.CharField(max_length=MAX_STUDENT_REF_LENGTH)
    event = serializers.ChoiceField(AttendanceEvent.choices)
    at = serializers.DateTimeField(help_text=TIMESTAMP_HELP)


class ScanBatchSerializer(CamelCaseSerializer[None]):
    events = serializers.ListField(child=ScanSerializer(), max_length=MAX_BATCH_RECORD_COUNT)


class OsmAndPositionSerializer(serializers.Serializer[None]):
    id = serializers.CharField(max_length=MAX_DEVICE_ID_LENGTH, help_text="Also accepted as deviceid.")
    lat = serializers.FloatField(required=False, help_text="Also accepted as location=LAT,LON.")
    lon = serializers.FloatField(required=False)
    timestamp = serializers.CharField(required=False, help_text=f"{TIMESTAMP_HELP} Defaults to the time of receipt.")
    speed = serializers.FloatField(required=False, help_text="In the key's speed unit, by default knots.")
    bearing = serializers.FloatField(required=False, help_text="Also accepted as heading.")
    valid = serializers.BooleanField(required=False)
    alarm = serializers.CharField(required=False, help_text="sos raises an alert.")


def build_object_field(name: str, **fields: serializers.Field[Any, Any, Any, Any]) -> serializers.Serializer[None]:
    return inline_serializer(name, fields)


class TraccarClientMessageSerializer(serializers.Serializer[None]):
    device_id = serializers.CharField(max_length=MAX_DEVICE_ID_LENGTH)
    location = build_object_field(
        "TraccarClientLocation",
        timestamp=serializers.DateTimeField(),
        coords=build_object_field(
            "TraccarClientCoordinates",
            latitude=serializers.FloatField(),
            longitude=serializers.FloatField(),
            speed=serializers.FloatField(required=False, help_text="In m/s; -1 if unknown."),
            heading=serializers.FloatField(required=False, help_text="-1 if unknown."),
        ),
        extras=serializers.DictField(required=False, help_text="An alarm of sos raises an alert."),
    )


class TraccarForwardingSerializer(serializers.Serializer[None]):
    device = build_object_field("TraccarDevice", uniqueId=serializers.CharField(max_length=MAX_DEVICE_ID_LENGTH))
    position = build_object_field(
        "TraccarPosition",
        fixTime=serializers.DateTimeField(),
        deviceTime=serializers.DateTimeField(required=False),
        valid=serializers.BooleanField(required=False),
        latitude=serializers.FloatField(),
        longitude=serializers.FloatField(),
        speed=serializers.FloatField(required=False, help_text="In knots."),
        course=serializers.FloatField(required=False),
        attributes=serializers.DictField(required=False, help_text="An alarm of sos raises an alert."),
    )


class IngestSchemaView(APIView):
    authentication_classes: tuple[type[BaseAuthentication], ...] = (IngestKeyAuthentication,)


@extend_schema(parameters=[OpenApiParameter("key", str, OpenApiParameter.PATH)], responses=IngestResultSerializer)
class OsmAndSchemaView(IngestSchemaView):
    authentication_classes = ()
    parser_classes = (FormParser, JSONParser)

    @extend_schema(parameters=[OsmAndPositionSerializer])
    def get(self) -> None:
        """Store one position from a phone tracker. An unusable position gets 200, and an unknown device 404."""

    @extend_schema(
        request={
            "application/x-www-form-urlencoded": OsmAndPositionSerializer,
            "application/json": TraccarClientMessageSerializer,
        }
    )
    def post(self) -> None:
        """Store one position from Traccar Client 10 (form) or 9 (JSON)."""


class TraccarSchemaView(IngestSchemaView):
    @extend_schema(request=TraccarForwardingSerializer, responses=IngestResultSerializer)
    def post(self) -> None:
        """Store one position that a Traccar server forwards."""


class PositionsSchemaView(IngestSchemaView):
    @extend_schema(request=PositionBatchSerializer, responses=IngestResultSerializer)
    def post(self) -> None:
        """Store a batch of positions. An invalid element is listed in rejections and does not affect the others."""


class AttendanceSchemaView(IngestSchemaView):
    @extend_schema(request=ScanBatchSerializer, responses=IngestResultSerializer)
    def post(self) -> None:
        """Store a batch of scans. An invalid element is listed in rejections and does not affect the others."""


def add_ingest_endpoints(endpoints: list[Endpoint]) -> list[Endpoint]:
    """A drf-spectacular preprocessing hook."""
    operations = [
        ("/ingest/osmand/{key}", "GET", OsmAndSchemaView),
        ("/ingest/osmand/{key}", "POST", OsmAndSchemaView),
        ("/ingest/traccar", "POST", TraccarSchemaView),
        ("/ingest/positions", "POST", PositionsSchemaView),
        ("/ingest/attendance", "POST", AttendanceSchemaView),
    ]
    return [*endpoints, *((path, path, method, view.as_view()) for path, method, view in operations)]
