from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "waybell.accounts.authentication.SessionTokenAuthentication"
    name = "sessionToken"
