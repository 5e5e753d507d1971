"""Who may call each API endpoint and the socket. waybell/console/tests does the same for the console's pages."""

from http import HTTPMethod

import pytest
from asgiref.sync import async_to_sync
from django.urls import URLResolver, get_resolver

from waybell.accounts.models import Role, User
from waybell.accounts.tests.clients import JsonClient
from waybell.accounts.tests.factories import MembershipFactory, UserFactory
from waybell.accounts.tokens import create_login_session
from waybell.realtime.routing import websocket_urlpatterns
from waybell.realtime.tests.sockets import open_authenticated_socket, receive_close_code, receive_frame

CALLERS = ("anonymous", "member", "admin", "removed", "disabled", "other_organization")
ALLOWED = "allowed"

# Each access rule gives the expected outcome, ALLOWED or an error code, in the order of CALLERS.
PUBLIC = (ALLOWED,) * len(CALLERS)
SIGNED_IN = ("invalid_token", ALLOWED, ALLOWED, ALLOWED, "account_disabled", ALLOWED)
MEMBERS = ("invalid_token", ALLOWED, ALLOWED, "access_removed", "account_disabled", "access_removed")
ADMINS = ("invalid_token", "admin_required", ALLOWED, "access_removed", "account_disabled", "access_removed")
TRACKERS = ("invalid_token",) * len(CALLERS)

ACCESS_RULES = {
    ("GET", "health"): PUBLIC,
    ("POST", "auth/login"): PUBLIC,
    ("POST", "auth/refresh"): PUBLIC,
    ("POST", "auth/logout"): PUBLIC,
    ("GET", "me"): SIGNED_IN,
    ("PATCH", "me"): SIGNED_IN,
    ("GET", "me/photo"): SIGNED_IN,
    ("POST", "me/photo"): SIGNED_IN,
    ("GET", "orgs"): SIGNED_IN,
    ("GET", "org"): MEMBERS,
    ("PATCH", "org"): ADMINS,
    ("GET", "vehicles"): MEMBERS,
    ("GET", "vehicles/<uuid:id>/runs"): MEMBERS,
    ("GET", "routes"): MEMBERS,
    ("GET", "stops"): MEMBERS,
    ("GET", "stops/<uuid:id>/arrivals"): MEMBERS,
    ("GET", "sites"): MEMBERS,
    ("GET", "schedules"): MEMBERS,
    ("GET", "trips"): MEMBERS,
    ("GET", "trips/<uuid:id>"): MEMBERS,
    ("GET", "attendance"): MEMBERS,
    ("GET", "alerts"): MEMBERS,
    ("GET", "alerts/summary"): MEMBERS,
    ("GET", "alerts/<uuid:id>"): MEMBERS,
    ("PATCH", "alerts/<uuid:id>"): MEMBERS,
    ("POST", "ingest/osmand/<str:key>"): TRACKERS,
    ("POST", "ingest/traccar"): TRACKERS,
    ("POST", "ingest/positions"): TRACKERS,
    ("POST", "ingest/attendance"): TRACKERS,
}
MEMBER_ENDPOINTS = [endpoint for endpoint, rule in ACCESS_RULES.items() if rule is MEMBERS]
RECORD_ENDPOINTS = [
    (method, route)
    for method, route in MEMBER_ENDPOINTS
    if "<uuid:id>" in route or route in ("schedules", "attendance")
]
LIST_ENDPOINTS = [endpoint for endpoint in MEMBER_ENDPOINTS if endpoint not in RECORD_ENDPOINTS]
CATCH_ALL_ROUTE = ""
SOCKET_OUTCOMES = {"live": (4401, "ready", "ready", 4403, 4403, 4403)}


def list_endpoints(url_patterns, prefix=""):
    for url_pattern in url_patterns:
        route = prefix + str(url_pattern.pattern)
        if isinstance(url_pattern, URLResolver):
            yield from list_endpoints(url_pattern.url_patterns, route)
        elif route and not route.startswith("console/"):
            yield from ((method, route) for method in list_methods(url_pattern.callback))


