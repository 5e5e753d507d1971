"""Importing these modules registers their pages with the admin site."""

from waybell.console.admin import members, organization, routes, schedules, trackers, vehicles

__all__ = ["members", "organization", "routes", "schedules", "trackers", "vehicles"]
