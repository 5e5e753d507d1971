from typing import Any

from django.contrib.admin.views.autocomplete import AutocompleteJsonView
from django.http import HttpRequest

from waybell.fleet.models import Stop


class AutocompleteView(AutocompleteJsonView):
    def process_request(self, request: HttpRequest) -> Any:
        """PostgreSQL rejects text with NUL characters."""
        term, *target = super().process_request(request)
        return term.replace("\0", ""), *target

    def serialize_result(self, obj: Any, to_field_name: str) -> dict[str, str]:
        """Stops on the two sides of a street often share a name, so the stop ID follows it."""
        result = super().serialize_result(obj, to_field_name)
        if isinstance(obj, Stop) and obj.external_id:
            result["text"] = f"{obj.name} ({obj.external_id})"
        return result
