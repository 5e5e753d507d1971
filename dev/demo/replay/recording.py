"""Reads a recorded data set: gtfs/ and positions/DATE.csv.gz."""

import csv
import gzip
from datetime import date
from pathlib import Path
from typing import NamedTuple


class RecordingError(Exception):
    """The data directory cannot be replayed. The message says why."""


class RecordedPosition(NamedTuple):
    timestamp: int
    vehicle_id: str
    lat: float
    lng: float
    speed_kmh: float | None
    heading_deg: float | None
    route_id: str


def read_positions(data_directory: Path, day: date | None) -> list[RecordedPosition]:
    """Return the positions of day, or of the latest recorded day, in time order."""
    paths = {path.name.removesuffix(".csv.gz"): path for path in data_directory.glob("positions/*.csv.gz")}
    if not paths:
        raise RecordingError(f"{data_directory} has no positions/DATE.csv.gz.")
    path = paths.get(day.isoformat() if day else max(paths))
    if path is None:
        raise RecordingError(f"{day} was not recorded. The recorded days are {', '.join(sorted(paths))}.")

    with gzip.open(path, "rt", encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restval="")
        try:
            positions = [_parse_position(row) for row in reader]
        except KeyError as error:
            raise RecordingError(f"{path} has no column {error}.") from error
        except (ValueError, OSError, EOFError) as error:
            raise RecordingError(f"{path}, line {reader.line_num}: {error}") from error
    if not positions:
        raise RecordingError(f"{path} has no positions.")
    return sorted(positions, key=lambda position: position.timestamp)


def _parse_position(row: dict[str, str]) -> RecordedPosition:
    return RecordedPosition(
        timestamp=int(row["timestamp"]),
        vehicle_id=row["vehicle_id"],
        lat=float(row["lat"]),
        lng=float(row["lng"]),
        speed_kmh=float(row["speed_kmh"]) if row["speed_kmh"] else None,
        heading_deg=float(row["heading_deg"]) if row["heading_deg"] else None,
        route_id=row["route_id"],
    )
