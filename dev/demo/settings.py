"""Development settings: plain HTTP on loopback, the demo app, and CORS for the browser preview."""

import os

from corsheaders.defaults import default_headers

os.environ.setdefault("SECRET_KEY", "insecure-development-key-for-loopback-use-only")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("EMAIL_URL", "consolemail://")

from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, MIDDLEWARE, STORAGES

# 10.0.2.2 is the host's loopback interface as seen from an Android emulator.
ALLOWED_HOSTS = ["localhost", "127.0.0.1", "10.0.2.2"]
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev.demo"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "x-organization-id"]
CORS_EXPOSE_HEADERS = ["date", "retry-after"]

STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
STATIC_ROOT = None
SERVESTATIC_USE_STATIC_ROOT = False
SERVESTATIC_USE_FINDERS = True
SERVESTATIC_AUTOREFRESH = True
