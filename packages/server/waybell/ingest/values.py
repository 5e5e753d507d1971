"""Parsers for the values that all wire formats share. They accept any JSON value."""

import math
import re
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta

from django.conf import settings

from waybell.ingest.models import MAX_DEVICE_ID_LENGTH, RejectionCode, SpeedUnit
from waybell.ingest.reports import Reading

KMH_PER_UNIT: Mapping[str, float] = {
    SpeedUnit.KNOTS: 1.852,
    SpeedUnit.METERS_PER_SECOND: 3.6,
    SpeedUnit.KILOMETERS_PER_HOUR: 1.0,
    SpeedUnit.MILES_PER_HOUR: 1.609344,
}
MAX_CLOCK_SKEW = timedelta(minutes=2)
# Trackers send values such as 511 or 65535 for "unknown".
MAX_SPEED_KMH = 400
# As seconds this is the year 5138, and as milliseconds the year 1973.
MIN_MILLISECOND_TIMESTAMP = 100_000_000_000
# The "+" of a UTC offset arrives as a space if the tracker does not percent-encode it.
UNENCODED_OFFSET_SIGN = re.compile(r"(?<=\d) (?=\d\d:?\d\d$)")


def get_object(parent: Mapping[str, object], name: str) -> Mapping[str, object]:
    value = parent.get(name)
    return value if isinstance(value, dict) else {}


def parse_identifier(value: object, max_length: int) -> str | None:
    if isinstance(value, bool) or not isinstance(value, str | int):
        return None
    identifier = str(value).strip()
    return identifier if 0 < len(identifier) <= max_length and identifier.isprintable() else None


def parse_device_id(value: object) -> str | None:
    return parse_identifier(value, MAX_DEVICE_ID_LENGTH)


def parse_number(value: object) -> float | None:
    if isinstance(value, bool) or not isinstance(value, float | int | str):
        return None
    try:
        number = float(value)
    except ValueError:
        return None
    return number if math.isfinite(number) else None


def parse_timestamp(value: object) -> float | None:
    """Read Unix seconds, Unix milliseconds or ISO 8601, which is in UTC if it has no offset."""
    number = parse_number(value)
    if number is not None:
        return round(number / 1000 if number >= MIN_MILLISECOND_TIMESTAMP else number, 3)
    if not isinstance(value, str):
        return None
    text = UNENCODED_OFFSET_SIGN.sub("+", value) if ":" in value[:16] else value
    try:
        time = datetime.fromisoformat(text.strip())
    except ValueError:
        return None
    return round(time.replace(tzinfo=time.tzinfo or UTC).timestamp(), 3)


def check_timestamp(timestamp: float, now: datetime) -> RejectionCode | None:
    age_seconds = now.timestamp() - timestamp
    if -age_seconds > MAX_CLOCK_SKEW.total_seconds():
        return RejectionCode.FUTURE_TIMESTAMP
    if age_seconds > settings.POSITION_RETENTION.total_seconds():
        return RejectionCode.EXPIRED_TIMESTAMP
    return None


def parse_speed_kmh(value: object, unit: str) -> float | None:
    speed = parse_number(value)
    if speed is None:
        return None
    speed_kmh = speed * KMH_PER_UNIT[unit]
    return speed_kmh if 0 <= speed_kmh <= MAX_SPEED_KMH else None


def parse_heading_deg(value: object) -> float | None:
    heading_deg = parse_number(value)
    return heading_deg if heading_deg is not None and 0 <= heading_deg <= 360 else None


def has_sos_alarm(value: object) -> bool:
    """Traccar joins several alarms with commas."""
    return isinstance(value, str) and "sos" in value.lower().replace(" ", "").split(",")


def parse_reading(
    *,
    timestamp: float | None,
    lat: object,
    lng: object,
    speed: object,
    speed_unit: str,
    heading: object,
) -> Reading | RejectionCode:
    """An unusable speed or heading is dropped, and does not reject the position."""
    lat_deg, lng_deg = parse_number(lat), parse_number(lng)
    if lat_deg is None or lng_deg is None or abs(lat_deg) > 90 or abs(lng_deg) > 180:
        return RejectionCode.INVALID_COORDINATES
    if lat_deg == 0 and lng_deg == 0:
        return RejectionCode.NO_FIX
    if timestamp is None:
        return RejectionCode.INVALID_TIMESTAMP
    return Reading(timestamp, lat_deg, lng_deg, parse_speed_kmh(speed, speed_unit), parse_heading_deg(heading))
