"""Settings of the web console."""

CONSOLE_APPS = ["unfold", "django.contrib.admin", "waybell.console"]
UNFOLD: dict[str, object] = {}
