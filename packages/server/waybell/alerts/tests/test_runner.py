from unittest.mock import Mock

from waybell.alerts.checks import run_periodic_checks, runner
from waybell.alerts.tests.helpers import START, get_alert_types
from waybell.fleet.tests.factories import DocumentFactory


def fail_check(context):
    raise RuntimeError


def test_failing_check_does_not_stop_later_checks(vehicle, monkeypatch):
    DocumentFactory(vehicle=vehicle, expires_on=START.date())
    monkeypatch.setattr(runner, "CHECKS", (fail_check, *runner.CHECKS))
    monkeypatch.setattr(runner, "logger", Mock())

    run_periodic_checks(START)

    assert get_alert_types() == ["document_expiry"]
