from collections.abc import Callable
from functools import wraps
from typing import Any

from django.http import HttpRequest
from django.http.response import HttpResponseBase
from rest_framework.throttling import AnonRateThrottle

from waybell.console.views.errors import render_rate_limited

View = Callable[..., HttpResponseBase]


def limit_anonymous_posts(view: View) -> View:
    """Count each POST against the API's limit for the client's address, since it hashes a password or sends mail."""

    @wraps(view)
    def call_within_limit(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        # The throttle reads only the attributes that DRF's Request shares with HttpRequest.
        if request.method == "POST" and not AnonRateThrottle().allow_request(request, view):  # type: ignore[arg-type]
            return render_rate_limited(request)
        return view(request, *args, **kwargs)

    return call_within_limit
