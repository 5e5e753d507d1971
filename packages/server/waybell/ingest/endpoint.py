"""Gives plain async views the responses and errors of the REST API."""

from collections.abc import Callable, Coroutine
from functools import wraps
from typing import Any, Concatenate, ParamSpec

from django.db import OperationalError
from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from rest_framework import status
from rest_framework.exceptions import APIException, MethodNotAllowed

from waybell.core.errors import ServiceUnavailableError, handle_api_exception
from waybell.core.renderers import encode_json
from waybell.ingest.batching import BatchFailedError, QueueFullError

Parameters = ParamSpec("Parameters")
AsyncView = Callable[Concatenate[HttpRequest, Parameters], Coroutine[Any, Any, HttpResponse]]

RETRY_AFTER_SECONDS = 5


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


def _build_error_response(error: APIException, headers: dict[str, str]) -> HttpResponse:
    api_response = handle_api_exception(error, {})
    assert api_response is not None
    response = build_json_response(api_response.data, api_response.status_code)
    for name, value in {**api_response.headers, **headers}.items():
        response.headers.setdefault(name, value)
    return response
