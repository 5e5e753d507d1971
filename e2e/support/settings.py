"""Settings for the browser tests: development settings with fast password hashing."""

from dev.demo.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
