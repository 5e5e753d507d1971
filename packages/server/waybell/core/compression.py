import gzip

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.middleware.gzip import GZipMiddleware, re_accepts_gzip
from django.utils.cache import patch_vary_headers

LARGE_BODY_BYTES = 100_000


class FastGZipMiddleware(GZipMiddleware):
    """Compresses large JSON at level 1. Django's fixed level 6 takes up to half the time of a long list."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        if not (
            isinstance(response, HttpResponse)
            and response.get("Content-Type") == "application/json"
            and len(response.content) >= LARGE_BODY_BYTES
            and re_accepts_gzip.search(request.headers.get("Accept-Encoding", ""))
        ):
            return super().process_response(request, response)
        response.content = gzip.compress(response.content, compresslevel=1)
        response["Content-Encoding"] = "gzip"
        response["Content-Length"] = len(response.content)
        patch_vary_headers(response, ["Accept-Encoding"])
        return response
