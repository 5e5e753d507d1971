from typing import Any

from django.conf import settings
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.urls import Resolver404, ResolverMatch, resolve


class TrackerAwareHandler(ASGIHandler):
    """Django's handler, except that it calls the ingest views directly.

    For every other request Django starts a thread, in which it runs signal receivers and middleware. That costs
    several times as much as a position. It would also tie a batcher's worker to the thread of one request, which
    the worker outlives.
    """

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        match = _resolve_ingest_view(scope["path"])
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


def _resolve_ingest_view(path: str) -> ResolverMatch | None:
    try:
        return resolve(path, urlconf="waybell.ingest.urls")
    except Resolver404:
        return None
