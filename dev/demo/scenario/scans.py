"""The card scans of the students on a journey."""

from random import Random
from typing import NamedTuple

from dev.demo.scenario.definitions import Disruption
from dev.demo.scenario.district import SCHOOL_BUSES
from dev.demo.scenario.journeys import Departure, Journey

MAX_STUDENTS_PER_STOP = 4
MAX_STUDENTS_PER_RUN = 40
MAX_RUNS_PER_BUS = 48
ABSENCE_PROBABILITY = 0.08
# Multiplying by one prime modulo another maps consecutive seat numbers to distinct, scattered student numbers.
STUDENT_NUMBER_MULTIPLIER = 7919
STUDENT_NUMBER_MODULUS = 89989


class Scan(NamedTuple):
    timestamp: int
    stop_index: int
    student_ref: str
    event: str


def build_scans(journey: Journey) -> list[Scan]:
    """Return the scans in time order. Students board at pickup stops and alight at the last stop."""
    departure = journey.departure
    if departure.vehicle not in SCHOOL_BUSES:
        return []
    random = departure.create_random("attendance")
    boardings = []
    for stop_index, student_refs in _build_roster(departure).items():
        # The time of the first stop is a departure, so its scans come before it.
        first_timestamp = int(journey.stop_timestamps[stop_index]) + (3 if stop_index > 0 else -20)
        present_refs = [student_ref for student_ref in student_refs if random.random() > ABSENCE_PROBABILITY]
        for order, student_ref in enumerate(present_refs):
            boardings.append(Scan(first_timestamp + order * 4, stop_index, student_ref, "boarded"))
    if departure.route.scans_boarding_only:
        return boardings

    alighting_refs = [scan.student_ref for scan in boardings]
    random.shuffle(alighting_refs)
    if journey.disruption == Disruption.MISSING_EXIT_SCAN:
        alighting_refs.pop()
    last_stop_index, arrival = len(journey.stop_timestamps) - 1, int(journey.stop_timestamps[-1])
    return boardings + [
        Scan(arrival + 5 + order * 2, last_stop_index, student_ref, "alighted")
        for order, student_ref in enumerate(alighting_refs)
    ]


def _build_roster(departure: Departure) -> dict[int, list[str]]:
    """Return the run's students by stop index. A run has the same students every day, and shares none."""
    run_number = SCHOOL_BUSES.index(departure.vehicle) * MAX_RUNS_PER_BUS + departure.departure_index
    random = Random(run_number)
    seat_numbers = iter(range(run_number * MAX_STUDENTS_PER_RUN, (run_number + 1) * MAX_STUDENTS_PER_RUN))
    return {
        stop_index: [_format_student_ref(next(seat_numbers)) for _ in range(random.randint(1, MAX_STUDENTS_PER_STOP))]
        for stop_index, stop in enumerate(departure.route.stops)
        if stop.kind == "pickup"
    }


def _format_student_ref(seat_number: int) -> str:
    return f"S-{10_000 + seat_number * STUDENT_NUMBER_MULTIPLIER % STUDENT_NUMBER_MODULUS}"
