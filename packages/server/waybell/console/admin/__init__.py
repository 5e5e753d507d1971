"""Importing these modules registers their pages with the admin site."""

from waybell.console.admin import (
    invitations,
    keys,
    members,
    organization,
    routes,
    schedules,
    sites,
    stops,
    trackers,
    vehicles,
)

__all__ = [
    "invitations",
    "keys",
    "members",
    "organization",
    "routes",
    "schedules",
    "sites",
    "stops",
    "trackers",
    "vehicles",
]
