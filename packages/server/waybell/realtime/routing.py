from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from waybell.realtime.consumers import LiveConsumer


class UnknownPathConsumer(WebsocketDenier):
    channel_layer_alias = LiveConsumer.channel_layer_alias


# No Origin check: the socket uses no cookie, and phones send no Origin. Django's type stubs know only HTTP views.
websocket_urlpatterns: list[Any] = [
    path("live", LiveConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
