"""Authenticates, rate-limits and commits what the views receive, in batches across concurrent requests."""

import time
from collections.abc import Callable, Hashable, Sequence
from typing import NamedTuple

from django.utils import timezone
from rest_framework.exceptions import Throttled

from waybell.accounts.errors import InvalidTokenError
from waybell.core.event_loops import cache_per_event_loop
from waybell.ingest.batching import Batcher
from waybell.ingest.models import IngestKey, RejectionCode
from waybell.ingest.pipeline import process_positions
from waybell.ingest.rate_limit import RateLimiter
from waybell.ingest.reports import PositionReport
from waybell.ingest.services import find_active_keys

key_rate_limiter = RateLimiter(max_count=60_000, window_seconds=60)
device_rate_limiter = RateLimiter(max_count=1_200, window_seconds=60)

ReportParser = Callable[[IngestKey], PositionReport]


class SingleRequest(NamedTuple):
    secret: str
    parse_report: ReportParser


async def commit_single_report(secret: str, parse_report: ReportParser) -> RejectionCode | None:
    """Authenticate, parse and commit in one batch, so that the position waits for only one."""
    (result,) = await _get_single_request_batcher().submit([SingleRequest(secret, parse_report)])
    if isinstance(result, Exception):
        raise result
    return result


async def authenticate_key(secret: str) -> IngestKey:
    (key,) = await _get_key_batcher().submit([secret])
    return _check_key(key)


async def commit_reports(reports: Sequence[PositionReport]) -> Sequence[RejectionCode | None]:
    return await _get_report_batcher().submit(reports)


def _process_single_requests(requests: Sequence[SingleRequest]) -> list[RejectionCode | Exception | None]:
    keys = find_active_keys([request.secret for request in requests])
    results = [_parse_request(request, key) for request, key in zip(requests, keys, strict=True)]
    codes = iter(_process_reports([result for result in results if isinstance(result, PositionReport)]))
    return [next(codes) if isinstance(result, PositionReport) else result for result in results]


def _parse_request(request: SingleRequest, key: IngestKey | None) -> PositionReport | Exception:
    """An exception is returned, so that it fails only its own request."""
    try:
        report = request.parse_report(_check_key(key))
        _check_rate_limit(device_rate_limiter, (report.organization_id, report.allowed_vehicle_id, report.device_id))
    except Exception as error:
        return error
    return report


def _process_reports(reports: Sequence[PositionReport]) -> list[RejectionCode | None]:
    return process_positions(reports, timezone.now()) if reports else []


def _check_key(key: IngestKey | None) -> IngestKey:
    if key is None:
        raise InvalidTokenError("The ingest key is missing, unknown or revoked.")
    _check_rate_limit(key_rate_limiter, key.id)
    return key


def _check_rate_limit(limiter: RateLimiter, sender: Hashable) -> None:
    if wait_seconds := limiter.count_request(sender, time.time()):
        raise Throttled(wait_seconds)


@cache_per_event_loop
def _get_single_request_batcher() -> Batcher[SingleRequest, RejectionCode | Exception | None]:
    return Batcher(_process_single_requests, interval_seconds=0.2, full_batch_count=200, max_pending_count=5_000)


@cache_per_event_loop
def _get_key_batcher() -> Batcher[str, IngestKey | None]:
    return Batcher(find_active_keys, interval_seconds=0.01, full_batch_count=200, max_pending_count=500)


@cache_per_event_loop
def _get_report_batcher() -> Batcher[PositionReport, RejectionCode | None]:
    return Batcher(_process_reports, interval_seconds=0.1, full_batch_count=200, max_pending_count=20_000)