def list_methods(view):
    """A function view does not declare its methods, and has one row for POST."""
    if not hasattr(view, "view_class"):
        return ["POST"]
    return [method.value for method in HTTPMethod if method != "OPTIONS" and hasattr(view.view_class, method.lower())]


def create_session_token(caller, organization):
    if caller == "anonymous":
        return ""
    if caller == "removed":
        user = UserFactory(active_organization=organization)
    elif caller == "other_organization":
        user = MembershipFactory(role=Role.ADMIN).user
    else:
        user = MembershipFactory(organization=organization, role=Role.MEMBER if caller == "member" else Role.ADMIN).user
    session_token = create_login_session(user=user).session_token
    User.objects.filter(id=user.id).update(is_active=caller != "disabled")
    return session_token


def send_request(method, route, records, headers):
    record_by_resource = {"vehicles": records.vehicle, "stops": records.stop, "trips": records.trip}
    record = record_by_resource.get(route.split("/")[0], records.alert)
    path = "/" + route.replace("<uuid:id>", str(record.id)).replace("<str:key>", "incorrect-key")
    query_by_route = {"schedules": f"?routeId={records.route.id}", "attendance": f"?tripId={records.trip.id}"}
    body = '{"status": "acknowledged"}' if method == "PATCH" else ""
    return JsonClient().generic(method, path + query_by_route.get(route, ""), body, "application/json", headers=headers)


def get_outcome(response):
    assert response.status_code < 500
    return response.json()["code"] if response.status_code in (401, 403) else ALLOWED


async def read_socket_outcome(session_token, organization, expected_outcome):
    async with open_authenticated_socket(session_token, organization.id) as socket:
        if expected_outcome == "ready":
            return (await receive_frame(socket))["type"]
        return await receive_close_code(socket)


def test_every_endpoint_has_an_access_rule():
    assert set(list_endpoints(get_resolver().url_patterns)) == set(ACCESS_RULES)


def test_every_socket_has_an_access_rule():
    routes = {str(url_pattern.pattern) for url_pattern in websocket_urlpatterns}

    assert routes - {CATCH_ALL_ROUTE} == set(SOCKET_OUTCOMES)


@pytest.mark.parametrize(("method", "route"), ACCESS_RULES)
def test_endpoint_follows_its_access_rule(method, route, organization, records):
    outcomes = []
    for caller in CALLERS:
        headers = {"X-Organization-Id": str(organization.id)}
        if session_token := create_session_token(caller, organization):
            headers["Authorization"] = f"Bearer {session_token}"
        outcomes.append(get_outcome(send_request(method, route, records, headers)))

    assert tuple(outcomes) == ACCESS_RULES[method, route]


@pytest.mark.parametrize(("method", "route"), RECORD_ENDPOINTS)
def test_record_of_another_organization_is_not_found(method, route, organization, records):
    headers = {"Authorization": f"Bearer {create_session_token('other_organization', organization)}"}

    assert send_request(method, route, records, headers).status_code == 404


@pytest.mark.parametrize(("method", "route"), LIST_ENDPOINTS)
def test_list_omits_records_of_another_organization(method, route, organization, records):
    headers = {"Authorization": f"Bearer {create_session_token('other_organization', organization)}"}

    response = send_request(method, route, records, headers)

    assert response.status_code == 200
    assert [record for record in vars(records).values() if str(record.id) in response.text] == []


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("caller", "expected_outcome"), list(zip(CALLERS, SOCKET_OUTCOMES["live"], strict=True)))
def test_socket_follows_its_access_rule(caller, expected_outcome, organization):
    session_token = create_session_token(caller, organization) or "no-token"

    assert async_to_sync(read_socket_outcome)(session_token, organization, expected_outcome) == expected_outcome
