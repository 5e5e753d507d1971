"""Password verification with lockout, shared by the API and the console."""

from datetime import timedelta
from math import ceil

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from waybell.accounts.errors import AccountDisabledError, BadCredentialsError, LoginLockedError
from waybell.accounts.models import MAX_EMAIL_LENGTH, LoginAttemptCounter, User, normalize_email
from waybell.accounts.signals import login_locked

MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


def verify_credentials(*, email: str, password: str) -> User:
    """Return the active user, or raise BadCredentialsError, AccountDisabledError or LoginLockedError."""
    email = normalize_email(email)
    # Some letters have a longer lower-case form, so a validated address can exceed the limit here.
    if len(email) > MAX_EMAIL_LENGTH:
        raise BadCredentialsError
    # The row lock serializes attempts, so parallel requests cannot exceed MAX_FAILURE_COUNT.
    with transaction.atomic():
        counter = _lock_attempt_counter(email)
        user = User.objects.filter(email=email).first()
        is_password_correct = _check_password(user, password)
        if is_password_correct:
            counter.delete()
        else:
            _record_failure(counter, user)
    if user is None or not is_password_correct:
        raise BadCredentialsError
    if not user.is_active:
        raise AccountDisabledError
    return user


def clear_lockout(*, user: User) -> None:
    LoginAttemptCounter.objects.filter(email=user.email).delete()


def _lock_attempt_counter(email: str) -> LoginAttemptCounter:
    now = timezone.now()
    counter, _ = LoginAttemptCounter.objects.select_for_update().get_or_create(
        email=email, defaults={"expires_at": now}
    )
    if counter.expires_at <= now:
        counter.failure_count = 0
    if counter.failure_count >= MAX_FAILURE_COUNT:
        raise LoginLockedError(retry_after_seconds=ceil((counter.expires_at - now).total_seconds()))
    return counter


def _check_password(user: User | None, password: str) -> bool:
    if user is None:
        # Hashing takes the same time as a real check, so the response time does not reveal unknown addresses.
        make_password(password)
        return False
    return user.check_password(password)


def _record_failure(counter: LoginAttemptCounter, user: User | None) -> None:
    counter.failure_count += 1
    counter.expires_at = timezone.now() + LOCKOUT_DURATION
    counter.save()
    if user is not None and counter.failure_count == MAX_FAILURE_COUNT:
        login_locked.send(sender=User, user=user, failure_count=counter.failure_count, locked_until=counter.expires_at)
