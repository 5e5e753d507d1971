from django.urls import path

from waybell.alerts.views import AlertDetailView, AlertListView, AlertSummaryView

urlpatterns = [
    path("alerts", AlertListView.as_view()),
    path("alerts/summary", AlertSummaryView.as_view()),
    path("alerts/<uuid:id>", AlertDetailView.as_view()),
]
