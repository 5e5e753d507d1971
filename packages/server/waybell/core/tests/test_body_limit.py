import json

from asgiref.testing import ApplicationCommunicator

from config.asgi import MAX_BODY_BYTES_BY_PATH_PREFIX, application

PATH = "/ingest/positions"
MAX_BYTES = MAX_BODY_BYTES_BY_PATH_PREFIX[PATH]


def start_request(headers):
    return ApplicationCommunicator(application, {"type": "http", "method": "POST", "path": PATH, "headers": headers})


async def receive_status_and_code(request):
    start, body = await request.receive_output(20), await request.receive_output(20)
    await request.wait(20)
    return start["status"], json.loads(body["body"])["code"]


async def test_refuses_large_content_length_without_reading_body():
    request = start_request([(b"content-length", str(MAX_BYTES + 1).encode())])

    assert await receive_status_and_code(request) == (413, "payload_too_large")


async def test_refuses_chunked_body_once_it_exceeds_limit():
    request = start_request([(b"transfer-encoding", b"chunked")])

    for chunk in (b" " * MAX_BYTES, b" "):
        await request.send_input({"type": "http.request", "body": chunk, "more_body": True})

    assert await receive_status_and_code(request) == (413, "payload_too_large")
