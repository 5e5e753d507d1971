from unittest.mock import patch

from django.db import OperationalError
from rest_framework.response import Response
from rest_framework.test import APIRequestFactory, force_authenticate
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from waybell.core.errors import handle_api_exception
from waybell.core.parsers import MAX_JSON_BODY_BYTES


def test_unknown_path_is_an_api_error(api_client):
    response = api_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unexpected_failure_is_an_api_error(api_client):
    api_client.raise_request_exception = False

    with patch("waybell.core.views.check_health", side_effect=RuntimeError):
        response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


def test_malformed_json_is_a_validation_error(api_client):
    response = api_client.patch("/me", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_oversized_json_is_refused(api_client):
    response = api_client.patch("/me", {"name": "x" * MAX_JSON_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_request_over_the_rate_limit_is_refused(api_client, monkeypatch):
    monkeypatch.setitem(UserRateThrottle.THROTTLE_RATES, "user", "1/minute")
    api_client.get("/me")

    response = api_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_database_outage_is_a_retryable_error(db):
    response = handle_api_exception(OperationalError(), {})

    assert (response.status_code, response.data["code"]) == (503, "service_unavailable")


def test_view_without_an_access_rule_serves_nobody(admin):
    class UnprotectedView(APIView):
        def get(self, request):
            return Response({})

    request = APIRequestFactory().get("/")
    force_authenticate(request, admin)

    assert UnprotectedView.as_view()(request).status_code == 403
