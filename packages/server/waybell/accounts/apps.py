from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "waybell.accounts"

    def ready(self) -> None:
        from waybell.accounts import receivers, schema  # noqa: F401
