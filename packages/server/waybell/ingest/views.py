"""Plain async views, because DRF's overhead for a request exceeds the cost of processing a position."""

import time
from collections.abc import Mapping, Sequence
from functools import partial
from urllib.parse import parse_qsl

import orjson
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from rest_framework.exceptions import NotFound, ParseError, ValidationError

from waybell.ingest.attendance import process_attendance_events
from waybell.ingest.batching import run_in_database_thread
from waybell.ingest.endpoint import build_json_response, ingest_view
from waybell.ingest.models import MAX_DEVICE_ID_LENGTH, IngestKey, RejectionCode
from waybell.ingest.parsers import (
    parse_batch_position,
    parse_osmand_parameters,
    parse_traccar_client_json,
    parse_traccar_forwarding,
)
from waybell.ingest.reports import PositionReport
from waybell.ingest.submissions import ReportParser, authenticate_key, commit_reports, commit_single_report

MAX_BATCH_RECORD_COUNT = 5_000


@ingest_view("GET", "POST")
async def receive_osmand_position(request: HttpRequest, key: str) -> HttpResponse:
    return await _receive_single_position(key, partial(_parse_osmand_request, request, time.time()))


@ingest_view("POST")
async def receive_traccar_position(request: HttpRequest) -> HttpResponse:
    parse_report = partial(_parse_traccar_request, request, time.time())
    return await _receive_single_position(_get_bearer_secret(request), parse_report)


@ingest_view("POST")
async def receive_positions(request: HttpRequest) -> HttpResponse:
    key = await authenticate_key(_get_bearer_secret(request))
    reports = [parse_batch_position(record, key) for record in _read_records(request, "positions")]
    codes = iter(await commit_reports([report for report in reports if report is not None]))
    return _build_result([RejectionCode.INVALID_RECORD if report is None else next(codes) for report in reports])


@ingest_view("POST")
async def receive_attendance(request: HttpRequest) -> HttpResponse:
    key = await authenticate_key(_get_bearer_secret(request))
    events = _read_records(request, "events")
    return _build_result(await run_in_database_thread(lambda: process_attendance_events(events, key, timezone.now())))


async def _receive_single_position(secret: str, parse_report: ReportParser) -> HttpResponse:
    """An unusable position gets 200: Traccar Client retries any other status forever, blocking later positions."""
    code = await commit_single_report(secret, parse_report)
    if code in (RejectionCode.UNKNOWN_DEVICE, RejectionCode.KEY_NOT_ALLOWED):
        raise NotFound("The key allows no vehicle with this device id.")
    return _build_result([code])


def _parse_osmand_request(request: HttpRequest, received_timestamp: float, key: IngestKey) -> PositionReport:
    if request.content_type == "application/json" and request.body:
        report = parse_traccar_client_json(_read_json_object(request), key, received_timestamp)
        return _require_report(report, device_field="device_id")
    parameters = parse_qsl(request.META.get("QUERY_STRING", "")) + parse_qsl(request.body.decode(errors="replace"))
    return _require_report(parse_osmand_parameters(dict(parameters), key, received_timestamp), device_field="id")


def _parse_traccar_request(request: HttpRequest, received_timestamp: float, key: IngestKey) -> PositionReport:
    report = parse_traccar_forwarding(_read_json_object(request), key, received_timestamp)
    return _require_report(report, device_field="device.uniqueId")


def _require_report(report: PositionReport | None, device_field: str) -> PositionReport:
    if report is None:
        raise ValidationError({device_field: f"Expected a device id of 1 to {MAX_DEVICE_ID_LENGTH} characters."})
    return report


def _get_bearer_secret(request: HttpRequest) -> str:
    scheme, _, secret = request.headers.get("Authorization", "").partition(" ")
    return secret.strip() if scheme.lower() == "bearer" else ""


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
