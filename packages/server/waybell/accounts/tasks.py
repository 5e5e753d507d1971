from datetime import timedelta

from django.contrib.sessions.backends.db import SessionStore
from django.utils import timezone

from waybell.accounts.models import LoginAttemptCounter, LoginSession
from waybell.core.periodic import periodic_task


@periodic_task(timedelta(hours=1))
def delete_expired_login_records() -> None:
    now = timezone.now()
    LoginSession.objects.filter(expires_at__lte=now).delete()
    LoginAttemptCounter.objects.filter(expires_at__lte=now).delete()
    SessionStore.clear_expired()
