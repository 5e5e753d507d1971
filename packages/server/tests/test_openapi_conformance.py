"""Sends requests generated from openapi.yaml, valid and invalid, to a running server."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from waybell.accounts.tokens import create_login_session
from waybell.ingest.services import create_ingest_key

schema = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.yaml").exclude(path="/live")


@pytest.fixture
def session_token(admin):
    return create_login_session(user=admin).session_token


@pytest.fixture
def ingest_key(organization):
    return create_ingest_key(organization=organization, name="All vehicles")[1]


@schema.parametrize()
@settings(max_examples=30, suppress_health_check=list(HealthCheck))
def test_response_matches_the_schema(case, live_server, records, session_token, ingest_key):
    record_by_resource = {"vehicles": records.vehicle, "stops": records.stop, "trips": records.trip}
    resource = case.path.split("/")[1]
    if "{id}" in case.path:
        case.path_parameters["id"] = str(record_by_resource.get(resource, records.alert).id)
    if "{key}" in case.path:
        case.path_parameters["key"] = ingest_key
    bearer_token = ingest_key if resource == "ingest" else session_token

    case.call_and_validate(
        base_url=live_server.url,
        headers={"Authorization": f"Bearer {bearer_token}"},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
