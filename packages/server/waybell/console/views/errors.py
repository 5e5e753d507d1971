"""The pages that explain why the console refused a request."""

from http import HTTPStatus

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def render_forbidden(request: HttpRequest) -> HttpResponse:
    explanation = "It is for another organization, or for something that cannot be changed."
    return _render_refusal(request, HTTPStatus.FORBIDDEN, "This page is not available", explanation)


def render_not_found(request: HttpRequest) -> HttpResponse:
    explanation = "The link may be incomplete or out of date."
    return _render_refusal(request, HTTPStatus.NOT_FOUND, "This page does not exist", explanation)


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    explanation = "Nothing was saved. Go back, reload the page and try again. Your browser has to accept cookies."
    return _render_refusal(request, HTTPStatus.FORBIDDEN, "This form has expired", explanation)


def render_rate_limited(request: HttpRequest) -> HttpResponse:
    explanation = "Too many attempts have come from your network. Wait a minute, then go back and try again."
    return _render_refusal(request, HTTPStatus.TOO_MANY_REQUESTS, "Please wait a moment", explanation)


def _render_refusal(request: HttpRequest, status: HTTPStatus, title: str, explanation: str) -> HttpResponse:
    context = {**admin.site.each_context(request), "title": title, "explanation": explanation}
    return render(request, "console/public/refusal.html", context, status=status)
