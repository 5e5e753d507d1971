"""Describes the /live socket and its messages to drf-spectacular. The view serves no request."""

from typing import Any, get_args

from drf_spectacular.utils import OpenApiResponse, PolymorphicProxySerializer, extend_schema
from rest_framework import serializers
from rest_framework.views import APIView

from waybell.alerts.serializers import AlertSerializer
from waybell.core.changes import Resource
from waybell.core.serializers import CamelCaseSerializer
from waybell.fleet.serializers import VehicleSerializer
from waybell.ingest.schema import Endpoint
from waybell.ingest.serializers import VehicleUpdateSerializer
from waybell.realtime.serializers import AuthenticateMessageSerializer
from waybell.trips.serializers import TripSummarySerializer, TripUpdateSerializer


def build_union(name: str, *members: type[serializers.Serializer[Any]]) -> serializers.ListField:
    union = PolymorphicProxySerializer(name, list(members), resource_type_field_name=None, many=False)
    return serializers.ListField(child=union)


class ReadyMessageSerializer(CamelCaseSerializer[None]):
    """Sent once, after authentication. Every later change is on the socket, so this is the moment to refetch."""

    type = serializers.ChoiceField(["ready"])
    server_time = serializers.DateTimeField()


class HeartbeatMessageSerializer(CamelCaseSerializer[None]):
    """Sent every 15 seconds."""

    type = serializers.ChoiceField(["heartbeat"])
    server_time = serializers.DateTimeField()


class ChangesMessageSerializer(CamelCaseSerializer[None]):
    """Changed records, and the resources to refetch. Frames can arrive out of order: compare versions."""

    type = serializers.ChoiceField(["changes"])
    vehicles = build_union("VehicleChange", VehicleSerializer, VehicleUpdateSerializer)
    trips = build_union("TripChange", TripSummarySerializer, TripUpdateSerializer)
    alerts = AlertSerializer(many=True)
    refetch = serializers.ListField(child=serializers.ChoiceField(get_args(Resource)))


LIVE_MESSAGE = PolymorphicProxySerializer(
    "LiveMessage",
    {"ready": ReadyMessageSerializer, "heartbeat": HeartbeatMessageSerializer, "changes": ChangesMessageSerializer},
    resource_type_field_name="type",
)


class LiveSchemaView(APIView):
    authentication_classes = ()

    @extend_schema(
        responses={
            (101, "application/json"): OpenApiResponse(LIVE_MESSAGE, "The server's messages."),
            (101, "application/vnd.waybell.client+json"): AuthenticateMessageSerializer,
        }
    )
    def get(self) -> None:
        """Open the WebSocket. The client sends one AuthenticateMessage, and the server sends LiveMessages.

        Close codes: 4401, the token is invalid, expired or revoked; 4403, access was removed or the account was
        disabled; 4408, no message arrived within 10 seconds, or the client fell 10 seconds behind; 4503, the server
        lost Redis or PostgreSQL.
        """


def add_live_endpoint(endpoints: list[Endpoint]) -> list[Endpoint]:
    """A drf-spectacular preprocessing hook."""
    return [*endpoints, ("/live", "/live", "GET", LiveSchemaView.as_view())]
