"""The ASGI handler's direct path, which Django's test client does not take."""

import asyncio
import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from waybell.ingest.tests.trackers import DEVICE_ID, LAT, LNG

pytestmark = pytest.mark.django_db(transaction=True)


async def send_request(path, *, method="GET", query="", body=""):
    """Return the status and the JSON body of the response."""
    scope = {"type": "http", "method": method, "path": path, "query_string": query.encode(), "headers": []}
    request = ApplicationCommunicator(application, scope | {"server": ("testserver", 80)})
    await request.send_input({"type": "http.request", "body": body.encode()})
    start, content = await request.receive_output(20), await request.receive_output(20)
    await request.wait(20)
    return start["status"], json.loads(content["body"])


async def test_reads_query_string_and_body(tracker):
    response = await send_request(tracker.osmand_path, method="POST", query=f"id={DEVICE_ID}", body=f"lat=91&lon={LNG}")

    assert response == (200, {"acceptedCount": 0, "rejections": [{"index": 0, "code": "invalid_coordinates"}]})


async def test_answers_unknown_key_with_api_error():
    status, body = await send_request("/ingest/osmand/unknown", query=f"id={DEVICE_ID}&lat={LAT}&lon={LNG}")

    assert (status, body["code"]) == (401, "invalid_token")


async def test_refused_requests_do_not_affect_others_in_their_batch(tracker):
    responses = await asyncio.gather(
        send_request("/ingest/osmand/unknown", query=f"id={DEVICE_ID}"),
        send_request(tracker.osmand_path, query="id="),
        send_request(tracker.osmand_path, query="id=unknown"),
        send_request(tracker.osmand_path, query=f"id={DEVICE_ID}"),
    )

    assert [status for status, _ in responses] == [401, 400, 404, 200]


async def test_passes_other_paths_to_django():
    status, body = await send_request("/ingest/unknown")

    assert (status, body["code"]) == (404, "not_found")
