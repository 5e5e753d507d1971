from django.urls import path

from waybell.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
