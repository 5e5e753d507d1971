"""Writes that keep routes consistent with the runs and service exceptions that refer to them."""

from collections.abc import Sequence

from django.db import transaction

from waybell.fleet.models import Route, RouteStop, Stop
from waybell.fleet.publishing import publish_timetable_change
from waybell.fleet.stop_times import interpolate_stop_times, match_stop_times

BATCH_SIZE = 200


@transaction.atomic
def set_route_stops(*, route: Route, stops: Sequence[Stop]) -> None:
    """Replace the route's stops, and give each of its runs one time for each stop.

    A stop that stays in order keeps its time, and the others get estimated times. A route without stops loses its runs.
    """
    route_stops = RouteStop.objects.filter(route=route)
    previous_stop_ids = list(route_stops.values_list("stop_id", flat=True))
    route_stops.delete()
    RouteStop.objects.bulk_create(RouteStop(route=route, stop=stop, index=index) for index, stop in enumerate(stops))

    stop_ids, points = [stop.id for stop in stops], [(stop.lat, stop.lng) for stop in stops]
    if not stops:
        route.runs.all().delete()
    elif stop_ids != previous_stop_ids:
        runs = list(route.runs.all())
        for run in runs:
            times = match_stop_times(run.stop_times, previous_stop_ids, stop_ids)
            run.stop_times = interpolate_stop_times(times, points)
        route.runs.bulk_update(runs, ["stop_times"], batch_size=BATCH_SIZE)
    publish_timetable_change(route.organization_id)


@transaction.atomic
def remove_stop_from_routes(*, stop: Stop) -> None:
    for route in Route.objects.filter(route_stops__stop=stop).distinct():
        route_stops = route.route_stops.exclude(stop=stop).select_related("stop")
        set_route_stops(route=route, stops=[route_stop.stop for route_stop in route_stops])


@transaction.atomic
def remove_route_from_exceptions(*, route: Route) -> None:
    """Delete an exception that names no other route, because one without routes applies to all of them."""
    for exception in route.service_exceptions.all():
        exception.routes.remove(route)
        if not exception.routes.exists():
            exception.delete()
