from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.views.decorators.http import require_POST


@require_POST
def switch_organization(request: HttpRequest) -> HttpResponse:
    """ConsoleSite has already selected the posted organization, as it does for every form."""
    return redirect("admin:index")
