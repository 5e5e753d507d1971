from django.urls import path

from waybell.fleet import views

urlpatterns = [
    path("vehicles", views.VehicleListView.as_view(), name="vehicles"),
    path("routes", views.RouteListView.as_view(), name="routes"),
    path("stops", views.StopListView.as_view(), name="stops"),
    path("sites", views.SiteListView.as_view(), name="sites"),
    path("schedules", views.ScheduleListView.as_view(), name="schedules"),
]
