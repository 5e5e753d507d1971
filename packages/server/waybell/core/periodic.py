from collections.abc import Callable
from datetime import timedelta

from config.celery import app

TaskFunction = Callable[[], None]


def periodic_task(interval: timedelta) -> Callable[[TaskFunction], TaskFunction]:
    """Register the decorated function as a Celery task that runs every interval. It stays directly callable."""

    def register_task(function: TaskFunction) -> TaskFunction:
        task = app.task(function)
        seconds = interval.total_seconds()
        # A run that is still queued when the next one is due is dropped, so an outage leaves no backlog.
        app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
        return function

    return register_task
