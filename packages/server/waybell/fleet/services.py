"""Writes that keep a route's stops and the stop times of its runs consistent."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from waybell.fleet.models import Route, RouteStop, Stop
from waybell.fleet.publishing import publish_timetable_change
from waybell.fleet.stop_times import interpolate_stop_times, match_stop_times


@transaction.atomic
def set_route_stops(*, route: Route, stops: Sequence[Stop]) -> None:
    """Replace the route's stops, and realign its runs."""
    route_stops = RouteStop.objects.filter(route=route)
    previous_stop_ids = list(route_stops.values_list("stop_id", flat=True))
    route_stops.delete()
    RouteStop.objects.bulk_create(RouteStop(route=route, stop=stop, index=index) for index, stop in enumerate(stops))
    realign_runs(route=route, previous_stop_ids=previous_stop_ids)


@transaction.atomic
def realign_runs(*, route: Route, previous_stop_ids: Sequence[UUID]) -> None:
    """Number the route's stops from 0, and give each of its runs one time for each stop.

    A stop that is also in previous_stop_ids keeps its time, and the others get estimated times.
    A route without stops loses its runs.
    """
    route_stops = list(RouteStop.objects.filter(route=route).select_related("stop"))
    for index, route_stop in enumerate(route_stops):
        route_stop.index = index
    RouteStop.objects.bulk_update(route_stops, ["index"])

    stop_ids = [route_stop.stop_id for route_stop in route_stops]
    points = [(route_stop.stop.lat, route_stop.stop.lng) for route_stop in route_stops]
    if not stop_ids:
        route.runs.all().delete()
    elif stop_ids != list(previous_stop_ids):
        runs = list(route.runs.all())
        for run in runs:
            times = match_stop_times(run.stop_times, previous_stop_ids, stop_ids)
            run.stop_times = interpolate_stop_times(times, points)
        route.runs.bulk_update(runs, ["stop_times"], batch_size=200)
    publish_timetable_change(route.organization_id)


@transaction.atomic
def remove_stop_from_routes(*, stop: Stop) -> None:
    for route in Route.objects.filter(route_stops__stop=stop).distinct():
        route_stops = route.route_stops.exclude(stop=stop).select_related("stop")
        set_route_stops(route=route, stops=[route_stop.stop for route_stop in route_stops])
