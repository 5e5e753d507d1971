from typing import Any

from django.dispatch import receiver
from django.utils import timezone

from waybell.accounts.models import User
from waybell.accounts.signals import login_locked
from waybell.alerts.drafts import build_login_locked_draft
from waybell.alerts.services import raise_alerts


@receiver(login_locked)
def raise_login_locked_alerts(user: User, failure_count: int, **kwargs: Any) -> None:
    """Raise the alert in each of the user's organizations."""
    now = timezone.now()
    drafts = [
        build_login_locked_draft(
            organization_id=organization_id, user=user, occurred_at=now, failed_attempt_count=failure_count
        )
        for organization_id in user.memberships.values_list("organization_id", flat=True)
    ]
    raise_alerts(drafts=drafts, now=now)
