from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from threading import Barrier
from zoneinfo import ZoneInfo

from django.db import connection

from waybell.alerts.checks import run_periodic_checks
from waybell.alerts.models import Alert, CheckState

# A Monday, at the default departure time of ScheduledRunFactory.
START = datetime(2027, 1, 11, 8, tzinfo=ZoneInfo("America/Denver"))


def get_time(minutes=0, seconds=0):
    return START + timedelta(minutes=minutes, seconds=seconds)


def run_checks(now):
    """Run the checks as a server that has been running since the day before START."""
    since = START - timedelta(days=1)
    if not CheckState.objects.exists():
        run_periodic_checks(since)
    CheckState.objects.update(checked_at=now)
    run_periodic_checks(now)


def get_alert_types():
    return sorted(Alert.objects.values_list("type", flat=True))


def run_concurrently(*functions):
    """Call each function in its own thread and connection, all at once, and return the results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
