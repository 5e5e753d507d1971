from django.apps import AppConfig


class TripsConfig(AppConfig):
    name = "waybell.trips"

    def ready(self) -> None:
        from waybell.trips import signals  # noqa: F401
