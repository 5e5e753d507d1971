"""Turns the times that a person entered for a run into its stop times."""

from collections.abc import Sequence

from waybell.console.imports.cells import format_time
from waybell.fleet.models import Stop
from waybell.fleet.stop_times import MAX_STOP_TIME_SECONDS, SECONDS_PER_DAY, interpolate_stop_times

# 23:50 followed by 00:10 crosses midnight. 12:50 followed by 1:05 lacks its PM, and is refused.
MAX_MIDNIGHT_GAP_SECONDS = 6 * 3600


class TimeOrderError(Exception):
    """The message is shown to the user."""

    def __init__(self, message: str, stop_index: int) -> None:
        super().__init__(message)
        self.stop_index = stop_index


def complete_stop_times(times: Sequence[int | None], stops: Sequence[Stop]) -> list[int]:
    """Return one time for each stop: None is estimated, and times after midnight continue past 24 hours."""
    if not times or times[0] is None:
        raise TimeOrderError("The first stop needs a time.", 0)
    ordered_times: list[int | None] = []
    previous_seconds = times[0]
    for index, seconds in enumerate(times):
        if seconds is not None:
            if 0 <= seconds + SECONDS_PER_DAY - previous_seconds <= MAX_MIDNIGHT_GAP_SECONDS:
                seconds += SECONDS_PER_DAY
            if not previous_seconds <= seconds <= MAX_STOP_TIME_SECONDS:
                raise TimeOrderError(
                    f"{format_time(seconds)} at {stops[index].name} is before {format_time(previous_seconds)} at an "
                    "earlier stop. List stops in driving order, and add PM to afternoon times.",
                    index,
                )
            previous_seconds = seconds
        ordered_times.append(seconds)
    return interpolate_stop_times(ordered_times, [(stop.lat, stop.lng) for stop in stops])
