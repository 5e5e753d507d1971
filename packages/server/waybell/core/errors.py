"""API errors. Every error response has the body {code, detail, fields?}."""

from typing import Any

from django.db import OperationalError
from rest_framework import exceptions, serializers, status
from rest_framework.response import Response

CODE_BY_STATUS = {
    status.HTTP_400_BAD_REQUEST: "validation_error",
    status.HTTP_401_UNAUTHORIZED: "invalid_token",
    status.HTTP_404_NOT_FOUND: "not_found",
    status.HTTP_429_TOO_MANY_REQUESTS: "rate_limited",
}


class ApiError(exceptions.APIException):
    """Base of errors with their own code. Subclasses set status_code, default_code and default_detail."""


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"
    default_detail = "The request body is too large."


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The database is unavailable. Retry the request."


class ErrorSerializer(serializers.Serializer[None]):
    code = serializers.CharField()
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named fields would replace Serializer.fields.
        messages = serializers.ListField(child=serializers.CharField())
        return {**super().get_fields(), "fields": serializers.DictField(child=messages, required=False)}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the authentication class, which imports this module.
    from rest_framework.views import exception_handler

    if isinstance(exception, OperationalError):
        exception = ServiceUnavailableError()
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, exceptions.ValidationError):
        response.data = _build_validation_body(exception)
    else:
        response.data = {"code": _get_error_code(exception, response.status_code), "detail": response.data["detail"]}
    return response


def _get_error_code(exception: Exception, status_code: int) -> str:
    if not isinstance(exception, ApiError) and status_code in CODE_BY_STATUS:
        return CODE_BY_STATUS[status_code]
    return getattr(exception, "default_code", "permission_denied")


def _build_validation_body(error: exceptions.ValidationError) -> dict[str, Any]:
    fields = {name: _flatten_messages(detail) for name, detail in serializers.as_serializer_error(error).items()}
    summary = " ".join(f"{name}: {messages[0]}" for name, messages in fields.items())
    return {"code": "validation_error", "detail": summary, "fields": fields}


def _flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        return [message for item in detail for message in _flatten_messages(item)]
    return [str(detail)]
