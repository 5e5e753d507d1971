from django.apps import AppConfig


class CoreConfig(AppConfig):
    name = "waybell.core"

    def ready(self) -> None:
        from waybell.core import lookups  # noqa: F401
