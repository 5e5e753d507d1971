import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction

from waybell.accounts.models import Organization
from waybell.alerts.checks.context import CheckContext
from waybell.alerts.checks.documents import check_documents
from waybell.alerts.checks.exit_scans import check_exit_scans
from waybell.alerts.checks.lockouts import check_lockouts
from waybell.alerts.checks.runs import check_late_starts
from waybell.alerts.checks.silence import check_silence
from waybell.alerts.episodes import expire_episodes
from waybell.alerts.models import AlertSettings, CheckState
from waybell.alerts.services import escalate_urgent_alerts
from waybell.fleet.timetable import get_timetable

logger = logging.getLogger(__name__)

CHECK_INTERVAL = timedelta(seconds=30)
# A longer gap between two checks means that the server was down.
MAX_CHECK_GAP = timedelta(minutes=3)


def check_escalations(context: CheckContext) -> None:
    escalate_urgent_alerts(settings=context.settings, now=context.now)


def check_episodes(context: CheckContext) -> None:
    expire_episodes(organization_id=context.organization_id, now=context.now)


CHECKS: tuple[Callable[[CheckContext], None], ...] = (
    check_exit_scans,
    check_escalations,
    check_silence,
    check_late_starts,
    check_episodes,
    check_documents,
    check_lockouts,
)


def run_periodic_checks(now: datetime) -> None:
    """Run every check for every organization. A check that fails does not stop the others."""
    organization_ids = list(Organization.objects.values_list("id", flat=True))
    CheckState.objects.bulk_create(
        [
            CheckState(
                organization_id=organization_id,
                checked_at=now,
                running_since=now,
                exit_scans_checked_at=now,
            )
            for organization_id in organization_ids
        ],
        ignore_conflicts=True,
    )
    for organization_id in organization_ids:
        for check in CHECKS:
            try:
                run_check(check, organization_id, now)
            except Exception:
                logger.exception("%s failed for organization %s.", check.__name__, organization_id)


@transaction.atomic
def run_check(check: Callable[[CheckContext], None], organization_id: UUID, now: datetime) -> None:
    state = CheckState.objects.select_for_update().get(organization_id=organization_id)
    if now - state.checked_at > MAX_CHECK_GAP:
        state.running_since = now
    state.checked_at = max(state.checked_at, now)
    settings = AlertSettings.load(organization_id)
    check(CheckContext(organization_id, settings, get_timetable(organization_id), state, now))
    state.save()
