"""Parsers for the text of one cell. Each raises ValueError with a message for the user."""

import re
from collections.abc import Mapping
from contextlib import suppress
from datetime import date
from functools import lru_cache
from time import strptime

from waybell.console.imports.text import get_keyword, get_match_key

DAY_NAMES = ("sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday")
WEEKDAYS = frozenset({1, 2, 3, 4, 5})
DAY_GROUPS = {
    "weekday": WEEKDAYS,
    "weekdays": WEEKDAYS,
    "schooldays": WEEKDAYS,
    "weekend": frozenset({0, 6}),
    "weekends": frozenset({0, 6}),
    "daily": frozenset(range(7)),
    "everyday": frozenset(range(7)),
}
UNAMBIGUOUS_DAY_LETTERS = {"m": 1, "w": 3, "f": 5}
MAX_SERVICE_HOUR = 47
DATE_FORMATS = ("%Y %m %d", "%d %m %Y", "%m %d %Y", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y")

TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})(?:[:h](?P<minute>\d\d)(?::(?P<second>\d\d))?|\.(?P<dotted_minute>\d\d))?"
    r" ?(?:(?P<half>[ap])\.?(?: ?m\.?)?)?"
)
COORDINATE_PATTERN = re.compile(r"(?P<number>[+-]?\d+(?:\.\d+)?(?:e[+-]?\d{1,2})?) ?°? ?(?P<hemisphere>[nsew])?")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d(?:[.,]\d+)?e\+\d+", re.IGNORECASE)


def parse_latitude(text: str) -> float:
    latitude = _parse_degrees(text, hemispheres="ns", example="40.7608")
    if 90 < abs(latitude) <= 180:
        raise ValueError(f"{text} cannot be a latitude. Latitude and longitude look swapped.")
    if abs(latitude) > 90:
        raise ValueError(f"{text} is not between -90 and 90. Check the decimal point.")
    return latitude


def parse_longitude(text: str) -> float:
    longitude = _parse_degrees(text, hemispheres="ew", example="-111.8910")
    if abs(longitude) > 180:
        raise ValueError(f"{text} is not between -180 and 180. Check the decimal point.")
    return longitude


def _parse_degrees(text: str, *, hemispheres: str, example: str) -> float:
    match = COORDINATE_PATTERN.fullmatch(re.sub("[−–]", "-", get_match_key(text)).replace(",", "."))
    if match is None:
        raise ValueError(f"“{text}” is not a number. Use decimal degrees, such as {example}.")
    degrees, hemisphere = float(match["number"]), match["hemisphere"]
    if hemisphere is None:
        return degrees
    if hemisphere not in hemispheres:
        raise ValueError(f"“{text}” belongs in the other column. Latitude and longitude look swapped.")
    return -abs(degrees) if hemisphere in "sw" else degrees


def parse_time(text: str) -> int:
    """Return seconds from the start of the service day. Hours from 24 on are on the next calendar day."""
    error = ValueError(f"“{text}” is not a time. Write it like 7:05 AM or 15:10.")
    match = TIME_PATTERN.fullmatch(get_match_key(text))
    if match is None:
        raise error
    hour, half = int(match["hour"]), match["half"]
    # Without AM or PM, "7" and "0.25" could be a count or the fraction of a day that spreadsheets store.
    if half is None and match["minute"] is None and (match["dotted_minute"] is None or match["hour"] == "0"):
        raise error
    minute, second = int(match["minute"] or match["dotted_minute"] or 0), int(match["second"] or 0)
    if minute > 59 or second > 59 or hour > MAX_SERVICE_HOUR or (half and not 1 <= hour <= 12):
        raise error
    if half:
        hour = hour % 12 + (12 if half == "p" else 0)
    return hour * 3600 + minute * 60 + second


def format_time(seconds: int) -> str:
    """Return the text that parse_time reads back as seconds."""
    hours_and_minutes = f"{seconds // 3600:02}:{seconds // 60 % 60:02}"
    return f"{hours_and_minutes}:{seconds % 60:02}" if seconds % 60 else hours_and_minutes


def parse_days(text: str) -> list[int]:
    """Return sorted day indexes, where 0 is Sunday."""
    if get_keyword(text) in DAY_GROUPS:
        return sorted(DAY_GROUPS[get_keyword(text)])
    normalized_text = re.sub(r" ?[-–—] ?| to | through | thru ", "-", get_match_key(text).replace(".", ""))
    days: set[int] = set()
    for part in re.split(r"(?:[,;/&+ ]|\band\b)+", normalized_text.strip(",; ")):
        if part in DAY_GROUPS:
            days |= DAY_GROUPS[part]
            continue
        indexes = [_parse_day(name, text) for name in part.split("-")]
        if len(indexes) == 2:
            indexes = [(indexes[0] + offset) % 7 for offset in range((indexes[1] - indexes[0]) % 7 + 1)]
        days.update(indexes)
    return sorted(days)


def _parse_day(name: str, text: str) -> int:
    if name in UNAMBIGUOUS_DAY_LETTERS:
        return UNAMBIGUOUS_DAY_LETTERS[name]
    for index, day_name in enumerate(DAY_NAMES):
        if len(name) >= 2 and f"{day_name}s".startswith(name):
            return index
    raise ValueError(f"“{text}” is not a list of days. Write it like Mon-Fri, or Mon, Wed, Fri, or Daily.")


def format_days(days: list[int]) -> str:
    """Return the text that parse_days reads back as days."""
    monday_first_days = sorted(days, key=lambda day: (day - 1) % 7)
    names = [DAY_NAMES[day][:3].title() for day in monday_first_days]
    if len(days) == 7:
        return "Daily"
    if len(days) > 2 and (monday_first_days[-1] - monday_first_days[0]) % 7 == len(days) - 1:
        return f"{names[0]}–{names[-1]}"
    return ", ".join(names)


# Most rows repeat the same few dates, and strptime caches fewer formats than DATE_FORMATS has.
@lru_cache
def parse_date(text: str) -> date:
    """Read any spelling that has only one meaning, such as 2027/09/01, 1 Sep 2027 or 8/23/2027."""
    dates = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            dates.add(date(*strptime(" ".join(re.findall(r"\w+", text)), date_format)[:3]))
    if len(dates) != 1:
        problem = "could have the day or the month first" if dates else "is not a date"
        raise ValueError(f"“{text}” {problem}. Write it year first, like 2027-08-23.")
    return dates.pop()


def parse_choice(text: str, labels_by_value: Mapping[str, str]) -> str:
    """Return the value whose own text or label is text."""
    for value, label in labels_by_value.items():
        if get_keyword(text) in {get_keyword(value), get_keyword(label)}:
            return value
    raise ValueError(f"“{text}” is not one of: {', '.join(labels_by_value.values())}.")


def parse_identifier(text: str) -> str:
    """Return text, unless a spreadsheet program has rounded it to scientific notation."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise ValueError(f"The spreadsheet shortened this number to {text}. Format the column as text and retype it.")
    return text
