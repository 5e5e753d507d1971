from django.apps import AppConfig


class AlertsConfig(AppConfig):
    name = "waybell.alerts"

    def ready(self) -> None:
        from waybell.alerts import receivers  # noqa: F401
