from importlib import import_module

from django.contrib.admin.apps import SimpleAdminConfig


class ConsoleAdminConfig(SimpleAdminConfig):
    default_site = "waybell.console.site.ConsoleSite"

    def ready(self) -> None:
        """Unlike autodiscovery, this does not register the unscoped admin classes of Django's own apps."""
        super().ready()
        import_module("waybell.console.admin")
