"""The Celery application. Each Django app declares its tasks and their schedule in its tasks module."""

import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("waybell")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
