"""Trackers and a phone that keep retrying, as real ones do."""

import asyncio
import time
from contextlib import asynccontextmanager, suppress

import aiohttp

from harness.clients import open_socket, send_osmand_position
from harness.processes import WAIT_TIMEOUT_SECONDS

REPORT_INTERVAL_SECONDS = 0.05
RETRY_INTERVAL_SECONDS = 0.2


async def wait_until(condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not condition():
            await asyncio.sleep(0.05)


class Trackers:
    """Each vehicle resends a position until it gets a 200, and never after that."""

    def __init__(self, session, server_url, fleet):
        self._session, self._server_url, self._fleet = session, server_url, fleet
        self._alarm_vehicle_ids = set()
        self.is_running = True
        self.failure_count = 0
        self.acknowledged_timestamps = {vehicle_id: [] for vehicle_id in fleet.vehicle_ids}

    def press_sos_buttons(self):
        self._alarm_vehicle_ids = set(self._fleet.vehicle_ids)

    async def wait_for_acknowledgements(self):
        """Return when each vehicle has had a position accepted that it took after this call."""
        start_timestamp = time.time()
        timestamp_lists = self.acknowledged_timestamps.values()
        await wait_until(lambda: all(timestamps and timestamps[-1] > start_timestamp for timestamps in timestamp_lists))

    async def run_vehicle(self, vehicle_index):
        vehicle_id = self._fleet.vehicle_ids[vehicle_index]
        while self.is_running:
            position = self._fleet.plan.build_position(vehicle_index, round(time.time(), 3))
            alarm = "sos" if vehicle_id in self._alarm_vehicle_ids else ""
            self._alarm_vehicle_ids.discard(vehicle_id)
            while not await self._try_send(position, alarm):
                self.failure_count += 1
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)
            self.acknowledged_timestamps[vehicle_id].append(position["timestamp"])
            await asyncio.sleep(REPORT_INTERVAL_SECONDS)

    async def _try_send(self, position, alarm):
        try:
            status = await send_osmand_position(self._session, self._server_url, self._fleet, position, alarm)
        except aiohttp.ClientError:
            return False
        assert status in {200, 503}
        return status == 200


@asynccontextmanager
async def run_trackers(session, server_url, fleet):
    """Yield once the load is under way. On exit, wait until every position that was taken is acknowledged."""
    trackers = Trackers(session, server_url, fleet)
    async with asyncio.timeout(3 * WAIT_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for vehicle_index in range(fleet.plan.vehicle_count):
            tasks.create_task(trackers.run_vehicle(vehicle_index))
        await trackers.wait_for_acknowledgements()
        yield trackers
        await trackers.wait_for_acknowledgements()
        trackers.is_running = False


class Phone:
    def __init__(self):
        self.close_codes = []
        self.update_count = 0

    async def wait_for_update(self):
        previous_count = self.update_count
        await wait_until(lambda: self.update_count > previous_count)

    async def stay_connected(self, session, server_url, fleet):
        while True:
            with suppress(aiohttp.ClientError, ConnectionError):
                socket = await open_socket(session, server_url, fleet)
                async for message in socket:
                    self.update_count += len(message.json().get("vehicles", []))
                self.close_codes.append(socket.close_code)
            await asyncio.sleep(RETRY_INTERVAL_SECONDS)


@asynccontextmanager
async def run_phone(session, server_url, fleet):
    """Yield once the phone has received a vehicle update."""
    phone = Phone()
    async with asyncio.TaskGroup() as tasks:
        task = tasks.create_task(phone.stay_connected(session, server_url, fleet))
        await phone.wait_for_update()
        yield phone
        task.cancel()
