import logging
from datetime import datetime, timedelta

from django.utils import timezone

from waybell.core.periodic import periodic_task
from waybell.fleet.models import Stop
from waybell.fleet.timetable import get_timetables
from waybell.trips.matching.ending import is_overdue
from waybell.trips.matching.plans import get_catalog
from waybell.trips.matching.replanning import is_plan_outdated
from waybell.trips.matching.state import decode_state
from waybell.trips.models import MatcherRecord, SegmentHistory
from waybell.trips.rematching import rematch_trips
from waybell.trips.services import review_trip

logger = logging.getLogger(__name__)


@periodic_task(timedelta(seconds=15))
def run_trip_review() -> None:
    review_trips(timezone.now())


@periodic_task(timedelta(days=1))
def delete_unused_histories() -> None:
    """Delete the learned travel times of stops that no longer exist."""
    stop_ids = Stop.objects.values("id")
    SegmentHistory.objects.exclude(from_stop_id__in=stop_ids, to_stop_id__in=stop_ids).delete()


def review_trips(now: datetime) -> None:
    """Match late positions and rebuild undecodable states. For silent vehicles, replan and end overdue trips."""
    rows = list(MatcherRecord.objects.values_list("vehicle__organization_id", "vehicle_id", "data"))
    timetables = get_timetables({organization_id for organization_id, _, _ in rows})
    for organization_id, vehicle_id, data in rows:
        try:
            state = decode_state(data)
            if state is None or state.unmatched_since is not None:
                rematch_trips(organization_id=organization_id, vehicle_id=vehicle_id, now=now)
            elif state.trip is not None and not state.trip.is_expired:
                plan = get_catalog(timetables[organization_id]).get_trip_plan(state.trip)
                if is_plan_outdated(state.trip, plan) or is_overdue(state, plan, now.timestamp()):
                    review_trip(organization_id=organization_id, vehicle_id=vehicle_id, now=now)
        except Exception:
            logger.exception("Cannot review the trips of vehicle %s.", vehicle_id)
