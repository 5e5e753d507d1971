from django.urls import path

from waybell.ingest import views

urlpatterns = [
    path("ingest/osmand/<str:key>", views.receive_osmand_position, name="ingest-osmand"),
    path("ingest/traccar", views.receive_traccar_position, name="ingest-traccar"),
    path("ingest/positions", views.receive_positions, name="ingest-positions"),
    path("ingest/attendance", views.receive_attendance, name="ingest-attendance"),
]
