from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "waybell.accounts.authentication.SessionTokenAuthentication"
    name = "sessionToken"
