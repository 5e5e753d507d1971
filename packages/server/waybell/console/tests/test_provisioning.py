from datetime import date
from unittest.mock import patch

import pytest
from django.contrib import admin as django_admin
from django.db import connection
from django.test.utils import CaptureQueriesContext

from waybell.alerts.models import Alert, AlertSettings
from waybell.console.tests.pages import confirm_import, get_record_url, get_text, get_url, preview_import, submit_form
from waybell.console.tests.records import create_records
from waybell.fleet.models import Holiday, Route, ScheduledRun, ServiceException, Site, Stop, Vehicle
from waybell.fleet.tests.factories import RouteFactory, VehicleFactory
from waybell.trips.models import Attendance, Trip

FLEET_MODELS = [Vehicle, Site, Stop, Route, ScheduledRun, Holiday, ServiceException]
NEW_VEHICLE = {"label": "Bus 1", "plate": "A1", "device_id": "bus-1"}


@pytest.fixture
def records(organization):
    return create_records(organization, "First")


@pytest.fixture
def collect_frames(django_capture_on_commit_callbacks):
    """Return a function that calls action and returns the text of the frames that it published."""

    def collect(action):
        with patch("waybell.core.changes._send_to_group") as send, django_capture_on_commit_callbacks(execute=True):
            action()
        return "".join(str(call.args) for call in send.call_args_list)

    return collect


def test_vehicle_is_added_with_routes_and_a_document(console, organization, admin_api_client):
    route = RouteFactory(organization=organization)
    document = {"documents-0-kind": "Permit", "documents-0-subject": "driver", "documents-0-expires_on": "2030-05-01"}

    submit_form(
        console,
        get_url("fleet_vehicle_add"),
        {**NEW_VEHICLE, **document, "routes": route.pk, "documents-TOTAL_FORMS": 1},
    )

    (vehicle,) = admin_api_client.get("/vehicles").json()
    assert (vehicle["label"], vehicle["routeIds"]) == ("Bus 1", [str(route.pk)])
    assert Vehicle.objects.get().documents.get().expires_on == date(2030, 5, 1)


def test_duplicate_device_id_is_a_form_error(console, organization):
    VehicleFactory(organization=organization, device_id="bus-1")

    response = submit_form(console, get_url("fleet_vehicle_add"), NEW_VEHICLE)

    assert "Another vehicle already has this device ID" in get_text(response)


def test_device_id_of_another_organization_can_be_used(console):
    VehicleFactory(device_id="bus-1")

    submit_form(console, get_url("fleet_vehicle_add"), NEW_VEHICLE)

    assert Vehicle.objects.filter(device_id="bus-1").count() == 2


def test_vehicles_are_listed_in_numeric_order(console, organization):
    for label in ("Bus 11", "Bus 2", "Van 1"):
        VehicleFactory(organization=organization, label=label)

    vehicles = console.get(get_url("fleet_vehicle_changelist")).context["cl"].result_list

    assert [vehicle.label for vehicle in vehicles] == ["Bus 2", "Bus 11", "Van 1"]


def test_mode_that_the_organization_lacks_is_refused(console, organization):
    organization.has_fleet_mode = False
    organization.save()

    submit_form(console, get_url("fleet_vehicle_add"), {**NEW_VEHICLE, "mode": "fleet"})

    assert not Vehicle.objects.exists()


def test_empty_list_says_what_to_do(console):
    assert "No vehicles yet Import your vehicles" in get_text(console.get(get_url("fleet_vehicle_changelist")))


def test_stop_form_reads_decimal_commas(console):
    submit_form(console, get_url("fleet_stop_add"), {"name": "Oak", "lat": "40,76", "lng": "-111,89"})

    assert Stop.objects.values_list("lat", "lng").get() == (40.76, -111.89)


def test_stop_form_flags_swapped_coordinates(console):
    response = submit_form(console, get_url("fleet_stop_add"), {"name": "Oak", "lat": "-111.89", "lng": "40.76"})

    assert "look swapped" in get_text(response)


def test_service_change_is_saved(console):
    changes = {"date": "2027-01-11", "kind": "delay", "delay_minutes": 120, "departures_until": "10:00"}

    assert "120 min later" in get_text(submit_form(console, get_url("fleet_serviceexception_add"), changes))


def test_alert_threshold_is_saved(console, organization):
    url = console.get(get_url("alerts_alertsettings_changelist")).url

    submit_form(console, url, {"speed_limit_kmh": 70})

    assert AlertSettings.load(organization.id).speed_limit_kmh == 70


def test_organization_needs_a_mode(console, organization):
    response = submit_form(console, get_record_url(organization), {"has_fleet_mode": [], "has_school_mode": []})

    assert "Choose Fleet mode, School mode or both" in get_text(response)


@pytest.mark.parametrize("model", [Vehicle, Stop, Route, ScheduledRun])
def test_deletion_keeps_trips_attendance_and_alerts(model, console, records):
    submit_form(console, get_record_url(records[model], "delete"))

    assert not model.objects.filter(pk=records[model].pk).exists()
    assert (Trip.objects.count(), Attendance.objects.count(), Alert.objects.count()) == (2, 1, 1)


def test_selected_records_are_deleted_after_confirmation(console, records):
    url, selection = get_url("fleet_site_changelist"), {"_selected_action": [site.pk for site in Site.objects.all()]}
    assert "Delete 2 sites?" in get_text(console.post(url, {**selection, "action": "delete_selected", "index": 0}))

    console.post(url, {**selection, "action": "delete_selected", "post": "yes"})

    assert not Site.objects.exists()


@pytest.mark.parametrize("action", ["change", "delete"])
@pytest.mark.parametrize("model", FLEET_MODELS)
def test_change_reaches_open_apps(model, action, console, records, collect_frames):
    assert "refetch" in collect_frames(lambda: submit_form(console, get_record_url(records[model], action)))


def test_import_reaches_open_apps(console, collect_frames):
    preview = preview_import(console, "vehicles", "Vehicle,Plate\nBus 1,A1")

    assert "vehicles" in collect_frames(lambda: confirm_import(console, "vehicles", preview))


def test_preview_does_not_reach_open_apps(console, collect_frames):
    assert collect_frames(lambda: preview_import(console, "vehicles", "Vehicle,Plate\nBus 1,A1")) == ""


def test_query_count_of_lists_does_not_grow_with_rows(console, organization, records):
    def count_queries():
        counts = {}
        for model in django_admin.site._registry:
            with CaptureQueriesContext(connection) as queries:
                console.get(get_url(f"{model._meta.app_label}_{model._meta.model_name}_changelist"))
            counts[model] = len(queries)
        return counts

    expected_counts = count_queries()
    create_records(organization, "Second")

    assert count_queries() == expected_counts
