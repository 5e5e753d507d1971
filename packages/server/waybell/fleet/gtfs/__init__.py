"""Imports a GTFS feed's stops, routes, shapes, trips and calendars."""

from waybell.fleet.gtfs.importer import ImportSummary, import_gtfs, store_feed
from waybell.fleet.gtfs.reader import read_feed
from waybell.fleet.gtfs.tables import GtfsError

__all__ = ["GtfsError", "ImportSummary", "import_gtfs", "read_feed", "store_feed"]
