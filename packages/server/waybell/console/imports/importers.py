"""The kinds of spreadsheet that can be imported, and the all-or-nothing transaction around each."""

from collections.abc import Callable
from dataclasses import dataclass

from django.db import transaction

from waybell.accounts.models import Organization
from waybell.console.imports import timetable_sheet
from waybell.console.imports.report import ImportReport
from waybell.console.imports.spreadsheet import Column, Row, read_table
from waybell.console.imports.stops_and_sites import SiteResource, StopResource
from waybell.console.imports.timetable import import_timetable
from waybell.console.imports.vehicles import VehicleResource
from waybell.fleet.locks import lock_imports
from waybell.fleet.publishing import batch_fleet_changes


@dataclass(frozen=True)
class Importer:
    name: str
    record_name: str
    introduction: str
    list_url_name: str
    columns: list[Column]
    example_rows: list[list[str]]
    import_rows: Callable[[Organization, list[Row]], ImportReport]


IMPORTERS = {
    "vehicles": Importer(
        name="Vehicles",
        record_name="vehicle",
        introduction="One row for each vehicle. A row with a name or plate that you already have updates that vehicle.",
        list_url_name="admin:fleet_vehicle_changelist",
        columns=VehicleResource.get_columns(),
        example_rows=[
            ["Bus 12", "Z41 7KD", "bus-12", "", "Dana Reyes", "801 555 0112", "North yard"],
            ["Bus 14", "Z88 2PL", "bus-14", "", "Sam Okafor", "801 555 0114", "North yard"],
        ],
        import_rows=VehicleResource.import_rows,
    ),
    "stops": Importer(
        name="Stops",
        record_name="stop",
        introduction=(
            "Every stop needs a latitude and a longitude: an address is not enough. In most online maps, "
            "right-click the spot to see both numbers. A row with a name or stop ID that you already have "
            "updates that stop."
        ),
        list_url_name="admin:fleet_stop_changelist",
        columns=StopResource.get_columns(),
        example_rows=[
            ["Oak & 3rd", "40.7629", "-111.8825", "Pickup", ""],
            ["Liberty Park", "40.7499", "-111.8768", "Pickup", ""],
            ["Lincoln Elementary", "40.7418", "-111.8854", "School", ""],
        ],
        import_rows=StopResource.import_rows,
    ),
    "sites": Importer(
        name="Sites",
        record_name="site",
        introduction="One row for each depot or yard. A row with a name that you already have updates that site.",
        list_url_name="admin:fleet_site_changelist",
        columns=SiteResource.get_columns(),
        example_rows=[["North yard", "995 West Beardsley Place", "40.7694", "-111.9170"]],
        import_rows=SiteResource.import_rows,
    ),
    "timetable": Importer(
        name="Timetable",
        record_name="run",
        introduction=(
            "Import your stops, with their coordinates, and your vehicles first. Then list one row for each stop of "
            "each run. Waybell creates the routes and runs, and assigns the vehicles."
        ),
        list_url_name="admin:fleet_route_changelist",
        columns=timetable_sheet.COLUMNS,
        example_rows=[
            ["Route 12", "Morning", "Bus 12", "Oak & 3rd", "7:05 AM", "Mon-Fri", "", ""],
            ["Route 12", "Morning", "Bus 12", "Liberty Park", "7:12 AM", "Mon-Fri", "", ""],
            ["Route 12", "Morning", "Bus 12", "Lincoln Elementary", "7:25 AM", "Mon-Fri", "", ""],
        ],
        import_rows=import_timetable,
    ),
}


def import_file(
    *, importer: Importer, organization: Organization, file_name: str, content: bytes, is_preview: bool
) -> ImportReport:
    """Import every row, or none if is_preview is set or a row has an error. Raise SpreadsheetError if unreadable."""
    table = read_table(file_name=file_name, content=content, columns=importer.columns, sheet_name=importer.name)
    with transaction.atomic():
        lock_imports(organization.id)
        with batch_fleet_changes(organization.id):
            report = importer.import_rows(organization, table.rows)
        if is_preview or report.errors:
            transaction.set_rollback(True)
    report.errors.sort()
    report.ignored_headers = table.ignored_headers
    return report
