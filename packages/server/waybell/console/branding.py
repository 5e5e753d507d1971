"""Callbacks for the UNFOLD setting, which cannot resolve static files while settings load."""

from django.http import HttpRequest
from django.templatetags.static import static


def get_mark_url(request: HttpRequest) -> str:
    return static("console/mark.svg")


def get_stylesheet_url(request: HttpRequest) -> str:
    return static("console/console.css")
