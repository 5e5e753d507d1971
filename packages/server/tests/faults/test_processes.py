import asyncio
import time

from harness.clients import fetch_json, send_batch, send_osmand_position
from harness.fleet import FleetPlan

DRIVE_SECONDS = 1260
REPORT_INTERVAL_SECONDS = 30
ID_FIELDS = {"id", "orgId", "vehicleId", "routeId", "routeIds", "runId", "siteId", "stopId", "tripId", "currentTripId"}


def remove_fields(value, names):
    if isinstance(value, list):
        return [remove_fields(item, names) for item in value]
    if isinstance(value, dict):
        return {name: remove_fields(item, names) for name, item in value.items() if name not in names}
    return value


async def drive_fleet(session, fleet, server_urls):
    """Send every position to all of server_urls at once, in a different vehicle order to each."""
    for seconds in range(0, DRIVE_SECONDS, REPORT_INTERVAL_SECONDS):
        timestamp = fleet.plan.start_timestamp + seconds
        positions = [fleet.plan.build_position(index, timestamp) for index in range(fleet.plan.vehicle_count)]
        async with asyncio.TaskGroup() as requests:
            for server_url, ordered_positions in zip(server_urls, (positions, positions[::-1]), strict=False):
                requests.create_task(send_batch(session, server_url, fleet, ordered_positions))


async def fetch_results(session, server_url, fleet):
    async def fetch(path):
        return await fetch_json(session, server_url + path, fleet.session_tokens[0])

    trips = [await fetch(f"/trips/{trip['id']}") for trip in (await fetch("/trips"))["results"]]
    results = {
        "vehicles": await fetch("/vehicles"),
        "trips": sorted(trips, key=lambda trip: (trip["vehicleLabel"], trip["startedAt"])),
        "alerts": sorted((await fetch("/alerts"))["results"], key=lambda alert: alert["message"]),
    }
    return remove_fields(results, ID_FIELDS | {"createdAt"})


async def test_two_processes_give_the_same_results_as_one(cluster, session):
    plan = FleetPlan(vehicle_count=10, start_timestamp=int(time.time()) - DRIVE_SECONDS - 600)
    one_process_fleet, two_process_fleet = cluster.create_fleet(plan), cluster.create_fleet(plan)

    await drive_fleet(session, one_process_fleet, cluster.server_urls[:1])
    await drive_fleet(session, two_process_fleet, cluster.server_urls)

    expected_results = await fetch_results(session, cluster.server_urls[0], one_process_fleet)
    assert all(expected_results.values())
    assert await fetch_results(session, cluster.server_urls[1], two_process_fleet) == expected_results


async def test_access_log_has_no_ingest_key(cluster, fleet, session):
    position = fleet.plan.build_position(0, time.time())

    await send_osmand_position(session, cluster.server_urls[0], fleet, position)
    await session.get(f"{cluster.server_urls[0]}/ingest/osmand/{fleet.ingest_key}/mistyped")

    log = cluster.servers[0].log_path.read_text()
    assert "Not Found: /ingest/osmand/" in log
    assert "POST /ingest/osmand/" in log
    assert fleet.ingest_key not in log


async def test_ingest_over_plain_http_is_redirected(cluster, fleet, session):
    url = f"{cluster.server_urls[0]}/ingest/osmand/{fleet.ingest_key}"

    async with session.get(url, headers={"X-Forwarded-Proto": "http"}, allow_redirects=False) as response:
        assert response.status == 301
