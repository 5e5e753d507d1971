from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def render_forbidden(request: HttpRequest) -> HttpResponse:
    explanation = "It is for another organization, or for something that cannot be changed."
    return _render_refusal(request, "This page is not available", explanation)


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    explanation = "Nothing was saved. Go back, reload the page and try again. Your browser has to accept cookies."
    return _render_refusal(request, "This form has expired", explanation)


def _render_refusal(request: HttpRequest, title: str, explanation: str) -> HttpResponse:
    context = {**admin.site.each_context(request), "title": title, "explanation": explanation}
    return render(request, "console/public/refusal.html", context, status=403)
