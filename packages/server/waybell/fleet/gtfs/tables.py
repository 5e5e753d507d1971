"""Reads the rows of a feed's files. Every error names the file, the line and the value."""

import csv
import re
import zipfile
import zlib
from collections.abc import Callable, Collection, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from importlib.resources.abc import Traversable
from math import isfinite
from pathlib import Path, PurePosixPath
from typing import TypeVar

ValueT = TypeVar("ValueT")

MAX_ZIP_CONTENT_BYTES = 1024**3
TIME_PATTERN = re.compile(r"(\d{1,2}):([0-5]\d)(?::([0-5]\d))?")


class GtfsError(Exception):
    """The feed cannot be imported. The message says what to correct."""


@dataclass(slots=True)
class Row:
    file_name: str
    line_number: int
    values: Mapping[str, str]

    def build_error(self, message: str) -> GtfsError:
        return GtfsError(f"{self.file_name}, line {self.line_number}: {message}")

    def get_text(self, column: str) -> str:
        """Return the value, which is empty if the row or the file lacks the column."""
        return self.values.get(column, "").strip()

    def get_required_text(self, column: str) -> str:
        value = self.get_text(column)
        if not value:
            raise self.build_error(f"{column} is empty.")
        return value

    def get_reference(self, column: str, targets: Mapping[str, ValueT], target_file_name: str) -> ValueT:
        value = self.get_required_text(column)
        if value not in targets:
            raise self.build_error(f"{column} {value!r} is not in {target_file_name}.")
        return targets[value]

    def get_choice(self, column: str, choices: Collection[str]) -> str:
        value = self.get_required_text(column)
        if value not in choices:
            raise self.build_error(f"{column} is {value!r}, but must be {' or '.join(choices)}.")
        return value

    def get_integer(self, column: str) -> int:
        return self._parse(column, int, "a whole number")

    def get_number(self, column: str) -> float:
        return self._parse(column, _parse_number, "a number such as 40.76")

    def get_date(self, column: str) -> date:
        return self._parse(column, date.fromisoformat, "a date as YYYYMMDD")

    def get_time(self, column: str) -> int:
        """Return seconds from the start of the service day."""
        return self._parse(column, _parse_time, "a time as HH:MM:SS on the 24-hour clock")

    def get_point(self, lat_column: str, lng_column: str) -> tuple[float, float]:
        lat, lng = self.get_number(lat_column), self.get_number(lng_column)
        if abs(lat) > 90 or abs(lng) > 180:
            raise self.build_error(f"{lat_column} {lat} or {lng_column} {lng} is out of range. Are they swapped?")
        return lat, lng

    def _parse(self, column: str, parse: Callable[[str], ValueT], description: str) -> ValueT:
        value = self.get_required_text(column)
        try:
            return parse(value)
        except ValueError:
            raise self.build_error(f"{column} is {value!r}, but must be {description}.") from None


class FeedFiles:
    def __init__(self, directory: Traversable) -> None:
        self._directory = directory

    def has_file(self, file_name: str) -> bool:
        return (self._directory / file_name).is_file()

    def read_optional_rows(self, file_name: str, required_columns: Collection[str]) -> Iterator[Row]:
        return self.read_rows(file_name, required_columns) if self.has_file(file_name) else iter(())

    def read_rows(self, file_name: str, required_columns: Collection[str]) -> Iterator[Row]:
        if not self.has_file(file_name):
            raise GtfsError(f"The feed has no {file_name}.")
        with (self._directory / file_name).open("r", encoding="utf-8-sig") as file:
            reader = csv.reader(file, skipinitialspace=True)
            try:
                records = (record for record in reader if "".join(record).strip())
                columns = [name.strip().lower() for name in next(records, required_columns)]
                _check_columns(file_name, columns, required_columns)
                for record in records:
                    row = Row(file_name, reader.line_num, dict(zip(columns, record, strict=False)))
                    if "".join(record[len(columns) :]).strip():
                        raise row.build_error("The row has more values than the header. Quote values with commas.")
                    if any("\0" in value for value in record):
                        raise row.build_error("The row contains a NUL character.")
                    yield row
            except UnicodeDecodeError:
                raise GtfsError(f"{file_name} is not UTF-8 text. Save it as UTF-8.") from None
            except (csv.Error, zipfile.BadZipFile, zlib.error) as error:
                raise GtfsError(f"{file_name}, line {reader.line_num}: {error}") from error


@contextmanager
def open_feed(path: Path) -> Iterator[FeedFiles]:
    """Open a directory or a zip file. The feed's files can be in a subdirectory."""
    if path.is_dir():
        yield FeedFiles(_get_only_directory(path, [match.parent for match in path.rglob("stop_times.txt")]))
    elif zipfile.is_zipfile(path):
        with zipfile.ZipFile(path) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_ZIP_CONTENT_BYTES:
                raise GtfsError(f"{path} contains more than {MAX_ZIP_CONTENT_BYTES:,} bytes.")
            directories = [
                zipfile.Path(archive, name.removesuffix("stop_times.txt"))
                for name in archive.namelist()
                if PurePosixPath(name).name == "stop_times.txt"
            ]
            yield FeedFiles(_get_only_directory(path, directories))
    else:
        raise GtfsError(f"{path} is neither a directory nor a zip file.")


def _get_only_directory(path: Path, directories: Collection[Traversable]) -> Traversable:
    if len(directories) != 1:
        raise GtfsError(f"{path} must contain one stop_times.txt, but contains {len(directories)}.")
    return next(iter(directories))


def _check_columns(file_name: str, columns: list[str], required_columns: Collection[str]) -> None:
    missing_columns = [column for column in required_columns if column not in columns]
    if missing_columns:
        raise GtfsError(
            f"{file_name} has no column {', '.join(missing_columns)}. Its first line must name the columns, "
            f"separated by commas, but is {','.join(columns)[:80]!r}."
        )


def _parse_number(text: str) -> float:
    value = float(text)
    if not isfinite(value):
        raise ValueError(f"{text!r} is not finite.")
    return value


def _parse_time(text: str) -> int:
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"{text!r} is not a time.")
    hours, minutes, seconds = map(int, match.groups(default="0"))
    return hours * 3600 + minutes * 60 + seconds
