from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from waybell.accounts.tests.clients import create_api_client
from waybell.alerts.drafts import Incident, build_sos_draft
from waybell.alerts.services import raise_alerts
from waybell.alerts.tests.factories import AlertFactory
from waybell.alerts.tests.helpers import START


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(START, tick=False):
        yield


@pytest.fixture
def alert(organization):
    return AlertFactory(organization=organization)


def create_alert(organization, days_ago, **fields):
    return AlertFactory(organization=organization, created_at=START - timedelta(days=days_ago), **fields)


def list_ids(client, **query):
    return [record["id"] for record in client.get("/alerts", query).json()["results"]]


def get_ids(*alerts):
    return [str(alert.id) for alert in alerts]


def patch_status(client, alert, status):
    return client.patch(f"/alerts/{alert.id}", {"status": status})


def test_list_defaults_to_last_seven_days_newest_first(api_client, organization):
    sixth_day, _, today = (create_alert(organization, days_ago) for days_ago in (6, 7, 0))

    assert list_ids(api_client) == get_ids(today, sixth_day)


def test_list_sorts_oldest_first(api_client, organization):
    newer, older = create_alert(organization, 1), create_alert(organization, 2)

    assert list_ids(api_client, sort="oldest") == get_ids(older, newer)


def test_list_filters_by_status(api_client, alert, organization):
    resolved = AlertFactory(organization=organization, status="resolved")

    assert list_ids(api_client, status="resolved") == get_ids(resolved)


def test_dates_are_inclusive_in_organization_time_zone(api_client, organization):
    midnight = START.replace(day=5, hour=0)
    _, first, last, _ = (
        AlertFactory(organization=organization, created_at=midnight + timedelta(seconds=seconds))
        for seconds in (-1, 0, 86_399, 86_400)
    )

    assert list_ids(api_client, **{"from": "2027-01-05", "to": "2027-01-05"}) == get_ids(last, first)


def test_list_accepts_90_days(api_client):
    assert api_client.get("/alerts", {"from": "2026-10-14", "to": "2027-01-11"}).status_code == 200


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"from": "2026-10-13", "to": "2027-01-11"}, "from"),
        ({"from": "2026-01-01"}, "from"),
        ({"from": "2027-01-05", "to": "2027-01-04"}, "to"),
        ({"from": "yesterday"}, "from"),
        ({"to": "9999-12-31"}, "to"),
        ({"to": "0001-01-01"}, "to"),
        ({"status": "closed"}, "status"),
        ({"sort": "random"}, "sort"),
        ({"cursor": "invalid"}, "cursor"),
    ],
)
def test_list_rejects_invalid_query(api_client, query, field):
    body = api_client.get("/alerts", query).json()

    assert (body["code"], list(body["fields"])) == ("validation_error", [field])


@pytest.mark.parametrize("sort", ["newest", "oldest"])
def test_pages_contain_each_alert_of_one_batch_once(api_client, vehicle, sort):
    drafts = [build_sos_draft(Incident(vehicle, START - timedelta(hours=index))) for index in range(7)]
    alerts = raise_alerts(drafts=drafts, now=START)

    ids, cursor = [], ""
    while cursor is not None:
        page = api_client.get("/alerts", {"sort": sort, "pageSize": 3, "cursor": cursor}).json()
        ids += [record["id"] for record in page["results"]]
        cursor = page["next"]

    assert sorted(ids) == sorted(get_ids(*alerts))


def test_list_query_count_is_constant(api_client, vehicle, django_assert_max_num_queries):
    AlertFactory.create_batch(20, organization=vehicle.organization, vehicle=vehicle)

    with django_assert_max_num_queries(3):
        api_client.get("/alerts")


def test_list_omits_other_organizations(api_client):
    AlertFactory()

    assert list_ids(api_client) == []


def test_summary_counts_open_alerts_of_any_date(api_client, organization):
    create_alert(organization, 365)
    create_alert(organization, 0)
    create_alert(organization, 400, status="acknowledged")
    AlertFactory()

    assert api_client.get("/alerts/summary").json() == {"openCount": 2, "oldestOpenAt": "2026-01-11T08:00:00-07:00"}


def test_detail_has_only_measured_values_of_its_type(api_client, alert):
    assert api_client.get(f"/alerts/{alert.id}").json()["details"] == {"speedKmh": 74, "limitKmh": 60}


def test_alert_outlives_its_vehicle(api_client, vehicle):
    alert = AlertFactory(organization=vehicle.organization, vehicle=vehicle)
    vehicle.delete()

    record = api_client.get(f"/alerts/{alert.id}").json()

    assert (record["vehicleId"], record["vehicleLabel"]) == (None, "Bus 14")


def test_acknowledging_stamps_user_and_time(api_client, member, alert):
    record = patch_status(api_client, alert, "acknowledged").json()

    assert (record["actedBy"], record["actedAt"]) == (str(member.id), "2027-01-11T08:00:00-07:00")


def test_resolving_keeps_acknowledgement(api_client, member, admin, alert):
    patch_status(api_client, alert, "acknowledged")

    record = patch_status(create_api_client(admin), alert, "resolved").json()

    assert (record["acknowledgedByName"], record["resolvedByName"]) == (member.name, admin.name)


def test_repeating_status_keeps_first_stamp(api_client, admin, alert):
    first_record = patch_status(api_client, alert, "resolved").json()

    assert patch_status(create_api_client(admin), alert, "resolved").json() == first_record


@pytest.mark.parametrize(
    ("current_status", "new_status"), [("resolved", "acknowledged"), ("resolved", "open"), ("acknowledged", "open")]
)
def test_backward_move_returns_409(api_client, organization, current_status, new_status):
    response = patch_status(api_client, AlertFactory(organization=organization, status=current_status), new_status)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status_transition")


@pytest.mark.parametrize("body", [{}, {"status": "closed"}, {"status": None}, []])
def test_patch_rejects_invalid_body(api_client, alert, body):
    assert api_client.patch(f"/alerts/{alert.id}", body).status_code == 400


def test_alert_of_other_organization_is_not_found(api_client):
    assert patch_status(api_client, AlertFactory(), "resolved").status_code == 404


def test_unknown_alert_is_not_found(api_client):
    assert api_client.get(f"/alerts/{uuid4()}").json()["code"] == "not_found"


def test_status_change_is_published_with_higher_version(api_client, alert, published_alerts):
    patch_status(api_client, alert, "resolved")

    assert [(record["status"], record["version"]) for record in published_alerts] == [("resolved", 2)]
