"""Imports of stops and sites."""

from dataclasses import replace
from typing import Any

from django.core.exceptions import ValidationError

from waybell.accounts.models import Organization
from waybell.console.imports.cells import parse_choice, parse_identifier, parse_latitude, parse_longitude
from waybell.console.imports.locations import LocationChecker
from waybell.console.imports.lookups import RecordIndex
from waybell.console.imports.report import Problem
from waybell.console.imports.resource import ColumnField, RecordResource
from waybell.console.imports.spreadsheet import Column
from waybell.console.imports.text import get_match_key
from waybell.fleet.models import Site, Stop, StopKind

LATITUDE = Column("Latitude", "In decimal degrees, such as 40.7608.", ("Lat", "Stop lat"))
LONGITUDE = Column("Longitude", "In decimal degrees, such as -111.8910.", ("Lng", "Lon", "Long", "Stop lon"))

STOP_NAME = Column("Stop", "The stop's name.", ("Name", "Stop name"), is_required=True)
STOP_KIND = Column("Kind", "Pickup, School, Depot or Other. New stops are Pickup if it is empty.", ("Type",))
STOP_ID = Column("Stop ID", "Needed only to tell stops with the same name apart.", ("ID", "Code", "Stop code"))

SITE_NAME = Column("Site", "The site's name.", ("Name", "Site name", "Depot"), is_required=True)
SITE_ADDRESS = Column("Address", "The street address.")


class LocatedRecordResource(RecordResource):
    def __init__(self, organization: Organization) -> None:
        super().__init__(organization)
        self.by_name = RecordIndex[Any](self.records, lambda record: record.name)
        self.located_rows: list[tuple[int, Any]] = []

    def before_save_instance(self, instance: Any, row: dict[str, str], **kwargs: Any) -> None:
        if (instance.lat is None) != (instance.lng is None):
            raise ValidationError({"lng" if instance.lng is None else "lat": "Fill in both coordinates, or neither."})
        if instance.lat == instance.lng == 0:
            raise ValidationError({"lat": "0, 0 is in the Atlantic Ocean. Enter the real coordinates."})
        if instance.lat is not None:
            self.located_rows.append((self.row_number, instance))

    def after_import(self, dataset: Any, result: Any, **kwargs: Any) -> None:
        if not self.located_rows:
            return
        records = self.get_queryset().filter(organization=self.organization).exclude(lat=None)
        checker = LocationChecker(list(records.values_list("lat", "lng")), self.organization.time_zone)
        for row_number, record in self.located_rows:
            self.report.locations.append((record.name, record.lat, record.lng))
            if message := checker.describe_problem((record.lat, record.lng)):
                self.report.warnings.append(Problem(row_number, LATITUDE.name, message))


class StopResource(LocatedRecordResource):
    """A row updates the stop with its stop ID or, if there is none, the stop with its name."""

    name = ColumnField("name", STOP_NAME)
    lat = ColumnField("lat", replace(LATITUDE, is_required=True), parse_latitude)
    lng = ColumnField("lng", replace(LONGITUDE, is_required=True), parse_longitude)
    kind = ColumnField(
        "kind", STOP_KIND, lambda text: parse_choice(text, dict(StopKind.choices)), saves_null_values=False
    )
    external_id = ColumnField("external_id", STOP_ID, saves_null_values=False)

    class Meta:
        model = Stop
        fields = ("name", "lat", "lng", "kind", "external_id")

    def __init__(self, organization: Organization) -> None:
        super().__init__(organization)
        self.by_stop_id = RecordIndex[Stop](self.records, lambda stop: stop.external_id)
        self.fields["external_id"].parse = lambda text: self.by_stop_id.check_leading_zeros(parse_identifier(text))

    def find_record(self, row: dict[str, str]) -> Stop | None:
        name, stop_id = row[STOP_NAME.name], row.get(STOP_ID.name, "")
        matches: list[Stop] = self.by_name.find_all(name)
        matches_without_id = [stop for stop in matches if not stop.external_id]
        if stop_id:
            self.claim_value("external_id", get_match_key(stop_id), "Row {row_number} has the same stop ID.")
            matches = self.by_stop_id.find_all(stop_id) or matches_without_id
        elif name:
            message = "Row {row_number} has the same name. Rename one, or give each a stop ID."
            self.claim_value("name", get_match_key(name), message)
            matches = matches_without_id or matches
        if len(matches) > 1:
            raise ValidationError({"name": "Several stops have this name. Give each a stop ID, here and on its page."})
        return matches[0] if matches else None


class SiteResource(LocatedRecordResource):
    """A row updates the site with its name."""

    name = ColumnField("name", SITE_NAME)
    address = ColumnField("address", SITE_ADDRESS, empty_value="")
    lat = ColumnField("lat", LATITUDE, parse_latitude)
    lng = ColumnField("lng", LONGITUDE, parse_longitude)

    class Meta:
        model = Site
        fields = ("name", "address", "lat", "lng")

    def find_record(self, row: dict[str, str]) -> Site | None:
        if name := row[SITE_NAME.name]:
            self.claim_value("name", get_match_key(name), "Row {row_number} has the same name.")
        matches: list[Site] = self.by_name.find_all(name)
        if len(matches) > 1:
            raise ValidationError({"name": "Several sites have this name. Rename them first."})
        return matches[0] if matches else None
