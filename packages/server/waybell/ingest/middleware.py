from collections.abc import Awaitable, Callable

from asgiref.sync import iscoroutinefunction
from django.conf import settings
from django.core.exceptions import MiddlewareNotUsed
from django.http import HttpRequest, HttpResponse
from django.urls import resolve
from django.utils.decorators import sync_and_async_middleware

AsyncHandler = Callable[[HttpRequest], Awaitable[HttpResponse]]


@sync_and_async_middleware
def bypass_middleware_for_ingest(get_response: AsyncHandler) -> AsyncHandler:
    """Call ingest views directly. They need none of the later middleware, each of which costs two thread switches."""
    if not iscoroutinefunction(get_response):
        raise MiddlewareNotUsed

    async def handle_request(request: HttpRequest) -> HttpResponse:
        needs_https_redirect = settings.SECURE_SSL_REDIRECT and not request.is_secure()
        if needs_https_redirect or not request.path_info.startswith("/ingest/"):
            return await get_response(request)
        match = resolve(request.path_info, urlconf="waybell.ingest.urls")
        response: HttpResponse = await match.func(request, **match.kwargs)
        return response

    return handle_request
