"""Django's handlers for errors that no view has answered."""

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.defaults import server_error
from rest_framework import status


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    """The console answers its own unknown paths, so this is an API request."""
    return JsonResponse({"code": "not_found", "detail": "No such path."}, status=status.HTTP_404_NOT_FOUND)


def render_server_error(request: HttpRequest) -> HttpResponse:
    if request.path.startswith("/console/"):
        return server_error(request)
    body = {"code": "server_error", "detail": "The server failed to process the request."}
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
