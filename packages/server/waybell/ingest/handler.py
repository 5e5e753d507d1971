from typing import Any

from django.conf import settings
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.urls import Resolver404, ResolverMatch, resolve

from waybell.ingest.views import receive_osmand_position, receive_traccar_position

SINGLE_POSITION_VIEWS = (receive_osmand_position, receive_traccar_position)


class TrackerAwareHandler(ASGIHandler):
    """Django's handler, except that it calls the single-position views directly.

    For every other request Django starts a thread, in which it runs signal receivers and middleware. That costs
    several times as much as the position itself. These views need none of it: their batchers manage the database
    connection.
    """

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        match = _resolve_single_position_view(scope["path"])
        needs_https_redirect = settings.SECURE_SSL_REDIRECT and scope.get("scheme") != "https"
        if match is None or needs_https_redirect:
            await super().__call__(scope, receive, send)
            return
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        with body_file:
            request, response = self.create_request(scope, body_file)
            await self.send_response(response or await match.func(request, **match.kwargs), send)


def _resolve_single_position_view(path: str) -> ResolverMatch | None:
    try:
        match = resolve(path, urlconf="waybell.ingest.urls")
    except Resolver404:
        return None
    return match if match.func in SINGLE_POSITION_VIEWS else None
