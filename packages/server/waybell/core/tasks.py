from datetime import timedelta

from waybell.core.health import WORKER_HEARTBEAT_INTERVAL_SECONDS, store_worker_heartbeat
from waybell.core.periodic import periodic_task


@periodic_task(timedelta(seconds=WORKER_HEARTBEAT_INTERVAL_SECONDS))
def send_worker_heartbeat() -> None:
    store_worker_heartbeat()
