from unittest.mock import patch

import pytest
from django.test import Client
from django.urls import reverse
from rest_framework.throttling import AnonRateThrottle

from waybell.console.tests.pages import get_text, get_url


@pytest.mark.parametrize(
    "path", ["/console/unknown/", "/console/import/unknown/", "/console/fleet/vehicle/add/?site=x"]
)
def test_unknown_page_is_explained(path, console):
    response = console.get(path)

    assert response.status_code == 404
    assert "This page does not exist" in get_text(response)


def test_unexpected_failure_is_explained(console):
    console.raise_request_exception = False

    with patch("waybell.console.home.count_unknown_devices", side_effect=RuntimeError):
        response = console.get(get_url("index"))

    assert response.status_code == 500
    assert "Something went wrong" in get_text(response)


def test_form_without_its_csrf_token_is_refused_in_words(admin):
    client = Client(enforce_csrf_checks=True)
    client.force_login(admin)

    response = client.post(get_url("fleet_site_add"), {"name": "Yard"})

    assert response.status_code == 403
    assert "This form has expired" in get_text(response)


@pytest.mark.parametrize("url_name", ["admin:login", "console-password-reset"])
def test_public_form_over_the_rate_limit_is_refused(url_name, db, client, monkeypatch):
    monkeypatch.setitem(AnonRateThrottle.THROTTLE_RATES, "anon", "1/minute")

    status_codes = [client.post(reverse(url_name)).status_code for _ in range(2)]

    assert status_codes == [200, 429]


def test_autocomplete_ignores_a_nul_character(console):
    query = {"app_label": "fleet", "model_name": "scheduledrun", "field_name": "vehicle", "term": "\0"}

    assert console.get(get_url("autocomplete"), query).json()["results"] == []
