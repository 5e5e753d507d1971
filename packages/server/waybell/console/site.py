"""The admin site: who may enter, in which organization, and which pages exist besides the models'."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from django.core.exceptions import ImproperlyConfigured, PermissionDenied, ValidationError
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import SimpleTemplateResponse
from django.urls import URLPattern
from django.utils import timezone
from django.utils.module_loading import import_string
from unfold.sites import UnfoldAdminSite

from waybell.console.scoping import get_administered_organizations, get_organization, select_posted_organization
from waybell.console.views.autocomplete import AutocompleteView
from waybell.console.views.errors import render_forbidden, render_not_found
from waybell.console.views.rate_limit import limit_anonymous_posts

View = Callable[..., HttpResponse]

# Both look records up without a model admin, so they would bypass its scoping.
REMOVED_URL_NAMES = {"search", "view_on_site"}


class ConsoleSite(UnfoldAdminSite):
    index_title = "Home"
    index_template = "console/home.html"
    login_template = "console/public/login.html"

    def has_permission(self, request: HttpRequest) -> bool:
        return request.user.is_active and bool(get_administered_organizations(request))

    def admin_view(self, view: View, cacheable: bool = False) -> View:
        @wraps(view)
        def call_in_organization(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
            try:
                select_posted_organization(request)
                with timezone.override(get_organization(request).zone):
                    response = view(request, *args, **kwargs)
                    return response.render() if isinstance(response, SimpleTemplateResponse) else response
            except PermissionDenied:
                return render_forbidden(request)
            # Django's admin passes ids from the query string to querysets, which reject a malformed UUID.
            except (Http404, ValidationError):
                return render_not_found(request)

        return super().admin_view(call_in_organization, cacheable)

    def login(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return limit_anonymous_posts(super().login)(request, extra_context)

    def register(self, model_or_iterable: Any, admin_class: Any = None, **options: Any) -> None:
        if not getattr(admin_class, "is_organization_scoped", False):
            raise ImproperlyConfigured(f"The admin class of {model_or_iterable!r} must extend ScopedModelAdmin.")
        super().register(model_or_iterable, admin_class, **options)

    def get_urls(self) -> list[Any]:
        return [url for url in super().get_urls() if getattr(url, "name", None) not in REMOVED_URL_NAMES]

    def extra_urls(self) -> list[URLPattern]:
        return [
            URLPattern(url.pattern, self.admin_view(url.callback), url.default_args, url.name)
            for url in import_string("waybell.console.views.urls.urlpatterns")
        ]

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        context: dict[str, Any] = super().each_context(request)
        if self.has_permission(request):
            organization = get_organization(request)
            organizations = get_administered_organizations(request)
            context["organization"] = organization
            context["site_subheader"] = organization.name
            context["site_dropdown"] = organizations if len(organizations) > 1 else []
            context["page_admin"] = getattr(request.resolver_match and request.resolver_match.func, "model_admin", None)
        return context

    def autocomplete_view(self, request: HttpRequest) -> Any:
        return AutocompleteView.as_view(admin_site=self)(request)

    def app_index(self, request: HttpRequest, app_label: str, extra_context: Any = None) -> Any:
        return redirect("admin:index")
