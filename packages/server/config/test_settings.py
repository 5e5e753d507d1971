"""Settings for pytest: production settings over plain HTTP, with fast password hashing and in-memory files."""

import os

os.environ.setdefault("SECRET_KEY", "insecure-key-that-only-the-test-suite-uses")
os.environ.setdefault("PUBLIC_URL", "https://testserver")

from config.settings import *  # noqa: F403

SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STATIC_ROOT = None
SERVESTATIC_USE_STATIC_ROOT = False
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
