from django.urls import path

from waybell.trips import views

urlpatterns = [
    path("trips", views.TripListView.as_view(), name="trip-list"),
    path("trips/<uuid:id>", views.TripDetailView.as_view(), name="trip-detail"),
    path("attendance", views.AttendanceListView.as_view(), name="attendance-list"),
    path("stops/<uuid:id>/arrivals", views.StopArrivalListView.as_view(), name="stop-arrival-list"),
    path("vehicles/<uuid:id>/runs", views.VehicleRunListView.as_view(), name="vehicle-run-list"),
]
