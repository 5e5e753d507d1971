from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from waybell.alerts.models import Alert, AlertSettings, AlertType, CheckState
from waybell.fleet.calendar import Timetable


@dataclass(frozen=True)
class CheckContext:
    """The input of one organization's checks."""

    organization_id: UUID
    settings: AlertSettings
    timetable: Timetable
    # Locked. The runner saves it.
    state: CheckState
    now: datetime

    @property
    def monitored_since(self) -> datetime:
        """The end of the latest outage. Silence before it says nothing about a vehicle."""
        return max(self.state.running_since, self.state.feed_down_at or self.state.running_since)

    def get_alerts(self, alert_type: AlertType) -> QuerySet[Alert]:
        return Alert.objects.filter(organization_id=self.organization_id, type=alert_type)

    def get_ongoing_alerts(self, alert_type: AlertType) -> QuerySet[Alert]:
        return self.get_alerts(alert_type).filter(ended_at=None)
