import asyncio

import pytest

from harness.clients import fetch_json
from tests.faults.load import REPORT_INTERVAL_SECONDS, run_phone, run_trackers, wait_until

OUTAGE_SECONDS = 2


def load_position_timestamps(cluster, fleet):
    sql = "SELECT time FROM fleet_position WHERE vehicle_id = %s ORDER BY time"
    return {
        vehicle_id: [time.timestamp() for (time,) in cluster.query(sql, vehicle_id)] for vehicle_id in fleet.vehicle_ids
    }


def load_sos_vehicle_ids(cluster, fleet):
    sql = "SELECT vehicle_id::text FROM alerts_alert WHERE organization_id = %s AND type = 'sos'"
    return sorted(vehicle_id for (vehicle_id,) in cluster.query(sql, fleet.organization_id))


def count_emails(cluster, fleet):
    sql = "SELECT email FROM accounts_user u JOIN accounts_membership ON user_id = u.id WHERE organization_id = %s"
    ((admin_email,),) = cluster.query(sql, fleet.organization_id)
    return sum(path.read_text().count(f"To: {admin_email}") for path in cluster.mail_directory.glob("*"))


@pytest.mark.parametrize(
    "get_service",
    [lambda cluster: cluster.servers[0], lambda cluster: cluster.postgres, lambda cluster: cluster.redis],
    ids=["server", "PostgreSQL", "Redis"],
)
async def test_crash_under_load_loses_and_doubles_nothing(cluster, fleet, session, get_service):
    service = get_service(cluster)

    async with (
        run_trackers(session, cluster.server_urls[0], fleet) as trackers,
        run_phone(session, cluster.server_urls[0], fleet) as phone,
    ):
        trackers.press_sos_buttons()
        # The alarms are now in flight.
        await asyncio.sleep(2 * REPORT_INTERVAL_SECONDS)
        await asyncio.to_thread(service.kill)
        await asyncio.sleep(OUTAGE_SECONDS)
        await asyncio.to_thread(service.start)
        await trackers.wait_for_acknowledgements()
        await phone.wait_for_update()

    assert load_position_timestamps(cluster, fleet) == trackers.acknowledged_timestamps
    assert load_sos_vehicle_ids(cluster, fleet) == sorted(fleet.vehicle_ids)


async def test_ingest_and_reads_work_without_redis(cluster, fleet, session):
    cluster.redis.kill()

    async with run_trackers(session, cluster.server_urls[0], fleet) as trackers:
        trackers.press_sos_buttons()
    alerts = await fetch_json(session, f"{cluster.server_urls[1]}/alerts", fleet.session_tokens[0])

    assert trackers.failure_count == 0
    assert sorted(alert["vehicleId"] for alert in alerts["results"] if alert["type"] == "sos") == sorted(
        fleet.vehicle_ids
    )


async def test_socket_closes_when_redis_is_lost(cluster, fleet, session):
    async with (
        run_trackers(session, cluster.server_urls[0], fleet),
        run_phone(session, cluster.server_urls[1], fleet) as phone,
    ):
        await asyncio.to_thread(cluster.redis.kill)
        await wait_until(lambda: phone.close_codes)

    assert phone.close_codes == [4503]


@pytest.mark.parametrize(
    "get_service",
    [lambda cluster: cluster.worker, lambda cluster: cluster.postgres, lambda cluster: cluster.redis],
    ids=["worker", "PostgreSQL", "Redis"],
)
async def test_each_urgent_alert_is_mailed_once_after_crash(cluster, fleet, session, get_service):
    service = get_service(cluster)
    cluster.worker.start()

    async with run_trackers(session, cluster.server_urls[0], fleet) as trackers:
        await asyncio.to_thread(service.kill)
        trackers.press_sos_buttons()
        await asyncio.to_thread(service.start)
    await wait_until(lambda: count_emails(cluster, fleet) >= fleet.plan.vehicle_count)

    assert count_emails(cluster, fleet) == fleet.plan.vehicle_count
