"""One parser for each wire format. Each returns None if the message names no device."""

from collections.abc import Mapping

from waybell.ingest.models import IngestKey, RejectionCode, SpeedUnit
from waybell.ingest.reports import PositionReport, Reading
from waybell.ingest.values import (
    get_object,
    has_sos_alarm,
    parse_device_id,
    parse_reading,
    parse_timestamp,
)


def parse_osmand_parameters(
    parameters: Mapping[str, str], key: IngestKey, received_timestamp: float
) -> PositionReport | None:
    """Parse the query string or form of OsmAnd and of Traccar Client 7 and 10."""
    timestamp = parse_timestamp(parameters.get("timestamp") or received_timestamp)
    location_lat, _, location_lng = parameters.get("location", "").partition(",")
    lat = parameters.get("lat") or location_lat
    lng = parameters.get("lon") or location_lng

    reading: Reading | RejectionCode | None
    if not lat and not lng:
        reading = None
    elif parameters.get("valid", "").lower() in {"false", "0"}:
        reading = RejectionCode.NO_FIX
    else:
        reading = parse_reading(
            timestamp=timestamp,
            lat=lat,
            lng=lng,
            speed=parameters.get("speed"),
            speed_unit=key.speed_unit,
            heading=parameters.get("bearing") or parameters.get("heading"),
        )

    device_id = parameters.get("id") or parameters.get("deviceid")
    is_sos = has_sos_alarm(parameters.get("alarm"))
    return _build_report(key, device_id, reading, timestamp or received_timestamp, is_sos)


def parse_traccar_client_json(
    body: Mapping[str, object], key: IngestKey, received_timestamp: float
) -> PositionReport | None:
    """Parse the JSON of Traccar Client 9, which sends -1 for an unknown speed or heading."""
    location = get_object(body, "location")
    coordinates = get_object(location, "coords")
    timestamp = parse_timestamp(location.get("timestamp") or received_timestamp)

    reading: Reading | RejectionCode | None = None
    if coordinates:
        reading = parse_reading(
            timestamp=timestamp,
            lat=coordinates.get("latitude"),
            lng=coordinates.get("longitude"),
            speed=coordinates.get("speed"),
            speed_unit=SpeedUnit.METERS_PER_SECOND,
            heading=coordinates.get("heading"),
        )

    device_id = body.get("device_id")
    is_sos = has_sos_alarm(get_object(location, "extras").get("alarm"))
    return _build_report(key, device_id, reading, timestamp or received_timestamp, is_sos)


def parse_traccar_forwarding(
    body: Mapping[str, object], key: IngestKey, received_timestamp: float
) -> PositionReport | None:
    """Parse the JSON that a Traccar server sends with forward.type=json."""
    position = get_object(body, "position")
    fix_timestamp = parse_timestamp(position.get("fixTime"))

    reading: Reading | RejectionCode
    if position.get("valid") is False:
        reading = RejectionCode.NO_FIX
    else:
        reading = parse_reading(
            timestamp=fix_timestamp,
            lat=position.get("latitude"),
            lng=position.get("longitude"),
            speed=position.get("speed"),
            speed_unit=SpeedUnit.KNOTS,
            heading=position.get("course"),
        )

    device_id = get_object(body, "device").get("uniqueId")
    is_sos = has_sos_alarm(get_object(position, "attributes").get("alarm"))
    # A message without a fix repeats the previous fixTime, so deviceTime dates the alarm.
    timestamp = parse_timestamp(position.get("deviceTime")) or fix_timestamp or received_timestamp
    return _build_report(key, device_id, reading, timestamp, is_sos)


def parse_batch_position(record: object, key: IngestKey) -> PositionReport | None:
    """Parse one element of the positions array of /ingest/positions."""
    if not isinstance(record, dict):
        return None
    device_id = parse_device_id(record.get("deviceId"))
    if device_id is None:
        return None
    reading = parse_reading(
        timestamp=parse_timestamp(record.get("timestamp")),
        lat=record.get("lat"),
        lng=record.get("lng"),
        speed=record.get("speedKmh"),
        speed_unit=SpeedUnit.KILOMETERS_PER_HOUR,
        heading=record.get("headingDeg"),
    )
    return PositionReport(key.organization_id, device_id, reading, None, key.vehicle_id)


def _build_report(
    key: IngestKey,
    raw_device_id: object,
    reading: Reading | RejectionCode | None,
    message_timestamp: float,
    is_sos: bool,
) -> PositionReport | None:
    device_id = parse_device_id(raw_device_id)
    if device_id is None:
        return None
    sos_timestamp = message_timestamp if is_sos else None
    return PositionReport(key.organization_id, device_id, reading, sos_timestamp, key.vehicle_id)
