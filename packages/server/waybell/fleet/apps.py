from django.apps import AppConfig


class FleetConfig(AppConfig):
    name = "waybell.fleet"

    def ready(self) -> None:
        from waybell.fleet import signals  # noqa: F401
