from datetime import timedelta

from django.utils import timezone

from waybell.alerts.checks.runner import CHECK_INTERVAL, run_periodic_checks
from waybell.alerts.mail import send_due_emails
from waybell.core.periodic import periodic_task


@periodic_task(CHECK_INTERVAL)
def run_alert_checks() -> None:
    run_periodic_checks(timezone.now())


@periodic_task(timedelta(seconds=5))
def send_alert_emails() -> None:
    send_due_emails(now=timezone.now())
