"""Which runs already have a trip."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable
from uuid import UUID

from waybell.trips.matching.matcher import Matcher
from waybell.trips.matching.plans import RunKey
from waybell.trips.matching.starting import RunClaim, create_completed_claim
from waybell.trips.models import Trip, TripState


class RunClaims:
    """The claims of stored trips, loaded with one query on first use, and of the trips of the current batch."""

    def __init__(self, find_run_keys: Callable[[], Collection[RunKey]]) -> None:
        self._find_run_keys = find_run_keys
        self._stored: dict[RunKey, list[RunClaim]] | None = None
        self._unsaved: dict[RunKey, list[RunClaim]] = defaultdict(list)
        self._ignored_trip_ids: set[UUID] = set()

    def find_claims(self, run_key: RunKey) -> list[RunClaim]:
        if self._stored is None:
            self._stored = _load_claims(self._find_run_keys())
        stored_claims = [claim for claim in self._stored[run_key] if claim.trip_id not in self._ignored_trip_ids]
        return stored_claims + self._unsaved[run_key]

    def ignore_trips(self, trip_ids: Iterable[UUID]) -> None:
        self._ignored_trip_ids.update(trip_ids)

    def add_trips(self, matcher: Matcher) -> None:
        """Replace the stored claims of the matcher's trips by their present ones."""
        vehicle_id = matcher.context.vehicle_id
        for trip, plan, is_completed, _ in matcher.ended_trips:
            self._ignored_trip_ids.add(trip.id)
            if is_completed and plan and plan.run_key:
                self._unsaved[plan.run_key].append(create_completed_claim(vehicle_id, trip))
        if active_trip := matcher.active_trip:
            self._ignored_trip_ids.add(active_trip.id)
            if active_trip.run_id and active_trip.service_date:
                claim = RunClaim(active_trip.id, vehicle_id, active_trip.has_departed)
                self._unsaved[active_trip.run_id, active_trip.service_date].append(claim)


def _load_claims(run_keys: Collection[RunKey]) -> dict[RunKey, list[RunClaim]]:
    rows = Trip.objects.filter(
        run_id__in={run_id for run_id, _ in run_keys},
        service_date__in={service_date for _, service_date in run_keys},
        state__in=[TripState.ACTIVE, TripState.COMPLETED],
    ).values_list("run_id", "service_date", "id", "vehicle_id", "has_departed", "state", "arrival_times__0")
    claims: dict[RunKey, list[RunClaim]] = defaultdict(list)
    for run_id, service_date, trip_id, vehicle_id, has_departed, state, departure_time in rows:
        if run_id and service_date:
            claim = RunClaim(
                trip_id, vehicle_id, has_departed, state == TripState.COMPLETED, departure_time is not None
            )
            claims[run_id, service_date].append(claim)
    return claims
