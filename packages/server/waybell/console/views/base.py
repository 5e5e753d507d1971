from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.views.generic import FormView
from django.views.generic.base import ContextMixin


class ConsolePageMixin(ContextMixin):
    """Adds the context that the console's layout needs."""

    request: HttpRequest
    title: Any

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return {**admin.site.each_context(self.request), "title": self.title, **super().get_context_data(**kwargs)}


class ConsoleFormView(ConsolePageMixin, FormView[Any]):
    """A page with one form. The form receives the request, from which it scopes its choices."""

    template_name = "console/form_page.html"
    introduction = ""
    submit_label = "Save"

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "request": self.request}
