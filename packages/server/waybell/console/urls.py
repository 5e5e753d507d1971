from django.contrib import admin
from django.urls import URLPattern, URLResolver, include, path
from django.views.generic import RedirectView

from waybell.console.views import public
from waybell.console.views.rate_limit import limit_anonymous_posts

console_urlpatterns: list[URLPattern | URLResolver] = [
    path("invitation/<str:token>/", public.handle_invitation, name="console-invitation"),
    path("password-reset/", limit_anonymous_posts(public.PasswordResetView.as_view()), name="console-password-reset"),
    path("password-reset/sent/", public.PasswordResetSentView.as_view(), name="console-password-reset-sent"),
    path("password-reset/done/", public.PasswordResetCompleteView.as_view(), name="console-password-reset-complete"),
    path("reset/<uidb64>/<token>/", public.NewPasswordView.as_view(), name="console-new-password"),
    path("", admin.site.urls),
]

urlpatterns = [
    path("", RedirectView.as_view(pattern_name="admin:index"), name="console-redirect"),
    path("console/", include(console_urlpatterns)),
]
