import time

import pytest

from harness.clients import create_session
from harness.cluster import run_cluster
from harness.fleet import FleetPlan


@pytest.fixture(scope="package")
def shared_cluster():
    with run_cluster(log_level="INFO") as cluster:
        yield cluster


@pytest.fixture
def cluster(shared_cluster):
    """Everything but the worker is running, whatever the previous test stopped."""
    shared_cluster.start_servers()
    yield shared_cluster
    shared_cluster.worker.kill()


@pytest.fixture
def fleet(cluster):
    return cluster.create_fleet(FleetPlan(vehicle_count=10, start_timestamp=int(time.time())))


@pytest.fixture
async def session():
    async with create_session() as session:
        yield session
