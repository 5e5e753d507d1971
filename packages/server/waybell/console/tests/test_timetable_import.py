import pytest

from waybell.console.imports.importers import IMPORTERS, import_file
from waybell.console.imports.report import Action
from waybell.fleet.models import Route, ScheduledRun
from waybell.fleet.tests.factories import StopFactory, VehicleFactory

HEADER = "Route,Run,Vehicle,Stop,Time,Days"
MORNING = ["Route 12,AM,007,Oak,7:05 AM,Mon-Fri", "Route 12,AM,,School,7:25 AM,"]
LATE_MORNING = ["Route 12,Late,007,Oak,9:05,Sat", "Route 12,Late,007,School,9:25,Sat"]
AFTERNOON = ["Route 12,PM,007,School,3:10 PM,Mon-Fri", "Route 12,PM,007,Oak,3:30 PM,Mon-Fri"]
MORNING_VIA_ELM = [MORNING[0], "Route 12,AM,,Elm,7:15 AM,", MORNING[1]]


@pytest.fixture(autouse=True)
def vehicle(organization):
    for name in ("Oak", "Elm", "School"):
        StopFactory(organization=organization, name=name)
    return VehicleFactory(organization=organization, label="007")


def import_rows(organization, rows, header=HEADER):
    content = "\n".join([header, *rows]).encode()
    return import_file(
        importer=IMPORTERS["timetable"], organization=organization, file_name="a.csv", content=content, is_preview=False
    )


def describe_routes():
    return {
        route.name: ([item.stop.name for item in route.route_stops.all()], sorted(run.name for run in route.runs.all()))
        for route in Route.objects.all()
    }


def test_sheet_creates_the_route_its_runs_and_the_assignment(organization, vehicle, admin_api_client):
    import_rows(organization, MORNING + LATE_MORNING)

    (route,) = admin_api_client.get("/routes").json()
    assert (route["name"], route["shortName"], route["runCount"]) == ("Route 12", "12", 2)
    assert admin_api_client.get("/vehicles").json()[0]["routeIds"] == [route["id"]]
    run = ScheduledRun.objects.get(name="AM")
    assert (run.vehicle, run.stop_times, run.days) == (vehicle, [25500, 26700], [1, 2, 3, 4, 5])


def test_runs_with_other_stops_get_their_own_route(organization):
    report = import_rows(organization, MORNING + AFTERNOON)

    assert describe_routes() == {"Route 12": (["Oak", "School"], ["AM"]), "Route 12 (PM)": (["School", "Oak"], ["PM"])}
    assert "Route 12 (PM)" in report.warnings[0].message


def test_importing_again_in_another_order_changes_nothing(organization):
    import_rows(organization, MORNING + AFTERNOON)

    report = import_rows(organization, AFTERNOON + MORNING)

    assert [change.action for change in report.changes] == [Action.KEEP, Action.KEEP]


def test_changed_time_updates_the_run(organization):
    import_rows(organization, MORNING)
    run_id = ScheduledRun.objects.get().id

    import_rows(organization, [MORNING[0], "ROUTE 12,am,,school,7:30,"])

    assert ScheduledRun.objects.values_list("id", "stop_times").get() == (run_id, [25500, 27000])


def test_added_stop_updates_the_route(organization):
    import_rows(organization, MORNING)

    import_rows(organization, MORNING_VIA_ELM)

    assert describe_routes() == {"Route 12": (["Oak", "Elm", "School"], ["AM"])}


def test_run_that_the_sheet_omits_keeps_its_stops(organization):
    import_rows(organization, MORNING + LATE_MORNING)

    import_rows(organization, MORNING_VIA_ELM)

    assert describe_routes() == {
        "Route 12": (["Oak", "School"], ["Late"]),
        "Route 12 (AM)": (["Oak", "Elm", "School"], ["AM"]),
    }


def test_dates_limit_the_run(organization):
    import_rows(organization, [f"{MORNING[0]},2027-08-23", MORNING[1]], f"{HEADER},Start date")

    assert str(ScheduledRun.objects.get().start_date) == "2027-08-23"


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_message"),
    [
        ("Route 12,AM,,Pine,7:40,", "Stop", "There is no stop “Pine”"),
        ("Route 12,AM,7,Elm,7:40,", "Vehicle", "without its leading zeros"),
        ("Route 12,AM,,Elm,7:00,", "Time", "is before 07:25"),
        ("Route 12,AM,,Elm,soon,", "Time", "is not a time"),
        ("Route 12,AM,,Elm,7:40,Sat", "Days", "Row 2 has another value"),
        (",AM,,Elm,7:40,", "Route", "merged cells"),
        ("Route 12,A.M.,,Elm,7:40,Mon", "Run", "this one has 1"),
    ],
)
def test_error_names_the_row_column_and_cause(row, expected_column, expected_message, organization):
    (error,) = import_rows(organization, [*MORNING, row]).errors

    assert (error.row_number, error.column_name) == (4, expected_column)
    assert expected_message in error.message
    assert not Route.objects.exists()


def test_afternoon_run_without_pm_is_flagged(organization):
    (warning,) = import_rows(organization, [row.replace(" PM", "") for row in AFTERNOON]).warnings

    assert "If you mean the afternoon, add PM" in warning.message


def test_empty_vehicle_cells_warn_that_the_assignment_is_removed(organization):
    import_rows(organization, MORNING)

    report = import_rows(organization, [row.replace("007", "") for row in MORNING])

    assert "“007” will be removed" in report.warnings[0].message
