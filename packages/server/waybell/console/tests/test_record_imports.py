import pytest

from waybell.console.imports.importers import IMPORTERS, import_file
from waybell.console.imports.report import Action
from waybell.console.tests.pages import confirm_import, get_text, get_url, preview_import
from waybell.fleet.models import ScheduledRun, Site, Stop, Vehicle
from waybell.fleet.tests.factories import StopFactory, VehicleFactory


def import_csv(organization, kind, text):
    return import_file(
        importer=IMPORTERS[kind], organization=organization, file_name="a.csv", content=text.encode(), is_preview=False
    )


def list_locations(problems):
    return [(problem.row_number, problem.column_name) for problem in problems]


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_templates_import_as_they_are(extension, console):
    for kind in ("sites", "vehicles", "stops", "timetable"):
        template = console.get(get_url("import_template", kind, extension)).content
        confirm_import(console, kind, preview_import(console, kind, template, f"{kind}.{extension}"))

    assert [model.objects.count() for model in (Site, Vehicle, Stop, ScheduledRun)] == [1, 2, 3, 1]


def test_preview_shows_the_change(console, organization):
    VehicleFactory(organization=organization, label="Bus 1", plate="OLD")

    response = preview_import(console, "vehicles", "Vehicle,Plate,Site\nBus 1,NEW,Yard")

    assert "Updated Bus 1 Plate: NEW (was OLD)" in get_text(response)


def test_preview_saves_nothing(console, organization):
    VehicleFactory(organization=organization, label="Bus 1", plate="OLD")

    preview_import(console, "vehicles", "Vehicle,Plate,Site\nBus 1,NEW,Yard")

    assert (Vehicle.objects.get().plate, Site.objects.count()) == ("OLD", 0)


def test_error_page_names_the_row_and_column(console):
    response = preview_import(console, "stops", "Stops\nStop,Lat,Lon\nOak,north,-111.89")

    assert "3 Latitude “north” is not a number" in get_text(response)


def test_confirming_twice_imports_once(console):
    preview = preview_import(console, "vehicles", "Vehicle,Plate\nBus 1,A1")
    confirm_import(console, "vehicles", preview)

    assert "already imported" in get_text(confirm_import(console, "vehicles", preview))


def test_confirmation_checks_the_rows_again(console, organization):
    preview = preview_import(console, "vehicles", "Vehicle,Plate,Device ID\nBus 1,A1,tracker")
    VehicleFactory(organization=organization, label="Van", device_id="tracker")

    assert "Van has this device ID" in get_text(confirm_import(console, "vehicles", preview))


def test_one_bad_row_prevents_the_whole_import(organization):
    report = import_csv(organization, "vehicles", "Vehicle,Plate,Site,Phone\nBus 1,A1,Yard,\nBus 2,,Yard,call me")

    assert list_locations(report.errors) == [(3, "Driver phone"), (3, "Plate")]
    assert (Vehicle.objects.count(), Site.objects.count()) == (0, 0)


def test_imported_vehicle_is_in_the_app(organization, admin_api_client):
    import_csv(organization, "vehicles", "Bus;License plate;Mode;Phone\n007;A1;FLEET;(801) 555-0112")

    (vehicle,) = admin_api_client.get("/vehicles").json()
    assert (vehicle["label"], vehicle["mode"], vehicle["driverPhone"]) == ("007", "fleet", "8015550112")


@pytest.mark.parametrize(
    ("kind", "text"),
    [
        ("vehicles", "Vehicle,Plate,Device ID,Site\nBus 1,A1,001,Yard"),
        ("stops", "Stop,Latitude,Longitude,Stop ID\nOak,40.76,-111.89,01"),
        ("sites", "Site,Address\nYard,Main Street"),
    ],
)
def test_importing_again_changes_nothing(kind, text, organization):
    import_csv(organization, kind, text)

    assert [change.action for change in import_csv(organization, kind, text).changes] == [Action.KEEP]


def test_absent_column_keeps_its_values(organization):
    VehicleFactory(organization=organization, label="Bus 1", driver_name="Dana")

    import_csv(organization, "vehicles", "Vehicle,Plate\nbus 1,NEW")

    assert Vehicle.objects.values_list("plate", "driver_name").get() == ("NEW", "Dana")


