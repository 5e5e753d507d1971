from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class CursorPage(CursorPagination):
    """Pages of {results, next}, where next is the value for the cursor parameter. Subclasses set ordering."""

    page_size = 50
    page_size_query_param = "pageSize"
    max_page_size = 2000

    def paginate_queryset(self, queryset: Any, request: Request, view: APIView | None = None) -> list[Any] | None:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (NotFound, DjangoValidationError) as error:
            raise ValidationError({"cursor": "Not a value of next from an earlier page."}) from error

    def get_paginated_response(self, data: Any) -> Response:
        next_url = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_url).query)[self.cursor_query_param][0] if next_url else None
        return Response({"results": data, "next": next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
