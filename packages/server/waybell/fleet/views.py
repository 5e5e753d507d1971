from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from waybell.accounts.scoping import OrganizationScopedView
from waybell.fleet import records
from waybell.fleet.models import Route, ScheduledRun, Site, Stop, Vehicle
from waybell.fleet.serializers import (
    RouteSerializer,
    ScheduleQuerySerializer,
    ScheduleSerializer,
    SiteSerializer,
    StopSerializer,
    VehicleSerializer,
)
from waybell.fleet.timetable import get_timetable


class VehicleListView(OrganizationScopedView[Vehicle]):
    queryset = Vehicle.objects.all()

    @extend_schema(operation_id="listVehicles", responses=VehicleSerializer(many=True))
    def get(self, request: Request) -> Response:
        timetable = get_timetable(self.organization.id)
        vehicles = records.build_vehicle_records(self.get_queryset(), self.organization.id, timetable, timezone.now())
        return Response(VehicleSerializer.serialize_many(vehicles))


class RouteListView(OrganizationScopedView[Route]):
    queryset = Route.objects.all()

    @extend_schema(operation_id="listRoutes", responses=RouteSerializer(many=True))
    def get(self, request: Request) -> Response:
        routes = records.build_route_records(self.organization.id, get_timetable(self.organization.id))
        return Response(RouteSerializer.serialize_many(routes))


class StopListView(OrganizationScopedView[Stop]):
    queryset = Stop.objects.all()

    @extend_schema(operation_id="listStops", responses=StopSerializer(many=True))
    def get(self, request: Request) -> Response:
        timetable = get_timetable(self.organization.id)
        stops = records.build_stop_records(self.get_queryset(), self.organization.id, timetable)
        return Response(StopSerializer.serialize_many(stops))


class SiteListView(OrganizationScopedView[Site]):
    queryset = Site.objects.all()

    @extend_schema(operation_id="listSites", responses=SiteSerializer(many=True))
    def get(self, request: Request) -> Response:
        vehicles = self.scope_queryset(Vehicle.objects.all())
        sites = records.build_site_records(self.get_queryset(), vehicles, self.organization.id)
        return Response(SiteSerializer.serialize_many(sites))


class ScheduleListView(OrganizationScopedView[ScheduledRun]):
    queryset = ScheduledRun.objects.all()

    @extend_schema(
        operation_id="listSchedules", parameters=[ScheduleQuerySerializer], responses=ScheduleSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        query = ScheduleQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        route_id = query.validated_data["route_id"]
        timetable = get_timetable(self.organization.id)
        if route_id not in timetable.routes:
            raise NotFound(f"No route has the id {route_id}.")
        return Response(ScheduleSerializer.serialize_many(records.build_schedule_records(route_id, timetable)))