def test_vehicle_is_renamed_through_its_plate(organization):
    VehicleFactory(organization=organization, label="Bus 1", plate="A1")

    import_csv(organization, "vehicles", "Vehicle,Plate\nBus 100,A1")

    assert Vehicle.objects.get().label == "Bus 100"


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ("Bus 1,A1,42", "without its leading zeros"),
        ("Bus 1,A1,3.59339E+14", "shortened this number"),
        ("Bus 2,A2,x\nBUS 2,A3,y", "Row 2 has the same name"),
        ("Bus 2,A2,x\nBus 3,A3,x", "Bus 2 has this device ID"),
        (f"Bus 2,{'A' * 21},x", "at most 20 characters"),
    ],
)
def test_vehicle_error_names_the_cause(rows, expected_message, organization):
    VehicleFactory(organization=organization, label="Bus 1", plate="A1", device_id="0042")

    (error,) = import_csv(organization, "vehicles", f"Vehicle,Plate,Device ID\n{rows}").errors

    assert expected_message in error.message


def test_stops_with_decimal_commas_are_imported(organization):
    import_csv(organization, "stops", "name;lat;lon;type\nOak;40,76;-111,89;school")

    assert Stop.objects.values_list("lat", "lng", "kind").get() == (40.76, -111.89, "school")


def test_stops_with_the_same_name_are_told_apart_by_id(organization):
    import_csv(organization, "stops", "Stop,Lat,Lng,ID\nOak,40.76,-111.89,N\nOak,40.75,-111.89,S")

    import_csv(organization, "stops", "Stop,Lat,Lng,ID\nOak,40.74,-111.89,S")

    assert dict(Stop.objects.values_list("external_id", "lat")) == {"N": 40.76, "S": 40.74}


def test_site_with_half_a_location_is_refused(organization):
    assert list_locations(import_csv(organization, "sites", "Site,Lat,Lng\nYard,40.76,").errors) == [(2, "Longitude")]


def test_impossible_latitude_is_reported_as_swapped(organization):
    (error,) = import_csv(organization, "stops", "Stop,Lat,Lng\nOak,-111.89,40.76").errors

    assert "look swapped" in error.message


@pytest.mark.parametrize(
    ("time_zone", "rows", "expected_row_numbers"),
    [
        ("Europe/Berlin", "A,52.5,13.4\nB,52.6,13.3", []),
        ("Europe/Berlin", "A,13.4,52.5\nB,13.3,52.6", [2, 3]),
        ("Asia/Kolkata", "A,12.97,77.59\nB,12.98,77.60", []),
        ("UTC", "A,52.5,13.4\nB,52.6,13.3\nC,13.4,52.5", [4]),
    ],
)
def test_swapped_coordinates_are_flagged(time_zone, rows, expected_row_numbers, organization):
    organization.time_zone = time_zone

    warnings = import_csv(organization, "stops", f"Stop,Lat,Lng\n{rows}").warnings

    assert [warning.row_number for warning in warnings if "look swapped" in warning.message] == expected_row_numbers


def test_missing_minus_sign_is_flagged(organization):
    StopFactory.create_batch(2, organization=organization)

    (warning,) = import_csv(organization, "stops", "Stop,Lat,Lng\nOak,40.76,111.89").warnings

    assert "Check the minus sign" in warning.message


def test_query_count_does_not_grow_with_rows(organization, django_assert_max_num_queries):
    rows = "".join(f"Bus {index},P{index},Yard\n" for index in range(200))

    with django_assert_max_num_queries(40):
        import_csv(organization, "vehicles", f"Vehicle,Plate,Site\n{rows}")


def test_preview_warns_that_an_empty_cell_removes_a_value(console, organization):
    VehicleFactory(organization=organization, label="Bus 1", device_id="tracker-1")

    response = preview_import(console, "vehicles", "Vehicle,Plate,Device ID\nBus 1,A1,")

    assert "“tracker-1” will be removed" in get_text(response)
