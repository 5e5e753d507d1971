"""The end of login_locked. A signal receiver raises it."""

from waybell.accounts.models import LoginAttemptCounter
from waybell.alerts.checks.context import CheckContext
from waybell.alerts.models import AlertType
from waybell.alerts.services import end_alerts


def check_lockouts(context: CheckContext) -> None:
    """End the alerts whose lockout expired or was lifted."""
    locked_emails = LoginAttemptCounter.objects.filter(expires_at__gt=context.now).values("email")
    alerts = context.get_ongoing_alerts(AlertType.LOGIN_LOCKED).exclude(user_ref__in=locked_emails)
    end_alerts(alerts=alerts, ended_at=context.now)
