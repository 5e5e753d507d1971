import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# The imports below need the Django apps.
django.setup(set_prefix=False)

from channels.routing import ProtocolTypeRouter, URLRouter  # noqa: E402

from waybell.core.body_limit import BodyLimitMiddleware  # noqa: E402
from waybell.ingest.handler import TrackerAwareHandler  # noqa: E402
from waybell.realtime.routing import websocket_urlpatterns  # noqa: E402

KIB = 1024
MIB = 1024 * KIB
# The upload limits exceed those of their views, which can then explain a refusal in their own terms.
MAX_BODY_BYTES_BY_PATH_PREFIX = {
    "/ingest/positions": 2 * MIB,
    "/ingest/attendance": 2 * MIB,
    "/me/photo": 8 * MIB,
    "/console/": 16 * MIB,
    "": 64 * KIB,
}

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(TrackerAwareHandler(), MAX_BODY_BYTES_BY_PATH_PREFIX),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)

# With the default threshold of 700, collections took a fifth of the CPU time of ingest. With 200,000, their pauses
# set the p95 of long lists. Freezing keeps the objects of start-up out of the collections that remain.
gc.set_threshold(50_000)
gc.freeze()
