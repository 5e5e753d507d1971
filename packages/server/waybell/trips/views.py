from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from waybell.accounts.scoping import OrganizationScopedView
from waybell.core.pagination import CursorPage
from waybell.core.serializers import CamelCaseSerializer
from waybell.fleet.models import Stop, Vehicle
from waybell.trips.arrivals import find_arrivals
from waybell.trips.models import Attendance, Trip
from waybell.trips.records import convert_summary_row, load_detail_record, select_summary_rows
from waybell.trips.runs import find_vehicle_runs
from waybell.trips.serializers import (
    AttendanceQuerySerializer,
    AttendanceSerializer,
    StopArrivalSerializer,
    TripQuerySerializer,
    TripSerializer,
    TripSummarySerializer,
    VehicleRunSerializer,
)


class TripPage(CursorPage):
    ordering = ("-started_at", "id")


class TripListView(OrganizationScopedView[Trip]):
    queryset = Trip.objects.all()
    pagination_class = TripPage

    @extend_schema(
        operation_id="listTrips", parameters=[TripQuerySerializer], responses=TripSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List trips, newest first."""
        query = parse_query(TripQuerySerializer, request)
        trips = self.get_queryset()
        if "vehicle_id" in query:
            trips = trips.filter(vehicle_id=query["vehicle_id"])
        if query.get("state"):
            trips = trips.filter(state__in=query["state"])
        rows = self.paginate_queryset(select_summary_rows(trips)) or []
        records = [convert_summary_row(row) for row in rows]
        return self.get_paginated_response(TripSummarySerializer(records, many=True).data)


class TripDetailView(OrganizationScopedView[Trip]):
    queryset = Trip.objects.select_related("vehicle__matcher_record")

    @extend_schema(operation_id="getTrip", responses=TripSerializer)
    def get(self, request: Request, id: UUID) -> Response:  # noqa: A002
        """Return a trip with its stop times, arrival estimates and trace."""
        trip = get_object_or_404(self.get_queryset(), id=id)
        return Response(TripSerializer(load_detail_record(trip)).data)


class AttendanceListView(OrganizationScopedView[Attendance]):
    queryset = Attendance.objects.order_by("at", "student_ref")

    @extend_schema(
        operation_id="listAttendance", parameters=[AttendanceQuerySerializer], responses=AttendanceSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List the scans of one trip, or of one student on one date, oldest first."""
        query = parse_query(AttendanceQuerySerializer, request)
        scans = self.get_queryset()
        if "trip_id" in query:
            trip = get_object_or_404(self.scope_queryset(Trip.objects.only("id")), id=query["trip_id"])
            scans = scans.filter(trip=trip)
        if "student_ref" in query:
            day = query.get("date") or timezone.localdate()
            scans = scans.filter(student_ref__iexact=query["student_ref"], at__date=day)
        return Response(AttendanceSerializer(scans, many=True).data)


class StopArrivalListView(OrganizationScopedView[Stop]):
    queryset = Stop.objects.all()

    @extend_schema(operation_id="listStopArrivals", responses=StopArrivalSerializer(many=True))
    def get(self, request: Request, id: UUID) -> Response:  # noqa: A002
        """List today's recent and remaining arrivals at a stop, in time order."""
        stop = get_object_or_404(self.get_queryset(), id=id)
        return Response(StopArrivalSerializer(find_arrivals(stop, timezone.now()), many=True).data)


class VehicleRunListView(OrganizationScopedView[Vehicle]):
    queryset = Vehicle.objects.all()

    @extend_schema(operation_id="listVehicleRuns", responses=VehicleRunSerializer(many=True))
    def get(self, request: Request, id: UUID) -> Response:  # noqa: A002
        """List a vehicle's runs of today, and its next run if none of them is upcoming."""
        vehicle = get_object_or_404(self.get_queryset(), id=id)
        return Response(VehicleRunSerializer(find_vehicle_runs(vehicle, timezone.now()), many=True).data)


def parse_query(serializer_class: type[CamelCaseSerializer[None]], request: Request) -> dict[str, Any]:
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
