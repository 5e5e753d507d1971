"""What the ingest views share: error responses, key authentication, rate limits and batching."""

import time
from collections.abc import Callable, Coroutine, Hashable, Sequence
from functools import wraps
from typing import Any, Concatenate, ParamSpec

from django.db import OperationalError
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from rest_framework import status
from rest_framework.exceptions import APIException, MethodNotAllowed, Throttled

from waybell.accounts.errors import InvalidTokenError
from waybell.core.errors import ServiceUnavailableError, handle_api_exception
from waybell.core.event_loops import cache_per_event_loop
from waybell.core.renderers import encode_json
from waybell.ingest.batching import Batcher, BatchFailedError, QueueFullError
from waybell.ingest.models import IngestKey, RejectionCode
from waybell.ingest.pipeline import process_positions
from waybell.ingest.rate_limit import RateLimiter
from waybell.ingest.reports import PositionReport
from waybell.ingest.services import find_active_keys

Parameters = ParamSpec("Parameters")
AsyncView = Callable[Concatenate[HttpRequest, Parameters], Coroutine[Any, Any, HttpResponse]]

RETRY_AFTER_SECONDS = 5
key_rate_limiter = RateLimiter(max_count=60_000, window_seconds=60)
device_rate_limiter = RateLimiter(max_count=1_200, window_seconds=60)


def ingest_view(*methods: str) -> Callable[[AsyncView[Parameters]], AsyncView[Parameters]]:
    """Restrict an async view to methods, and answer its exceptions as the REST API does."""

    def decorate(view: AsyncView[Parameters]) -> AsyncView[Parameters]:
        @csrf_exempt
        @wraps(view)
        async def run_view(
            request: HttpRequest, /, *args: Parameters.args, **kwargs: Parameters.kwargs
        ) -> HttpResponse:
            if request.method not in methods:
                return _build_error_response(MethodNotAllowed(str(request.method)), {"Allow": ", ".join(methods)})
            try:
                return await view(request, *args, **kwargs)
            except APIException as error:
                return _build_error_response(error, {})
            except (QueueFullError, BatchFailedError, OperationalError):
                error_503 = ServiceUnavailableError("The server cannot store the request now. Send it again.")
                return _build_error_response(error_503, {"Retry-After": str(RETRY_AFTER_SECONDS)})

        return run_view

    return decorate


def build_json_response(data: object, status_code: int = status.HTTP_200_OK) -> HttpResponse:
    body = encode_json(data)
    return HttpResponse(body, "application/json", status_code, headers={"Content-Length": len(body)})


async def authenticate_key(secret: str) -> IngestKey:
    (key,) = await _get_key_batcher().submit([secret])
    if key is None:
        raise InvalidTokenError("The ingest key is missing, unknown or revoked.")
    check_rate_limit(key_rate_limiter, key.id)
    return key


async def authenticate_bearer(request: HttpRequest) -> IngestKey:
    scheme, _, secret = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
    return await authenticate_key(secret.strip() if scheme.lower() == "bearer" else "")


def check_rate_limit(limiter: RateLimiter, sender: Hashable) -> None:
    if wait_seconds := limiter.count_request(sender, time.time()):
        raise Throttled(wait_seconds)


async def commit_reports(reports: Sequence[PositionReport]) -> Sequence[RejectionCode | None]:
    """Return once the reports are committed, in one transaction with those of concurrent requests."""
    return await _get_position_batcher().submit(reports)


def _build_error_response(error: APIException, headers: dict[str, str]) -> HttpResponse:
    api_response = handle_api_exception(error, {})
    assert api_response is not None
    response = build_json_response(api_response.data, api_response.status_code)
    for name, value in {**api_response.headers, **headers}.items():
        response.headers.setdefault(name, value)
    return response


@cache_per_event_loop
def _get_key_batcher() -> Batcher[str, IngestKey | None]:
    return Batcher(find_active_keys, interval_seconds=0.05, full_batch_count=500, max_pending_count=5_000)


@cache_per_event_loop
def _get_position_batcher() -> Batcher[PositionReport, RejectionCode | None]:
    return Batcher(
        lambda reports: process_positions(reports, timezone.now()),
        interval_seconds=0.2,
        full_batch_count=200,
        max_pending_count=20_000,
    )
