from waybell.alerts.models.alert import (
    URGENT_TYPES,
    Alert,
    AlertCategory,
    AlertDetails,
    AlertStatus,
    AlertType,
)
from waybell.alerts.models.detection import AlertSettings, CheckState, VehicleEpisode
from waybell.alerts.models.mail import AlertEmail, EmailSubscription, get_default_email_types

__all__ = [
    "URGENT_TYPES",
    "Alert",
    "AlertCategory",
    "AlertDetails",
    "AlertEmail",
    "AlertSettings",
    "AlertStatus",
    "AlertType",
    "CheckState",
    "EmailSubscription",
    "VehicleEpisode",
    "get_default_email_types",
]
