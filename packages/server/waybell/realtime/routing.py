from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from waybell.realtime.consumers import LiveConsumer


class UnknownPathConsumer(WebsocketDenier):
    channel_layer_alias = LiveConsumer.channel_layer_alias


# No Origin check: the socket uses no cookie, and phones send no Origin.
websocket_urlpatterns = [path("live", LiveConsumer.as_asgi()), re_path("", UnknownPathConsumer.as_asgi())]
