"""Plain async views, because DRF's overhead for a request exceeds the cost of processing a position."""

import time
from collections.abc import Mapping, Sequence
from urllib.parse import parse_qsl

import orjson
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from rest_framework.exceptions import NotFound, ParseError, ValidationError

from waybell.ingest.attendance import process_attendance_events
from waybell.ingest.batching import run_in_database_thread
from waybell.ingest.endpoint import (
    authenticate_bearer,
    authenticate_key,
    build_json_response,
    check_rate_limit,
    commit_reports,
    device_rate_limiter,
    ingest_view,
)
from waybell.ingest.models import MAX_DEVICE_ID_LENGTH, RejectionCode
from waybell.ingest.parsers import (
    parse_batch_position,
    parse_osmand_parameters,
    parse_traccar_client_json,
    parse_traccar_forwarding,
)
from waybell.ingest.reports import PositionReport

MAX_BATCH_RECORD_COUNT = 5_000


@ingest_view("GET", "POST")
async def receive_osmand_position(request: HttpRequest, key: str) -> HttpResponse:
    ingest_key = await authenticate_key(key)
    if request.content_type == "application/json" and request.body:
        report = parse_traccar_client_json(_read_json_object(request), ingest_key, time.time())
        return await _commit_single_report(report, device_field="device_id")
    parameters = dict(
        parse_qsl(request.META.get("QUERY_STRING", "")) + parse_qsl(request.body.decode(errors="replace"))
    )
    report = parse_osmand_parameters(parameters, ingest_key, time.time())
    return await _commit_single_report(report, device_field="id")


@ingest_view("POST")
async def receive_traccar_position(request: HttpRequest) -> HttpResponse:
    key = await authenticate_bearer(request)
    report = parse_traccar_forwarding(_read_json_object(request), key, time.time())
    return await _commit_single_report(report, device_field="device.uniqueId")


@ingest_view("POST")
async def receive_positions(request: HttpRequest) -> HttpResponse:
    key = await authenticate_bearer(request)
    reports = [parse_batch_position(record, key) for record in _read_records(request, "positions")]
    codes = iter(await commit_reports([report for report in reports if report is not None]))
    return _build_result([RejectionCode.INVALID_RECORD if report is None else next(codes) for report in reports])


@ingest_view("POST")
async def receive_attendance(request: HttpRequest) -> HttpResponse:
    key = await authenticate_bearer(request)
    events = _read_records(request, "events")
    return _build_result(await run_in_database_thread(lambda: process_attendance_events(events, key, timezone.now())))


async def _commit_single_report(report: PositionReport | None, device_field: str) -> HttpResponse:
    """An unusable position gets 200: Traccar Client retries any other status forever, blocking later positions."""
    if report is None:
        raise ValidationError({device_field: f"Expected a device id of 1 to {MAX_DEVICE_ID_LENGTH} characters."})
    check_rate_limit(device_rate_limiter, (report.organization_id, report.allowed_vehicle_id, report.device_id))
    (code,) = await commit_reports([report])
    if code in (RejectionCode.UNKNOWN_DEVICE, RejectionCode.KEY_NOT_ALLOWED):
        raise NotFound(f"The key allows no vehicle with device id {report.device_id!r}.")
    return _build_result([code])


def _build_result(codes: Sequence[RejectionCode | None]) -> HttpResponse:
    rejections = [{"index": index, "code": code} for index, code in enumerate(codes) if code is not None]
    return build_json_response({"acceptedCount": len(codes) - len(rejections), "rejections": rejections})


def _read_json_object(request: HttpRequest) -> Mapping[str, object]:
    try:
        body = orjson.loads(request.body)
    except orjson.JSONDecodeError as error:
        raise ParseError(f"The request body is not valid JSON: {error}") from error
    if not isinstance(body, dict):
        raise ParseError("The request body must be a JSON object.")
    return body


def _read_records(request: HttpRequest, field_name: str) -> Sequence[object]:
    records = _read_json_object(request).get(field_name)
    if not isinstance(records, list) or len(records) > MAX_BATCH_RECORD_COUNT:
        raise ValidationError({field_name: f"Expected an array of at most {MAX_BATCH_RECORD_COUNT} elements."})
    return records
