from django.urls import path

from waybell.accounts.views.auth import LoginView, LogoutView, RefreshView
from waybell.accounts.views.organizations import OrganizationListView, OrganizationView
from waybell.accounts.views.profile import MeView, PhotoView

urlpatterns = [
    path("auth/login", LoginView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("me", MeView.as_view()),
    path("me/photo", PhotoView.as_view()),
    path("org", OrganizationView.as_view()),
    path("orgs", OrganizationListView.as_view()),
]
