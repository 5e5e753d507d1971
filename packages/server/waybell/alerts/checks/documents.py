"""document_expiry."""

from datetime import timedelta

from waybell.alerts.checks.context import CheckContext
from waybell.alerts.drafts import build_document_expiry_draft
from waybell.alerts.models import AlertType
from waybell.alerts.services import end_alerts, raise_alerts
from waybell.fleet.models import Document

# The date changes at this local hour and not at midnight, so that nobody is woken for paperwork.
DAY_START = timedelta(hours=6)


def check_documents(context: CheckContext) -> None:
    """Raise the current stage of each document, and end stages that were renewed or succeeded."""
    today = (context.now.astimezone(context.timetable.zone) - DAY_START).date()
    documents = Document.objects.filter(
        organization_id=context.organization_id,
        expires_on__lte=today + timedelta(days=context.settings.document_notice_days),
    ).select_related("vehicle")
    drafts = [build_document_expiry_draft(document, today=today, occurred_at=context.now) for document in documents]
    current_keys = {draft.episode_key for draft in drafts}
    ongoing_alerts = context.get_ongoing_alerts(AlertType.DOCUMENT_EXPIRY)
    ongoing_keys = set(ongoing_alerts.values_list("episode_key", flat=True))

    new_drafts = [draft for draft in drafts if draft.episode_key not in ongoing_keys]
    raise_alerts(drafts=new_drafts, now=context.now)
    ended_alerts = ongoing_alerts.filter(episode_key__in=ongoing_keys - current_keys)
    end_alerts(alerts=ended_alerts, ended_at=context.now)
