"""Keeps a failure in one vehicle's trip or alert logic from affecting positions or other vehicles."""

import logging
from collections.abc import Callable, Sequence
from typing import Protocol, TypeVar

from django.db import connection, transaction

from waybell.fleet.models import VehicleState

logger = logging.getLogger(__name__)


class VehicleItem(Protocol):
    @property
    def state(self) -> VehicleState: ...


Item = TypeVar("Item", bound=VehicleItem)
Result = TypeVar("Result")


def run_isolated(step: Callable[[Sequence[Item]], Result], items: Sequence[Item]) -> list[Result]:
    """Run step on items in a savepoint, and return the results of the calls that succeeded.

    If step raises, its changes are undone and each half of items is tried separately, until only the failing
    items are left out.
    """
    if not items:
        return []
    trip_references = [(item.state.current_trip_id, item.state.route_id) for item in items]
    try:
        with transaction.atomic():
            result = step(items)
            # Foreign keys are otherwise checked at commit, where a violation would fail the whole batch.
            connection.check_constraints()
            return [result]
    except Exception:
        if transaction.get_rollback():
            raise  # The connection is lost.
        for item, trip_reference in zip(items, trip_references, strict=True):
            item.state.current_trip_id, item.state.route_id = trip_reference
        if len(items) == 1:
            logger.exception("Trip or alert logic failed for vehicle %s.", items[0].state.vehicle_id)
            return []
    middle_index = len(items) // 2
    return run_isolated(step, items[:middle_index]) + run_isolated(step, items[middle_index:])
