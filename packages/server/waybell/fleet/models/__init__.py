from waybell.accounts.models import Mode
from waybell.fleet.models.live import Position, VehicleState, VehicleStatus
from waybell.fleet.models.routes import ROUTE_COLORS, Route, RouteStop, Stop, StopKind
from waybell.fleet.models.schedules import (
    Holiday,
    RunAssignment,
    ScheduledRun,
    ServiceException,
    ServiceExceptionKind,
    TimetableVersion,
    Weekday,
)
from waybell.fleet.models.vehicles import Document, DocumentSubject, Site, Vehicle

__all__ = [
    "ROUTE_COLORS",
    "Document",
    "DocumentSubject",
    "Holiday",
    "Mode",
    "Position",
    "Route",
    "RouteStop",
    "RunAssignment",
    "ScheduledRun",
    "ServiceException",
    "ServiceExceptionKind",
    "Site",
    "Stop",
    "StopKind",
    "TimetableVersion",
    "Vehicle",
    "VehicleState",
    "VehicleStatus",
    "Weekday",
]
