import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from waybell.accounts.tests.factories import OrganizationFactory
from waybell.alerts.models import Alert, AlertStatus, AlertType


class AlertFactory(DjangoModelFactory):
    """An overspeed alert. The timestamp that status requires is set to created_at."""

    class Meta:
        model = Alert

    organization = factory.SubFactory(OrganizationFactory)
    type = AlertType.OVERSPEED
    episode_key = factory.Sequence(str)
    vehicle = None
    vehicle_label = factory.LazyAttribute(lambda alert: alert.vehicle.label if alert.vehicle else "Bus 14")
    message = factory.LazyAttribute(lambda alert: f"{alert.vehicle_label} went over the speed limit.")
    details = factory.LazyFunction(lambda: {"speed_kmh": 74, "limit_kmh": 60})
    created_at = factory.LazyFunction(timezone.now)
    occurred_at = factory.SelfAttribute("created_at")
    status = AlertStatus.OPEN

    @factory.lazy_attribute
    def acknowledged_at(self):
        return self.created_at if self.status == AlertStatus.ACKNOWLEDGED else None

    @factory.lazy_attribute
    def resolved_at(self):
        return self.created_at if self.status == AlertStatus.RESOLVED else None
