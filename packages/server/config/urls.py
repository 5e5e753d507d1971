from django.urls import include, path

urlpatterns = [
    path("", include("waybell.core.urls")),
    path("", include("waybell.accounts.urls")),
    path("", include("waybell.fleet.urls")),
    path("", include("waybell.trips.urls")),
    path("", include("waybell.alerts.urls")),
    path("", include("waybell.ingest.urls")),
    path("", include("waybell.console.urls")),
]

handler404 = "waybell.core.error_views.render_not_found"
handler500 = "waybell.core.error_views.render_server_error"
