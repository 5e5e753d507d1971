import gzip
import json

from django.http import JsonResponse

from waybell.core.compression import LARGE_BODY_BYTES, FastGZipMiddleware

BODY = {"text": "x" * LARGE_BODY_BYTES}
handle_request = FastGZipMiddleware(lambda request: JsonResponse(BODY))


def test_compresses_large_json(rf):
    response = handle_request(rf.get("/", headers={"Accept-Encoding": "gzip"}))

    assert (response["Content-Encoding"], int(response["Content-Length"])) == ("gzip", len(response.content))
    assert json.loads(gzip.decompress(response.content)) == BODY


def test_does_not_compress_for_client_without_gzip(rf):
    assert json.loads(handle_request(rf.get("/")).content) == BODY
