import asyncio

import pytest
from channels_redis.pubsub import RedisPubSubChannelLayer

from harness.clients import open_socket
from harness.processes import WAIT_TIMEOUT_SECONDS
from waybell.core.changes import get_organization_group
from waybell.realtime.consumers import MAX_LAG_SECONDS

MIB = 1024 * 1024
FRAME = "x" * MIB
# More than the TCP buffers of both ends hold.
STALLING_FRAME_COUNT = 30
LATER_FRAME_COUNT = 150


@pytest.fixture
async def deliver_frames(cluster, fleet, session):
    """Return a function that publishes frames, and waits until a socket that keeps reading has received each."""
    layer = RedisPubSubChannelLayer(hosts=[cluster.redis_url])
    group_name = get_organization_group(fleet.organization_id)
    socket = await open_socket(session, cluster.server_urls[0], fleet)

    async def deliver_frames(frame_count):
        for _ in range(frame_count):
            await layer.group_send(group_name, {"type": "send.frame", "group": group_name, "text": FRAME})
            while await socket.receive_str(timeout=WAIT_TIMEOUT_SECONDS) != FRAME:
                pass  # A heartbeat

    yield deliver_frames
    await layer.flush()


async def test_stalled_socket_is_closed_without_blocking_others_or_growing_memory(
    cluster, fleet, session, deliver_frames
):
    stalled_socket = await open_socket(session, cluster.server_urls[0], fleet)
    await deliver_frames(STALLING_FRAME_COUNT)
    await asyncio.sleep(MAX_LAG_SECONDS + 1)
    initial_bytes = cluster.servers[0].get_resident_bytes()

    await deliver_frames(LATER_FRAME_COUNT)

    assert cluster.servers[0].get_resident_bytes() - initial_bytes < LATER_FRAME_COUNT * MIB / 5
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        received_frames = [message.data async for message in stalled_socket]
    assert received_frames.count(FRAME) < STALLING_FRAME_COUNT
